import { buildAssetIndex } from '../../domain/buildAssetIndex';
import { reconcilePendingDecisions } from '../../domain/pendingAssets';
import type { PermissionStatus } from '../../services/PhotoLibrary';
import { yieldToUi } from '../../services/yieldToUi';
import { indexLoaded, libraryReadStarted } from '../actions';
import { loadExcludedAlbums } from '../albums/albumThunks';
import type { AppThunk } from '../types';
import { selectIndex } from './librarySelectors';
import {
  isAccessGranted,
  libraryReadFailed,
  permissionChecked,
  previewLoaded,
} from './librarySlice';

const PREVIEW_ASSET_COUNT = 100;

function checkPermission(): AppThunk<Promise<PermissionStatus>> {
  return async (dispatch, _getState, { photoLibrary }) =>
    dispatch(permissionChecked(await photoLibrary.getPermissionStatus())).payload;
}

function readLibrary(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { photoLibrary }) => {
    const permissionStatus = await dispatch(checkPermission());
    if (!isAccessGranted(permissionStatus)) return false;

    dispatch(libraryReadStarted());
    // Loaded first, so that no excluded asset is ever shown as a cover.
    await dispatch(loadExcludedAlbums());
    if (!selectIndex(getState())) {
      const newestAssets = await photoLibrary.getNewestAssets(PREVIEW_ASSET_COUNT);
      dispatch(previewLoaded(await buildAssetIndex(newestAssets, Date.now(), yieldToUi)));
    }

    const indexedFavoriteEvents = getState().favorites.synced;
    const library = await photoLibrary.getAllAssets();
    const index = await buildAssetIndex(library, Date.now(), yieldToUi, selectIndex(getState()));
    // A query can return too few rows instead of rejecting when access changes during it.
    if ((await dispatch(checkPermission())) !== permissionStatus) return dispatch(readLibrary());

    const isComplete = permissionStatus === 'full';
    const decisionChanges = reconcilePendingDecisions(
      getState().decisions,
      index,
      isComplete,
      new Date().toISOString(),
    );
    dispatch(indexLoaded({ index, isComplete, indexedFavoriteEvents, decisionChanges }));
    return true;
  };
}

/**
 * Resolves after a read that began after this call: true if the index now reflects it, false if
 * it failed or access is not granted. The old index serves meanwhile.
 */
export function refreshLibrary(): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, context) => {
    async function runQueuedRead(): Promise<boolean> {
      // From here on, a new request needs a read of its own.
      context.queuedLibraryRead = null;
      context.hasUnreadLibraryChange = false;
      try {
        return await dispatch(readLibrary());
      } catch {
        dispatch(libraryReadFailed());
        return false;
      }
    }

    // The queue never starts a task synchronously, so this is assigned before it is cleared.
    context.queuedLibraryRead ??= context.libraryReadQueue(runQueuedRead);
    return context.queuedLibraryRead;
  };
}
