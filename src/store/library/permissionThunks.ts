import { noticeShown } from '../notices/noticeSlice';
import type { AppThunk } from '../types';
import { refreshLibrary } from './refreshLibrary';

function promptForAccess(showPrompt: () => Promise<unknown>): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { promptQueue }) => {
    try {
      await promptQueue(showPrompt);
    } catch {
      dispatch(noticeShown({ type: 'systemRequestFailed' }));
    }
    await dispatch(refreshLibrary());
  };
}

export function requestAccess(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { photoLibrary }) =>
    dispatch(promptForAccess(() => photoLibrary.requestPermission()));
}

export function chooseMorePhotos(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { photoLibrary }) =>
    dispatch(promptForAccess(() => photoLibrary.presentLimitedAccessPicker()));
}

/** The return to the foreground picks up whatever the user changed there. */
export function openSystemSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    try {
      await context.openSystemSettings();
    } catch {
      dispatch(noticeShown({ type: 'systemRequestFailed' }));
    }
  };
}
