import type { Deck } from '../../domain/deck';
import { SHARD_COUNT, type DecisionShards } from '../../domain/decisionShards';
import type { FavoriteEvents } from '../../domain/favoriteEvent';
import type { Settings } from '../../domain/settings';
import type { Stats } from '../../domain/stats';

export const FORMAT_VERSION = 1;

export interface StoredState {
  decisions: DecisionShards;
  decks: Deck[];
  favoriteEvents: FavoriteEvents;
  settings: Settings;
  stats: Stats;
}

/** The collections that are stored whole, under one key each. */
export const COLLECTION_NAMES = ['settings', 'decks', 'stats'] as const;

export const VERSION_KEY = 'riffle/version';

const SHARD_INDEXES = Array.from({ length: SHARD_COUNT }, (_, shardIndex) => shardIndex);

export const SHARD_KEYS: readonly string[] = SHARD_INDEXES.map(getShardKey);

export const FAVORITE_SHARD_KEYS: readonly string[] = SHARD_INDEXES.map(getFavoriteShardKey);

/** In write order: `multiSet` is not atomic on iOS, and counters may lag decisions but not lead. */
export const STORAGE_KEYS: readonly string[] = [
  VERSION_KEY,
  ...SHARD_KEYS,
  ...FAVORITE_SHARD_KEYS,
  ...COLLECTION_NAMES.map(getCollectionKey),
];

export function getShardKey(shardIndex: number): string {
  return `riffle/decisions/${shardIndex}`;
}

/** Refused writes accumulate, and 7,000 events under one key would exceed Android's 2 MB. */
export function getFavoriteShardKey(shardIndex: number): string {
  return `riffle/favoriteEvents/${shardIndex}`;
}

export function getCollectionKey(name: (typeof COLLECTION_NAMES)[number]): string {
  return `riffle/${name}`;
}

/** The time keeps a later backup of the same key from replacing an earlier one. */
export function getBackupKey(key: string, time: number): string {
  return `${key}/backup/${time}`;
}
