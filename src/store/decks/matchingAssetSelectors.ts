import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { getAnniversaryYears } from '../../domain/anniversary';
import type { Asset } from '../../domain/asset';
import { concatAssets, type AssetIndex } from '../../domain/AssetIndex';
import { toTimeInterval } from '../../domain/dateRange';
import type { AnniversaryFilter, Category, DeckFilter, RangeFilter } from '../../domain/deckFilter';
import { selectAlbumContents } from '../albums/albumSelectors';
import { selectFavoriteAssets } from '../favorites/favoriteSelectors';
import { selectIndex } from '../library/librarySelectors';
import { selectExclusionFilters, selectExclusionPredicate } from '../settings/exclusionSelectors';
import type { RootState } from '../types';

// Each list is cached until the index is replaced. The counts are cached by list identity.

const getRangeAssets = weakMapMemoize((index: AssetIndex, filter: RangeFilter) =>
  index.getAssetsInInterval(toTimeInterval(filter)),
);

const getMonthOfYearAssets = weakMapMemoize((index: AssetIndex, monthOfYear: number) =>
  concatAssets(
    index.months.filter((bucket) => bucket.month === monthOfYear).map((bucket) => bucket.assets),
  ),
);

const getCategoryAssets = weakMapMemoize((index: AssetIndex, category: Category) =>
  index.assets.filter((asset) => asset.mediaType === category || asset.subtype === category),
);

const getAlbumAssets = weakMapMemoize((index: AssetIndex, assetIds: readonly string[]) =>
  index.getAssetsByIds(assetIds),
);

const getAnniversaryAssets = weakMapMemoize(
  (index: AssetIndex, isExcluded: (asset: Asset) => boolean, filter: AnniversaryFilter) =>
    concatAssets(
      getAnniversaryYears(index, filter.date, filter.span, isExcluded)
        .filter(({ year }) => filter.year === null || year === filter.year)
        .map(({ assets }) => assets),
    ),
);

const selectShuffleAssets = createSelector(
  [selectIndex, selectExclusionFilters, selectExclusionPredicate],
  (index, exclusionFilters, isExcluded) => {
    if (!index) return null;
    if (exclusionFilters.length === 0) return index.assets;
    return index.assets.filter((asset) => !isExcluded(asset));
  },
);

/** The assets that match `filter`, oldest first. Null while they cannot be determined. */
export function selectMatchingAssets(
  state: RootState,
  filter: DeckFilter,
): readonly Asset[] | null {
  const index = selectIndex(state);
  if (!index) return null;

  switch (filter.type) {
    case 'oldest':
    case 'recent':
    case 'sizeDescending':
      return index.assets;
    case 'shuffle':
      return selectShuffleAssets(state);
    case 'range':
      return getRangeAssets(index, filter);
    case 'monthOfYear':
      return getMonthOfYearAssets(index, filter.monthOfYear);
    case 'anniversary':
      return getAnniversaryAssets(index, selectExclusionPredicate(state), filter);
    case 'category':
      return filter.category === 'favorite'
        ? selectFavoriteAssets(state)
        : getCategoryAssets(index, filter.category);
    case 'album': {
      const contents = selectAlbumContents(state, filter.albumId);
      return contents?.status === 'ready' ? getAlbumAssets(index, contents.assetIds) : null;
    }
  }
}
