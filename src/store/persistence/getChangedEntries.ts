import { weakMapMemoize } from '@reduxjs/toolkit';

import { getShardIndex, type DecisionShards } from '../../domain/decisionShards';
import type { FavoriteEvent, FavoriteEvents } from '../../domain/favoriteEvent';
import type { RootState } from '../types';
import {
  COLLECTION_NAMES,
  getCollectionKey,
  getFavoriteShardKey,
  getShardKey,
} from './storageFormat';

type Entry = [key: string, value: unknown];

/** Memoised, so that a change to one event does not hash the ids of all the others. */
const getEventKey = weakMapMemoize((event: FavoriteEvent) =>
  getFavoriteShardKey(getShardIndex(event.assetId)),
);

function getChangedDecisionShards(shards: DecisionShards, previousShards: DecisionShards): Entry[] {
  if (shards === previousShards) return [];
  const entries: Entry[] = [];
  shards.forEach((shard, shardIndex) => {
    if (shard !== previousShards[shardIndex]) entries.push([getShardKey(shardIndex), shard]);
  });
  return entries;
}

/** The events are one record in memory, and are sharded only in storage. */
function getChangedFavoriteShards(events: FavoriteEvents, previousEvents: FavoriteEvents): Entry[] {
  if (events === previousEvents) return [];
  const shardsByKey = new Map<string, FavoriteEvents>();
  for (const event of Object.values({ ...previousEvents, ...events })) {
    const hasChanged = events[event.assetId] !== previousEvents[event.assetId];
    if (hasChanged) shardsByKey.set(getEventKey(event), {});
  }
  for (const event of Object.values(events)) {
    const shard = shardsByKey.get(getEventKey(event));
    if (shard) shard[event.assetId] = event;
  }
  return [...shardsByKey];
}

/** The storage keys whose values differ between the two states, with their new values. */
export function getChangedEntries(state: RootState, previousState: RootState): Entry[] {
  const changedNames = COLLECTION_NAMES.filter((name) => state[name] !== previousState[name]);
  return [
    ...getChangedDecisionShards(state.decisions, previousState.decisions),
    ...getChangedFavoriteShards(state.favorites.unsynced, previousState.favorites.unsynced),
    ...changedNames.map((name): Entry => [getCollectionKey(name), state[name]]),
  ];
}
