import { setImmediate } from 'node:timers/promises';

import { launchApp, observeAppLifecycle } from '../src/store/appLifecycleThunks';
import { createAppStore, type AppStore } from '../src/store/createAppStore';
import { selectHasAccess } from '../src/store/library/librarySelectors';
import { observeLibraryChanges } from '../src/store/library/observeLibraryChanges';
import {
  createTestServices,
  DEFAULT_ASSET_COUNT,
  type TestServices,
  type TestServicesOptions,
} from './createTestServices';
import { createLibrary } from './factories';
import { letGoOldestAssets } from './swipeHelpers';

export interface TestStoreOptions extends TestServicesOptions {
  /** Lets this many of the oldest assets go. The default library grows to hold them. */
  pendingAssetCount?: number;
}

export interface TestStore extends TestServices {
  store: AppStore;
  /** Sends the app to the background and back, and waits for the refresh. */
  returnToForeground(): Promise<void>;
  /** Detaches the store from the lifecycle and the library. Runs after each test at the latest. */
  stop(): void;
  /** Stops this store, and launches another on the same storage and library. */
  restart(): Promise<TestStore>;
}

const stopFunctions = new Set<() => void>();

afterEach(() => stopFunctions.forEach((stop) => stop()));

/** Resolves once all work that waits on no timer, held operation or open prompt has finished. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}

/** Observes as the running app does: the library only while access is granted. */
function observeDevice(store: AppStore): () => void {
  let stopObservingLibrary: (() => void) | undefined;
  const stopObservingLifecycle = store.dispatch(observeAppLifecycle());
  const unsubscribe = store.subscribe(() => {
    if (selectHasAccess(store.getState())) {
      stopObservingLibrary ??= store.dispatch(observeLibraryChanges());
    } else {
      stopObservingLibrary?.();
      stopObservingLibrary = undefined;
    }
  });

  function stop(): void {
    stopFunctions.delete(stop);
    unsubscribe();
    stopObservingLifecycle();
    stopObservingLibrary?.();
  }
  stopFunctions.add(stop);
  return stop;
}

/** Launches the app's store on `services`, which a test may have prepared with faults. */
export async function launchTestStore(services: TestServices): Promise<TestStore> {
  const store = createAppStore(services);
  const stop = observeDevice(store);
  await store.dispatch(launchApp());
  await flushPromises();

  return {
    ...services,
    store,
    stop,
    async returnToForeground() {
      await services.appLifecycle.runInBackground(() => {});
      await flushPromises();
    },
    async restart() {
      await flushPromises();
      stop();
      services.storage.revive();
      return launchTestStore(services);
    },
  };
}

export async function createTestStore({
  pendingAssetCount = 0,
  assets = createLibrary(Math.max(pendingAssetCount, DEFAULT_ASSET_COUNT)),
  ...options
}: TestStoreOptions = {}): Promise<TestStore> {
  const testStore = await launchTestStore(createTestServices({ assets, ...options }));
  if (pendingAssetCount > 0) {
    letGoOldestAssets(testStore.store, pendingAssetCount);
    await flushPromises();
  }
  return testStore;
}
