import * as fc from 'fast-check';

import { createIndexedAsset, createLibrary, getIds } from '../../../testing/factories';
import type { Asset } from '../asset';
import { SHUFFLE_FILTER, type DeckFilter } from '../deckFilter';
import { takeDeckPage } from '../deckOrder';

const seeds = fc.nat(2 ** 31 - 1);

function createAssets(assetCount: number): Asset[] {
  return createLibrary(assetCount).map((metadata) => createIndexedAsset(metadata));
}

function getOrder(assets: Asset[], filter: DeckFilter, seed = 0): string[] {
  return getIds(takeDeckPage(assets, { filter, seed }, Infinity, () => true));
}

describe('shuffle', () => {
  const assets = createAssets(50);

  it('offers every asset exactly once', () => {
    fc.assert(
      fc.property(seeds, fc.nat(50), (seed, assetCount) => {
        const library = assets.slice(0, assetCount);

        expect(getOrder(library, SHUFFLE_FILTER, seed).sort()).toEqual(getIds(library).sort());
      }),
      { seed: 1 },
    );
  });

  it('continues the same order after the decided assets', () => {
    fc.assert(
      fc.property(seeds, fc.nat(50), (seed, decidedCount) => {
        const order = getOrder(assets, SHUFFLE_FILTER, seed);
        const decidedIds = new Set(order.slice(0, decidedCount));

        const deck = { filter: SHUFFLE_FILTER, seed };
        const page = takeDeckPage(assets, deck, 10, ({ id }) => !decidedIds.has(id));

        expect(getIds(page)).toEqual(order.slice(decidedCount, decidedCount + 10));
      }),
      { seed: 1 },
    );
  });

  it('makes every order about equally likely', () => {
    const countsByOrder = new Map<string, number>();

    for (const seed of fc.sample(fc.noBias(seeds), { seed: 1, numRuns: 6000 })) {
      const order = getOrder(assets.slice(0, 3), SHUFFLE_FILTER, seed).join();
      countsByOrder.set(order, (countsByOrder.get(order) ?? 0) + 1);
    }

    expect(countsByOrder.size).toBe(6);
    expect(Math.min(...countsByOrder.values())).toBeGreaterThan(900);
  });

  it('visits only as many assets as the page needs', () => {
    const isEligible = jest.fn(() => true);

    takeDeckPage(assets, { filter: SHUFFLE_FILTER, seed: 1 }, 5, isEligible);

    expect(isEligible).toHaveBeenCalledTimes(5);
  });
});

it('orders a recent deck newest first with undated assets last', () => {
  const assets = [...createAssets(2), createIndexedAsset({ id: 'undated', creationTime: null })];

  expect(getOrder(assets, { type: 'recent' })).toEqual(['asset-1', 'asset-0', 'undated']);
});

describe('sizeDescending', () => {
  it('orders by descending size, and equal sizes oldest first', () => {
    const assets = [
      createIndexedAsset({ id: 'small', width: 100 }),
      ...createAssets(2),
      createIndexedAsset({ id: 'video', mediaType: 'video', durationMs: 60_000 }),
    ];

    expect(getOrder(assets, { type: 'sizeDescending' })).toEqual([
      'video',
      'asset-0',
      'asset-1',
      'small',
    ]);
  });

  it('pages as a stable sort of the eligible assets does', () => {
    // Few distinct sizes cause ties, and small limits make the candidates overflow repeatedly.
    const rows = fc.array(fc.record({ estimatedBytes: fc.nat(15), isEligible: fc.boolean() }), {
      maxLength: 200,
      size: 'max',
    });
    const deck = { filter: { type: 'sizeDescending' }, seed: 0 } as const;

    fc.assert(
      fc.property(rows, fc.nat(12), (library, limit) => {
        const assets = library.map(({ estimatedBytes }, index) => ({
          ...createIndexedAsset({ id: `asset-${index}` }),
          estimatedBytes,
        }));
        const isEligible = (_asset: Asset, index: number) => library[index]?.isEligible === true;
        const expectedPage = assets
          .filter(isEligible)
          .sort((first, second) => second.estimatedBytes - first.estimatedBytes)
          .slice(0, limit);

        expect(getIds(takeDeckPage(assets, deck, limit, isEligible))).toEqual(getIds(expectedPage));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

it('fills an ordered page with the first eligible assets', () => {
  const deck = { filter: { type: 'oldest' }, seed: 0 } as const;

  const page = takeDeckPage(createAssets(5), deck, 2, ({ id }) => id !== 'asset-1');

  expect(getIds(page)).toEqual(['asset-0', 'asset-2']);
});
