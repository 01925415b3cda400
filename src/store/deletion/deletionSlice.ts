import { createSlice } from '@reduxjs/toolkit';

const deletionSlice = createSlice({
  name: 'deletion',
  initialState: { isRunning: false },
  reducers: {
    deletionStarted: () => ({ isRunning: true }),
    deletionFinished: () => ({ isRunning: false }),
  },
  selectors: { selectIsDeleting: (state) => state.isRunning },
});

export const { deletionStarted, deletionFinished } = deletionSlice.actions;
export const { selectIsDeleting } = deletionSlice.selectors;
export const deletionReducer = deletionSlice.reducer;
