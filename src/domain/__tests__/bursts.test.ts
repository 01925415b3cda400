import { createIndexedAsset } from '../../../testing/factories';
import type { Asset, MediaType } from '../asset';
import { getBurstAspectRatio, groupBursts } from '../bursts';

const START_TIME = Date.UTC(2020, 0, 1);

function createShot(offsetMs: number, mediaType: MediaType = 'photo'): Asset {
  return createIndexedAsset({ id: `${offsetMs}`, creationTime: START_TIME + offsetMs, mediaType });
}

function describeGroups(assets: Asset[]): string[] {
  return groupBursts(assets).map(
    (group) => `${group.isBurst ? 'burst' : 'singles'} of ${group.assets.length}`,
  );
}

it('groups shots ten seconds apart', () => {
  expect(describeGroups([createShot(0), createShot(10_000)])).toEqual(['burst of 2']);
});

it('does not group shots more than ten seconds apart', () => {
  expect(describeGroups([createShot(0), createShot(10_001)])).toEqual(['singles of 2']);
});

it('ends a burst after one minute', () => {
  const offsets = [0, 10_000, 20_000, 30_000, 40_000, 50_000, 60_000, 60_001, 60_002];

  expect(describeGroups(offsets.map((offset) => createShot(offset)))).toEqual([
    'burst of 7',
    'burst of 2',
  ]);
});

it('keeps the single shots on either side of a burst apart', () => {
  const offsets = [0, 100_000, 200_000, 201_000, 300_000];

  expect(describeGroups(offsets.map((offset) => createShot(offset)))).toEqual([
    'singles of 2',
    'burst of 2',
    'singles of 1',
  ]);
});

it('never puts a video in a burst', () => {
  const assets = [createShot(0), createShot(1000, 'video'), createShot(2000)];

  expect(describeGroups(assets)).toEqual(['singles of 3']);
});

it('never puts undated assets in a burst', () => {
  const assets = ['a', 'b'].map((id) => createIndexedAsset({ id, creationTime: null }));

  expect(describeGroups(assets)).toEqual(['singles of 2']);
});

describe('getBurstAspectRatio', () => {
  it.each([
    {
      name: 'the first shot',
      sizes: [
        [300, 200],
        [200, 300],
      ],
      expectedRatio: 3 / 2,
    },
    {
      name: 'the first shot with dimensions',
      sizes: [
        [0, 0],
        [400, 300],
      ],
      expectedRatio: 4 / 3,
    },
    { name: 'a square when no shot has dimensions', sizes: [[0, 0]], expectedRatio: 1 },
    { name: 'the lower bound for a screenshot', sizes: [[1170, 2532]], expectedRatio: 3 / 4 },
    { name: 'the upper bound for a panorama', sizes: [[9000, 2000]], expectedRatio: 16 / 9 },
  ])('is that of $name', ({ sizes, expectedRatio }) => {
    const assets = sizes.map(([width, height]) => createIndexedAsset({ width, height }));

    expect(getBurstAspectRatio(assets)).toBe(expectedRatio);
  });
});
