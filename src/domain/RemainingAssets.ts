import type { Asset } from './asset';
import type { Deck } from './deck';
import { takeDeckPage } from './deckOrder';
import { isInEffect } from './decision';
import type { DecisionShards } from './decisionShards';
import type { AssetSummary } from './sizeEstimate';

/** The id of the one deck whose decisions exclude a card, or null when every decision does. */
export type DecisionScope = string | null;

export function getDecisionScope(deck: Pick<Deck, 'id' | 'includeSwiped'>): DecisionScope {
  return deck.includeSwiped ? deck.id : null;
}

/**
 * Caches which of `assets` remain. The first call checks every asset, and later calls only those
 * whose shard differs from the previous call's.
 */
export class RemainingAssets {
  /** 1 for each remaining asset, by its index in `assets`. */
  private readonly flags: Uint8Array;
  private readonly assetIndexesByShard: number[][] = [];
  private shards: DecisionShards | null = null;
  private summary: AssetSummary = { count: 0, estimatedBytes: 0 };

  constructor(
    private readonly assets: readonly Asset[],
    private readonly scope: DecisionScope,
  ) {
    this.flags = new Uint8Array(assets.length);
  }

  getSummary(shards: DecisionShards): AssetSummary {
    this.updateFlags(shards);
    return this.summary;
  }

  /** Counts the remaining assets from `startIndex` up to, but not including, `endIndex`. */
  countBetween(shards: DecisionShards, startIndex: number, endIndex: number): number {
    this.updateFlags(shards);
    return this.flags.subarray(startIndex, endIndex).reduce((count, flag) => count + flag, 0);
  }

  /** The next `limit` cards in the deck's order, less `loadedIds`. */
  takeCards(
    shards: DecisionShards,
    deck: Pick<Deck, 'filter' | 'seed'>,
    limit: number,
    loadedIds?: ReadonlySet<string>,
  ): Asset[] {
    this.updateFlags(shards);
    const { assets, flags } = this;
    return takeDeckPage(
      assets,
      deck,
      limit,
      (asset, index) => flags[index] === 1 && !loadedIds?.has(asset.id),
    );
  }

  private updateFlags(shards: DecisionShards): void {
    const { assets, scope, flags, assetIndexesByShard, shards: previousShards } = this;
    if (shards === previousShards) return;
    let { count, estimatedBytes } = this.summary;

    // Every index passed here is below assets.length.
    function updateFlag(index: number): void {
      const asset = assets[index]!;
      const decision = shards[asset.shardIndex]?.[asset.id];
      const isDecided = isInEffect(decision) && (scope === null || decision.deckId === scope);
      const flag = isDecided ? 0 : 1;
      if (flag === flags[index]) return;
      const delta = isDecided ? -1 : 1;
      flags[index] = flag;
      count += delta;
      estimatedBytes += delta * asset.estimatedBytes;
    }

    if (previousShards) {
      shards.forEach((shard, shardIndex) => {
        if (shard !== previousShards[shardIndex])
          assetIndexesByShard[shardIndex]?.forEach(updateFlag);
      });
    } else {
      for (let index = 0; index < assets.length; index++) {
        (assetIndexesByShard[assets[index]!.shardIndex] ??= []).push(index);
        updateFlag(index);
      }
    }
    this.shards = shards;
    this.summary = { count, estimatedBytes };
  }
}
