import type { UnknownAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { DEFAULT_SETTINGS } from '../../domain/settings';
import { INITIAL_STATS } from '../../domain/stats';
import type { KeyValueStorage } from '../../services/Services';
import { storedStateLoaded } from '../actions';
import type { AppThunk } from '../types';
import { selectStorageStatus, storageLoadFailed, storageLoadStarted } from './persistenceSlice';
import {
  FAVORITE_SHARD_KEYS,
  FORMAT_VERSION,
  getBackupKey,
  getCollectionKey,
  SHARD_KEYS,
  STORAGE_KEYS,
  VERSION_KEY,
  type StoredState,
} from './storageFormat';
import {
  decksSchema,
  favoriteEventsSchema,
  settingsSchema,
  shardSchema,
  statsSchema,
  versionSchema,
  type Schema,
} from './storageSchemas';

type Entry = [key: string, json: string];

interface ParseResult {
  version: number;
  stored: StoredState;
  unreadableEntries: Entry[];
}

function parseEntries(jsonByKey: ReadonlyMap<string, string | null>): ParseResult {
  const unreadableEntries: Entry[] = [];

  function parseValue<Value>(key: string, schema: Schema<Value>, defaultValue: Value): Value {
    const json = jsonByKey.get(key) ?? null;
    if (json === null) return defaultValue;
    try {
      return v.parse(schema, JSON.parse(json));
    } catch {
      unreadableEntries.push([key, json]);
      return defaultValue;
    }
  }

  const version = parseValue(VERSION_KEY, versionSchema, FORMAT_VERSION);
  const stored: StoredState = {
    decisions: SHARD_KEYS.map((key) => parseValue(key, shardSchema, {})),
    decks: parseValue(getCollectionKey('decks'), decksSchema, []),
    favoriteEvents: Object.fromEntries(
      FAVORITE_SHARD_KEYS.flatMap((key) =>
        Object.entries(parseValue(key, favoriteEventsSchema, {})),
      ),
    ),
    settings: parseValue(getCollectionKey('settings'), settingsSchema, DEFAULT_SETTINGS),
    stats: parseValue(getCollectionKey('stats'), statsSchema, INITIAL_STATS),
  };
  return { version, stored, unreadableEntries };
}

async function moveToBackupKeys(storage: KeyValueStorage, entries: Entry[]): Promise<void> {
  const now = Date.now();
  await storage.multiSet(entries.map(([key, json]) => [getBackupKey(key, now), json]));
  await storage.multiRemove(entries.map(([key]) => key));
}

/** Resolves to the action that reports the result. */
async function readStoredState(storage: KeyValueStorage): Promise<UnknownAction> {
  const { version, stored, unreadableEntries } = parseEntries(
    new Map(await storage.multiGet(STORAGE_KEYS)),
  );
  if (version > FORMAT_VERSION) return storageLoadFailed('newerFormat');

  const hasUnreadableData = unreadableEntries.length > 0;
  if (hasUnreadableData) await moveToBackupKeys(storage, unreadableEntries);
  return storedStateLoaded({ stored, hasUnreadableData });
}

/** Takes effect once. After that the state in memory is newer than the stored one. */
export function loadStoredState(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const isLoaded = (): boolean => selectStorageStatus(getState()) === 'ready';
    if (isLoaded()) return;

    dispatch(storageLoadStarted());
    const resultAction = await readStoredState(storage).catch(() =>
      storageLoadFailed('readFailed'),
    );
    // A concurrent call may have finished during the read.
    if (!isLoaded()) dispatch(resultAction);
  };
}
