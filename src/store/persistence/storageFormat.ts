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

export const COLLECTION_NAMES = ['decks', 'favoriteEvents', 'settings', 'stats'] as const;

export const VERSION_KEY = 'riffle/version';

export const SHARD_KEYS: readonly string[] = Array.from({ length: SHARD_COUNT }, (_, shardIndex) =>
  getShardKey(shardIndex),
);

export function getShardKey(shardIndex: number): string {
  return `riffle/decisions/${shardIndex}`;
}

export function getCollectionKey(name: (typeof COLLECTION_NAMES)[number]): string {
  return `riffle/${name}`;
}

/** The time keeps a later backup of the same key from replacing an earlier one. */
export function getBackupKey(key: string, time: number): string {
  return `${key}/backup/${time}`;
}
