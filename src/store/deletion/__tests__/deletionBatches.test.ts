import { createTestStore, flushPromises } from '../../../../testing/createTestStore';
import { getIds } from '../../../../testing/factories';
import { getPendingIds } from '../../../../testing/stateHelpers';
import { selectPendingCount } from '../../decisions/decisionSelectors';
import { rescueAssets } from '../../decisions/decisionThunks';
import { selectStats } from '../../stats/statsSlice';
import { deletePendingAssets } from '../deletePendingAssets';

async function createTwoBatchStore() {
  const testStore = await createTestStore({ platform: 'android', pendingAssetCount: 2001 });
  const deleteAll = () =>
    testStore.store.dispatch(deletePendingAssets(getPendingIds(testStore.store)));
  return { ...testStore, deleteAll };
}

it('sends at most 2,000 ids at a time', async () => {
  const { photoLibrary, deleteAll } = await createTwoBatchStore();

  await deleteAll();

  expect(photoLibrary.prompts.deletion.requests.map(({ length }) => length)).toEqual([2000, 1]);
});

it('leaves out a vanished asset before splitting the ids into batches', async () => {
  const { photoLibrary, deleteAll } = await createTwoBatchStore();
  photoLibrary.device.removeAssets(['asset-0'], { isSilent: true });

  await deleteAll();

  expect(photoLibrary.prompts.deletion.requests.map(({ length }) => length)).toEqual([2000]);
});

it('counts exactly when the second of two prompts is cancelled', async () => {
  const { store, photoLibrary, deleteAll } = await createTwoBatchStore();
  photoLibrary.prompts.deletion.queueResponses('confirm', 'cancel');

  const result = await deleteAll();

  expect(result).toMatchObject({ deleted: { count: 2000 }, hasFailed: false });
  expect(selectStats(store.getState()).deletedTotal).toBe(2000);
  expect(selectPendingCount(store.getState())).toBe(1);
});

it('sends no further batch after a cancel', async () => {
  const { photoLibrary, deleteAll } = await createTwoBatchStore();
  photoLibrary.prompts.deletion.queueResponses('cancel');

  await deleteAll();

  expect(photoLibrary.operations.deleteAssets.callCount).toBe(1);
});

it('counts the first batch when the second fails', async () => {
  const { photoLibrary, deleteAll } = await createTwoBatchStore();
  jest.spyOn(photoLibrary.prompts.deletion, 'show').mockImplementationOnce(async () => {
    photoLibrary.operations.deleteAssets.failNext();
    return 'confirm';
  });

  expect(await deleteAll()).toMatchObject({ deleted: { count: 2000 }, hasFailed: true });
});

it('spares an asset of the second batch that is rescued during the first prompt', async () => {
  const { store, photoLibrary, deleteAll } = await createTwoBatchStore();
  jest.spyOn(photoLibrary.prompts.deletion, 'show').mockImplementationOnce(async (firstBatch) => {
    const firstBatchIds = new Set(getIds(firstBatch));
    store.dispatch(rescueAssets(getPendingIds(store).filter((id) => !firstBatchIds.has(id))));
    await flushPromises();
    return 'confirm';
  });

  await deleteAll();

  expect(photoLibrary.device.getAssets()).toHaveLength(1);
});
