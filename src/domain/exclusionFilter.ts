import type { Asset } from './asset';
import { isInInterval, toTimeInterval } from './dateRange';
import type { AlbumFilter, RangeFilter } from './deckFilter';

/** Hides assets from the shuffle, anniversaries and Home's covers. */
export type ExclusionFilter = AlbumFilter | RangeFilter;

export function getExclusionKey(filter: ExclusionFilter): string {
  return filter.type === 'album' ? filter.albumId : `${filter.rangeStart}/${filter.rangeEnd}`;
}

export function createExclusionPredicate(
  filters: readonly ExclusionFilter[],
  albumAssetIds: readonly (readonly string[])[],
): (asset: Asset) => boolean {
  const assetIds = new Set(albumAssetIds.flat());
  const intervals = filters.filter((filter) => filter.type === 'range').map(toTimeInterval);
  return ({ id, captureTime }) =>
    assetIds.has(id) ||
    (captureTime !== null && intervals.some((interval) => isInInterval(captureTime, interval)));
}
