import { createTestStore } from '../../../../testing/createTestStore';
import { createLibrary, getIds } from '../../../../testing/factories';
import { findDecision, getPendingIds } from '../../../../testing/stateHelpers';
import { getQueuedIds, openNewDeck, swipeTopCard } from '../../../../testing/swipeHelpers';
import { refreshLibrary } from '../../library/refreshLibrary';
import { selectStats } from '../../stats/statsSlice';
import {
  selectPendingAssets,
  selectPendingCount,
  selectPendingSummary,
} from '../decisionSelectors';

afterEach(() => jest.useRealTimers());

it('lists the newest decision first', async () => {
  const { store } = await createTestStore();
  openNewDeck(store);
  jest.useFakeTimers();

  swipeTopCard(store, 'left');
  jest.advanceTimersByTime(1000);
  swipeTopCard(store, 'left');

  expect(getIds(selectPendingAssets(store.getState()))).toEqual(['asset-1', 'asset-0']);
});

it('sums up the pending photos, videos and size', async () => {
  const assets = createLibrary(4, (index) => ({ mediaType: index === 0 ? 'video' : 'photo' }));
  const { store } = await createTestStore({ assets, pendingAssetCount: 3 });

  expect(selectPendingSummary(store.getState())).toEqual({
    photoCount: 2,
    videoCount: 1,
    estimatedBytes: 13_200_000,
  });
});

describe('a pending asset that is deleted outside the app', () => {
  async function deleteAssetExternally() {
    const testStore = await createTestStore({ pendingAssetCount: 2 });
    testStore.photoLibrary.device.removeAssets(['asset-0']);
    await testStore.returnToForeground();
    return testStore;
  }

  it('is marked deleted', async () => {
    const { store } = await deleteAssetExternally();

    expect(findDecision(store, 'asset-0')?.state).toBe('deleted');
  });

  it('does not raise the deleted total', async () => {
    const { store } = await deleteAssetExternally();

    expect(selectStats(store.getState())).toMatchObject({ deletedTotal: 0, clearedBytes: 0 });
  });

  it('is not pending again once it is restored', async () => {
    const { store, photoLibrary, returnToForeground } = await deleteAssetExternally();

    photoLibrary.device.addAssets(createLibrary(1));
    await returnToForeground();

    expect(getPendingIds(store)).toEqual(['asset-1']);
  });

  it('is offered by decks again once it is restored', async () => {
    const { store, photoLibrary, returnToForeground } = await deleteAssetExternally();
    photoLibrary.device.addAssets(createLibrary(1));
    await returnToForeground();

    openNewDeck(store);

    expect(getQueuedIds(store)[0]).toBe('asset-0');
  });
});

it('leaves a keep decision alone on a refresh', async () => {
  const { store, returnToForeground } = await createTestStore();
  openNewDeck(store);
  swipeTopCard(store, 'right');

  await returnToForeground();

  expect(findDecision(store, 'asset-0')?.state).toBe('active');
});

it('drops the decision of an id that now names another photo', async () => {
  const { store, photoLibrary, returnToForeground } = await createTestStore({
    pendingAssetCount: 1,
  });

  photoLibrary.device.updateAsset('asset-0', { filename: 'other.jpg', creationTime: 1 });
  await returnToForeground();

  expect(findDecision(store, 'asset-0')).toBeUndefined();
});

describe('when full access becomes limited', () => {
  async function limitAccess() {
    const testStore = await createTestStore({
      pendingAssetCount: 2,
      selectedAssetIds: ['asset-1'],
    });
    testStore.photoLibrary.device.setPermissionStatus('limited');
    await testStore.returnToForeground();
    return testStore;
  }

  it('neither lists nor counts a pending asset outside the selection', async () => {
    const { store } = await limitAccess();

    expect(getPendingIds(store)).toEqual(['asset-1']);
    expect(selectPendingCount(store.getState())).toBe(1);
  });

  it('lists every pending asset again once access is full', async () => {
    const { store, photoLibrary, returnToForeground } = await limitAccess();

    photoLibrary.device.setPermissionStatus('full');
    await returnToForeground();

    expect(getPendingIds(store)).toEqual(['asset-0', 'asset-1']);
  });
});

it.each(['limited', 'blocked'] as const)(
  'keeps assets pending when a read returns no rows because access became %s during it',
  async (permissionStatus) => {
    const { store, photoLibrary } = await createTestStore({ pendingAssetCount: 1 });
    jest.spyOn(photoLibrary, 'getAllAssets').mockImplementationOnce(async () => {
      photoLibrary.device.setPermissionStatus(permissionStatus);
      return [];
    });

    await store.dispatch(refreshLibrary());

    expect(findDecision(store, 'asset-0')?.state).toBe('pending');
  },
);
