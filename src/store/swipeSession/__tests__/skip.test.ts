import { createTestStore } from '../../../../testing/createTestStore';
import { createLibrary } from '../../../../testing/factories';
import { findDecision, getDeck, getListedAsset } from '../../../../testing/stateHelpers';
import { finishDeck, getQueuedIds, openNewDeck } from '../../../../testing/swipeHelpers';
import { decideBurst } from '../../decisions/decisionThunks';
import { selectStats } from '../../stats/statsSlice';
import { selectSwipeSession } from '../swipeSessionSelectors';
import { cardSkipped, skippedCardsRestored } from '../swipeSessionSlice';
import { openSwipeSession } from '../swipeThunks';

async function skipFirstCard(assetCount = 3) {
  const testStore = await createTestStore({ assets: createLibrary(assetCount) });
  const deckId = openNewDeck(testStore.store);
  const skippedAsset = getListedAsset(testStore.store, 'asset-0');
  testStore.store.dispatch(cardSkipped(skippedAsset));
  const getSkippedCards = () => selectSwipeSession(testStore.store.getState(), deckId)?.skipped;
  return { ...testStore, deckId, skippedAsset, getSkippedCards };
}

it('makes no decision', async () => {
  const { store } = await skipFirstCard();

  expect(findDecision(store, 'asset-0')).toBeUndefined();
});

it('counts no swipe', async () => {
  const { store, deckId } = await skipFirstCard();

  expect(getDeck(store, deckId).cursor).toBe(0);
  expect(selectStats(store.getState()).swipedTotal).toBe(0);
});

it('keeps the card out of later pages', async () => {
  const { store } = await skipFirstCard(150);

  expect(finishDeck(store)).not.toContain('asset-0');
});

it('keeps the card out after a refresh', async () => {
  const { store, returnToForeground } = await skipFirstCard();

  await returnToForeground();

  expect(getQueuedIds(store)).toEqual(['asset-1', 'asset-2']);
});

it('offers the card when the deck is next opened', async () => {
  const { store, deckId } = await skipFirstCard();

  store.dispatch(openSwipeSession(deckId));

  expect(getQueuedIds(store)[0]).toBe('asset-0');
});

it('moves the skipped cards back into a finished deck on request', async () => {
  const { store, getSkippedCards } = await skipFirstCard();
  finishDeck(store);

  store.dispatch(skippedCardsRestored());

  expect(getQueuedIds(store)).toEqual(['asset-0']);
  expect(getSkippedCards()).toEqual([]);
});

it('ignores a second skip of the same card', async () => {
  const { store, skippedAsset, getSkippedCards } = await skipFirstCard();

  store.dispatch(cardSkipped(skippedAsset));

  expect(getSkippedCards()).toHaveLength(1);
});

it('drops a skipped card that is deleted outside the app', async () => {
  const { photoLibrary, returnToForeground, getSkippedCards } = await skipFirstCard();

  photoLibrary.device.removeAssets(['asset-0']);
  await returnToForeground();

  expect(getSkippedCards()).toEqual([]);
});

it('drops a skipped card that is decided in a burst', async () => {
  const { store, skippedAsset, getSkippedCards } = await skipFirstCard();

  store.dispatch(decideBurst([skippedAsset], new Set()));

  expect(getSkippedCards()).toEqual([]);
});
