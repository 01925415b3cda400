import { createSelector } from '@reduxjs/toolkit';

import { findNewestCovers } from '../../domain/cover';
import type { DeckFilter } from '../../domain/deckFilter';
import { getDecision } from '../../domain/decisionShards';
import type { AssetSummary } from '../../domain/sizeEstimate';
import { selectDecisions } from '../decisions/decisionSelectors';
import { selectAssetCount } from '../library/librarySelectors';
import { selectExclusionPredicate } from '../settings/exclusionSelectors';
import type { RootState } from '../types';
import {
  createDraftQuery,
  selectRemainingCount,
  selectRemainingSummary,
  selectShortcutDeck,
  WHOLE_LIBRARY,
} from './deckSelectors';
import { selectMatchingAssets } from './matchingAssetSelectors';

const FINISHED_DECK_COVER_COUNT = 3;

/** What a shortcut would offer if it were opened now. Null while the index loads. */
export const selectShortcutSummary = (state: RootState, filter: DeckFilter): AssetSummary | null =>
  selectRemainingSummary(state, selectShortcutDeck(state, filter) ?? createDraftQuery(filter));

/** The listed assets that have a decision in effect. Null while the index loads. */
export function selectRevisitedCount(state: RootState): number | null {
  const assetCount = selectAssetCount(state);
  const remainingCount = selectRemainingCount(state, WHOLE_LIBRARY);
  return assetCount === null || remainingCount === null ? null : assetCount - remainingCount;
}

export const selectKeptCovers = createSelector(
  [selectMatchingAssets, selectDecisions, selectExclusionPredicate],
  (assets, shards, isExcluded) =>
    findNewestCovers(
      assets ?? [],
      FINISHED_DECK_COVER_COUNT,
      (asset) => getDecision(shards, asset)?.action !== 'keep' || isExcluded(asset),
    ),
);
