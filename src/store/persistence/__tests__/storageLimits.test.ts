import { createHash } from 'node:crypto';

import { FakeStorage } from '../../../../dev/fakes/FakeStorage';
import { createTestStore, flushPromises } from '../../../../testing/createTestStore';
import { createIndexedAsset, createLibrary } from '../../../../testing/factories';
import { openNewDeck, swipeTopCard } from '../../../../testing/swipeHelpers';
import type { AssetMetadata } from '../../../domain/asset';
import { addIsoDays } from '../../../domain/dateRange';
import { createDecision } from '../../../domain/decision';
import { getShardIndex } from '../../../domain/decisionShards';
import { createFavoriteEvent, type FavoriteEvents } from '../../../domain/favoriteEvent';
import { INITIAL_STATS } from '../../../domain/stats';
import { burstDecided } from '../../actions';
import { allFavoriteWritesRequeued } from '../../favorites/favoritesSlice';
import { getCollectionKey, getFavoriteShardKey, SHARD_KEYS } from '../storageFormat';
import format1 from './fixtures/format1.json';
import { getDecisionsById, loadStore, readStoredState } from './support/storedState';

const DECISION_COUNT = 100_000;
const FAVORITE_EVENT_COUNT = 10_000;
const MAX_SWIPE_BYTES = 128 * 1024;
const UUID = '00000000-0000-4000-8000-000000000001';

function createIosId(index: number): string {
  const hex = createHash('md5').update(String(index)).digest('hex').toUpperCase();
  return `ph://${hex.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-')}/L0/001`;
}

function createAndroidId(index: number): string {
  return `content://media/external/images/media/${1_000_000_000 + index}`;
}

function createPhoneLibrary(
  assetCount: number,
  createId: (index: number) => string,
): AssetMetadata[] {
  return createLibrary(assetCount, (index) => ({
    id: createId(index),
    filename: `PXL_20190101_${String(index).padStart(9, '0')}.jpg`,
  }));
}

describe.each([
  ['iOS', createIosId],
  ['Android', createAndroidId],
])('100,000 decisions with %s ids', (_platformName, createId) => {
  const storage = new FakeStorage();

  beforeAll(async () => {
    const store = await loadStore(storage);
    const decidedAt = '2026-03-01T12:00:00.000Z';
    const entries = createPhoneLibrary(DECISION_COUNT, createId).map((metadata, index) => {
      const asset = createIndexedAsset(metadata);
      const action = index % 2 === 0 ? 'keep' : 'letGo';
      const input = { asset, deckId: UUID, decidedAt, previousDecision: undefined };
      return { asset, decision: createDecision({ ...input, action }) };
    });
    store.dispatch(burstDecided({ entries, date: '2026-03-01' }));
    await flushPromises();
  });

  it('are written and read back within the limits of Android', async () => {
    const decisions = getDecisionsById(await readStoredState(storage));

    expect(Object.keys(decisions)).toHaveLength(DECISION_COUNT);
  });

  it('fill no shard beyond the write budget of a swipe', () => {
    const byteCounts = SHARD_KEYS.map((key) => Buffer.byteLength(storage.getValue(key) ?? ''));

    expect(Math.max(...byteCounts)).toBeLessThan(MAX_SWIPE_BYTES);
  });

  it('cost one more swipe at most 128 KB', async () => {
    const storageCopy = new FakeStorage(storage.getEntries());
    const assets = createPhoneLibrary(1, () => createId(DECISION_COUNT));
    const { store } = await createTestStore({
      storage: storageCopy,
      assets,
      permissionStatus: 'limited',
      selectedAssetIds: [createId(DECISION_COUNT)],
    });
    openNewDeck(store);
    await flushPromises();
    const previousByteCount = storageCopy.getWrittenByteCount();

    swipeTopCard(store, 'left');
    await flushPromises();

    expect(storageCopy.getWrittenByteCount() - previousByteCount).toBeLessThan(MAX_SWIPE_BYTES);
  });
});

describe('10,000 refused favorite events', () => {
  function createStoreWithRefusedEvents() {
    const assets = createPhoneLibrary(FAVORITE_EVENT_COUNT + 1, createAndroidId);
    const shardsByKey = new Map<string, FavoriteEvents>();
    for (const metadata of assets.slice(1)) {
      const event = createFavoriteEvent(UUID, createIndexedAsset(metadata), true, new Date());
      const key = getFavoriteShardKey(getShardIndex(event.assetId));
      shardsByKey.set(key, {
        ...shardsByKey.get(key),
        [event.assetId]: { ...event, status: 'refused' },
      });
    }
    const storage = new FakeStorage(
      [...shardsByKey].map(([key, shard]) => [key, JSON.stringify(shard)]),
    );
    // On Android the writes wait for the prompt notice, so no event leaves the storage.
    return createTestStore({ platform: 'android', assets, storage });
  }

  it('are rewritten and read back within the limits of Android', async () => {
    const { store, storage } = await createStoreWithRefusedEvents();

    store.dispatch(allFavoriteWritesRequeued());
    await flushPromises();

    const events = Object.values((await readStoredState(storage)).favoriteEvents);
    expect(events.filter(({ status }) => status === 'queued')).toHaveLength(FAVORITE_EVENT_COUNT);
  });

  it('survive the write of another event to one of their shards', async () => {
    const { store, storage } = await createStoreWithRefusedEvents();
    openNewDeck(store);

    swipeTopCard(store, 'up');
    await flushPromises();

    const { favoriteEvents } = await readStoredState(storage);
    expect(Object.keys(favoriteEvents)).toHaveLength(FAVORITE_EVENT_COUNT + 1);
  });

  it('cost one more swipe up at most 128 KB', async () => {
    const { store, storage } = await createStoreWithRefusedEvents();
    openNewDeck(store);
    await flushPromises();
    const previousByteCount = storage.getWrittenByteCount();

    swipeTopCard(store, 'up');
    await flushPromises();

    expect(storage.getWrittenByteCount() - previousByteCount).toBeLessThan(MAX_SWIPE_BYTES);
  });
});

describe('a collection under one key', () => {
  it('is readable with 5,000 decks', async () => {
    const rangeDeck = format1['riffle/decks'].find(({ filter }) => filter.type === 'range');
    const decks = Array.from({ length: 5000 }, () => rangeDeck);
    const storage = new FakeStorage([[getCollectionKey('decks'), JSON.stringify(decks)]]);

    expect((await readStoredState(storage)).decks).toHaveLength(5000);
  });

  it('is readable with 50 years of daily swipe counts', async () => {
    const dates = Array.from({ length: 50 * 365 }, (_, index) => addIsoDays('2026-01-01', index));
    const swipeCountsByDate = Object.fromEntries(dates.map((date) => [date, 1000]));
    const stats = { ...INITIAL_STATS, swipeCountsByDate };
    const storage = new FakeStorage([[getCollectionKey('stats'), JSON.stringify(stats)]]);

    expect((await readStoredState(storage)).stats).toEqual(stats);
  });
});
