import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../design/colors';
import { radius, spacing } from '../design/layout';
import { createThemedStyles } from '../design/theme';
import { joinLabels } from '../i18n/labels';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  actionLabel: string;
  onPress: () => void;
}

/** A condition that lasts, with the action that resolves it. */
export function Banner({ icon, iconColor, title, actionLabel, onPress }: BannerProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={joinLabels([title, actionLabel])}
      onPress={onPress}
      style={styles.banner}
    >
      <IconTile icon={icon} color={iconColor} />
      <View style={styles.texts}>
        <AppText variant="detailStrong">{title}</AppText>
        <AppText variant="detailStrong" color="accent">
          {actionLabel}
        </AppText>
      </View>
      <Icon name="chevron-forward" color="textMuted" size={18} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    marginHorizontal: spacing.screen,
    marginBottom: spacing.medium,
    padding: spacing.medium,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: 2 },
}));
