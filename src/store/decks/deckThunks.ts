import {
  INITIAL_DECK_COUNTS,
  normalizeDeckName,
  type Deck,
  type DeckOptions,
} from '../../domain/deck';
import { SHUFFLE_FILTER, type DeckFilter } from '../../domain/deckFilter';
import type { AppThunk } from '../types';
import {
  selectShortcutDeck,
  selectShuffleDeck,
  selectShuffleRemainingCount,
} from './deckSelectors';
import { deckCreated } from './decksSlice';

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

function replaceShuffleDeck(includeSwiped: boolean): AppThunk<string> {
  return (dispatch, getState) => {
    const options = { name: '', filter: SHUFFLE_FILTER, includeSwiped, isSaved: false };
    return dispatch(createDeck(options, selectShuffleDeck(getState())?.id));
  };
}

/** Resumes the shuffle, or replaces it once it is finished. */
export function prepareShuffleDeck(): AppThunk<string> {
  return (dispatch, getState) => {
    const state = getState();
    const deck = selectShuffleDeck(state);
    if (deck && selectShuffleRemainingCount(state) !== 0) return deck.id;
    return dispatch(replaceShuffleDeck(!state.settings.hideSwipedInShuffle));
  };
}

/** Overrides `hideSwipedInShuffle`, so only a control labelled "Swipe again" may dispatch it. */
export function repeatShuffleDeck(): AppThunk<string> {
  return replaceShuffleDeck(true);
}

/** Resumes the unsaved deck with this filter, or creates it. */
export function prepareShortcutDeck(filter: DeckFilter): AppThunk<string> {
  return (dispatch, getState) => {
    const deck = selectShortcutDeck(getState(), filter);
    const includeSwiped = filter.type === 'anniversary';
    return deck?.id ?? dispatch(createDeck({ name: '', filter, includeSwiped, isSaved: false }));
  };
}
