import * as fc from 'fast-check';

import {
  createIndex,
  createLibrary,
  createMetadata,
  createMetadataAt,
  getIds,
} from '../../../testing/factories';
import { setTimeZone, TIME_ZONES } from '../../../testing/timeZones';
import { buildAssetIndex } from '../buildAssetIndex';

describe('buildAssetIndex', () => {
  it('orders any library by capture time', async () => {
    const times = fc.array(fc.integer({ min: 1, max: Date.UTC(2025, 0, 1) }));

    await fc.assert(
      fc.asyncProperty(times, async (creationTimes) => {
        const index = await createIndex(
          creationTimes.map((creationTime, id) => createMetadata({ id: `${id}`, creationTime })),
        );

        expect(index.assets.map((asset) => asset.captureTime)).toEqual(
          [...creationTimes].sort((first, second) => first - second),
        );
      }),
      { seed: 1 },
    );
  });

  it('orders equal capture times by id', async () => {
    const index = await createIndex(['b', 'c', 'a'].map((id) => createMetadata({ id })));

    expect(getIds(index.assets)).toEqual(['a', 'b', 'c']);
  });

  it('puts undated assets last', async () => {
    const index = await createIndex([
      createMetadata({ id: 'a-undated', creationTime: null }),
      createMetadata({ id: 'dated' }),
    ]);

    expect(getIds(index.assets)).toEqual(['dated', 'a-undated']);
  });

  it('lists a repeated row once', async () => {
    const index = await createIndex([createMetadata(), createMetadata()]);

    expect(index.assets).toHaveLength(1);
  });

  it('yields to the UI at least once for every 2,000 assets', async () => {
    const yieldToUi = jest.fn(async () => {});

    await buildAssetIndex(createLibrary(10_000), Date.now(), yieldToUi);

    // Four yields between the five chunks of rows, and at least three while sorting.
    expect(yieldToUi.mock.calls.length).toBeGreaterThanOrEqual(7);
  });

  it.each(TIME_ZONES)('splits months at local midnight in %s', async (timeZone) => {
    setTimeZone(timeZone);

    const index = await createIndex(
      ['2019-12-31T23:59:59.999', '2020-01-01T00:00', '2019-12-01T00:00'].map((time) =>
        createMetadataAt(time),
      ),
    );

    expect(index.months.map(({ year, month, assets }) => [year, month, assets.length])).toEqual([
      [2019, 12, 2],
      [2020, 1, 1],
    ]);
  });
});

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
