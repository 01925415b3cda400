import * as v from 'valibot';

import { DEFAULT_SETTINGS } from '../../domain/settings';
import { INITIAL_STATS } from '../../domain/stats';
import type { KeyValueStorage } from '../../services/Services';
import { storedStateLoaded } from '../actions';
import type { AppThunk } from '../types';
import { storageLoadFailed, storageLoadStarted } from './persistenceSlice';
import {
  COLLECTION_NAMES,
  FORMAT_VERSION,
  getBackupKey,
  getCollectionKey,
  SHARD_KEYS,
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
    favoriteEvents: parseValue(getCollectionKey('favoriteEvents'), favoriteEventsSchema, {}),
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

export function loadStoredState(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    dispatch(storageLoadStarted());
    try {
      const keys = [VERSION_KEY, ...COLLECTION_NAMES.map(getCollectionKey), ...SHARD_KEYS];
      const { version, stored, unreadableEntries } = parseEntries(
        new Map(await storage.multiGet(keys)),
      );
      if (version > FORMAT_VERSION) {
        dispatch(storageLoadFailed('newerFormat'));
        return;
      }
      const hasUnreadableData = unreadableEntries.length > 0;
      if (hasUnreadableData) await moveToBackupKeys(storage, unreadableEntries);
      dispatch(storedStateLoaded({ stored, hasUnreadableData }));
    } catch {
      dispatch(storageLoadFailed('readFailed'));
    }
  };
}
