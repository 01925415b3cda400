import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlbumUnavailable } from '../../components/AlbumUnavailable';
import { DarkScreen } from '../../components/DarkScreen';
import { ReadErrorState } from '../../components/ReadErrorState';
import { useAlbumError } from '../../hooks/useAlbum';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectDeck } from '../../store/decks/deckSelectors';
import { repeatDeck } from '../../store/decks/deckThunks';
import { selectHasFirstReadFailed } from '../../store/library/librarySelectors';
import { selectSwipeSession } from '../../store/swipeSession/swipeSessionSelectors';
import { openSwipeSession } from '../../store/swipeSession/swipeThunks';
import { CardStack } from './CardStack';
import { DeckFinished } from './DeckFinished';
import { GestureGuide } from './GestureGuide';
import { SwipeHeader } from './SwipeHeader';

export function SwipeScreen({ route, navigation }: ScreenProps<'Swipe'>): ReactNode {
  const { deckId } = route.params;
  const dispatch = useAppDispatch();
  const deck = useAppSelector((state) => selectDeck(state, deckId));
  const session = useAppSelector((state) => selectSwipeSession(state, deckId));
  const albumError = useAlbumError(deck?.filter);
  const hasFirstReadFailed = useAppSelector(selectHasFirstReadFailed);

  useEffect(() => dispatch(openSwipeSession(deckId)), [deckId, dispatch]);

  // "Swipe again" replaces the deck just before the route's deckId changes.
  if (!deck) return <DarkScreen>{null}</DarkScreen>;

  const hasCards = session !== null && session.queue.length > 0;
  const isFinished = session !== null && session.isExhausted && !hasCards;
  const openTab = (screen: 'Home' | 'Review'): void => navigation.popTo('Tabs', { screen });

  function renderBody(showsSize: boolean): ReactNode {
    if (hasFirstReadFailed) return <ReadErrorState />;
    if (albumError && !hasCards) return <AlbumUnavailable reason={albumError} />;
    return <CardStack session={session} showsSize={showsSize} />;
  }

  return (
    <DarkScreen>
      <View aria-hidden={isFinished} style={styles.content}>
        <SwipeHeader deck={deck} onOpenReview={() => openTab('Review')} />
        {renderBody(deck.filter.type === 'sizeDescending')}
      </View>
      {hasCards && <GestureGuide />}
      {isFinished && (
        <DeckFinished
          deck={deck}
          session={session}
          onRepeat={() => navigation.setParams({ deckId: dispatch(repeatDeck(deck)) })}
          onOpenTab={openTab}
        />
      )}
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
