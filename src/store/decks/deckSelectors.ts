import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { Asset } from '../../domain/asset';
import { findCover } from '../../domain/cover';
import type { Deck } from '../../domain/deck';
import { SHUFFLE_FILTER, type DeckFilter } from '../../domain/deckFilter';
import { takeDeckPage } from '../../domain/deckOrder';
import { getDecision } from '../../domain/decisionShards';
import {
  createRemainingSummarizer,
  getDecisionScope,
  isRemaining,
} from '../../domain/remainingAssets';
import type { AssetSummary } from '../../domain/sizeEstimate';
import { selectDecisions } from '../decisions/decisionSelectors';
import { selectExclusionPredicate } from '../settings/exclusionSelectors';
import type { RootState } from '../types';
import { selectMatchingAssets } from './matchingAssetSelectors';

const PREVIEW_CARD_COUNT = 4;

/** The part of a deck that determines its cards. */
export type DeckQuery = Pick<Deck, 'id' | 'filter' | 'includeSwiped' | 'seed'>;

/** Describes a deck that has not been created, so no decision has its id. */
export function createDraftQuery(filter: DeckFilter, includeSwiped = false): DeckQuery {
  return { id: 'draft', filter, includeSwiped, seed: 0 };
}

const getRemainingSummarizer = weakMapMemoize(createRemainingSummarizer);
const getCover = weakMapMemoize(findCover);

export const selectDeck = (state: RootState, deckId: string): Deck | undefined =>
  state.decks.find((deck) => deck.id === deckId);

export const selectShuffleDeck = (state: RootState): Deck | undefined =>
  state.decks.find((deck) => deck.filter.type === 'shuffle');

/** Most recently opened first. */
export const selectSavedDecks = createSelector([(state: RootState) => state.decks], (decks) =>
  decks
    .filter((deck) => deck.isSaved)
    .sort((first, second) => Date.parse(second.lastOpenedAt) - Date.parse(first.lastOpenedAt)),
);

/** Null while the deck's assets cannot be determined. */
export function selectRemainingSummary(state: RootState, deck: DeckQuery): AssetSummary | null {
  const assets = selectMatchingAssets(state, deck.filter);
  return assets && getRemainingSummarizer(assets, getDecisionScope(deck))(state.decisions);
}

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
  [
    (state: RootState, deck: DeckQuery) => selectMatchingAssets(state, deck.filter),
    selectDecisions,
    (_state: RootState, deck: DeckQuery) => deck,
  ],
  (assets, shards, deck) =>
    takeDeckPage(assets ?? [], deck, PREVIEW_CARD_COUNT, (asset) =>
      isRemaining(getDecision(shards, asset), getDecisionScope(deck)),
    ),
);
