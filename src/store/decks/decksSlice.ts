import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { INITIAL_DECK_COUNTS, normalizeDeckName, type Deck } from '../../domain/deck';
import {
  assetsRescued,
  assetSwiped,
  historyReset,
  storedStateLoaded,
  swipeUndone,
  type Swipe,
} from '../actions';
import { settingsChanged } from '../settings/settingsSlice';
import { swipeSessionOpened } from '../swipeSession/swipeSessionSlice';

const initialState: Deck[] = [];

function findDeck(decks: Deck[], deckId: string | null): Deck | undefined {
  // Searching the original spares Immer a draft for each deck.
  return decks[original(decks).findIndex((deck) => deck.id === deckId)];
}

function updateDeckCounts(
  decks: Deck[],
  swipe: Pick<Swipe, 'deckId' | 'direction'>,
  delta: number,
): void {
  const deck = findDeck(decks, swipe.deckId);
  if (!deck) return;
  // After a crash in mid-write, a count can be one behind the decisions.
  const addDelta = (count: number): number => Math.max(count + delta, 0);
  deck.cursor = addDelta(deck.cursor);
  if (swipe.direction === 'left') deck.letGoCount = addDelta(deck.letGoCount);
  else deck.keptCount = addDelta(deck.keptCount);
  if (swipe.direction === 'up') deck.favoritedCount = addDelta(deck.favoritedCount);
}

/** Anniversary decks of earlier dates can no longer be opened, and would pile up daily. */
function isExpired(deck: Deck, newDeck: Deck): boolean {
  return (
    deck.filter.type === 'anniversary' &&
    newDeck.filter.type === 'anniversary' &&
    deck.filter.date !== newDeck.filter.date
  );
}

/** An unsaved deck that was repeated would go on offering swiped assets, so it is dropped. */
function restartDecks(decks: Deck[]): Deck[] {
  return decks
    .filter((deck) => deck.isSaved || !deck.includeSwiped)
    .map((deck) => ({ ...deck, ...INITIAL_DECK_COUNTS }));
}

const decksSlice = createSlice({
  name: 'decks',
  initialState,
  reducers: {
    deckCreated(decks, { payload }: PayloadAction<{ deck: Deck; replacedDeckId?: string }>) {
      const { deck: newDeck, replacedDeckId } = payload;
      const otherDecks = original(decks).filter(
        (deck) => deck.id !== replacedDeckId && !isExpired(deck, newDeck),
      );
      return [...otherDecks, newDeck];
    },
    deckRenamed(decks, { payload }: PayloadAction<{ deckId: string; name: string }>) {
      const deck = findDeck(decks, payload.deckId);
      if (deck) deck.name = normalizeDeckName(payload.name);
    },
    deckDeleted(decks, { payload: deckId }: PayloadAction<string>) {
      return decks.filter((deck) => deck.id !== deckId);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(storedStateLoaded, (_decks, { payload }) => payload.stored.decks)
      .addCase(swipeSessionOpened, (decks, { payload }) => {
        const deck = findDeck(decks, payload.deckId);
        if (deck) deck.lastOpenedAt = payload.openedAt;
      })
      .addCase(assetSwiped, (decks, { payload }) => updateDeckCounts(decks, payload.swipe, 1))
      .addCase(swipeUndone, (decks, { payload }) => updateDeckCounts(decks, payload.swipe, -1))
      .addCase(assetsRescued, (decks, { payload }) => {
        const countsByDeckId = new Map<string, number>();
        for (const { decision } of payload.entries) {
          if (decision.deckId === null || decision.isComparison) continue;
          countsByDeckId.set(decision.deckId, (countsByDeckId.get(decision.deckId) ?? 0) + 1);
        }
        countsByDeckId.forEach((count, deckId) =>
          updateDeckCounts(decks, { deckId, direction: 'left' }, -count),
        );
      })
      .addCase(historyReset, restartDecks)
      .addCase(settingsChanged, (decks, { payload: { hideSwipedInShuffle } }) => {
        const shuffleDeck = decks.find((deck) => deck.filter.type === 'shuffle');
        if (shuffleDeck && hideSwipedInShuffle !== undefined) {
          shuffleDeck.includeSwiped = !hideSwipedInShuffle;
        }
      }),
});

export const { deckCreated, deckRenamed, deckDeleted } = decksSlice.actions;
export const decksReducer = decksSlice.reducer;
