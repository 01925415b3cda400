import { useState } from 'react';

import { useAppDispatch, useAppStore } from '../../hooks/useStore';
import {
  deletePendingAssets,
  type DeletionOptions,
  type DeletionResult,
} from '../../store/deletion/deletePendingAssets';
import { selectIsDeleting } from '../../store/deletion/deletionSlice';

export interface Deletion {
  /** What the dialog shows, or null while it is closed. */
  progress: 'running' | DeletionResult | null;
  deleteAssets: (assetIds: readonly string[], options?: DeletionOptions) => void;
  closeDialog: () => void;
}

export function useDeletion(onDeleted: () => void): Deletion {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [progress, setProgress] = useState<Deletion['progress']>(null);

  function showResult(result: DeletionResult): void {
    if (result.deleted.count > 0) onDeleted();
    const isCancelled = result.deleted.count === 0 && !result.hasFailed && !result.flaggedPlan;
    setProgress(isCancelled ? null : result);
  }

  function deleteAssets(assetIds: readonly string[], options?: DeletionOptions): void {
    // The empty result of a second tap would close the running deletion's dialog.
    if (selectIsDeleting(store.getState())) return;
    setProgress('running');
    void dispatch(deletePendingAssets(assetIds, options)).then(showResult);
  }

  return { progress, deleteAssets, closeDialog: () => setProgress(null) };
}
