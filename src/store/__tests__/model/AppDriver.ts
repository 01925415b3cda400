import type { FakeDevice } from '../../../../dev/fakes/FakeDevice';
import { flushPromises, type TestStore } from '../../../../testing/createTestStore';
import type { AssetMetadata } from '../../../domain/asset';
import type { AppStore } from '../../createAppStore';
import { readStoredState } from '../../persistence/__tests__/support/storedState';
import type { StoredState } from '../../persistence/storageFormat';
import { openSwipeSession } from '../../swipeSession/swipeThunks';

/** The real store on the fake device, followed across restarts. Requires fake timers. */
export class AppDriver {
  private closeSession: (() => void) | undefined;
  private photoCount = 0;
  private lastRead: { writtenByteCount: number; stored: StoredState } | undefined;

  constructor(public testStore: TestStore) {}

  get store(): AppStore {
    return this.testStore.store;
  }

  get device(): FakeDevice {
    return this.testStore.photoLibrary.device;
  }

  openDeck(deckId: string): void {
    this.closeDeck();
    this.closeSession = this.store.dispatch(openSwipeSession(deckId));
  }

  closeDeck(): void {
    this.closeSession?.();
    this.closeSession = undefined;
  }

  /** Each call describes another photo, older than all earlier ones. */
  createFingerprint(): { filename: string } & Pick<AssetMetadata, 'creationTime'> {
    this.photoCount += 1;
    return {
      filename: `new-${this.photoCount}.jpg`,
      creationTime: Date.UTC(2018, 0, -this.photoCount),
    };
  }

  /** What a restart would load. Cached until the next write, as it dominates the run time. */
  async readStoredState(): Promise<StoredState> {
    const { storage } = this.testStore;
    const writtenByteCount = storage.getWrittenByteCount();
    if (this.lastRead?.writtenByteCount !== writtenByteCount) {
      this.lastRead = { writtenByteCount, stored: await readStoredState(storage) };
    }
    return this.lastRead.stored;
  }

  /** Lets writes finish, and runs the refresh that a change event has scheduled. */
  async waitUntilIdle(): Promise<void> {
    await flushPromises();
    jest.runOnlyPendingTimers();
    await flushPromises();
  }

  async restart(): Promise<void> {
    this.closeSession = undefined;
    this.testStore = await this.testStore.restart();
  }
}
