import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Notice =
  | { type: 'favoriteWriteFailed' | 'storageWriteFailed' | 'systemRequestFailed' | 'historyReset' }
  | { type: 'rescued'; count: number };

const initialState: { current: Notice | null } = { current: null };

const noticeSlice = createSlice({
  name: 'notice',
  initialState,
  reducers: {
    noticeShown: (_state, { payload }: PayloadAction<Notice>) => ({ current: payload }),
    noticeDismissed: () => initialState,
  },
  selectors: { selectNotice: (state) => state.current },
});

export const { noticeShown, noticeDismissed } = noticeSlice.actions;
export const { selectNotice } = noticeSlice.selectors;
export const noticeReducer = noticeSlice.reducer;
