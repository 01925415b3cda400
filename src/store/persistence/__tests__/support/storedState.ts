import { FakeStorage } from '../../../../../dev/fakes/FakeStorage';
import { createTestServices } from '../../../../../testing/createTestServices';
import type { Decision } from '../../../../domain/decision';
import { createAppStore, type AppStore } from '../../../createAppStore';
import { loadStoredState } from '../../loadStoredState';
import { selectHasUnreadableData, selectStorageStatus } from '../../persistenceSlice';
import type { StoredState } from '../../storageFormat';
import format1 from '../fixtures/format1.json';

export function createFixtureStorage(): FakeStorage {
  return new FakeStorage(
    Object.entries(format1).map(([key, value]) => [key, JSON.stringify(value)]),
  );
}

/** Loads the stored state and does not read the library, which would reconcile the decisions. */
export async function loadStore(storage: FakeStorage): Promise<AppStore> {
  const store = createAppStore(createTestServices({ storage, assets: [] }));
  await store.dispatch(loadStoredState());
  return store;
}

export function getStoredState(store: AppStore): StoredState {
  const { decisions, decks, favorites, settings, stats } = store.getState();
  return { decisions, decks, favoriteEvents: favorites.unsynced, settings, stats };
}

/** What a launch would load now. Works on a copy, and rejects if any value is unreadable. */
export async function readStoredState(storage: FakeStorage): Promise<StoredState> {
  const store = await loadStore(new FakeStorage(storage.getEntries()));
  const status = selectStorageStatus(store.getState());
  const hasUnreadableData = selectHasUnreadableData(store.getState());
  if (status !== 'ready' || hasUnreadableData) {
    throw new Error(`Loading ended with status=${status}, hasUnreadableData=${hasUnreadableData}.`);
  }
  return getStoredState(store);
}

export function getDecisionsById({ decisions }: StoredState): Record<string, Decision> {
  return Object.assign({}, ...decisions);
}
