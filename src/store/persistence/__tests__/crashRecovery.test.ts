import { createTestStore, flushPromises } from '../../../../testing/createTestStore';
import { getPendingIds } from '../../../../testing/stateHelpers';
import { openNewDeck, swipeCards, swipeTopCard } from '../../../../testing/swipeHelpers';
import { historyReset } from '../../actions';
import { deletePendingAssets } from '../../deletion/deletePendingAssets';
import { selectStats } from '../../stats/statsSlice';
import type { StoredState } from '../storageFormat';
import { getDecisionsById, getStoredState, readStoredState } from './support/storedState';

function getSwipeCounts(stored: StoredState): [decisions: number, cursor: number, total: number] {
  const decisionCount = Object.keys(getDecisionsById(stored)).length;
  return [decisionCount, stored.decks[0]?.cursor ?? 0, stored.stats.swipedTotal];
}

describe('a crash while a swipe is written', () => {
  it.each([
    // The entries are the version, the shard, the decks and the stats.
    { entryCount: 0, expectedCounts: [2, 2, 2] },
    { entryCount: 1, expectedCounts: [2, 2, 2] },
    { entryCount: 2, expectedCounts: [3, 2, 2] },
    { entryCount: 3, expectedCounts: [3, 3, 2] },
  ])(
    'leaves the counters at most that swipe behind after $entryCount entries',
    async ({ entryCount, expectedCounts }) => {
      const { store, storage } = await createTestStore();
      openNewDeck(store);
      swipeCards(store, 'right', 2);
      await flushPromises();
      storage.crashAfterEntries(entryCount);

      swipeTopCard(store, 'left');
      await flushPromises();

      expect(getSwipeCounts(await readStoredState(storage))).toEqual(expectedCounts);
    },
  );
});

describe('a crash while a failed write is repeated with a later swipe', () => {
  it.each([1, 2, 3, 4])(
    'leaves no counter ahead of the decisions after %i entries',
    async (entryCount) => {
      const { store, storage } = await createTestStore();
      openNewDeck(store);
      await flushPromises();
      storage.operations.write.failNext(2);
      swipeTopCard(store, 'right');
      await flushPromises();
      storage.crashAfterEntries(entryCount);

      swipeTopCard(store, 'right');
      await flushPromises();

      const [decisionCount, ...counters] = getSwipeCounts(await readStoredState(storage));
      for (const counter of counters) expect(counter).toBeLessThanOrEqual(decisionCount);
    },
  );
});

describe('a crash while a reset is written', () => {
  it('leaves each decision either cleared or unchanged', async () => {
    const { store, storage } = await createTestStore({ pendingAssetCount: 50 });
    const originalDecisions = getDecisionsById(getStoredState(store));
    storage.crashAfterEntries(128);

    store.dispatch(historyReset());
    await flushPromises();

    const decisions = getDecisionsById(await readStoredState(storage));
    expect(decisions).not.toEqual({});
    expect(originalDecisions).toMatchObject(decisions);
  });
});

describe.each(['ios', 'android'] as const)(
  'a crash after the device deletion on %s',
  (platform) => {
    async function restartAfterInterruptedDeletion(entryCount: number) {
      const { store, storage, restart } = await createTestStore({ platform, pendingAssetCount: 3 });
      storage.crashAfterEntries(entryCount);
      await store.dispatch(deletePendingAssets(['asset-0', 'asset-1']));
      return (await restart()).store;
    }

    it.each([0, 1, 2, 3, 4])(
      'leaves only the surviving asset in Review after %i entries',
      async (entryCount) => {
        const store = await restartAfterInterruptedDeletion(entryCount);

        expect(getPendingIds(store)).toEqual(['asset-2']);
      },
    );

    it('leaves deletedTotal behind by that deletion', async () => {
      const store = await restartAfterInterruptedDeletion(0);

      expect(selectStats(store.getState()).deletedTotal).toBe(0);
    });
  },
);
