import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StatStrip } from '../../components/StatStrip';
import { ThumbnailStack } from '../../components/ThumbnailStack';
import { spacing } from '../../design/layout';
import type { Deck } from '../../domain/deck';
import { useIsShort } from '../../hooks/useIsShort';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { getDeckName } from '../../i18n/labels';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { selectKeptCovers } from '../../store/decks/progressSelectors';
import { selectMatchingAssets } from '../../store/decks/matchingAssetSelectors';
import type { SwipeSession } from '../../store/swipeSession/swipeSessionSlice';
import { undoSwipe } from '../../store/swipeSession/swipeThunks';
import { DeckFinishedActions } from './DeckFinishedActions';

/** Lets the last card get most of the way out before it is covered. */
const ENTRANCE_DELAY_MS = 160;

interface DeckFinishedProps {
  deck: Deck;
  session: SwipeSession;
  onRepeat: () => void;
  onOpenTab: (tab: 'Home' | 'Review') => void;
}

/** Covers the card stack, which stays mounted so that the last card can finish leaving. */
export function DeckFinished({ deck, session, onRepeat, onOpenTab }: DeckFinishedProps): ReactNode {
  const { t, formatter } = useLocalization();
  const dispatch = useAppDispatch();
  const { width, height } = useWindowDimensions();
  const covers = useAppSelector((state) => selectKeptCovers(state, deck.filter));
  const canRepeat = useAppSelector((state) =>
    Boolean(selectMatchingAssets(state, deck.filter)?.length),
  );
  const name = getDeckName(deck, t, formatter);
  const isShort = useIsShort();

  return (
    <Animated.View
      entering={FadeIn.delay(ENTRANCE_DELAY_MS).duration(320)}
      style={StyleSheet.absoluteFill}
    >
      <Screen hasGlow>
        <View style={styles.header}>
          {canRepeat && (
            <Button
              variant="secondary"
              isCompact
              icon="refresh"
              label={t('common.swipeAgain')}
              onPress={onRepeat}
            />
          )}
          {session.undoSlot && (
            <Button
              variant="secondary"
              isCompact
              icon="arrow-undo"
              label={t('swipe.undo')}
              onPress={() => dispatch(undoSwipe())}
            />
          )}
        </View>
        <ScrollView contentContainerStyle={styles.content}>
          <Animated.View
            entering={FadeInDown.delay(ENTRANCE_DELAY_MS).duration(400)}
            style={styles.artwork}
          >
            <ThumbnailStack
              assets={covers}
              width={Math.min(width - 72, height * (isShort ? 0.24 : 0.36))}
            />
          </Animated.View>
          <AppText role="heading" variant={isShort ? 'heading' : 'title'} isCentered>
            {t('finished.title')}
          </AppText>
          <AppText variant={isShort ? 'detail' : 'body'} color="textMuted" isCentered>
            {deck.cursor > 0
              ? t('finished.summary', { count: deck.cursor, name })
              : t('finished.nothingLeft', { name })}
          </AppText>
          {deck.cursor > 0 && (
            <View style={styles.stats}>
              <StatStrip
                stats={[
                  { label: t('finished.kept'), value: deck.keptCount, color: 'keep' },
                  { label: t('finished.letGo'), value: deck.letGoCount, color: 'letGo' },
                  { label: t('finished.favorited'), value: deck.favoritedCount, color: 'favorite' },
                ]}
              />
            </View>
          )}
        </ScrollView>
        <DeckFinishedActions skippedCount={session.skipped.length} onOpenTab={onOpenTab} />
      </Screen>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    paddingTop: spacing.small,
  },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.medium,
  },
  artwork: { alignItems: 'center', marginBottom: spacing.small },
  stats: { marginTop: spacing.medium },
});
