import type { FavoriteEvent } from '../../domain/favoriteEvent';
import { noticeShown } from '../notices/noticeSlice';
import type { ThunkContext } from '../ThunkContext';
import type { AppThunk, RootState, StartListening } from '../types';
import {
  selectDeviceFavorite,
  selectNeedsFavoritePromptNotice,
  selectNextQueuedEvent,
  selectRedundantEvent,
} from './favoriteSelectors';
import {
  favoriteWriteFailed,
  favoriteWriteRefused,
  favoriteWriteSkipped,
  favoriteWritten,
} from './favoritesSlice';

function writeFavorite(event: FavoriteEvent): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { photoLibrary, promptQueue, ownWriteAssetIds }) => {
    ownWriteAssetIds.add(event.assetId);
    try {
      const outcome = await promptQueue(() => photoLibrary.setFavorite(event.assetId, event.value));
      dispatch(outcome === 'written' ? favoriteWritten(event) : favoriteWriteRefused());
    } catch {
      ownWriteAssetIds.delete(event.assetId);
      dispatch(favoriteWriteFailed(event));
      dispatch(noticeShown({ type: 'favoriteWriteFailed' }));
    }
  };
}

function syncEvent(event: FavoriteEvent): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (event.value === selectDeviceFavorite(getState(), event.assetId)) {
      dispatch(favoriteWriteSkipped(event));
    } else if (getState().swipeSession?.hasRefusedFavoriteWrite) {
      dispatch(favoriteWriteRefused());
    } else {
      await dispatch(writeFavorite(event));
    }
  };
}

/** Writes queued favourite events to the device, one at a time. */
export function startFavoriteSync(startListening: StartListening, context: ThunkContext): void {
  function getNextEvent(state: RootState): FavoriteEvent | undefined {
    const isWaitingForNotice = selectNeedsFavoritePromptNotice(
      state,
      context.photoLibrary.capabilities,
    );
    const queuedEvent = isWaitingForNotice ? undefined : selectNextQueuedEvent(state);
    return queuedEvent ?? selectRedundantEvent(state);
  }

  // The listener's own `unsubscribe` would not stop an enclosing dispatch from running it again.
  let isSyncing = false;

  startListening({
    predicate: (_action, state) => !isSyncing && getNextEvent(state) !== undefined,
    async effect(_action, { dispatch, getState }) {
      isSyncing = true;
      for (let event = getNextEvent(getState()); event; event = getNextEvent(getState())) {
        await dispatch(syncEvent(event));
      }
      isSyncing = false;
    },
  });
}
