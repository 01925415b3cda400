import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SectionHeader } from '../../components/SectionHeader';
import { applyAlpha } from '../../design/colors';
import { radius, spacing } from '../../design/layout';
import { createThemedStyles } from '../../design/theme';
import type { DailyActivity } from '../../domain/stats';
import { useLocalization } from '../../i18n/LocalizationProvider';

/** `days` is oldest first and ends with today. */
export function ActivityChart({ days }: { days: readonly DailyActivity[] }): ReactNode {
  const styles = useStyles();
  const { t, formatter } = useLocalization();
  const counts = days.map((day) => day.swipeCount);
  const maxCount = Math.max(...counts, 1);
  const totalCount = counts.reduce((total, count) => total + count, 0);
  const description = days
    .map(
      ({ date, swipeCount: count }) =>
        `${formatter.formatDate(date, 'dayAndMonth')}: ${t('stats.swipeCount', { count })}`,
    )
    .join('; ');

  return (
    <View style={styles.card}>
      <SectionHeader
        title={t('stats.activity')}
        trailing={
          <AppText variant="monoCaption" color="textMuted">
            {t('stats.swipeCount', { count: totalCount })}
          </AppText>
        }
      />
      {totalCount === 0 && (
        <AppText variant="detail" color="textMuted">
          {t('stats.noActivity')}
        </AppText>
      )}
      <View
        accessible
        role="img"
        aria-label={description}
        style={[styles.bars, totalCount === 0 && styles.emptyBars]}
      >
        {days.map(({ date, swipeCount }, index) => (
          <View
            key={date}
            style={[
              styles.bar,
              { height: `${(swipeCount / maxCount) * 100}%` },
              index === days.length - 1 && styles.todayBar,
              swipeCount === 0 && styles.emptyBar,
            ]}
          />
        ))}
      </View>
      <View aria-hidden style={styles.axis}>
        <AppText variant="caption" color="textMuted">
          {days[0] && formatter.formatDate(days[0].date, 'dayAndShortMonth')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('common.today')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.small,
    padding: spacing.screen,
    paddingTop: spacing.small,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 6, height: 110 },
  emptyBars: { height: spacing.large },
  bar: { flex: 1, minHeight: 4, borderRadius: 5, backgroundColor: applyAlpha(colors.accent, 0.62) },
  todayBar: { backgroundColor: colors.accent },
  emptyBar: { backgroundColor: colors.border },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
}));
