import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { storedStateLoaded } from '../actions';

type StorageError = 'readFailed' | 'newerFormat';

interface PersistenceState {
  /** Nothing is written unless this is `ready`. */
  status: 'loading' | 'ready' | StorageError;
  /** A stored value was moved to a backup key, and the user has not been told yet. */
  hasUnreadableData: boolean;
}

const initialState: PersistenceState = { status: 'loading', hasUnreadableData: false };

const persistenceSlice = createSlice({
  name: 'persistence',
  initialState,
  reducers: {
    storageLoadStarted: () => initialState,
    storageLoadFailed(state, { payload }: PayloadAction<StorageError>) {
      state.status = payload;
    },
    unreadableDataAcknowledged(state) {
      state.hasUnreadableData = false;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(storedStateLoaded, (state, { payload }) => {
      state.status = 'ready';
      state.hasUnreadableData = payload.hasUnreadableData;
    }),
  selectors: {
    selectStorageStatus: (state) => state.status,
    selectHasUnreadableData: (state) => state.hasUnreadableData,
  },
});

export const { storageLoadStarted, storageLoadFailed, unreadableDataAcknowledged } =
  persistenceSlice.actions;
export const { selectStorageStatus, selectHasUnreadableData } = persistenceSlice.selectors;
export const persistenceReducer = persistenceSlice.reducer;
