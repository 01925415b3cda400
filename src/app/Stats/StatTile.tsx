import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import type { ColorName } from '../../design/colors';
import { radius, spacing } from '../../design/layout';
import { createThemedStyles } from '../../design/theme';
import { useIsNarrow } from '../../hooks/useIsNarrow';

interface StatTileProps {
  icon: IconName;
  color: ColorName;
  label: string;
  value: string;
}

/** Where the label needs the icon's room, the figure takes over the icon's colour. */
export function StatTile({ icon, color, label, value }: StatTileProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.tile, isNarrow && styles.narrowTile]}
    >
      {!isNarrow && <IconTile icon={icon} color={color} />}
      <View style={styles.texts}>
        <AppText variant="monoBody" color={isNarrow ? color : 'text'}>
          {value}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    padding: spacing.medium,
    paddingRight: spacing.tiny,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  narrowTile: { paddingLeft: spacing.screen },
  texts: { flex: 1 },
}));
