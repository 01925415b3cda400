import type { Asset } from './asset';
import type { Deck } from './deck';
import { isInEffect, type Decision } from './decision';
import { memoizeByShard, type DecisionShards } from './decisionShards';
import { sumEstimatedBytes, type AssetSummary } from './sizeEstimate';

/** The id of the one deck whose decisions exclude a card, or null when every decision does. */
export type DecisionScope = string | null;

export function getDecisionScope(deck: Pick<Deck, 'id' | 'includeSwiped'>): DecisionScope {
  return deck.includeSwiped ? deck.id : null;
}

export function isRemaining(decision: Decision | undefined, scope: DecisionScope): boolean {
  return !isInEffect(decision) || (scope !== null && decision.deckId !== scope);
}

/** After its first call, the returned function revisits only the assets of changed shards. */
export function createRemainingSummarizer(
  assets: readonly Asset[],
  scope: DecisionScope,
): (shards: DecisionShards) => AssetSummary {
  const assetsByShard: Asset[][] = [];
  for (const asset of assets) (assetsByShard[asset.shardIndex] ??= []).push(asset);

  return memoizeByShard(
    (shard, shardIndex) => {
      const summary: AssetSummary = { count: 0, estimatedBytes: 0 };
      for (const asset of assetsByShard[shardIndex] ?? []) {
        if (isRemaining(shard[asset.id], scope)) {
          summary.count += 1;
          summary.estimatedBytes += asset.estimatedBytes;
        }
      }
      return summary;
    },
    (summaries) => ({
      count: summaries.reduce((total, summary) => total + summary.count, 0),
      estimatedBytes: sumEstimatedBytes(summaries),
    }),
  );
}
