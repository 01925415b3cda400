import { createSelector } from '@reduxjs/toolkit';

import type { Asset } from '../../domain/asset';
import type { IsoDate } from '../../domain/dateRange';
import { selectIsFavorite } from '../favorites/favoriteSelectors';
import { selectDayAssets } from '../library/daySelectors';
import type { RootState } from '../types';
import { selectDecisionAction } from './decisionSelectors';

/** The members of `assetIds` that the library still lists on `date`. */
export const selectBurstAssets = createSelector(
  [
    (state: RootState, date: IsoDate) => selectDayAssets(state, date),
    (_state: RootState, _date: IsoDate, assetIds: readonly string[]) => assetIds,
  ],
  (dayAssets, assetIds) => dayAssets.filter((asset) => assetIds.includes(asset.id)),
);

/** Favourites and earlier keeps start as keepers, so that a comparison never drops them unasked. */
export function getDefaultKeptIds(state: RootState, assets: readonly Asset[]): ReadonlySet<string> {
  const keptAssets = assets.filter(
    (asset) => selectIsFavorite(state, asset.id) || selectDecisionAction(state, asset) === 'keep',
  );
  return new Set(keptAssets.map((asset) => asset.id));
}
