import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { radius, spacing } from '../../design/layout';
import { createThemedStyles } from '../../design/theme';
import { useLocalization } from '../../i18n/LocalizationProvider';

export function StreakBadge({ dayCount }: { dayCount: number }): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const days = t('stats.streak', { count: dayCount });
  const color = dayCount > 0 ? 'favorite' : 'textMuted';
  return (
    <View
      accessible
      role="group"
      aria-label={t('stats.streakLabel', { days })}
      style={styles.badge}
    >
      <Icon name="flame" color={color} size={16} />
      <AppText variant="detailStrong" color={color} isConstrained>
        {days}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    minHeight: 40,
    paddingHorizontal: spacing.medium,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
