import { appForegrounded } from '../actions';
import { noticeShown } from '../notices/noticeSlice';
import type { ThunkContext } from '../ThunkContext';
import type { StartListening } from '../types';
import { getChangedEntries } from './getChangedEntries';
import { selectStorageStatus } from './persistenceSlice';
import { WriteQueue } from './WriteQueue';

/** Writes the keys that each action changes, starting once the stored state has been loaded. */
export function startPersistence(startListening: StartListening, context: ThunkContext): void {
  const writeQueue = new WriteQueue(context.storage);

  startListening({
    predicate: (_action, _state, previousState) => selectStorageStatus(previousState) === 'ready',
    async effect(action, { dispatch, getState, getOriginalState }) {
      const changedEntries = getChangedEntries(getState(), getOriginalState());
      // A return to the foreground retries the keys that a failed write left dirty.
      if (changedEntries.length === 0 && !appForegrounded.match(action)) return;

      for (const [key, value] of changedEntries) writeQueue.enqueue(key, value);
      try {
        await writeQueue.flush();
      } catch {
        dispatch(noticeShown({ type: 'storageWriteFailed' }));
      }
    },
  });
}
