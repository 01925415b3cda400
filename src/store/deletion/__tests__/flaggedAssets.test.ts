import { createTestStore } from '../../../../testing/createTestStore';
import { deletePendingAssets } from '../deletePendingAssets';

/** The index does not know yet that one of the two pending assets has become a favourite. */
async function createStoreWithUnindexedFavorite() {
  const app = await createTestStore({ platform: 'android', pendingAssetCount: 2 });
  app.photoLibrary.device.setFavorite(['asset-1'], true);
  return app;
}

it('opens no system prompt when a requested asset has just become a favourite', async () => {
  const { store, photoLibrary } = await createStoreWithUnindexedFavorite();

  await store.dispatch(deletePendingAssets(['asset-0', 'asset-1']));

  expect(photoLibrary.operations.deleteAssets.callCount).toBe(0);
});

it('reports the assets that can be deleted without the favourite', async () => {
  const { store } = await createStoreWithUnindexedFavorite();

  const result = await store.dispatch(deletePendingAssets(['asset-0', 'asset-1']));

  expect(result.flaggedPlan?.unflaggedAssetIds).toEqual(['asset-0']);
});

it('deletes a favourite once the user has included it', async () => {
  const { store, photoLibrary } = await createStoreWithUnindexedFavorite();

  await store.dispatch(deletePendingAssets(['asset-1'], { includesFlagged: true }));

  expect(photoLibrary.device.getAsset('asset-1')).toBeUndefined();
});
