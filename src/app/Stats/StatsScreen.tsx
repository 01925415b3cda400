import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BackButton } from '../../components/BackButton';
import { LibraryBanners } from '../../components/LibraryBanners';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TileGrid } from '../../components/TileGrid';
import { spacing } from '../../design/layout';
import { getDailyActivity, getStreakLength } from '../../domain/stats';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useAppSelector } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { selectStats } from '../../store/stats/statsSlice';
import { ActivityChart } from './ActivityChart';
import { RevisitedCard } from './RevisitedCard';
import { StatTile } from './StatTile';
import { StreakBadge } from './StreakBadge';

const CHART_DAY_COUNT = 14;

const COUNTERS = [
  { key: 'swipedTotal', icon: 'layers', color: 'text' },
  { key: 'keptTotal', icon: 'checkmark', color: 'keep' },
  { key: 'letGoTotal', icon: 'close', color: 'letGo' },
  { key: 'favoritedTotal', icon: 'star', color: 'favorite' },
  { key: 'rescuedTotal', icon: 'arrow-undo', color: 'unfavorite' },
  { key: 'deletedTotal', icon: 'trash', color: 'textMuted' },
] as const;

export function StatsScreen(): ReactNode {
  const { t, formatter } = useLocalization();
  const stats = useAppSelector(selectStats);
  const today = useToday();
  const paddingBottom = useBottomPadding();

  return (
    <Screen>
      <ScreenHeader
        leading={<BackButton />}
        title={t('stats.title')}
        trailing={<StreakBadge dayCount={getStreakLength(stats, today)} />}
      />
      <ScrollView tabIndex={0} contentContainerStyle={{ paddingBottom }}>
        <LibraryBanners />
        <View style={styles.cards}>
          <RevisitedCard />
          <TileGrid>
            {COUNTERS.map(({ key, icon, color }) => (
              <StatTile
                key={key}
                icon={icon}
                color={color}
                label={t(`stats.${key}`)}
                value={formatter.formatNumber(stats[key])}
              />
            ))}
            <StatTile
              icon="sparkles"
              color="accent"
              label={t('stats.spaceCleared')}
              value={
                stats.clearedBytes === 0
                  ? t('stats.nothingCleared')
                  : formatter.formatSizeEstimate(stats.clearedBytes)
              }
            />
          </TileGrid>
          <ActivityChart days={getDailyActivity(stats, today, CHART_DAY_COUNT)} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.medium, paddingHorizontal: spacing.screen },
});
