import {
  createTestStore,
  flushPromises,
  type TestStoreOptions,
} from '../../../../testing/createTestStore';
import { openNewDeck, swipeCards, swipeTopCard } from '../../../../testing/swipeHelpers';
import { getShardIndex } from '../../../domain/decisionShards';
import { historyReset } from '../../actions';
import { noticeDismissed, selectNotice } from '../../notices/noticeSlice';
import { settingsChanged } from '../../settings/settingsSlice';
import { selectStats } from '../../stats/statsSlice';
import { undoSwipe } from '../../swipeSession/swipeThunks';
import { getCollectionKey, getShardKey, VERSION_KEY } from '../storageFormat';
import { getDecisionsById, getStoredState, readStoredState } from './support/storedState';

async function createStoreWithOpenDeck(options?: TestStoreOptions) {
  const testStore = await createTestStore(options);
  openNewDeck(testStore.store);
  await flushPromises();
  return { ...testStore, multiSet: jest.spyOn(testStore.storage, 'multiSet') };
}

describe('writing', () => {
  it('stores a swipe in one shard, followed by the counters', async () => {
    const { store, multiSet } = await createStoreWithOpenDeck();

    const assetId = swipeTopCard(store, 'left');
    await flushPromises();

    expect(multiSet.mock.calls.map(([entries]) => entries.map(([key]) => key))).toEqual([
      [
        VERSION_KEY,
        getShardKey(getShardIndex(assetId)),
        getCollectionKey('decks'),
        getCollectionKey('stats'),
      ],
    ]);
  });

  it('starts before the dispatch returns', async () => {
    const { store, multiSet } = await createStoreWithOpenDeck();

    swipeTopCard(store, 'right');

    expect(multiSet).toHaveBeenCalledTimes(1);
  });

  it('is skipped when no stored value changes', async () => {
    const { store, multiSet, returnToForeground } = await createStoreWithOpenDeck();

    store.dispatch(noticeDismissed());
    await returnToForeground();

    expect(multiSet).not.toHaveBeenCalled();
  });

  it('waits for the write in flight', async () => {
    const { store, storage, multiSet } = await createStoreWithOpenDeck();
    storage.operations.write.hold();

    swipeCards(store, 'right', 3);
    await flushPromises();

    expect(multiSet).toHaveBeenCalledTimes(1);
  });

  it('stores the changes that were made during a slow write', async () => {
    const { store, storage } = await createStoreWithOpenDeck();
    const releaseWrite = storage.operations.write.hold();
    swipeTopCard(store, 'left');
    store.dispatch(undoSwipe());
    swipeCards(store, 'right', 2);

    releaseWrite();
    await flushPromises();

    expect(await readStoredState(storage)).toEqual(getStoredState(store));
  });

  it('clears every shard when the history is reset', async () => {
    const { store, storage } = await createTestStore({ pendingAssetCount: 10 });

    store.dispatch(historyReset());
    await flushPromises();

    expect(getDecisionsById(await readStoredState(storage))).toEqual({});
  });

  it('stores a favorite event that the device does not have yet', async () => {
    const { store, storage, photoLibrary } = await createStoreWithOpenDeck();
    photoLibrary.operations.setFavorite.setFailing(true);

    const assetId = swipeTopCard(store, 'up');
    await flushPromises();

    const { favoriteEvents } = await readStoredState(storage);
    expect(favoriteEvents[assetId]).toMatchObject({ value: true, status: 'failed' });
  });

  it('removes a favorite event once the device has it', async () => {
    const { store, storage } = await createStoreWithOpenDeck();

    swipeTopCard(store, 'up');
    await flushPromises();

    expect((await readStoredState(storage)).favoriteEvents).toEqual({});
  });
});

describe('a write that fails once', () => {
  it('is retried without a notice', async () => {
    const { store, storage } = await createStoreWithOpenDeck();
    storage.operations.write.failNext();

    swipeTopCard(store, 'left');
    await flushPromises();

    expect(await readStoredState(storage)).toEqual(getStoredState(store));
    expect(selectNotice(store.getState())).toBeNull();
  });
});

describe('a write that keeps failing', () => {
  async function createStoreWithFailedSwipe() {
    const testStore = await createStoreWithOpenDeck();
    testStore.storage.operations.write.setFailing(true);
    swipeTopCard(testStore.store, 'left');
    await flushPromises();
    testStore.storage.operations.write.setFailing(false);
    return testStore;
  }

  it('is attempted twice', async () => {
    const { multiSet } = await createStoreWithFailedSwipe();

    expect(multiSet).toHaveBeenCalledTimes(2);
  });

  it('is reported', async () => {
    const { store } = await createStoreWithFailedSwipe();

    expect(selectNotice(store.getState())).toEqual({ type: 'storageWriteFailed' });
  });

  it('keeps the change in memory', async () => {
    const { store } = await createStoreWithFailedSwipe();

    expect(selectStats(store.getState()).letGoTotal).toBe(1);
  });

  it('is completed by the next write of another key', async () => {
    const { store, storage } = await createStoreWithFailedSwipe();

    store.dispatch(settingsChanged({ haptics: false }));
    await flushPromises();

    expect(await readStoredState(storage)).toEqual(getStoredState(store));
  });

  it('is completed at the next foreground', async () => {
    const { store, storage, returnToForeground } = await createStoreWithFailedSwipe();

    await returnToForeground();

    expect(await readStoredState(storage)).toEqual(getStoredState(store));
  });

  it('does not replace a value that changed while it was in flight', async () => {
    const { store, storage, returnToForeground } = await createStoreWithOpenDeck();
    storage.operations.write.failNext(2);
    swipeTopCard(store, 'left');
    store.dispatch(undoSwipe());
    await flushPromises();

    await returnToForeground();

    expect(await readStoredState(storage)).toEqual(getStoredState(store));
  });
});
