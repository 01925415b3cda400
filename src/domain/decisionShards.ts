import type { Asset } from './asset';
import type { Decision } from './decision';

/** Part of the storage format, like the hash below: changing either requires a migration. */
export const SHARD_COUNT = 256;

const FNV_OFFSET_BASIS_LOW_BYTE = 0xc5;
const FNV_PRIME_LOW_BYTE = 0x93;

export type DecisionShard = Readonly<Record<string, Decision>>;

/** Split so that a swipe copies, recounts and writes 1/256 of the history. */
export type DecisionShards = readonly DecisionShard[];

export type AssetKey = Pick<Asset, 'id' | 'shardIndex'>;

export interface DecisionChange {
  asset: AssetKey;
  /** Undefined removes the record. */
  decision: Decision | undefined;
}

/**
 * 32-bit FNV-1a over the id's UTF-16 code units, modulo `SHARD_COUNT`. The low byte of a product
 * depends only on the low bytes of its factors, so the other bits are never computed.
 */
export function getShardIndex(assetId: string): number {
  let hash = FNV_OFFSET_BASIS_LOW_BYTE;
  for (let index = 0; index < assetId.length; index++) {
    hash = ((hash ^ assetId.charCodeAt(index)) * FNV_PRIME_LOW_BYTE) % SHARD_COUNT;
  }
  return hash;
}

/** Without a prototype the shard is a hash table. A spread would create a hidden class per key. */
function createShard(source?: DecisionShard): Record<string, Decision> {
  return Object.assign(Object.create(null), source);
}

export function createEmptyShards(): DecisionShards {
  return Array.from({ length: SHARD_COUNT }, () => createShard());
}

export function getDecision(shards: DecisionShards, asset: AssetKey): Decision | undefined {
  return shards[asset.shardIndex]?.[asset.id];
}

/** Copies each affected shard once and shares the others. */
export function applyDecisionChanges(
  shards: DecisionShards,
  changes: readonly DecisionChange[],
): DecisionShards {
  if (changes.length === 0) return shards;

  const copies: Record<string, Decision>[] = [];
  for (const { asset, decision } of changes) {
    const copy = (copies[asset.shardIndex] ??= createShard(shards[asset.shardIndex]));
    if (decision) copy[asset.id] = decision;
    else delete copy[asset.id];
  }
  return shards.map((shard, shardIndex) => copies[shardIndex] ?? shard);
}

/** Returns a function of all shards that calls `computePart` only for those that changed. */
export function memoizeByShard<Part, Result>(
  computePart: (shard: DecisionShard, shardIndex: number) => Part,
  combineParts: (parts: readonly Part[]) => Result,
): (shards: DecisionShards) => Result {
  let cache: { shards: DecisionShards; parts: Part[]; result: Result } | undefined;

  return (shards) => {
    if (cache?.shards !== shards) {
      const previous = cache;
      const parts = shards.map((shard, shardIndex) => {
        const cachedPart =
          previous?.shards[shardIndex] === shard ? previous.parts[shardIndex] : undefined;
        return cachedPart ?? computePart(shard, shardIndex);
      });
      cache = { shards, parts, result: combineParts(parts) };
    }
    return cache.result;
  };
}
