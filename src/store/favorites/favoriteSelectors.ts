import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { compareByCaptureTime } from '../../domain/captureTime';
import { sortNewestFirst } from '../../domain/deckOrder';
import type { FavoriteEvent } from '../../domain/favoriteEvent';
import type { PhotoLibraryCapabilities } from '../../services/PhotoLibrary';
import { NO_ASSETS, selectIndex } from '../library/librarySelectors';
import type { RootState } from '../types';

/** The last value known to be on the device. */
export function selectDeviceFavorite(state: RootState, assetId: string): boolean {
  const indexedValue = selectIndex(state)?.getAsset(assetId)?.isFavorite ?? false;
  return state.favorites.synced[assetId]?.value ?? indexedValue;
}

export const selectIsFavorite = (state: RootState, assetId: string): boolean =>
  state.favorites.unsynced[assetId]?.value ?? selectDeviceFavorite(state, assetId);

const selectIndexedFavorites = createSelector(
  [selectIndex],
  (index) => index?.assets.filter((asset) => asset.isFavorite) ?? NO_ASSETS,
);

/** The listed assets whose shown flag differs from their flag in the index. */
const selectToggledAssets = createSelector(
  [selectIndex, (state: RootState) => state.favorites],
  (index, { synced, unsynced }) =>
    Object.values({ ...synced, ...unsynced }).flatMap(({ assetId, value }) => {
      const asset = index?.getAsset(assetId);
      return asset && asset.isFavorite !== value ? asset : [];
    }),
  // A finished write changes no shown flag, and must not rebuild the lists below.
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** Null while the index loads. */
export const selectFavoriteCount = createSelector(
  [selectIndex, selectIndexedFavorites, selectToggledAssets],
  (index, indexedFavorites, toggledAssets) =>
    index &&
    toggledAssets.reduce(
      (count, asset) => count + (asset.isFavorite ? -1 : 1),
      indexedFavorites.length,
    ),
);

/** Oldest first. */
export const selectFavoriteAssets = createSelector(
  [selectIndexedFavorites, selectToggledAssets],
  (indexedFavorites, toggledAssets) => {
    if (toggledAssets.length === 0) return indexedFavorites;
    const toggledIds = new Set(toggledAssets.map((asset) => asset.id));
    return indexedFavorites
      .filter((asset) => !toggledIds.has(asset.id))
      .concat(toggledAssets.filter((asset) => !asset.isFavorite))
      .sort(compareByCaptureTime);
  },
);

export const selectNewestFavoriteAssets = createSelector([selectFavoriteAssets], sortNewestFirst);

/** Under limited access, events of unlisted assets wait without being written or counted. */
const selectListedUnsyncedEvents = createSelector(
  [selectIndex, (state: RootState) => state.favorites.unsynced],
  (index, unsynced) =>
    Object.values(unsynced).filter((event) =>
      index?.getVerifiedAsset(event.assetId, event.fingerprint),
    ),
);

export const selectNextQueuedEvent = (state: RootState): FavoriteEvent | undefined =>
  selectListedUnsyncedEvents(state).find((event) => event.status === 'queued');

/** An event of any status that needs no write, because the device has its value. */
export const selectRedundantEvent = (state: RootState): FavoriteEvent | undefined =>
  selectListedUnsyncedEvents(state).find(
    (event) => event.value === selectDeviceFavorite(state, event.assetId),
  );

/** The changes that failed or were refused. */
export const selectUnsyncedFavoriteCount = (state: RootState): number =>
  selectListedUnsyncedEvents(state).filter((event) => event.status !== 'queued').length;

/** The next write would open the system's first prompt, which needs explaining beforehand. */
export function selectNeedsFavoritePromptNotice(
  state: RootState,
  { promptsOnFavoriteWrite }: Pick<PhotoLibraryCapabilities, 'promptsOnFavoriteWrite'>,
): boolean {
  const event = selectNextQueuedEvent(state);
  return (
    promptsOnFavoriteWrite &&
    !state.settings.hasSeenFavoritePromptNotice &&
    event !== undefined &&
    event.value !== selectDeviceFavorite(state, event.assetId)
  );
}
