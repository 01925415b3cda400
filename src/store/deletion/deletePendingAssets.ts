import { splitIntoChunks } from '../../domain/chunk';
import type { PendingEntry } from '../../domain/pendingAssets';
import { sumEstimatedBytes, type AssetSummary } from '../../domain/sizeEstimate';
import { MAX_DELETION_BATCH_SIZE } from '../../services/PhotoLibrary';
import { assetsDeleted } from '../actions';
import { findPendingEntries } from '../decisions/decisionSelectors';
import { selectIndex, selectPermissionStatus } from '../library/librarySelectors';
import { refreshLibrary } from '../library/refreshLibrary';
import type { AppThunk } from '../types';
import {
  deletionFinished,
  deletionStarted,
  selectIsDeleting,
  type DeletionResult,
} from './deletionSlice';
import { planDeletion } from './planDeletion';

export interface DeletionOptions {
  /** The user has agreed to delete favourites and photos kept before. */
  includesFlagged?: boolean;
}

interface BatchResult {
  confirmedEntries: PendingEntry[];
  hasFailed: boolean;
}

const NOTHING_DELETED: AssetSummary = { count: 0, estimatedBytes: 0 };
const FAILED_RESULT: DeletionResult = { deleted: NOTHING_DELETED, hasFailed: true };

/** The only caller of the device deletion. A cancel or a failure stops the remaining batches. */
function deleteInBatches(assetIds: readonly string[]): AppThunk<Promise<BatchResult>> {
  return async (_dispatch, getState, { photoLibrary, promptQueue }) => {
    const confirmedEntries: PendingEntry[] = [];

    async function deleteBatch(batchIds: readonly string[]): Promise<'confirmed' | 'cancelled'> {
      // Checked again, because the state can change while an earlier prompt is open.
      const entries = findPendingEntries(getState(), batchIds);
      if (entries.length === 0) return 'confirmed';
      const outcome = await photoLibrary.deleteAssets(entries.map(({ asset }) => asset.id));
      if (outcome === 'confirmed') confirmedEntries.push(...entries);
      return outcome;
    }

    try {
      for (const batchIds of splitIntoChunks(assetIds, MAX_DELETION_BATCH_SIZE)) {
        if ((await promptQueue(deleteBatch, batchIds)) === 'cancelled') break;
      }
      return { confirmedEntries, hasFailed: false };
    } catch {
      return { confirmedEntries, hasFailed: true };
    }
  };
}

function deleteAndVerify(
  assetIds: readonly string[],
  { includesFlagged }: DeletionOptions,
): AppThunk<Promise<DeletionResult>> {
  return async (dispatch, getState) => {
    // The index may be stale: an id can have vanished, name another photo or be a favourite by now.
    if (!(await dispatch(refreshLibrary()))) return FAILED_RESULT;
    const plan = planDeletion(getState(), assetIds);
    if (!includesFlagged && plan.unflaggedAssetIds.length < plan.assetIds.length) {
      return { deleted: NOTHING_DELETED, hasFailed: false, flaggedPlan: plan };
    }

    const wasAccessFull = selectPermissionStatus(getState()) === 'full';
    const { confirmedEntries, hasFailed } = await dispatch(deleteInBatches(plan.assetIds));
    if (confirmedEntries.length === 0 && !hasFailed) return { deleted: NOTHING_DELETED, hasFailed };

    // The device can report success and keep an asset, so only a new read counts as proof.
    const isRefreshed = await dispatch(refreshLibrary());
    // After a change to limited access, a missing asset may merely be outside the selection.
    const hasLostFullAccess = wasAccessFull && selectPermissionStatus(getState()) !== 'full';
    if (!isRefreshed || hasLostFullAccess) return FAILED_RESULT;

    const index = selectIndex(getState());
    const entries = confirmedEntries.filter(({ asset }) => !index?.getAsset(asset.id));
    dispatch(assetsDeleted({ entries, resolvedAt: new Date().toISOString() }));

    return {
      deleted: {
        count: entries.length,
        estimatedBytes: sumEstimatedBytes(entries.map(({ asset }) => asset)),
      },
      hasFailed: hasFailed || entries.length < confirmedEntries.length,
    };
  };
}

/** Deletes the members of `assetIds` that Review lists. Does nothing while a deletion runs. */
export function deletePendingAssets(
  assetIds: readonly string[],
  options: DeletionOptions = {},
): AppThunk<Promise<DeletionResult>> {
  return async (dispatch, getState) => {
    if (selectIsDeleting(getState())) return { deleted: NOTHING_DELETED, hasFailed: false };
    dispatch(deletionStarted());
    let result = FAILED_RESULT;
    try {
      result = await dispatch(deleteAndVerify(assetIds, options));
      return result;
    } finally {
      // The dialog blocks the app until this action, so an unexpected error must not skip it.
      dispatch(deletionFinished(result));
    }
  };
}
