import { getFingerprint, type AssetMetadata } from '../../../src/domain/asset';
import { createSampleLibrary } from '../createSampleLibrary';

const TODAY = new Date(2027, 0, 10);

function getAssets(today = TODAY): AssetMetadata[] {
  return createSampleLibrary({ today }).assets;
}

function getCreationTimes(assets: AssetMetadata[]): number[] {
  return assets.flatMap(({ creationTime }) => creationTime ?? []);
}

function getAnniversaryAssets(today: Date): AssetMetadata[] {
  return getAssets(today).filter(({ creationTime }) => {
    const date = new Date(creationTime ?? NaN);
    return date.getMonth() === today.getMonth() && date.getDate() === today.getDate();
  });
}

describe('createSampleLibrary', () => {
  it('returns the same library for the same options', () => {
    expect(createSampleLibrary({ today: TODAY })).toEqual(createSampleLibrary({ today: TODAY }));
  });

  it.each([0, 1, 300, 100_000])('returns %i distinct ids for that assetCount', (assetCount) => {
    const { assets } = createSampleLibrary({ today: TODAY, assetCount });

    expect(new Set(assets.map(({ id }) => id)).size).toBe(assetCount);
  });

  it('returns albumCount albums that each hold assets', () => {
    const { albums } = createSampleLibrary({ today: TODAY, albumCount: 500 });

    expect(albums.filter(({ assetIds }) => assetIds.length > 0)).toHaveLength(500);
  });

  it('has no favorites', () => {
    expect(getAssets().filter(({ isFavorite }) => isFavorite)).toEqual([]);
  });

  it('has no asset in the future', () => {
    expect(Math.max(...getCreationTimes(getAssets()))).toBeLessThan(TODAY.getTime());
  });

  it('starts about 15 years ago', () => {
    const oldestYear = new Date(Math.min(...getCreationTimes(getAssets()))).getFullYear();

    expect([2011, 2012]).toContain(oldestYear);
  });

  it('has one undated asset', () => {
    expect(getAssets().filter(({ creationTime }) => creationTime === null)).toHaveLength(1);
  });

  it('includes videos and every subtype', () => {
    const types = new Set(getAssets().map(({ subtype, mediaType }) => subtype ?? mediaType));

    expect(types).toEqual(new Set(['photo', 'video', 'screenshot', 'panorama', 'livePhoto']));
  });

  it("has assets on today's date in at least five earlier years", () => {
    const times = getCreationTimes(getAnniversaryAssets(TODAY));

    expect(new Set(times.map((time) => new Date(time).getFullYear())).size).toBeGreaterThanOrEqual(
      5,
    );
  });

  it.each([TODAY, new Date(2028, 1, 29)])('has a burst on an anniversary of %p', (today) => {
    const frames = getAnniversaryAssets(today).filter(({ uri }) => uri.includes('-burst-'));

    expect(frames.length).toBeGreaterThanOrEqual(3);
  });

  it("keeps an id's fingerprint when the date advances", () => {
    const laterAssets = new Map(getAssets(new Date(2027, 5, 3)).map((asset) => [asset.id, asset]));
    const commonAssets = getAssets().filter(({ id }) => laterAssets.has(id));

    expect(commonAssets.length).toBeGreaterThan(200);
    for (const asset of commonAssets) {
      expect(laterAssets.get(asset.id)).toMatchObject(getFingerprint(asset));
    }
  });
});
