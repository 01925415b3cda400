import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AssetSummary } from '../../domain/sizeEstimate';
import type { DeletionPlan } from './planDeletion';

export interface DeletionResult {
  deleted: AssetSummary;
  /** False after a cancel, which is not a failure. */
  hasFailed: boolean;
  /** Set when nothing was attempted, because the assets include flagged ones. */
  flaggedPlan?: DeletionPlan;
}

interface DeletionState {
  isRunning: boolean;
  /** The last result, until the user closes it. A cancel leaves none. */
  result: DeletionResult | null;
}

const initialState: DeletionState = { isRunning: false, result: null };

const deletionSlice = createSlice({
  name: 'deletion',
  initialState,
  reducers: {
    deletionStarted: () => ({ isRunning: true, result: null }),
    deletionFinished(_state, { payload: result }: PayloadAction<DeletionResult>) {
      const isCancelled = result.deleted.count === 0 && !result.hasFailed && !result.flaggedPlan;
      return { isRunning: false, result: isCancelled ? null : result };
    },
    deletionResultClosed(state) {
      state.result = null;
    },
  },
  selectors: {
    selectIsDeleting: (state) => state.isRunning,
    selectDeletionResult: (state) => state.result,
  },
});

export const { deletionStarted, deletionFinished, deletionResultClosed } = deletionSlice.actions;
export const { selectIsDeleting, selectDeletionResult } = deletionSlice.selectors;
export const deletionReducer = deletionSlice.reducer;
