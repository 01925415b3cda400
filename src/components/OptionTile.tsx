import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getTint } from '../design/colors';
import { radius, spacing } from '../design/layout';
import { createThemedStyles } from '../design/theme';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { joinLabels } from '../i18n/labels';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

const MIN_WINDOW_WIDTH_WITH_HINT = 375;

interface OptionTileProps {
  icon: IconName;
  title: string;
  /** A hint, left out where it does not fit. */
  subtitle?: string;
  /** Makes the tile one of a group of choices. */
  isSelected?: boolean;
  onPress: () => void;
}

export function OptionTile({
  icon,
  title,
  subtitle,
  isSelected,
  onPress,
}: OptionTileProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrow(MIN_WINDOW_WIDTH_WITH_HINT);
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={joinLabels([title, subtitle])}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <IconTile icon={icon} size={34} />
      <View style={styles.texts}>
        <AppText variant="detailStrong" color={isSelected ? 'accent' : 'text'}>
          {title}
        </AppText>
        {subtitle && !isNarrow && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: 56,
    paddingVertical: spacing.small,
    paddingLeft: 9,
    paddingRight: 6,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: getTint(colors.accent) },
  texts: { flex: 1 },
}));
