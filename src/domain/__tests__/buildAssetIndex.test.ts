import { millisecondsInDay } from 'date-fns/constants';
import * as fc from 'fast-check';

import {
  createIndex,
  createLibrary,
  createMetadata,
  createMetadataAt,
  getIds,
  INDEXING_TIME,
} from '../../../testing/factories';
import { setTimeZone, TIME_ZONES } from '../../../testing/timeZones';
import type { AssetMetadata } from '../asset';
import { buildAssetIndex } from '../buildAssetIndex';

describe('without previousIndex', () => {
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

    await buildAssetIndex(createLibrary(10_000), INDEXING_TIME, yieldToUi);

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

describe('with previousIndex', () => {
  /** The type makes a new metadata field fail to compile until it has a value here. */
  const CHANGED_FIELDS: Omit<AssetMetadata, 'id'> = {
    uri: 'ph://other',
    filename: 'other.jpg',
    mediaType: 'video',
    subtype: 'screenshot',
    width: 100,
    height: 100,
    durationMs: 5000,
    creationTime: Date.UTC(2015, 5, 15),
    modificationTime: Date.UTC(2020, 5, 15),
    isFavorite: true,
  };

  it('returns previousIndex for an unchanged library', async () => {
    const previousIndex = await createIndex(createLibrary(3));

    expect(await createIndex(createLibrary(3), previousIndex)).toBe(previousIndex);
  });

  it('returns previousIndex when only the order of the rows changed', async () => {
    const previousIndex = await createIndex(createLibrary(3));

    expect(await createIndex(createLibrary(3).reverse(), previousIndex)).toBe(previousIndex);
  });

  it.each(Object.entries(CHANGED_FIELDS))(
    'equals a fresh index after a change of %s',
    async (field, value) => {
      const previousIndex = await createIndex(createLibrary(3));
      const library = createLibrary(3, (index) => (index === 1 ? { [field]: value } : {}));

      expect(await createIndex(library, previousIndex)).toEqual(await createIndex(library));
    },
  );

  it.each([
    { change: 'added', assetCount: 4 },
    { change: 'removed', assetCount: 2 },
  ])('equals a fresh index after an asset is $change', async ({ assetCount }) => {
    const previousIndex = await createIndex(createLibrary(3));
    const library = createLibrary(assetCount);

    expect(await createIndex(library, previousIndex)).toEqual(await createIndex(library));
  });

  it('reuses an unchanged asset when another one changed', async () => {
    const previousIndex = await createIndex(createLibrary(2));
    const library = createLibrary(2, (index) => ({ isFavorite: index === 1 }));

    const index = await createIndex(library, previousIndex);

    expect(index.assets[0]).toBe(previousIndex.assets[0]);
  });

  it('dates an asset whose creation time is no longer in the future', async () => {
    const creationTime = INDEXING_TIME + 2 * millisecondsInDay;
    const library = [createMetadata({ creationTime })];
    const previousIndex = await createIndex(library);

    const index = await buildAssetIndex(library, creationTime, async () => {}, previousIndex);

    expect(previousIndex.assets[0]?.captureTime).toBeNull();
    expect(index.assets[0]?.captureTime).toBe(creationTime);
  });

  it('moves an asset to its local month after a time zone change', async () => {
    const library = [createMetadata({ creationTime: Date.UTC(2019, 11, 31, 23, 30) })];
    setTimeZone('UTC');
    const previousIndex = await createIndex(library);
    setTimeZone('Europe/Berlin');

    const index = await createIndex(library, previousIndex);

    expect(index.months).toMatchObject([{ year: 2020, month: 1 }]);
  });

  it('moves the bounds of a month after a time zone change', async () => {
    const library = [createMetadata({ creationTime: Date.UTC(2020, 0, 15) })];
    setTimeZone('UTC');
    const previousIndex = await createIndex(library);
    setTimeZone('Europe/Berlin');

    const index = await createIndex(library, previousIndex);

    expect(index.months).toMatchObject([
      { startTime: Date.UTC(2019, 11, 31, 23), endTime: Date.UTC(2020, 0, 31, 23) },
    ]);
  });
});
