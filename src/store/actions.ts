import { createAction } from '@reduxjs/toolkit';

import type { Asset } from '../domain/asset';
import type { AssetIndex } from '../domain/AssetIndex';
import type { IsoDate } from '../domain/dateRange';
import type { Decision } from '../domain/decision';
import type { DecisionChange } from '../domain/decisionShards';
import type { FavoriteEvent, FavoriteEvents } from '../domain/favoriteEvent';
import type { PendingEntry } from '../domain/pendingAssets';
import type { SwipeDirection } from '../domain/swipe';
import type { StoredState } from './persistence/storageFormat';

// The actions that several slices reduce. Each is one atomic change of the state.

/** Holds everything needed to apply a swipe and to undo it. */
export interface Swipe {
  asset: Asset;
  direction: SwipeDirection;
  deckId: string;
  date: IsoDate;
  decision: Decision;
  previousDecision: Decision | undefined;
  previousFavorite: boolean;
}

interface SwipePayload {
  swipe: Swipe;
  favoriteEvent: FavoriteEvent | null;
}

export const storedStateLoaded = createAction<{ stored: StoredState; hasUnreadableData: boolean }>(
  'storedStateLoaded',
);

export const appForegrounded = createAction('appForegrounded');

export const libraryReadStarted = createAction('libraryReadStarted');

export const indexLoaded = createAction<{
  index: AssetIndex;
  /** False under limited access, where a missing asset may still exist. */
  isComplete: boolean;
  /** The favourite writes that had finished when the read began, so the index reflects them. */
  indexedFavoriteEvents: FavoriteEvents;
  decisionChanges: DecisionChange[];
}>('indexLoaded');

export const assetSwiped = createAction<SwipePayload>('assetSwiped');

export const swipeUndone = createAction<SwipePayload>('swipeUndone');

export const burstDecided = createAction<{
  entries: { asset: Asset; decision: Decision }[];
  date: IsoDate;
}>('burstDecided');

export const assetsRescued = createAction<{ entries: PendingEntry[]; resolvedAt: string }>(
  'assetsRescued',
);

export const assetsDeleted = createAction<{ entries: PendingEntry[]; resolvedAt: string }>(
  'assetsDeleted',
);

export const historyReset = createAction('historyReset');
