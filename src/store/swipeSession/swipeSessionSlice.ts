import { createSlice, isAnyOf, original, type PayloadAction } from '@reduxjs/toolkit';

import type { Asset } from '../../domain/asset';
import {
  assetsDeleted,
  assetsRescued,
  assetSwiped,
  burstDecided,
  historyReset,
  indexLoaded,
  swipeUndone,
  type Swipe,
} from '../actions';
import { albumLoaded } from '../albums/albumsSlice';
import { favoriteWriteRefused } from '../favorites/favoritesSlice';

/** The top card and the one behind it. The last swiped card stays mounted too, for undo. */
export const VISIBLE_CARD_COUNT = 2;

/** Lives in memory while the Swipe screen is mounted. */
export interface SwipeSession {
  deckId: string;
  /** The upcoming cards, top card first. */
  queue: Asset[];
  skipped: Asset[];
  /** The deck has no remaining cards beyond `queue` and `skipped`. */
  isExhausted: boolean;
  undoSlot: Swipe | null;
  hasRefusedFavoriteWrite: boolean;
}

function removeCards(session: SwipeSession, shouldRemove: (asset: Asset) => boolean): void {
  // Filtering the original spares Immer a draft for each card.
  const { queue, skipped } = original(session) ?? session;
  session.queue = queue.filter((asset) => !shouldRemove(asset));
  session.skipped = skipped.filter((asset) => !shouldRemove(asset));
}

/** Makes the next page start right behind the mounted cards, which keep their positions. */
function invalidateQueue(session: SwipeSession): void {
  session.queue = session.queue.slice(0, VISIBLE_CARD_COUNT);
  session.isExhausted = false;
}

const swipeSessionSlice = createSlice({
  name: 'swipeSession',
  initialState: null as SwipeSession | null,
  reducers: {
    swipeSessionOpened: (
      _session,
      { payload }: PayloadAction<{ deckId: string; openedAt: string }>,
    ) => ({
      deckId: payload.deckId,
      queue: [],
      skipped: [],
      isExhausted: false,
      undoSlot: null,
      hasRefusedFavoriteWrite: false,
    }),
    swipeSessionClosed: (session, { payload: deckId }: PayloadAction<string>) =>
      session?.deckId === deckId ? null : session,
    cardPageLoaded(session, { payload }: PayloadAction<{ page: Asset[]; isLastPage: boolean }>) {
      if (!session) return;
      session.queue.push(...payload.page);
      session.isExhausted = payload.isLastPage;
    },
    cardSkipped(session, { payload: asset }: PayloadAction<Asset>) {
      if (!session?.queue.some(({ id }) => id === asset.id)) return;
      removeCards(session, ({ id }) => id === asset.id);
      session.skipped.push(asset);
    },
    skippedCardsRestored(session) {
      if (!session) return;
      session.queue.push(...session.skipped);
      session.skipped = [];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(assetSwiped, (session, { payload: { swipe } }) => {
        if (!session) return;
        removeCards(session, ({ id }) => id === swipe.asset.id);
        session.undoSlot = swipe;
      })
      .addCase(swipeUndone, (session, { payload: { swipe } }) => {
        if (!session) return;
        session.queue.unshift(swipe.asset);
        session.undoSlot = null;
      })
      .addCase(burstDecided, (session, { payload: { entries } }) => {
        if (!session) return;
        removeCards(session, ({ id }) => entries.some(({ asset }) => asset.id === id));
        session.undoSlot = null;
      })
      .addCase(indexLoaded, (session, { payload: { index } }) => {
        if (!session) return;
        const isUnlisted = (asset: Asset): boolean => !index.getVerifiedAsset(asset.id, asset);
        removeCards(session, isUnlisted);
        invalidateQueue(session);
        if (session.undoSlot && isUnlisted(session.undoSlot.asset)) session.undoSlot = null;
      })
      .addCase(albumLoaded, (session) => {
        if (session) invalidateQueue(session);
      })
      .addCase(favoriteWriteRefused, (session) => {
        if (session) session.hasRefusedFavoriteWrite = true;
      })
      .addMatcher(isAnyOf(assetsRescued, assetsDeleted, historyReset), (session) => {
        if (!session) return;
        invalidateQueue(session);
        session.undoSlot = null;
      }),
});

export const {
  swipeSessionOpened,
  swipeSessionClosed,
  cardPageLoaded,
  cardSkipped,
  skippedCardsRestored,
} = swipeSessionSlice.actions;
export const swipeSessionReducer = swipeSessionSlice.reducer;
