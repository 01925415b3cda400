import { createSelector } from '@reduxjs/toolkit';

import type { Asset } from '../../domain/asset';
import { isInEffect, type DecisionAction } from '../../domain/decision';
import { getDecision, memoizeByShard, type DecisionShards } from '../../domain/decisionShards';
import {
  compareByNewestDecision,
  getPendingEntries,
  groupByDecisionDate,
  type PendingEntry,
} from '../../domain/pendingAssets';
import { sumEstimatedBytes } from '../../domain/sizeEstimate';
import { selectIndex } from '../library/librarySelectors';
import type { RootState } from '../types';

export const selectDecisions = (state: RootState): DecisionShards => state.decisions;

/** Null when the asset has no decision in effect. */
export function selectDecisionAction(state: RootState, asset: Asset): DecisionAction | null {
  const decision = getDecision(state.decisions, asset);
  return isInEffect(decision) ? decision.action : null;
}

/** A new index needs a new per-shard cache, because it decides which entries are listed. */
const selectPendingCollector = createSelector([selectIndex], (index) =>
  memoizeByShard(
    (shard) => (index ? getPendingEntries(shard, index) : []),
    (entriesByShard) => ({
      entriesByShard,
      count: entriesByShard.reduce((total, entries) => total + entries.length, 0),
    }),
  ),
);

const selectPendingShards = (
  state: RootState,
): { entriesByShard: readonly PendingEntry[][]; count: number } =>
  selectPendingCollector(state)(state.decisions);

const selectPendingEntriesByShard = (state: RootState): readonly PendingEntry[][] =>
  selectPendingShards(state).entriesByShard;

/** Null while the index loads. */
export const selectPendingCount = (state: RootState): number | null =>
  selectIndex(state) && selectPendingShards(state).count;

/** Review's list, newest decision first. */
const selectPendingEntries = createSelector([selectPendingEntriesByShard], (entriesByShard) =>
  entriesByShard.flat().sort(compareByNewestDecision),
);

export const selectPendingAssets = createSelector([selectPendingEntries], (entries) =>
  entries.map((entry) => entry.asset),
);

export const selectPendingGroups = createSelector([selectPendingEntries], groupByDecisionDate);

export const selectPendingSummary = createSelector([selectPendingAssets], (assets) => {
  const videoCount = assets.filter((asset) => asset.mediaType === 'video').length;
  return {
    photoCount: assets.length - videoCount,
    videoCount,
    estimatedBytes: sumEstimatedBytes(assets),
  };
});

/** The members of `assetIds` that Review lists, each once. */
export function findPendingEntries(state: RootState, assetIds: readonly string[]): PendingEntry[] {
  const requestedIds = new Set(assetIds);
  return selectPendingEntriesByShard(state)
    .flat()
    .filter((entry) => requestedIds.has(entry.asset.id));
}
