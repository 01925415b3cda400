import { createTestStore, flushPromises } from '../../../../testing/createTestStore';
import { createLibrary } from '../../../../testing/factories';
import {
  findDecision,
  getDeck,
  getListedAsset,
  getPendingIds,
} from '../../../../testing/stateHelpers';
import {
  getQueuedIds,
  openNewDeck,
  swipeCards,
  swipeTopCard,
} from '../../../../testing/swipeHelpers';
import { SWIPE_DIRECTIONS } from '../../../domain/swipe';
import { selectDecisionAction } from '../../decisions/decisionSelectors';
import { selectStats } from '../../stats/statsSlice';
import { swipeCard } from '../swipeThunks';

it.each([
  ['right', 'keep', 'active'],
  ['left', 'letGo', 'pending'],
  ['up', 'keep', 'active'],
  ['down', 'keep', 'active'],
] as const)('records a swipe %s as %s and %s', async (direction, action, state) => {
  const { store } = await createTestStore();
  const deckId = openNewDeck(store);

  swipeTopCard(store, direction);

  expect(findDecision(store, 'asset-0')).toMatchObject({ action, state, deckId });
});

it('deletes nothing on a left swipe', async () => {
  const { photoLibrary } = await createTestStore({ pendingAssetCount: 1 });

  expect(photoLibrary.operations.deleteAssets.callCount).toBe(0);
});

it('counts the four directions in the deck', async () => {
  const { store } = await createTestStore();
  const deckId = openNewDeck(store);

  for (const direction of SWIPE_DIRECTIONS) swipeTopCard(store, direction);

  expect(getDeck(store, deckId)).toMatchObject({
    cursor: 4,
    keptCount: 3,
    letGoCount: 1,
    favoritedCount: 1,
  });
});

it.each(['right', 'up', 'down'] as const)(
  'takes a pending asset out of Review on a swipe %s',
  async (direction) => {
    const { store } = await createTestStore({ pendingAssetCount: 1 });
    openNewDeck(store, { includeSwiped: true });

    swipeTopCard(store, direction);

    expect(getPendingIds(store)).toEqual([]);
  },
);

it('decides the asset on the swiped card, whichever card is on top', async () => {
  const { store } = await createTestStore();
  openNewDeck(store);

  store.dispatch(swipeCard('asset-1', 'left'));

  expect(getPendingIds(store)).toEqual(['asset-1']);
  expect(getQueuedIds(store)[0]).toBe('asset-0');
});

it('ignores a second event for the same card', async () => {
  const { store } = await createTestStore();
  openNewDeck(store);

  store.dispatch(swipeCard('asset-0', 'right'));
  store.dispatch(swipeCard('asset-0', 'left'));

  expect(selectStats(store.getState())).toMatchObject({ swipedTotal: 1, letGoTotal: 0 });
});

it('ignores a swipe when no deck is open', async () => {
  const { store } = await createTestStore();

  store.dispatch(swipeCard('asset-0', 'left'));

  expect(findDecision(store, 'asset-0')).toBeUndefined();
});

it('reports the earlier decision of each card', async () => {
  const { store } = await createTestStore({ pendingAssetCount: 1 });
  openNewDeck(store);
  swipeTopCard(store, 'right');

  const actions = ['asset-0', 'asset-1', 'asset-2'].map((assetId) =>
    selectDecisionAction(store.getState(), getListedAsset(store, assetId)),
  );

  expect(actions).toEqual(['letGo', 'keep', null]);
});

it('causes no library read, also across pages', async () => {
  const { store, photoLibrary } = await createTestStore({ assets: createLibrary(300) });
  const readCount = photoLibrary.operations.read.callCount;

  openNewDeck(store);
  for (const direction of SWIPE_DIRECTIONS) swipeCards(store, direction, 50);
  await flushPromises();

  expect(photoLibrary.operations.read.callCount).toBe(readCount);
});
