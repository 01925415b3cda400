import { createTestStore, flushPromises } from '../../../../testing/createTestStore';
import { getDeck, getPendingIds } from '../../../../testing/stateHelpers';
import {
  finishDeck,
  getQueuedIds,
  openNewDeck,
  swipeTopCard,
} from '../../../../testing/swipeHelpers';
import { INITIAL_DECK_COUNTS } from '../../../domain/deck';
import { historyReset } from '../../actions';
import { selectShuffleRemainingCount } from '../../decks/deckSelectors';
import { repeatShuffleDeck } from '../../decks/deckThunks';
import { selectFavoriteCount } from '../../favorites/favoriteSelectors';
import { selectStats } from '../../stats/statsSlice';
import { openSwipeSession } from '../../swipeSession/swipeThunks';

async function resetAfterSwipes() {
  const testStore = await createTestStore();
  const { store } = testStore;
  const deckId = openNewDeck(store);
  for (const direction of ['left', 'right', 'up'] as const) swipeTopCard(store, direction);
  const previousStats = selectStats(store.getState());

  store.dispatch(historyReset());
  await flushPromises();
  return { ...testStore, deckId, previousStats };
}

it('empties Review without deleting anything', async () => {
  const { store, photoLibrary } = await resetAfterSwipes();

  expect(getPendingIds(store)).toEqual([]);
  expect(photoLibrary.device.getAssets()).toHaveLength(10);
});

it('offers every asset again', async () => {
  const { store, deckId } = await resetAfterSwipes();

  store.dispatch(openSwipeSession(deckId));

  expect(getQueuedIds(store)).toHaveLength(10);
});

it('restarts the counts of a saved deck', async () => {
  const { store, deckId } = await resetAfterSwipes();

  expect(getDeck(store, deckId)).toMatchObject(INITIAL_DECK_COUNTS);
});

it('keeps the lifetime counters', async () => {
  const { store, previousStats } = await resetAfterSwipes();

  expect(selectStats(store.getState())).toEqual(previousStats);
});

it('keeps favourites', async () => {
  const { store } = await resetAfterSwipes();

  expect(selectFavoriteCount(store.getState())).toBe(1);
});

it('makes a repeated shuffle hide swiped assets again', async () => {
  const { store } = await createTestStore();
  openNewDeck(store);
  finishDeck(store);
  store.dispatch(repeatShuffleDeck());

  store.dispatch(historyReset());
  openNewDeck(store);
  swipeTopCard(store, 'right');

  expect(selectShuffleRemainingCount(store.getState())).toBe(9);
});
