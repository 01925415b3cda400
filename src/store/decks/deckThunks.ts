import {
  INITIAL_DECK_COUNTS,
  normalizeDeckName,
  type Deck,
  type DeckOptions,
} from '../../domain/deck';
import { SHUFFLE_FILTER, type DeckFilter } from '../../domain/deckFilter';
import type { AppThunk } from '../types';
import {
  createDraftQuery,
  selectRemainingCount,
  selectShuffleDeck,
  selectShuffleRemainingCount,
} from './deckSelectors';
import { deckCreated } from './decksSlice';
import { selectShortcutDeck } from './progressSelectors';

// Each thunk returns the id of the deck to open.

const SEED_RANGE = 2 ** 31;

function createDeck(options: DeckOptions, replacedDeckId?: string): AppThunk<string> {
  return (dispatch, _getState, { createUuid }) => {
    const createdAt = new Date().toISOString();
    const deck: Deck = {
      ...options,
      ...INITIAL_DECK_COUNTS,
      id: createUuid(),
      name: normalizeDeckName(options.name),
      seed: Math.floor(Math.random() * SEED_RANGE),
      createdAt,
      lastOpenedAt: createdAt,
    };
    dispatch(deckCreated({ deck, replacedDeckId }));
    return deck.id;
  };
}

export function saveDeck(options: Omit<DeckOptions, 'isSaved'>): AppThunk<string> {
  return createDeck({ ...options, isSaved: true });
}

/** Replaces `deck` with one that offers all of its assets again. */
export function repeatDeck({ id, name, filter, isSaved }: Deck): AppThunk<string> {
  return createDeck({ name, filter, isSaved, includeSwiped: true }, id);
}

/** Resumes the shuffle, or replaces it once it is finished. */
export function prepareShuffleDeck(): AppThunk<string> {
  return (dispatch, getState) => {
    const state = getState();
    const deck = selectShuffleDeck(state);
    if (deck && selectShuffleRemainingCount(state) !== 0) return deck.id;

    // With everything swiped, Home labels this action "Swipe again".
    const isEverythingSwiped = selectRemainingCount(state, createDraftQuery(SHUFFLE_FILTER)) === 0;
    const includeSwiped = isEverythingSwiped || !state.settings.hideSwipedInShuffle;
    return dispatch(
      createDeck({ name: '', filter: SHUFFLE_FILTER, includeSwiped, isSaved: false }, deck?.id),
    );
  };
}

/** Resumes the unsaved deck with this filter, or creates it. */
export function prepareShortcutDeck(filter: DeckFilter): AppThunk<string> {
  return (dispatch, getState) => {
    const deck = selectShortcutDeck(getState(), filter);
    const includeSwiped = filter.type === 'anniversary';
    return deck?.id ?? dispatch(createDeck({ name: '', filter, includeSwiped, isSaved: false }));
  };
}
