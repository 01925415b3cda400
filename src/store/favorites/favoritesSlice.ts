import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { FavoriteEvent, FavoriteEvents, FavoriteSyncStatus } from '../../domain/favoriteEvent';
import { assetSwiped, indexLoaded, storedStateLoaded, swipeUndone } from '../actions';

interface FavoritesState {
  /** Changes that the device does not have yet. Only these are stored. */
  unsynced: FavoriteEvents;
  /** Changes that the device has, and the index does not yet. */
  synced: FavoriteEvents;
}

const initialState: FavoritesState = { unsynced: {}, synced: {} };

function addEvent(state: FavoritesState, event: FavoriteEvent | null): void {
  if (event) state.unsynced[event.assetId] = event;
}

/** Undefined when a newer event replaced `event` while its write was in flight. */
function findUnsynced(state: FavoritesState, event: FavoriteEvent): FavoriteEvent | undefined {
  const latestEvent = state.unsynced[event.assetId];
  return latestEvent?.id === event.id ? latestEvent : undefined;
}

function replaceStatus(
  state: FavoritesState,
  oldStatus: FavoriteSyncStatus,
  newStatus: FavoriteSyncStatus,
): void {
  for (const event of Object.values(state.unsynced)) {
    if (event.status === oldStatus) event.status = newStatus;
  }
}

const favoritesSlice = createSlice({
  name: 'favorites',
  initialState,
  reducers: {
    favoriteChanged: (state, { payload }: PayloadAction<FavoriteEvent>) => addEvent(state, payload),
    favoriteWritten(state, { payload: event }: PayloadAction<FavoriteEvent>) {
      if (findUnsynced(state, event)) delete state.unsynced[event.assetId];
      state.synced[event.assetId] = { ...event, status: 'synced' };
    },
    /** The device already has the event's value. */
    favoriteWriteSkipped(state, { payload: event }: PayloadAction<FavoriteEvent>) {
      delete state.unsynced[event.assetId];
    },
    favoriteWriteFailed(state, { payload: event }: PayloadAction<FavoriteEvent>) {
      const unsyncedEvent = findUnsynced(state, event);
      if (unsyncedEvent) unsyncedEvent.status = 'failed';
    },
    /** One refusal answers for every waiting write, so that no further prompt follows it. */
    favoriteWriteRefused: (state) => replaceStatus(state, 'queued', 'refused'),
    failedFavoriteWritesRequeued: (state) => replaceStatus(state, 'failed', 'queued'),
    allFavoriteWritesRequeued(state) {
      replaceStatus(state, 'failed', 'queued');
      replaceStatus(state, 'refused', 'queued');
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(storedStateLoaded, (state, { payload }) => {
        state.unsynced = payload.stored.favoriteEvents;
      })
      .addCase(assetSwiped, (state, { payload }) => addEvent(state, payload.favoriteEvent))
      .addCase(swipeUndone, (state, { payload }) => addEvent(state, payload.favoriteEvent))
      .addCase(indexLoaded, (state, { payload: { index, isComplete, indexedFavoriteEvents } }) => {
        const { synced, unsynced } = state;
        for (const { id, assetId, fingerprint } of Object.values(synced)) {
          const isIndexed = indexedFavoriteEvents[assetId]?.id === id;
          if (isIndexed || !index.getVerifiedAsset(assetId, fingerprint)) {
            delete state.synced[assetId];
          }
        }
        for (const { assetId, fingerprint } of Object.values(unsynced)) {
          const isPossiblyUnlisted = !isComplete && !index.getAsset(assetId);
          if (!isPossiblyUnlisted && !index.getVerifiedAsset(assetId, fingerprint)) {
            delete state.unsynced[assetId];
          }
        }
      }),
});

export const {
  favoriteChanged,
  favoriteWritten,
  favoriteWriteSkipped,
  favoriteWriteFailed,
  favoriteWriteRefused,
  failedFavoriteWritesRequeued,
  allFavoriteWritesRequeued,
} = favoritesSlice.actions;
export const favoritesReducer = favoritesSlice.reducer;
