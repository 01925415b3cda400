import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import type { Asset } from './asset';
import type { Deck } from './deck';

/** `index` is the asset's index in the list that was passed in. */
type AssetPredicate = (asset: Asset, index: number) => boolean;

/** Forward Fisher–Yates: each step fixes one position, so it can stop when the page is full. */
function takeShuffled(
  assets: readonly Asset[],
  seed: number,
  limit: number,
  isEligible: AssetPredicate,
): Asset[] {
  const generator = xoroshiro128plus(seed);
  // A slot holds the index that was swapped into it, plus 1. While it is 0, it holds its own index.
  const slots = new Uint32Array(assets.length);
  const page: Asset[] = [];
  for (let slot = 0; slot < assets.length && page.length < limit; slot++) {
    const swapSlot = slot + Math.floor(uniformFloat32(generator) * (assets.length - slot));
    const index = (slots[swapSlot] || swapSlot + 1) - 1;
    slots[swapSlot] = slots[slot] || slot + 1;
    // Every index is below assets.length.
    const asset = assets[index]!;
    if (isEligible(asset, index)) page.push(asset);
  }
  return page;
}

function takeInOrder(assets: readonly Asset[], limit: number, isEligible: AssetPredicate): Asset[] {
  const page: Asset[] = [];
  for (let index = 0; index < assets.length && page.length < limit; index++) {
    const asset = assets[index];
    if (asset && isEligible(asset, index)) page.push(asset);
  }
  return page;
}

function countDatedAssets(assets: readonly Asset[]): number {
  let datedCount = assets.length;
  while (assets[datedCount - 1]?.captureTime === null) datedCount -= 1;
  return datedCount;
}

/** `assets` is oldest first with undated assets last, where they stay. */
export function sortNewestFirst(assets: readonly Asset[]): Asset[] {
  const datedCount = countDatedAssets(assets);
  return assets.slice(0, datedCount).reverse().concat(assets.slice(datedCount));
}

function takeNewest(assets: readonly Asset[], limit: number, isEligible: AssetPredicate): Asset[] {
  const datedCount = countDatedAssets(assets);
  return takeInOrder(sortNewestFirst(assets), limit, (asset, sortedIndex) =>
    isEligible(asset, sortedIndex < datedCount ? datedCount - 1 - sortedIndex : sortedIndex),
  );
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
      return takeShuffled(assets, deck.seed, limit, isEligible);
    case 'recent':
      return takeNewest(assets, limit, isEligible);
    case 'sizeDescending':
      return takeLargest(assets, limit, isEligible);
    default:
      return takeInOrder(assets, limit, isEligible);
  }
}
