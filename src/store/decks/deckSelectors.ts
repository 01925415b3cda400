import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { Asset } from '../../domain/asset';
import { findCover } from '../../domain/cover';
import type { Deck, DeckQuery } from '../../domain/deck';
import { SHUFFLE_FILTER, type DeckFilter } from '../../domain/deckFilter';
import {
  getDecisionScope,
  RemainingAssets,
  type DecisionScope,
} from '../../domain/RemainingAssets';
import type { AssetSummary } from '../../domain/sizeEstimate';
import { selectDecisions } from '../decisions/decisionSelectors';
import { selectExclusionPredicate } from '../settings/exclusionSelectors';
import type { RootState } from '../types';
import { selectMatchingAssets } from './matchingAssetSelectors';

const PREVIEW_CARD_COUNT = 4;

/** Describes a deck that has not been created, so no decision has its id. */
export function createDraftQuery(filter: DeckFilter, includeSwiped = false): DeckQuery {
  return { id: 'draft', filter, includeSwiped, seed: 0 };
}

export const WHOLE_LIBRARY = createDraftQuery({ type: 'oldest' });

const getRemainingAssets = weakMapMemoize(
  (assets: readonly Asset[], scope: DecisionScope) => new RemainingAssets(assets, scope),
);
const getCover = weakMapMemoize(findCover);

export const selectDeck = (state: RootState, deckId: string): Deck | undefined =>
  state.decks.find((deck) => deck.id === deckId);

export const selectShuffleDeck = (state: RootState): Deck | undefined =>
  state.decks.find((deck) => deck.filter.type === 'shuffle');

/** The unsaved deck that a shortcut with this filter resumes. */
export const selectShortcutDeck = (state: RootState, filter: DeckFilter): Deck | undefined =>
  state.decks.find(
    (deck) =>
      !deck.isSaved && deck.filter.type === filter.type && shallowEqual(deck.filter, filter),
  );

/** Most recently opened first. */
export const selectSavedDecks = createSelector([(state: RootState) => state.decks], (decks) =>
  decks
    .filter((deck) => deck.isSaved)
    .sort((first, second) => Date.parse(second.lastOpenedAt) - Date.parse(first.lastOpenedAt)),
);

/** Null while the deck's assets cannot be determined. */
export function selectRemainingAssets(state: RootState, deck: DeckQuery): RemainingAssets | null {
  const assets = selectMatchingAssets(state, deck.filter);
  return assets && getRemainingAssets(assets, getDecisionScope(deck));
}

export const selectRemainingSummary = (state: RootState, deck: DeckQuery): AssetSummary | null =>
  selectRemainingAssets(state, deck)?.getSummary(state.decisions) ?? null;

export const selectRemainingCount = (state: RootState, deck: DeckQuery): number | null =>
  selectRemainingSummary(state, deck)?.count ?? null;

export function selectShuffleRemainingCount(state: RootState): number | null {
  const includeSwiped = !state.settings.hideSwipedInShuffle;
  const deck = selectShuffleDeck(state) ?? createDraftQuery(SHUFFLE_FILTER, includeSwiped);
  return selectRemainingCount(state, deck);
}

export function selectDeckCover(state: RootState, filter: DeckFilter): Asset | undefined {
  const assets = selectMatchingAssets(state, filter);
  return assets ? getCover(assets, selectExclusionPredicate(state)) : undefined;
}

/** The cards that a deck would start with. */
export const selectPreviewCards = createSelector(
  [selectRemainingAssets, selectDecisions, (_state: RootState, deck: DeckQuery) => deck],
  (remainingAssets, shards, deck) =>
    remainingAssets?.takeCards(shards, deck, PREVIEW_CARD_COUNT) ?? [],
);
