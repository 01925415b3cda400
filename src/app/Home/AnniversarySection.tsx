import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { HorizontalScroller } from '../../components/HorizontalScroller';
import { PhotoBadge } from '../../components/PhotoBadge';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { radius, spacing } from '../../design/layout';
import type { IsoDate } from '../../domain/dateRange';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useOpenDeck } from '../../hooks/useOpenDeck';
import { joinDetails, joinLabels } from '../../i18n/labels';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { selectAnniversary } from '../../store/decks/overviewSelectors';

const SKELETON_COUNT = 4;

export function AnniversarySection({ today }: { today: IsoDate }): ReactNode {
  const { t, formatter } = useLocalization();
  const { openShortcut } = useOpenDeck();
  const anniversary = useFocusedSelector((state) => selectAnniversary(state, today));

  if (!anniversary) {
    return (
      <View>
        <SectionHeader title={t('deckName.day')} />
        <View style={styles.skeletons}>
          {Array.from({ length: SKELETON_COUNT }, (_, index) => (
            <View key={index} aria-hidden={index > 0} style={styles.year}>
              <Skeleton style={styles.cover} />
            </View>
          ))}
        </View>
      </View>
    );
  }
  const { span, assetCount, years } = anniversary;
  if (years.length === 0) return null;

  const title = t(`deckName.${span}`);
  const openYear = (year: number | null): void =>
    openShortcut({ type: 'anniversary', date: today, span, year });

  return (
    <View>
      <SectionHeader
        title={title}
        trailing={
          <Button
            variant="link"
            isCompact
            label={joinDetails([t('home.allYears'), formatter.formatNumber(assetCount)])}
            accessibilityLabel={joinLabels([
              title,
              t('home.allYears'),
              t('common.photoCount', { count: assetCount }),
            ])}
            onPress={() => openYear(null)}
          />
        }
      />
      <HorizontalScroller>
        {years.map(({ year, assetCount: count, cover }) => (
          <Touchable
            key={year}
            aria-label={joinLabels([title, String(year), t('common.photoCount', { count })])}
            onPress={() => openYear(year)}
            style={styles.year}
          >
            <Thumbnail asset={cover} style={styles.cover} />
            <View style={styles.badge}>
              <PhotoBadge text={String(year)} />
            </View>
          </Touchable>
        ))}
      </HorizontalScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  skeletons: {
    flexDirection: 'row',
    gap: spacing.small,
    marginRight: -spacing.screen,
    overflow: 'hidden',
  },
  // A few years share the whole width.
  year: { flexGrow: 1, width: 100 },
  cover: { height: 116, borderRadius: radius.control },
  badge: { position: 'absolute', left: 6, bottom: 6 },
});
