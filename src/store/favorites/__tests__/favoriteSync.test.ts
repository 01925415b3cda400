import { createTestStore, flushPromises } from '../../../../testing/createTestStore';
import { createLibrary } from '../../../../testing/factories';
import { openNewDeck, swipeCards, swipeTopCard } from '../../../../testing/swipeHelpers';
import { selectNotice } from '../../notices/noticeSlice';
import { undoSwipe } from '../../swipeSession/swipeThunks';
import { selectIsFavorite, selectUnsyncedFavoriteCount } from '../favoriteSelectors';
import { allFavoriteWritesRequeued } from '../favoritesSlice';

async function createSwipingStore(assets = createLibrary(3)) {
  const testStore = await createTestStore({ assets });
  openNewDeck(testStore.store);
  return testStore;
}

describe.each([
  ['up', true],
  ['down', false],
] as const)('a swipe %s', (direction, value) => {
  it(`writes ${value} to the device`, async () => {
    const assets = createLibrary(1, () => ({ isFavorite: !value }));
    const { store, photoLibrary } = await createSwipingStore(assets);

    swipeTopCard(store, direction);
    await flushPromises();

    expect(photoLibrary.device.getAsset('asset-0')?.isFavorite).toBe(value);
  });

  it(`writes nothing when the device has ${value} already`, async () => {
    const assets = createLibrary(1, () => ({ isFavorite: value }));
    const { store, photoLibrary } = await createSwipingStore(assets);

    swipeTopCard(store, direction);
    await flushPromises();

    expect(photoLibrary.operations.setFavorite.callCount).toBe(0);
  });
});

it('writes once for a swipe that also loads the next page', async () => {
  const { store, photoLibrary } = await createSwipingStore(createLibrary(200));
  swipeCards(store, 'right', 89);

  swipeTopCard(store, 'up');
  await flushPromises();

  expect(photoLibrary.operations.setFavorite.callCount).toBe(1);
});

it('leaves no event behind for the next launch once it is written', async () => {
  const { store, restart } = await createSwipingStore();
  swipeTopCard(store, 'up');

  const { store: restartedStore } = await restart();

  expect(restartedStore.getState().favorites).toEqual({ synced: {}, unsynced: {} });
});

describe('while a write is in flight', () => {
  async function startHeldWrite() {
    const testStore = await createSwipingStore();
    const releaseWrite = testStore.photoLibrary.operations.setFavorite.hold();
    swipeTopCard(testStore.store, 'up');
    await flushPromises();
    async function finishWrites(): Promise<void> {
      releaseWrite();
      await flushPromises();
    }
    return { ...testStore, finishWrites };
  }

  it('starts no other write', async () => {
    const { store, photoLibrary } = await startHeldWrite();

    swipeCards(store, 'up', 2);
    await flushPromises();

    expect(photoLibrary.operations.setFavorite.callCount).toBe(1);
  });

  it('writes the waiting changes afterwards', async () => {
    const { store, photoLibrary, finishWrites } = await startHeldWrite();

    swipeCards(store, 'up', 2);
    await finishWrites();

    expect(photoLibrary.device.getFavoriteAssetIds()).toHaveLength(3);
  });

  it('reverts the flag on undo', async () => {
    const { store, photoLibrary, finishWrites } = await startHeldWrite();

    store.dispatch(undoSwipe());
    await finishWrites();

    expect(photoLibrary.device.getFavoriteAssetIds()).toEqual([]);
    expect(selectIsFavorite(store.getState(), 'asset-0')).toBe(false);
  });

  it('lets the latest value win without writing the ones between', async () => {
    const { store, photoLibrary, finishWrites } = await startHeldWrite();

    store.dispatch(undoSwipe());
    swipeTopCard(store, 'up');
    await finishWrites();

    expect(photoLibrary.device.getFavoriteAssetIds()).toEqual(['asset-0']);
    expect(photoLibrary.operations.setFavorite.callCount).toBe(1);
  });

  it('resumes the write at the next launch', async () => {
    const { photoLibrary, storage } = await startHeldWrite();

    const relaunched = await createTestStore({ assets: photoLibrary.device.getAssets(), storage });

    expect(relaunched.photoLibrary.device.getFavoriteAssetIds()).toEqual(['asset-0']);
  });
});

describe('after a failed write', () => {
  async function failWrite() {
    const testStore = await createSwipingStore();
    testStore.photoLibrary.operations.setFavorite.failNext();
    swipeTopCard(testStore.store, 'up');
    await flushPromises();
    return { ...testStore, device: testStore.photoLibrary.device };
  }

  it('tells the user', async () => {
    const { store } = await failWrite();

    expect(selectNotice(store.getState())).toEqual({ type: 'favoriteWriteFailed' });
  });

  it('shows the favourite and counts it as unsynced', async () => {
    const { store } = await failWrite();

    expect(selectIsFavorite(store.getState(), 'asset-0')).toBe(true);
    expect(selectUnsyncedFavoriteCount(store.getState())).toBe(1);
  });

  it('writes later changes without retrying it', async () => {
    const { store, device } = await failWrite();

    swipeTopCard(store, 'up');
    await flushPromises();

    expect(device.getFavoriteAssetIds()).toEqual(['asset-1']);
  });

  it('retries at the next foreground', async () => {
    const { device, returnToForeground } = await failWrite();

    await returnToForeground();

    expect(device.getFavoriteAssetIds()).toEqual(['asset-0']);
  });

  it('retries at the next launch', async () => {
    const { device, restart } = await failWrite();

    await restart();

    expect(device.getFavoriteAssetIds()).toEqual(['asset-0']);
  });

  it('retries on request', async () => {
    const { store, device } = await failWrite();

    store.dispatch(allFavoriteWritesRequeued());
    await flushPromises();

    expect(device.getFavoriteAssetIds()).toEqual(['asset-0']);
  });

  it('retries nothing once the swipe is undone', async () => {
    const { store, photoLibrary, returnToForeground } = await failWrite();

    store.dispatch(undoSwipe());
    await returnToForeground();

    expect(photoLibrary.operations.setFavorite.callCount).toBe(1);
  });

  it('drops the change when the id now names another photo', async () => {
    const { store, device, returnToForeground } = await failWrite();

    device.updateAsset('asset-0', { filename: 'other.jpg', creationTime: 1 }, { isSilent: true });
    await returnToForeground();

    expect(device.getFavoriteAssetIds()).toEqual([]);
    expect(selectIsFavorite(store.getState(), 'asset-0')).toBe(false);
  });

  it('keeps the change through a period of limited access', async () => {
    const { device, returnToForeground } = await failWrite();

    for (const permissionStatus of ['limited', 'full'] as const) {
      device.setPermissionStatus(permissionStatus);
      await returnToForeground();
    }

    expect(device.getFavoriteAssetIds()).toEqual(['asset-0']);
  });
});
