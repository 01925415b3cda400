import { createIndex, createLibrary, createMetadata, getIds } from '../../../testing/factories';

describe('getVerifiedAsset', () => {
  const metadata = createMetadata();

  it('returns the asset when the filename and the creation time match', async () => {
    const index = await createIndex([metadata]);

    expect(index.getVerifiedAsset(metadata.id, metadata)?.id).toBe(metadata.id);
  });

  it.each([
    ['has another filename', { ...metadata, filename: 'other.jpg' }],
    ['has another creation time', { ...metadata, creationTime: 1 }],
    ['is missing', undefined],
  ])('returns nothing when the fingerprint %s', async (_description, fingerprint) => {
    const index = await createIndex([metadata]);

    expect(index.getVerifiedAsset(metadata.id, fingerprint)).toBeUndefined();
  });
});

it('returns the listed members of an id list oldest first', async () => {
  const index = await createIndex(createLibrary(3));

  expect(getIds(index.getAssetsByIds(['asset-2', 'unlisted', 'asset-0']))).toEqual([
    'asset-0',
    'asset-2',
  ]);
});

it('leaves undated assets out of every interval', async () => {
  const index = await createIndex([createMetadata({ creationTime: null })]);

  expect(index.getAssetsInInterval({ startTime: -Infinity, endTime: Infinity })).toEqual([]);
});
