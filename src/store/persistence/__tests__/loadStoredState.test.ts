import { FakeStorage } from '../../../../dev/fakes/FakeStorage';
import { createTestStore, flushPromises } from '../../../../testing/createTestStore';
import { openNewDeck, swipeTopCard } from '../../../../testing/swipeHelpers';
import { createEmptyShards } from '../../../domain/decisionShards';
import { DEFAULT_SETTINGS } from '../../../domain/settings';
import { INITIAL_STATS } from '../../../domain/stats';
import { historyReset } from '../../actions';
import { launchApp } from '../../appLifecycleThunks';
import { selectSettings, settingsChanged } from '../../settings/settingsSlice';
import { selectStats } from '../../stats/statsSlice';
import { loadStoredState } from '../loadStoredState';
import { selectHasUnreadableData, selectStorageStatus } from '../persistenceSlice';
import {
  FORMAT_VERSION,
  getCollectionKey,
  getFavoriteShardKey,
  getShardKey,
  VERSION_KEY,
} from '../storageFormat';
import {
  createFixtureStorage,
  getStoredState,
  loadStore,
  readStoredState,
} from './support/storedState';

const STATS_KEY = getCollectionKey('stats');
const TRUNCATED_JSON = '{"swipedTotal":1';
const DECISION = {
  action: 'keep',
  state: 'active',
  deckId: null,
  decidedAt: '2026-03-01T10:00:00.000Z',
};

function getBackupValues(storage: FakeStorage, key: string): string[] {
  return storage
    .getEntries()
    .filter(([candidate]) => candidate.startsWith(`${key}/backup/`))
    .map(([, value]) => value);
}

function serializeShard(overrides: object): string {
  return JSON.stringify({ 'asset-0': { ...DECISION, ...overrides } });
}

afterEach(() => jest.restoreAllMocks());

describe('a successful read', () => {
  it('starts a fresh install with the defaults', async () => {
    expect(await readStoredState(new FakeStorage())).toEqual({
      decisions: createEmptyShards(),
      decks: [],
      favoriteEvents: {},
      settings: DEFAULT_SETTINGS,
      stats: INITIAL_STATS,
    });
  });

  it('writes nothing back', async () => {
    const storage = createFixtureStorage();

    await loadStore(storage);

    expect(storage.operations.write.callCount).toBe(0);
  });

  it('keeps changes that are not yet written when the app is launched again', async () => {
    const { store, storage } = await createTestStore();
    storage.operations.write.setFailing(true);
    openNewDeck(store);
    swipeTopCard(store, 'right');

    await store.dispatch(launchApp());

    expect(selectStats(store.getState()).swipedTotal).toBe(1);
  });

  it('is not replaced by the result of a concurrent read', async () => {
    const storage = createFixtureStorage();
    storage.operations.read.failNext();
    const store = await loadStore(storage);
    jest.spyOn(storage, 'multiGet').mockImplementationOnce(() => flushPromises().then(() => []));

    await Promise.all([store.dispatch(loadStoredState()), store.dispatch(loadStoredState())]);

    expect(selectSettings(store.getState()).language).toBe('ru');
  });
});

describe('a failed read', () => {
  async function launchWithFailedRead() {
    const storage = createFixtureStorage();
    storage.operations.read.failNext();
    return createTestStore({ storage });
  }

  it('is reported', async () => {
    const { store } = await launchWithFailedRead();

    expect(selectStorageStatus(store.getState())).toBe('readFailed');
  });

  it('overwrites nothing, across changes and foregrounds', async () => {
    const { store, storage, returnToForeground } = await launchWithFailedRead();

    store.dispatch(settingsChanged({ haptics: false }));
    await returnToForeground();
    store.dispatch(historyReset());
    await returnToForeground();

    expect(storage.getEntries()).toEqual(createFixtureStorage().getEntries());
  });

  it('loads the whole history when the user tries again', async () => {
    const { store } = await launchWithFailedRead();

    await store.dispatch(loadStoredState());

    expect(getStoredState(store)).toEqual(await readStoredState(createFixtureStorage()));
  });
});

describe('an unreadable value', () => {
  function createStorageWithUnreadableStats(): FakeStorage {
    const storage = createFixtureStorage();
    storage.setValue(STATS_KEY, TRUNCATED_JSON);
    return storage;
  }

  it.each([
    ['truncated JSON', STATS_KEY, TRUNCATED_JSON],
    ['a version that is not a number', VERSION_KEY, '"one"'],
    ['stats without their fields', STATS_KEY, '{}'],
    ['decks that are not an array', getCollectionKey('decks'), '{}'],
    [
      'an unknown language',
      getCollectionKey('settings'),
      JSON.stringify({ ...DEFAULT_SETTINGS, language: 'xx' }),
    ],
    ['an incomplete favorite event', getFavoriteShardKey(0), '{"asset-0":{"value":true}}'],
    ['a null shard', getShardKey(0), 'null'],
    ['an array as a shard', getShardKey(0), '[]'],
    ['a null decision', getShardKey(0), '{"asset-0":null}'],
    ['a keep decision that is pending', getShardKey(0), serializeShard({ state: 'pending' })],
    ['a decision with a numeric deck id', getShardKey(0), serializeShard({ deckId: 1 })],
    [
      'a pending decision with an invalid date',
      getShardKey(0),
      serializeShard({ action: 'letGo', state: 'pending', decidedAt: 'never' }),
    ],
  ])('moves to a backup key: %s', async (_description, key, json) => {
    const storage = new FakeStorage([[key, json]]);

    await loadStore(storage);

    expect(getBackupValues(storage, key)).toEqual([json]);
    expect(storage.getValue(key)).toBeNull();
  });

  it('is replaced by its default while the rest loads', async () => {
    const intactState = await readStoredState(createFixtureStorage());

    const store = await loadStore(createStorageWithUnreadableStats());

    expect(getStoredState(store)).toEqual({ ...intactState, stats: INITIAL_STATS });
  });

  it('is reported at that launch only', async () => {
    const storage = createStorageWithUnreadableStats();

    const firstStore = await loadStore(storage);
    const secondStore = await loadStore(storage);

    expect(selectHasUnreadableData(firstStore.getState())).toBe(true);
    expect(selectHasUnreadableData(secondStore.getState())).toBe(false);
  });

  it('does not replace an earlier backup of the same key', async () => {
    const storage = createStorageWithUnreadableStats();
    await loadStore(storage);
    storage.setValue(STATS_KEY, 'null');
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 1000);

    await loadStore(storage);

    expect(getBackupValues(storage, STATS_KEY)).toEqual([TRUNCATED_JSON, 'null']);
  });

  it('stays under its key, and fails the read, when the backup cannot be written', async () => {
    const storage = createStorageWithUnreadableStats();
    jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('The disk is full.'));

    const store = await loadStore(storage);

    expect(storage.getValue(STATS_KEY)).toBe(TRUNCATED_JSON);
    expect(selectStorageStatus(store.getState())).toBe('readFailed');
  });
});

describe('a newer format', () => {
  const NEWER_ENTRIES: [string, string][] = [
    [VERSION_KEY, String(FORMAT_VERSION + 1)],
    [STATS_KEY, '{"totals":[3,2,1]}'],
  ];

  it('is reported', async () => {
    const { store } = await createTestStore({ storage: new FakeStorage(NEWER_ENTRIES) });

    expect(selectStorageStatus(store.getState())).toBe('newerFormat');
  });

  it('is left untouched, across changes and foregrounds', async () => {
    const storage = new FakeStorage(NEWER_ENTRIES);
    const { store, returnToForeground } = await createTestStore({ storage });

    store.dispatch(settingsChanged({ haptics: false }));
    await returnToForeground();

    expect(storage.getEntries()).toEqual(NEWER_ENTRIES);
  });
});
