import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import type { Asset } from './asset';
import type { Deck } from './deck';

type AssetPredicate = (asset: Asset) => boolean;

/** Forward Fisher–Yates: each step fixes one position, so it can stop when the page is full. */
function takeShuffled(
  assets: readonly Asset[],
  seed: number,
  limit: number,
  isEligible: AssetPredicate,
): Asset[] {
  const generator = xoroshiro128plus(seed);
  const pool = assets.slice();
  const page: Asset[] = [];
  for (let index = 0; index < pool.length && page.length < limit; index++) {
    const swapIndex = index + Math.floor(uniformFloat32(generator) * (pool.length - index));
    // Both indexes are below pool.length.
    const asset = pool[swapIndex]!;
    pool[swapIndex] = pool[index]!;
    if (isEligible(asset)) page.push(asset);
  }
  return page;
}

function takeInOrder(assets: readonly Asset[], limit: number, isEligible: AssetPredicate): Asset[] {
  const page: Asset[] = [];
  for (const asset of assets) {
    if (page.length === limit) break;
    if (isEligible(asset)) page.push(asset);
  }
  return page;
}

/** `assets` is oldest first with undated assets last, where they stay. */
export function sortNewestFirst(assets: readonly Asset[]): Asset[] {
  const datedCount = assets.reduce((count, asset) => count + Number(asset.captureTime !== null), 0);
  return assets.slice(0, datedCount).reverse().concat(assets.slice(datedCount));
}

/** Photos from one camera share an estimate, so only the few distinct sizes need sorting. */
function sortLargestFirst(assets: readonly Asset[]): Asset[] {
  const assetsBySize = new Map<number, Asset[]>();
  for (const asset of assets) {
    const group = assetsBySize.get(asset.estimatedBytes);
    if (group) group.push(asset);
    else assetsBySize.set(asset.estimatedBytes, [asset]);
  }
  return [...assetsBySize]
    .sort(([first], [second]) => second - first)
    .flatMap(([, group]) => group);
}

/** The first `limit` eligible assets in the deck's order. `assets` is oldest first. */
export function takeDeckPage(
  assets: readonly Asset[],
  deck: Pick<Deck, 'filter' | 'seed'>,
  limit: number,
  isEligible: AssetPredicate,
): Asset[] {
  switch (deck.filter.type) {
    case 'shuffle':
      return takeShuffled(assets, deck.seed, limit, isEligible);
    case 'recent':
      return takeInOrder(sortNewestFirst(assets), limit, isEligible);
    case 'sizeDescending':
      return takeInOrder(sortLargestFirst(assets), limit, isEligible);
    default:
      return takeInOrder(assets, limit, isEligible);
  }
}
