import type { Asset } from './asset';

/** A fixed rule, not a ranking: screenshots, videos and files without dimensions make poor covers. */
function isCoverCandidate(asset: Asset): boolean {
  return asset.mediaType === 'photo' && asset.subtype !== 'screenshot' && asset.width > 0;
}

export function findCover(
  assets: readonly Asset[],
  isExcluded: (asset: Asset) => boolean = () => false,
): Asset | undefined {
  return (
    assets.find((asset) => isCoverCandidate(asset) && !isExcluded(asset)) ??
    assets.find((asset) => !isExcluded(asset))
  );
}

/** `assets` is oldest first with undated assets last. */
export function findNewestCovers(
  assets: readonly Asset[],
  limit: number,
  isExcluded: (asset: Asset) => boolean,
): Asset[] {
  const covers: Asset[] = [];
  for (let index = assets.length - 1; index >= 0 && covers.length < limit; index--) {
    const asset = assets[index];
    if (asset?.captureTime && isCoverCandidate(asset) && !isExcluded(asset)) covers.push(asset);
  }
  return covers;
}
