import type { LibraryChange } from '../../services/PhotoLibrary';
import type { AppThunk } from '../types';
import { refreshLibrary } from './refreshLibrary';

/** An import or a cloud sync sends many events, and each refresh reads the whole library. */
const COALESCING_DELAY_MS = 500;

/** Dispatch only while access is granted. Returns the unsubscribe function. */
export function observeLibraryChanges(): AppThunk<() => void> {
  return (dispatch, _getState, context) => {
    const { photoLibrary, ownWriteAssetIds } = context;
    let refreshTimer: ReturnType<typeof setTimeout> | undefined;

    function consumeOwnWrite(change: LibraryChange): boolean {
      if (change.type !== 'updated') return false;
      const isOwnWrite = change.assetIds.every((assetId) => ownWriteAssetIds.has(assetId));
      change.assetIds.forEach((assetId) => ownWriteAssetIds.delete(assetId));
      return isOwnWrite;
    }

    const unsubscribe = photoLibrary.subscribeToChanges((change) => {
      if (consumeOwnWrite(change)) return;
      context.hasUnreadLibraryChange = true;
      refreshTimer ??= setTimeout(() => {
        refreshTimer = undefined;
        // A deletion or a return to the foreground may have started a read meanwhile.
        if (context.hasUnreadLibraryChange) void dispatch(refreshLibrary());
      }, COALESCING_DELAY_MS);
    });

    return () => {
      clearTimeout(refreshTimer);
      unsubscribe();
    };
  };
}
