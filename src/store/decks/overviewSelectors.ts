import { createSelector } from '@reduxjs/toolkit';

import { getAnniversaryYears, type AnniversarySpan } from '../../domain/anniversary';
import type { Asset } from '../../domain/asset';
import { findCover, findNewestCovers } from '../../domain/cover';
import type { IsoDate } from '../../domain/dateRange';
import { buildTimeline } from '../../domain/timeline';
import { selectDecisions } from '../decisions/decisionSelectors';
import { selectIndex } from '../library/librarySelectors';
import { selectExclusionPredicate } from '../settings/exclusionSelectors';
import type { RootState } from '../types';
import { selectRemainingAssets, WHOLE_LIBRARY } from './deckSelectors';

const SHUFFLE_COVER_COUNT = 3;

export interface Anniversary {
  span: AnniversarySpan;
  assetCount: number;
  /** Newest first. */
  years: { year: number; assetCount: number; cover: Asset | undefined }[];
}

/** Null until the newest assets have been read. */
export const selectShuffleCovers = createSelector(
  [
    (state: RootState) => state.library.index ?? state.library.previewIndex,
    selectExclusionPredicate,
  ],
  (index, isExcluded) => index && findNewestCovers(index.assets, SHUFFLE_COVER_COUNT, isExcluded),
);

/** Widens from the day to its week when the day has no assets. Null while the index loads. */
export const selectAnniversary = createSelector(
  [selectIndex, selectExclusionPredicate, (_state: RootState, today: IsoDate) => today],
  (index, isExcluded, today): Anniversary | null => {
    if (!index) return null;
    const dayYears = getAnniversaryYears(index, today, 'day', isExcluded);
    const span = dayYears.length > 0 ? 'day' : 'week';
    const years = span === 'day' ? dayYears : getAnniversaryYears(index, today, span, isExcluded);
    return {
      span,
      assetCount: years.reduce((total, { assets }) => total + assets.length, 0),
      years: years
        .map(({ year, assets }) => ({ year, assetCount: assets.length, cover: findCover(assets) }))
        .reverse(),
    };
  },
);

/** Null while the index loads. */
export const selectTimeline = createSelector(
  [
    selectIndex,
    (state: RootState) => selectRemainingAssets(state, WHOLE_LIBRARY),
    selectDecisions,
    selectExclusionPredicate,
  ],
  (index, unswipedAssets, shards, isExcluded) =>
    index && unswipedAssets && buildTimeline(index, unswipedAssets, shards, isExcluded),
);

export const selectAssetCountsByYear = createSelector([selectIndex], (index) => {
  const countsByYear = new Map<number, number>();
  for (const { year, assets } of index?.months ?? []) {
    countsByYear.set(year, (countsByYear.get(year) ?? 0) + assets.length);
  }
  return index && countsByYear;
});
