import type { DeckOptions } from '../src/domain/deck';
import type { SwipeDirection } from '../src/domain/swipe';
import type { AppStore } from '../src/store/createAppStore';
import { deckDeleted } from '../src/store/decks/decksSlice';
import { saveDeck } from '../src/store/decks/deckThunks';
import { selectQueuedCards } from '../src/store/swipeSession/swipeSessionSelectors';
import { swipeSessionClosed } from '../src/store/swipeSession/swipeSessionSlice';
import { openSwipeSession, swipeCard } from '../src/store/swipeSession/swipeThunks';
import { getIds } from './factories';

/** Saves a deck, oldest first by default, and opens its swipe session. Returns the deck's id. */
export function openNewDeck(
  store: AppStore,
  options: Partial<Omit<DeckOptions, 'isSaved'>> = {},
): string {
  const deckId = store.dispatch(
    saveDeck({ name: '', filter: { type: 'oldest' }, includeSwiped: false, ...options }),
  );
  store.dispatch(openSwipeSession(deckId));
  return deckId;
}

export function getQueuedIds(store: AppStore): string[] {
  return getIds(selectQueuedCards(store.getState()));
}

/** Returns the id of the swiped asset. */
export function swipeTopCard(store: AppStore, direction: SwipeDirection): string {
  const [card] = selectQueuedCards(store.getState());
  if (!card) throw new Error('swipeTopCard requires a swipe session with a queued card.');
  store.dispatch(swipeCard(card.id, direction));
  return card.id;
}

/** Returns the ids of the swiped assets, in order. */
export function swipeCards(store: AppStore, direction: SwipeDirection, count: number): string[] {
  return Array.from({ length: count }, () => swipeTopCard(store, direction));
}

/** Keeps every card until the deck is finished. Returns their ids, in order. */
export function finishDeck(store: AppStore): string[] {
  const assetIds: string[] = [];
  while (selectQueuedCards(store.getState()).length > 0) {
    const assetId = swipeTopCard(store, 'right');
    // A deck that repeats a card might never finish.
    if (assetIds.includes(assetId)) throw new Error(`The deck offered assetId=${assetId} twice.`);
    assetIds.push(assetId);
  }
  return assetIds;
}

/** Leaves no deck and no swipe session behind. Returns the ids, oldest first. */
export function letGoOldestAssets(store: AppStore, assetCount: number): string[] {
  const deckId = openNewDeck(store);
  const assetIds = swipeCards(store, 'left', assetCount);
  store.dispatch(swipeSessionClosed(deckId));
  store.dispatch(deckDeleted(deckId));
  return assetIds;
}
