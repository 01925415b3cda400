import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BackButton } from '../../components/BackButton';
import { EmptyState } from '../../components/EmptyState';
import { IndexPlaceholder } from '../../components/IndexPlaceholder';
import { LibraryBanners } from '../../components/LibraryBanners';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { spacing } from '../../design/layout';
import type { IsoDate } from '../../domain/dateRange';
import { getMonthRows, type TimelineYear } from '../../domain/timeline';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useToday } from '../../hooks/useToday';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { ScreenProps } from '../../navigation/routes';
import { selectTimeline } from '../../store/decks/overviewSelectors';
import { MonthTile } from './MonthTile';

interface YearSectionProps {
  timelineYear: TimelineYear;
  today: IsoDate;
}

function YearSection({ timelineYear, today }: YearSectionProps): ReactNode {
  const { t } = useLocalization();
  const columnCount = useIsNarrow() ? 3 : 4;
  const { year, assetCount, swipedCount } = timelineYear;
  return (
    <View style={styles.year}>
      <View style={styles.yearHeader}>
        <AppText role="heading" variant="monoLarge">
          {year}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('timeline.progress', { swipedTotal: swipedCount, total: assetCount })}
        </AppText>
      </View>
      {getMonthRows(timelineYear, columnCount, today).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((timelineMonth) => (
            <View key={timelineMonth.month} style={styles.cell}>
              <MonthTile year={year} timelineMonth={timelineMonth} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

export function TimelineScreen({ navigation }: ScreenProps<'Timeline'>): ReactNode {
  const { t } = useLocalization();
  const years = useFocusedSelector(selectTimeline);
  const paddingBottom = useBottomPadding();
  const today = useToday();

  function renderBody(): ReactNode {
    if (!years) return <IndexPlaceholder />;
    if (years.length === 0) {
      return (
        <>
          <LibraryBanners />
          <EmptyState
            icon="calendar"
            title={t('timeline.emptyTitle')}
            message={t('timeline.emptyText')}
            action={{ label: t('finished.backHome'), onPress: () => navigation.goBack() }}
          />
        </>
      );
    }
    return (
      <FlashList
        data={years}
        keyExtractor={({ year }) => String(year)}
        renderItem={({ item }) => <YearSection timelineYear={item} today={today} />}
        ListHeaderComponent={LibraryBanners}
        contentContainerStyle={{ paddingBottom }}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader leading={<BackButton />} title={t('timeline.title')} />
      {renderBody()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  year: { gap: 6, paddingHorizontal: spacing.screen, paddingBottom: spacing.screen },
  yearHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.medium,
  },
  row: { flexDirection: 'row', gap: 6 },
  cell: { flex: 1 },
});
