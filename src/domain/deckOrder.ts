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
  let datedCount = assets.length;
  while (assets[datedCount - 1]?.captureTime === null) datedCount -= 1;
  return assets.slice(0, datedCount).reverse().concat(assets.slice(datedCount));
}

/** Sorts only when the candidates reach twice `limit`, so most assets cost one comparison. */
function takeLargest(assets: readonly Asset[], limit: number, isEligible: AssetPredicate): Asset[] {
  // The sort is stable, so equal sizes stay oldest first.
  const keepLargest = (candidates: Asset[]): Asset[] =>
    candidates
      .sort((first, second) => second.estimatedBytes - first.estimatedBytes)
      .slice(0, limit);

  let candidates: Asset[] = [];
  let thresholdBytes = -Infinity;
  for (const asset of assets) {
    if (asset.estimatedBytes <= thresholdBytes || !isEligible(asset)) continue;
    candidates.push(asset);
    if (candidates.length >= 2 * limit) {
      candidates = keepLargest(candidates);
      thresholdBytes = candidates[limit - 1]?.estimatedBytes ?? Infinity;
    }
  }
  return keepLargest(candidates);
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
      return takeLargest(assets, limit, isEligible);
    default:
      return takeInOrder(assets, limit, isEligible);
  }
}
