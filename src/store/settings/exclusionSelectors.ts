import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { getFilterAlbumId, type AlbumFilter } from '../../domain/deckFilter';
import { createExclusionPredicate, type ExclusionFilter } from '../../domain/exclusionFilter';
import type { RootState } from '../types';

export const selectExclusionFilters = (state: RootState): ExclusionFilter[] =>
  state.settings.exclusionFilters;

export const selectExcludedAlbumIds = createSelector([selectExclusionFilters], (filters) =>
  filters.flatMap((filter) => getFilterAlbumId(filter) ?? []),
);

export const selectUnreadableExcludedAlbum = (state: RootState): AlbumFilter | undefined =>
  selectExclusionFilters(state)
    .filter((filter) => filter.type === 'album')
    .find(({ albumId }) => state.albums.contentsByAlbumId[albumId]?.status === 'failed');

const selectExcludedAlbumAssetIds = createSelector(
  [selectExcludedAlbumIds, (state: RootState) => state.albums.contentsByAlbumId],
  (albumIds, contentsByAlbumId) =>
    albumIds
      .map((albumId) => contentsByAlbumId[albumId]?.assetIds)
      .filter((assetIds) => assetIds !== undefined),
  // Loading an unrelated album must not invalidate everything derived from the predicate.
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectExclusionPredicate = createSelector(
  [selectExclusionFilters, selectExcludedAlbumAssetIds],
  createExclusionPredicate,
);
