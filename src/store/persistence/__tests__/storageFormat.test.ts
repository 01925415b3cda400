import { createTestStore, flushPromises } from '../../../../testing/createTestStore';
import { getShardIndex, SHARD_COUNT } from '../../../domain/decisionShards';
import { DEFAULT_SETTINGS } from '../../../domain/settings';
import { settingsChanged } from '../../settings/settingsSlice';
import format1 from './fixtures/format1.json';
import { createFixtureStorage, getDecisionsById, readStoredState } from './support/storedState';

// Phones hold data in this format. When one of these tests fails, the code needs a default or a
// migration; the fixture and the expected values never change.

function mergeFixtureShards(keyPrefix: string): object {
  const shardEntries = Object.entries(format1).filter(([key]) => key.startsWith(keyPrefix));
  return Object.assign({}, ...shardEntries.map(([, shard]) => shard));
}

describe('storage format 1', () => {
  it('opens with every field of every collection', async () => {
    const stored = await readStoredState(createFixtureStorage());

    expect({ ...stored, decisions: getDecisionsById(stored) }).toMatchObject({
      decisions: mergeFixtureShards('riffle/decisions/'),
      favoriteEvents: mergeFixtureShards('riffle/favoriteEvents/'),
      settings: format1['riffle/settings'],
      decks: format1['riffle/decks'],
      stats: format1['riffle/stats'],
    });
  });

  it('holds each decision in the shard where the app looks it up', async () => {
    const stored = await readStoredState(createFixtureStorage());
    const assetIds = Object.keys(getDecisionsById(stored));

    const foundIds = assetIds.filter((id) => stored.decisions[getShardIndex(id)]?.[id]);

    expect(foundIds).toHaveLength(6);
  });

  it('has 256 shards', () => {
    expect(SHARD_COUNT).toBe(256);
  });

  it.each([
    // The low bytes of the FNV-1a test vectors 0x811c9dc5, 0xe40c292c and 0xbf9cf968.
    ['', 0xc5],
    ['a', 0x2c],
    ['foobar', 0x68],
    ['ph://9F983DBA-EC35-42B8-8773-B597CF782EDD/L0/001', 241],
    ['content://media/external/images/media/1000012345', 95],
  ])('assigns the id "%s" to shard %i', (assetId, expectedShardIndex) => {
    expect(getShardIndex(assetId)).toBe(expectedShardIndex);
  });

  it('is recorded by the first write of a fresh install', async () => {
    const { store, storage } = await createTestStore();

    store.dispatch(settingsChanged({ haptics: false }));
    await flushPromises();

    expect(storage.getEntries()).toEqual([
      ['riffle/version', '1'],
      ['riffle/settings', JSON.stringify({ ...DEFAULT_SETTINGS, haptics: false })],
    ]);
  });
});
