import { createTestStore } from '../../../../testing/createTestStore';
import {
  findDecision,
  getDeck,
  getListedAsset,
  getPendingIds,
} from '../../../../testing/stateHelpers';
import { getQueuedIds, openNewDeck, swipeTopCard } from '../../../../testing/swipeHelpers';
import type { AppStore } from '../../createAppStore';
import { planDeletion } from '../../deletion/planDeletion';
import { selectStats } from '../../stats/statsSlice';
import { openSwipeSession } from '../../swipeSession/swipeThunks';
import { decideBurst, rescueAssets } from '../decisionThunks';

/** Keeps `asset-1`, and lets `asset-0` and `asset-2` go. */
function decideFirstThreeAssets(store: AppStore): void {
  const assets = ['asset-0', 'asset-1', 'asset-2'].map((id) => getListedAsset(store, id));
  store.dispatch(decideBurst(assets, new Set(['asset-1'])));
}

it('keeps the ticked assets and lets the others go', async () => {
  const { store } = await createTestStore();

  decideFirstThreeAssets(store);

  expect(findDecision(store, 'asset-1')?.state).toBe('active');
  expect(getPendingIds(store)).toEqual(['asset-0', 'asset-2']);
});

it('counts nothing when the same choice is confirmed again', async () => {
  const { store } = await createTestStore();
  decideFirstThreeAssets(store);

  decideFirstThreeAssets(store);

  expect(selectStats(store.getState()).swipedTotal).toBe(3);
});

it('counts each asset as a swipe in the stats', async () => {
  const { store } = await createTestStore();

  decideFirstThreeAssets(store);

  expect(selectStats(store.getState())).toMatchObject({
    swipedTotal: 3,
    keptTotal: 1,
    letGoTotal: 2,
  });
});

it('leaves the cursor of the open deck unchanged', async () => {
  const { store } = await createTestStore();
  const deckId = openNewDeck(store);

  decideFirstThreeAssets(store);

  expect(getDeck(store, deckId).cursor).toBe(0);
});

it('takes no swipe back from the deck when such an asset is rescued', async () => {
  const { store } = await createTestStore();
  const deckId = openNewDeck(store);
  decideFirstThreeAssets(store);
  swipeTopCard(store, 'left');

  store.dispatch(rescueAssets(['asset-0']));

  expect(getDeck(store, deckId).cursor).toBe(1);
});

it('removes the decided cards from the open deck', async () => {
  const { store } = await createTestStore();
  openNewDeck(store);

  decideFirstThreeAssets(store);

  expect(getQueuedIds(store)[0]).toBe('asset-3');
});

it('does not offer them again when a deck that includes swiped assets resumes', async () => {
  const { store } = await createTestStore();
  const deckId = openNewDeck(store, { includeSwiped: true });
  decideFirstThreeAssets(store);

  store.dispatch(openSwipeSession(deckId));

  expect(getQueuedIds(store)[0]).toBe('asset-3');
});

it('flags an earlier keep that the comparison lets go', async () => {
  const { store } = await createTestStore();
  openNewDeck(store);
  swipeTopCard(store, 'right');

  decideFirstThreeAssets(store);

  expect(planDeletion(store.getState(), ['asset-0']).keptBeforeCount).toBe(1);
});

it('makes no decision for an id that now names another photo', async () => {
  const { store, photoLibrary, returnToForeground } = await createTestStore();
  const shownAsset = getListedAsset(store, 'asset-0');
  photoLibrary.device.updateAsset('asset-0', { filename: 'other.jpg' });
  await returnToForeground();

  store.dispatch(decideBurst([shownAsset], new Set()));

  expect(findDecision(store, 'asset-0')).toBeUndefined();
});
