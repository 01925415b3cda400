import type { Asset } from '../../domain/asset';
import type { AssetIndex } from '../../domain/AssetIndex';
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
