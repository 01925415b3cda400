import { createTestServices } from '../../../../testing/createTestServices';
import { createTestStore, flushPromises } from '../../../../testing/createTestStore';
import { createLibrary, getIds } from '../../../../testing/factories';
import { launchApp } from '../../appLifecycleThunks';
import { createAppStore } from '../../createAppStore';
import { selectPendingCount } from '../../decisions/decisionSelectors';
import { selectShuffleRemainingCount } from '../../decks/deckSelectors';
import { selectShuffleCovers } from '../../decks/overviewSelectors';
import { selectFavoriteCount } from '../../favorites/favoriteSelectors';
import { selectAssetCount, selectHasReadFailed, selectIndex } from '../librarySelectors';
import { refreshLibrary } from '../refreshLibrary';

describe('before the first complete read', () => {
  async function launchWithHeldRead() {
    const services = createTestServices({ assets: createLibrary(300) });
    services.photoLibrary.operations.getAllAssets.hold();
    const store = createAppStore(services);
    void store.dispatch(launchApp());
    await flushPromises();
    return store.getState();
  }

  it('has the newest assets as covers', async () => {
    const covers = selectShuffleCovers(await launchWithHeldRead());

    expect(getIds(covers ?? [])).toEqual(['asset-299', 'asset-298', 'asset-297']);
  });

  it.each(
    Object.entries({
      selectAssetCount,
      selectPendingCount,
      selectFavoriteCount,
      selectShuffleRemainingCount,
    }),
  )('%s is unknown instead of partial', async (_name, selectCount) => {
    expect(selectCount(await launchWithHeldRead())).toBeNull();
  });
});

describe('indexing', () => {
  it('takes two reads, whatever the size of the library', async () => {
    const { photoLibrary } = await createTestStore({ assets: createLibrary(10_000) });

    expect(photoLibrary.operations.read.callCount).toBe(2);
  });

  it('lets other tasks run before it ends', async () => {
    const store = createAppStore(createTestServices({ assets: createLibrary(10_000) }));

    const launch = store.dispatch(launchApp());
    await flushPromises();

    expect(selectIndex(store.getState())).toBeNull();
    await launch;
  });

  it('stores the index without deep-freezing it', async () => {
    const { store } = await createTestStore();

    expect(Object.isFrozen(selectIndex(store.getState())?.assets)).toBe(false);
  });
});

describe('a refresh', () => {
  it('keeps the old index until the new one is complete', async () => {
    const { store, photoLibrary, returnToForeground } = await createTestStore();
    photoLibrary.device.removeAssets(['asset-0']);
    photoLibrary.operations.getAllAssets.hold();

    await returnToForeground();

    expect(selectAssetCount(store.getState())).toBe(10);
  });

  it('keeps the old index and reports the failure when the read fails', async () => {
    const { store, photoLibrary } = await createTestStore();
    photoLibrary.operations.getAllAssets.failNext();

    await store.dispatch(refreshLibrary());

    expect(selectAssetCount(store.getState())).toBe(10);
    expect(selectHasReadFailed(store.getState())).toBe(true);
  });

  it('clears an earlier failure', async () => {
    const { store, photoLibrary } = await createTestStore();
    photoLibrary.operations.getAllAssets.failNext();
    await store.dispatch(refreshLibrary());

    await store.dispatch(refreshLibrary());

    expect(selectHasReadFailed(store.getState())).toBe(false);
  });
});

describe('requests during a running read', () => {
  async function startHeldRead() {
    const testStore = await createTestStore();
    const releaseRead = testStore.photoLibrary.operations.getAllAssets.hold();
    await testStore.returnToForeground();
    return { ...testStore, releaseRead };
  }

  it('share one further read', async () => {
    const { store, photoLibrary, releaseRead } = await startHeldRead();
    const readCount = photoLibrary.operations.read.callCount;

    const refreshes = Array.from({ length: 5 }, () => store.dispatch(refreshLibrary()));
    releaseRead();
    await Promise.all(refreshes);

    expect(photoLibrary.operations.read.callCount).toBe(readCount + 1);
  });

  it('see a change that the running read missed', async () => {
    const { store, photoLibrary, releaseRead } = await startHeldRead();
    photoLibrary.device.removeAssets(['asset-0']);

    const refresh = store.dispatch(refreshLibrary());
    releaseRead();
    await refresh;

    expect(selectAssetCount(store.getState())).toBe(9);
  });
});
