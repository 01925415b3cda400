import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AssetIndex } from '../../domain/AssetIndex';
import type { PermissionStatus } from '../../services/PhotoLibrary';
import { indexLoaded, libraryReadStarted } from '../actions';

interface LibraryState {
  /** Null until the first check. */
  permissionStatus: PermissionStatus | null;
  index: AssetIndex | null;
  /** The newest assets only, which give Home its covers until `index` is built. */
  previewIndex: AssetIndex | null;
  hasReadFailed: boolean;
}

const initialState: LibraryState = {
  permissionStatus: null,
  index: null,
  previewIndex: null,
  hasReadFailed: false,
};

export function isAccessGranted(status: PermissionStatus | null): boolean {
  return status === 'full' || status === 'limited';
}

const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    permissionChecked(state, { payload: permissionStatus }: PayloadAction<PermissionStatus>) {
      if (!isAccessGranted(permissionStatus)) return { ...initialState, permissionStatus };
      state.permissionStatus = permissionStatus;
    },
    previewLoaded(state, { payload: previewIndex }: PayloadAction<AssetIndex>) {
      return { ...initialState, permissionStatus: state.permissionStatus, previewIndex };
    },
    libraryReadFailed(state) {
      state.hasReadFailed = true;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(libraryReadStarted, (state) => {
        state.hasReadFailed = false;
      })
      .addCase(indexLoaded, ({ permissionStatus }, { payload: { index } }) => ({
        ...initialState,
        permissionStatus,
        index,
      })),
});

export const { permissionChecked, previewLoaded, libraryReadFailed } = librarySlice.actions;
export const libraryReducer = librarySlice.reducer;
