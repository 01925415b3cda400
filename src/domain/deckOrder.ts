import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import type { Asset } from './asset';
import type { Deck } from './deck';

/** `index` is the asset's index in the list that was passed in. */
type AssetPredicate = (asset: Asset, index: number) => boolean;

/** Forward Fisher–Yates. Call it for each position in turn: a call fixes that position only. */
function createShuffleOrder(length: number, seed: number): (position: number) => number {
  const generator = xoroshiro128plus(seed);
  // Holds each swapped-in index plus 1, so that the initial 0 can mean "still its own index".
  const swappedIndexes = new Uint32Array(length);
  return (position) => {
    const swapPosition = position + Math.floor(uniformFloat32(generator) * (length - position));
    const index = (swappedIndexes[swapPosition] || swapPosition + 1) - 1;
    swappedIndexes[swapPosition] = swappedIndexes[position] || position + 1;
    return index;
  };
}

/** `getIndex` gives the index in `assets` of each successive position of the order. */
function takeInOrder(
  assets: readonly Asset[],
  limit: number,
  isEligible: AssetPredicate,
  getIndex: (position: number) => number,
): Asset[] {
  const page: Asset[] = [];
  for (let position = 0; position < assets.length && page.length < limit; position++) {
    const index = getIndex(position);
    const asset = assets[index];
    if (asset && isEligible(asset, index)) page.push(asset);
  }
  return page;
}

/** `assets` is oldest first with undated assets last, where they stay. */
function takeNewestAssets(
  assets: readonly Asset[],
  limit: number,
  isEligible: AssetPredicate,
): Asset[] {
  let datedCount = assets.length;
  while (assets[datedCount - 1]?.captureTime === null) datedCount -= 1;
  return takeInOrder(assets, limit, isEligible, (position) =>
    position < datedCount ? datedCount - 1 - position : position,
  );
}

export function sortNewestFirst(assets: readonly Asset[]): Asset[] {
  return takeNewestAssets(assets, assets.length, () => true);
}

/** Sorts only when the candidates reach twice `limit`, so most assets cost one comparison. */
function takeLargestAssets(
  assets: readonly Asset[],
  limit: number,
  isEligible: AssetPredicate,
): Asset[] {
  // The sort is stable, so equal sizes stay oldest first.
  const keepLargest = (candidates: Asset[]): Asset[] =>
    candidates
      .sort((first, second) => second.estimatedBytes - first.estimatedBytes)
      .slice(0, limit);

  let candidates: Asset[] = [];
  let thresholdBytes = -Infinity;
  assets.forEach((asset, index) => {
    if (asset.estimatedBytes <= thresholdBytes || !isEligible(asset, index)) return;
    candidates.push(asset);
    if (candidates.length >= 2 * limit) {
      candidates = keepLargest(candidates);
      thresholdBytes = candidates[limit - 1]?.estimatedBytes ?? Infinity;
    }
  });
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
      return takeInOrder(assets, limit, isEligible, createShuffleOrder(assets.length, deck.seed));
    case 'recent':
      return takeNewestAssets(assets, limit, isEligible);
    case 'sizeDescending':
      return takeLargestAssets(assets, limit, isEligible);
    default:
      return takeInOrder(assets, limit, isEligible, (position) => position);
  }
}
