import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BrandGradient } from '../../components/BrandGradient';
import { Icon } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { ThumbnailStack } from '../../components/ThumbnailStack';
import { Touchable } from '../../components/Touchable';
import { fixedColors } from '../../design/colors';
import { radius, spacing } from '../../design/layout';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useOpenDeck } from '../../hooks/useOpenDeck';
import { joinLabels } from '../../i18n/labels';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { selectShuffleRemainingCount } from '../../store/decks/deckSelectors';
import { selectShuffleCovers } from '../../store/decks/overviewSelectors';

/** The rest of the window's width goes to the thumbnails. */
const TEXT_AND_MARGINS_WIDTH = 216;
const MAX_STACK_WIDTH = 180;

export function ShuffleCard(): ReactNode {
  const { t } = useLocalization();
  const { openShuffle, repeatShuffle } = useOpenDeck();
  const { width } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const covers = useFocusedSelector(selectShuffleCovers);
  const remainingCount = useFocusedSelector(selectShuffleRemainingCount);

  const isFinished = remainingCount === 0;
  const status =
    remainingCount !== null &&
    (isFinished ? t('home.allSeen') : t('home.stillToSee', { total: remainingCount }));
  const actionLabel = isFinished ? t('common.swipeAgain') : t('common.start');
  const stackWidth = Math.min(width - TEXT_AND_MARGINS_WIDTH, MAX_STACK_WIDTH);

  return (
    <Touchable
      aria-label={joinLabels([t('deckName.shuffle'), status, actionLabel])}
      onPress={isFinished ? repeatShuffle : openShuffle}
      style={styles.card}
    >
      <BrandGradient />
      <View style={styles.texts}>
        <AppText variant="heading" color="white">
          {t('deckName.shuffle')}
        </AppText>
        {status ? (
          <AppText variant="caption" color="white" isConstrained>
            {status}
          </AppText>
        ) : (
          <Skeleton style={styles.skeleton} />
        )}
        <View style={styles.action}>
          {!isFinished && <Icon name="shuffle" color="brandStart" size={18} />}
          <AppText variant="detailStrong" color="brandStart" isConstrained>
            {actionLabel}
          </AppText>
        </View>
      </View>
      {!hasLargeText && <ThumbnailStack assets={covers} width={stackWidth} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: 164,
    paddingVertical: spacing.large,
    paddingLeft: spacing.screen,
    paddingRight: spacing.medium,
    borderRadius: radius.hero,
    overflow: 'hidden',
  },
  texts: { flex: 1, alignItems: 'flex-start', gap: spacing.tiny },
  skeleton: {
    width: 104,
    height: 14,
    marginVertical: 2,
    backgroundColor: fixedColors.translucentWhite,
  },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: 36,
    marginTop: spacing.small,
    paddingHorizontal: 14,
    paddingVertical: spacing.tiny,
    borderRadius: radius.pill,
    backgroundColor: fixedColors.white,
  },
});
