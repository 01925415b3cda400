import { createSlice } from '@reduxjs/toolkit';

import type { IsoDate } from '../../domain/dateRange';
import type { DecisionAction } from '../../domain/decision';
import { sumEstimatedBytes } from '../../domain/sizeEstimate';
import { INITIAL_STATS, type Stats } from '../../domain/stats';
import {
  assetsDeleted,
  assetsRescued,
  assetSwiped,
  burstDecided,
  storedStateLoaded,
  swipeUndone,
  type Swipe,
} from '../actions';

function updateDecisionCounts(
  stats: Stats,
  action: DecisionAction,
  date: IsoDate,
  delta: 1 | -1,
): void {
  stats.swipedTotal += delta;
  stats[action === 'keep' ? 'keptTotal' : 'letGoTotal'] += delta;
  stats.swipeCountsByDate[date] = (stats.swipeCountsByDate[date] ?? 0) + delta;
}

function updateSwipeCounts(
  stats: Stats,
  { decision, direction, date }: Swipe,
  delta: 1 | -1,
): void {
  updateDecisionCounts(stats, decision.action, date, delta);
  if (direction === 'up') stats.favoritedTotal += delta;
}

const statsSlice = createSlice({
  name: 'stats',
  initialState: INITIAL_STATS,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(storedStateLoaded, (_stats, { payload }) => payload.stored.stats)
      .addCase(assetSwiped, (stats, { payload }) => updateSwipeCounts(stats, payload.swipe, 1))
      .addCase(swipeUndone, (stats, { payload }) => updateSwipeCounts(stats, payload.swipe, -1))
      .addCase(burstDecided, (stats, { payload: { entries, date } }) => {
        for (const { decision } of entries) updateDecisionCounts(stats, decision.action, date, 1);
      })
      .addCase(assetsRescued, (stats, { payload }) => {
        stats.rescuedTotal += payload.entries.length;
      })
      .addCase(assetsDeleted, (stats, { payload }) => {
        stats.deletedTotal += payload.entries.length;
        stats.clearedBytes += sumEstimatedBytes(payload.entries.map(({ asset }) => asset));
      }),
  selectors: { selectStats: (stats) => stats },
});

export const { selectStats } = statsSlice.selectors;
export const statsReducer = statsSlice.reducer;
