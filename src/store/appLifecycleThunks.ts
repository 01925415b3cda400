import { appForegrounded } from './actions';
import { failedFavoriteWritesRequeued } from './favorites/favoritesSlice';
import { refreshLibrary } from './library/refreshLibrary';
import { loadStoredState } from './persistence/loadStoredState';
import { selectStorageStatus } from './persistence/persistenceSlice';
import type { AppThunk } from './types';

function syncWithDevice(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // The library cannot be shown before the stored exclusion filters are known.
    if (selectStorageStatus(getState()) !== 'ready') return;
    // Retries follow the read, which verifies that their ids still name the same photos.
    if (await dispatch(refreshLibrary())) dispatch(failedFavoriteWritesRequeued());
  };
}

export function launchApp(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(loadStoredState());
    await dispatch(syncWithDevice());
  };
}

/** Returns the unsubscribe function. */
export function observeAppLifecycle(): AppThunk<() => void> {
  return (dispatch, _getState, { appLifecycle, photoLibrary, promptQueue }) => {
    let isBackgroundedByPrompt = false;

    return appLifecycle.subscribe((visibility) => {
      if (visibility === 'background') {
        isBackgroundedByPrompt =
          photoLibrary.capabilities.backgroundsAppOnPrompt && promptQueue.activeCount > 0;
      } else if (!isBackgroundedByPrompt) {
        dispatch(appForegrounded());
        void dispatch(syncWithDevice());
      }
    });
  };
}
