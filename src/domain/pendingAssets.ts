import { startOfDay } from 'date-fns/startOfDay';

import type { Asset } from './asset';
import type { AssetIndex } from './AssetIndex';
import { compareByCaptureTime } from './captureTime';
import { toIsoDate, type IsoDate } from './dateRange';
import { resolveDecision, type Decision } from './decision';
import type { DecisionChange, DecisionShard, DecisionShards } from './decisionShards';

/** An asset that Review lists: pending, in the library, and still the photo that was let go. */
export interface PendingEntry {
  asset: Asset;
  decision: Decision;
}

export interface PendingGroup {
  date: IsoDate;
  assets: Asset[];
}

function forEachPending(
  shard: DecisionShard,
  visit: (assetId: string, decision: Decision) => void,
): void {
  for (const assetId in shard) {
    const decision = shard[assetId];
    if (decision?.state === 'pending') visit(assetId, decision);
  }
}

export function getPendingEntries(shard: DecisionShard, index: AssetIndex): PendingEntry[] {
  const entries: PendingEntry[] = [];
  forEachPending(shard, (assetId, decision) => {
    const asset = index.getVerifiedAsset(assetId, decision.fingerprint);
    if (asset) entries.push({ asset, decision });
  });
  return entries;
}

/** The shots of a burst share one decision time, and stay in capture order. */
export function compareByNewestDecision(first: PendingEntry, second: PendingEntry): number {
  if (first.decision.decidedAt === second.decision.decidedAt) {
    return compareByCaptureTime(first.asset, second.asset);
  }
  return first.decision.decidedAt > second.decision.decidedAt ? -1 : 1;
}

/** Groups by the local day of the decision. `entries` is newest first. */
export function groupByDecisionDate(entries: readonly PendingEntry[]): PendingGroup[] {
  const groups: PendingGroup[] = [];
  let group: PendingGroup | undefined;
  let groupStart = '';
  for (const { asset, decision } of entries) {
    if (!group || decision.decidedAt < groupStart) {
      const dayStart = startOfDay(decision.decidedAt);
      groupStart = dayStart.toISOString();
      group = { date: toIsoDate(dayStart), assets: [] };
      groups.push(group);
    }
    group.assets.push(asset);
  }
  return groups;
}

/**
 * Drops pending decisions whose id now names another photo. A missing asset counts as deleted only
 * when `isIndexComplete`: under limited access it may merely be outside the selection.
 */
export function reconcilePendingDecisions(
  shards: DecisionShards,
  index: AssetIndex,
  isIndexComplete: boolean,
  resolvedAt: string,
): DecisionChange[] {
  const changes: DecisionChange[] = [];
  shards.forEach((shard, shardIndex) => {
    forEachPending(shard, (id, decision) => {
      if (index.getVerifiedAsset(id, decision.fingerprint)) return;
      const asset = { id, shardIndex };
      if (index.getAsset(id)) {
        changes.push({ asset, decision: undefined });
      } else if (isIndexComplete) {
        changes.push({ asset, decision: resolveDecision(decision, 'deleted', resolvedAt) });
      }
    });
  });
  return changes;
}
