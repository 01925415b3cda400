import { createTestStore, flushPromises } from '../../../../testing/createTestStore';
import { createLibrary } from '../../../../testing/factories';
import {
  findDecision,
  getDeck,
  getListedAsset,
  getPendingIds,
} from '../../../../testing/stateHelpers';
import {
  finishDeck,
  getQueuedIds,
  openNewDeck,
  swipeCards,
  swipeTopCard,
} from '../../../../testing/swipeHelpers';
import { SWIPE_DIRECTIONS, type SwipeDirection } from '../../../domain/swipe';
import { historyReset } from '../../actions';
import { decideBurst, rescueAssets } from '../../decisions/decisionThunks';
import { deletePendingAssets } from '../../deletion/deletePendingAssets';
import { selectSwipeSession } from '../swipeSessionSelectors';
import { swipeSessionClosed } from '../swipeSessionSlice';
import { openSwipeSession, undoSwipe } from '../swipeThunks';

async function swipeOnce(direction: SwipeDirection) {
  const testStore = await createTestStore();
  const deckId = openNewDeck(testStore.store);
  swipeTopCard(testStore.store, direction);
  const getUndoSlot = () => selectSwipeSession(testStore.store.getState(), deckId)?.undoSlot;
  return { ...testStore, deckId, getUndoSlot };
}

describe.each(SWIPE_DIRECTIONS)('undoing a swipe %s', (direction) => {
  it('returns the same card to the top', async () => {
    const { store } = await swipeOnce(direction);

    store.dispatch(undoSwipe());

    expect(getQueuedIds(store).slice(0, 2)).toEqual(['asset-0', 'asset-1']);
  });

  it('removes the decision', async () => {
    const { store } = await swipeOnce(direction);

    store.dispatch(undoSwipe());

    expect(findDecision(store, 'asset-0')).toBeUndefined();
  });

  it("restores the deck's counts", async () => {
    const { store, deckId } = await swipeOnce(direction);
    const expectedDeck = getDeck(store, deckId);
    swipeTopCard(store, direction);

    store.dispatch(undoSwipe());

    expect(getDeck(store, deckId)).toEqual(expectedDeck);
  });

  it.each([true, false])('leaves a favourite flag of %s as it was', async (isFavorite) => {
    const assets = createLibrary(1, () => ({ isFavorite }));
    const { store, photoLibrary } = await createTestStore({ assets });
    openNewDeck(store);
    swipeTopCard(store, direction);
    await flushPromises();

    store.dispatch(undoSwipe());
    await flushPromises();

    expect(photoLibrary.device.getAsset('asset-0')?.isFavorite).toBe(isFavorite);
  });
});

it('restores the decision that the swipe replaced', async () => {
  const { store } = await createTestStore({ pendingAssetCount: 1 });
  const expectedDecision = findDecision(store, 'asset-0');
  openNewDeck(store, { includeSwiped: true });
  swipeTopCard(store, 'right');

  store.dispatch(undoSwipe());

  expect(findDecision(store, 'asset-0')).toEqual(expectedDecision);
});

it('reverts only the last swipe, once', async () => {
  const { store } = await createTestStore();
  const deckId = openNewDeck(store);
  swipeCards(store, 'left', 3);

  store.dispatch(undoSwipe());
  store.dispatch(undoSwipe());

  expect(getPendingIds(store)).toEqual(['asset-0', 'asset-1']);
  expect(getDeck(store, deckId).cursor).toBe(2);
});

it('keeps a favourite set in the gallery when a right swipe is undone', async () => {
  const { store, photoLibrary, returnToForeground } = await swipeOnce('right');
  photoLibrary.device.setFavorite(['asset-0'], true);
  await returnToForeground();

  store.dispatch(undoSwipe());
  await flushPromises();

  expect(photoLibrary.device.getFavoriteAssetIds()).toEqual(['asset-0']);
});

it('restores a favourite that the app set since the last library read', async () => {
  const { store, photoLibrary } = await swipeOnce('up');
  openNewDeck(store, { includeSwiped: true });
  swipeTopCard(store, 'down');
  await flushPromises();

  store.dispatch(undoSwipe());
  await flushPromises();

  expect(photoLibrary.device.getFavoriteAssetIds()).toEqual(['asset-0']);
});

it('works when the deck is finished', async () => {
  const { store } = await swipeOnce('right');
  finishDeck(store);

  store.dispatch(undoSwipe());

  expect(getQueuedIds(store)).toEqual(['asset-9']);
});

it('works after a library refresh', async () => {
  const { store, returnToForeground } = await swipeOnce('left');
  await returnToForeground();

  store.dispatch(undoSwipe());

  expect(getPendingIds(store)).toEqual([]);
});

it('survives the late close of an earlier session', async () => {
  const { store } = await createTestStore();
  const earlierDeckId = openNewDeck(store);
  openNewDeck(store);
  swipeTopCard(store, 'left');

  store.dispatch(swipeSessionClosed(earlierDeckId));
  store.dispatch(undoSwipe());

  expect(getPendingIds(store)).toEqual([]);
});

describe('undo is cleared by', () => {
  it('closing the deck', async () => {
    const { store } = await createTestStore();
    const closeSession = store.dispatch(openSwipeSession(openNewDeck(store)));
    swipeTopCard(store, 'left');

    closeSession();
    store.dispatch(undoSwipe());

    expect(getPendingIds(store)).toEqual(['asset-0']);
  });

  it('a rescue', async () => {
    const { store, getUndoSlot } = await swipeOnce('left');

    store.dispatch(rescueAssets(['asset-0']));

    expect(getUndoSlot()).toBeNull();
  });

  it('the deletion of another asset', async () => {
    const { store, getUndoSlot } = await swipeOnce('left');
    swipeTopCard(store, 'right');

    await store.dispatch(deletePendingAssets(['asset-0']));

    expect(getUndoSlot()).toBeNull();
  });

  it('a burst decision', async () => {
    const { store, getUndoSlot } = await swipeOnce('left');

    store.dispatch(decideBurst([getListedAsset(store, 'asset-5')], new Set()));

    expect(getUndoSlot()).toBeNull();
  });

  it('a history reset', async () => {
    const { store, getUndoSlot } = await swipeOnce('left');

    store.dispatch(historyReset());

    expect(getUndoSlot()).toBeNull();
  });

  it('an outside deletion of the swiped asset', async () => {
    const { photoLibrary, returnToForeground, getUndoSlot } = await swipeOnce('right');

    photoLibrary.device.removeAssets(['asset-0']);
    await returnToForeground();

    expect(getUndoSlot()).toBeNull();
  });
});
