import { createSelector } from '@reduxjs/toolkit';

import { groupBursts } from '../../domain/bursts';
import { toTimeInterval, type IsoDate } from '../../domain/dateRange';
import { selectDeck } from '../decks/deckSelectors';
import { selectExclusionPredicate } from '../settings/exclusionSelectors';
import type { RootState } from '../types';
import { NO_ASSETS, selectIndex } from './librarySelectors';

/** A day that is opened from a deck hides what that deck hides. */
function selectAppliesExclusions(state: RootState): boolean {
  const filterType =
    state.swipeSession && selectDeck(state, state.swipeSession.deckId)?.filter.type;
  return filterType === 'shuffle' || filterType === 'anniversary';
}

export const selectDayAssets = createSelector(
  [
    selectIndex,
    selectExclusionPredicate,
    selectAppliesExclusions,
    (_state: RootState, date: IsoDate) => date,
  ],
  (index, isExcluded, appliesExclusions, date) => {
    const interval = toTimeInterval({ rangeStart: date, rangeEnd: date });
    const assets = index?.getAssetsInInterval(interval) ?? NO_ASSETS;
    return appliesExclusions ? assets.filter((asset) => !isExcluded(asset)) : assets;
  },
);

export const selectDayGroups = createSelector([selectDayAssets], groupBursts);
