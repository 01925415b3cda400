import { createTestStore } from '../../../../testing/createTestStore';
import { createLibrary } from '../../../../testing/factories';
import { getPendingIds } from '../../../../testing/stateHelpers';
import { openNewDeck, swipeCards, swipeTopCard } from '../../../../testing/swipeHelpers';
import { planDeletion } from '../planDeletion';

it('covers only the requested assets that are pending', async () => {
  const { store } = await createTestStore({ pendingAssetCount: 2 });

  expect(planDeletion(store.getState(), ['asset-1', 'asset-5'])).toEqual({
    assetIds: ['asset-1'],
    unflaggedAssetIds: ['asset-1'],
    favoriteCount: 0,
    keptBeforeCount: 0,
  });
});

it('flags favourites', async () => {
  const assets = createLibrary(2, (index) => ({ isFavorite: index === 0 }));
  const { store } = await createTestStore({ assets, pendingAssetCount: 2 });

  expect(planDeletion(store.getState(), getPendingIds(store))).toMatchObject({
    favoriteCount: 1,
    unflaggedAssetIds: ['asset-1'],
  });
});

it('flags assets that were kept before', async () => {
  const { store } = await createTestStore();
  openNewDeck(store);
  swipeTopCard(store, 'right');
  openNewDeck(store, { includeSwiped: true });
  swipeCards(store, 'left', 2);

  expect(planDeletion(store.getState(), getPendingIds(store))).toMatchObject({
    keptBeforeCount: 1,
    unflaggedAssetIds: ['asset-1'],
  });
});

it('still flags a once-kept asset after it is let go twice', async () => {
  const { store } = await createTestStore();
  for (const direction of ['right', 'left', 'left'] as const) {
    openNewDeck(store, { includeSwiped: true });
    swipeTopCard(store, direction);
  }

  expect(planDeletion(store.getState(), ['asset-0']).keptBeforeCount).toBe(1);
});
