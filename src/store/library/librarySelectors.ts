import { createSelector } from '@reduxjs/toolkit';

import type { Asset } from '../../domain/asset';
import type { AssetIndex } from '../../domain/AssetIndex';
import { groupBursts } from '../../domain/bursts';
import { toTimeInterval, type IsoDate } from '../../domain/dateRange';
import type { PermissionStatus } from '../../services/PhotoLibrary';
import type { RootState } from '../types';
import { isAccessGranted } from './librarySlice';

export const NO_ASSETS: readonly Asset[] = [];

export const selectIndex = (state: RootState): AssetIndex | null => state.library.index;

export const selectPermissionStatus = (state: RootState): PermissionStatus | null =>
  state.library.permissionStatus;

export const selectHasAccess = (state: RootState): boolean =>
  isAccessGranted(state.library.permissionStatus);

export const selectHasReadFailed = (state: RootState): boolean => state.library.hasReadFailed;

/** A read failed, and there is no older index to show instead. */
export const selectHasFirstReadFailed = (state: RootState): boolean =>
  state.library.hasReadFailed && !state.library.index;

/** Null while the index loads. */
export const selectAssetCount = (state: RootState): number | null =>
  state.library.index?.assets.length ?? null;

export const selectOldestYear = (state: RootState): number | undefined =>
  state.library.index?.months[0]?.year;

export const selectDayAssets = createSelector(
  [selectIndex, (_state: RootState, date: IsoDate) => date],
  (index, date) =>
    index?.getAssetsInInterval(toTimeInterval({ rangeStart: date, rangeEnd: date })) ?? NO_ASSETS,
);

export const selectDayGroups = createSelector([selectDayAssets], groupBursts);
