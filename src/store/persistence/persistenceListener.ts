import { appForegrounded } from '../actions';
import { noticeShown } from '../notices/noticeSlice';
import type { ThunkContext } from '../ThunkContext';
import type { RootState, StartListening } from '../types';
import { selectStorageStatus } from './persistenceSlice';
import { COLLECTION_NAMES, getCollectionKey, getShardKey, type StoredState } from './storageFormat';
import { WriteQueue } from './WriteQueue';

function getStoredState({ decisions, decks, favorites, settings, stats }: RootState): StoredState {
  return { decisions, decks, favoriteEvents: favorites.unsynced, settings, stats };
}

/** Decisions come first: `multiSet` is not atomic on iOS, and counters may lag but not lead. */
function getChangedEntries(state: RootState, previousState: RootState): [string, unknown][] {
  const stored = getStoredState(state);
  const previous = getStoredState(previousState);
  const entries: [string, unknown][] = [];
  if (stored.decisions !== previous.decisions) {
    stored.decisions.forEach((shard, shardIndex) => {
      if (shard !== previous.decisions[shardIndex]) entries.push([getShardKey(shardIndex), shard]);
    });
  }
  for (const name of COLLECTION_NAMES) {
    if (stored[name] !== previous[name]) entries.push([getCollectionKey(name), stored[name]]);
  }
  return entries;
}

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
