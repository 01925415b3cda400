import type { KeyValueStorage } from '../../services/Services';
import { FORMAT_VERSION, STORAGE_KEYS, VERSION_KEY } from './storageFormat';

/** Writes values in order, one batch at a time. A key stays dirty until its write succeeds. */
export class WriteQueue {
  private dirtyValues = new Map<string, unknown>();
  private isWriting = false;

  constructor(private readonly storage: KeyValueStorage) {}

  /** `key` is one of `STORAGE_KEYS`. `value` must be immutable, because it is serialised later. */
  enqueue(key: string, value: unknown): void {
    this.dirtyValues.set(key, value);
  }

  /** Rejects when a batch has failed twice. A flush that is already running takes the new keys. */
  async flush(): Promise<void> {
    if (this.isWriting) return;
    this.isWriting = true;
    try {
      while (this.dirtyValues.size > 0) await this.writeBatch();
    } finally {
      this.isWriting = false;
    }
  }

  private async writeBatch(): Promise<void> {
    const batch = this.dirtyValues.set(VERSION_KEY, FORMAT_VERSION);
    this.dirtyValues = new Map();
    const entries = STORAGE_KEYS.filter((key) => batch.has(key)).map((key): [string, string] => [
      key,
      JSON.stringify(batch.get(key)),
    ]);
    try {
      await this.storage.multiSet(entries).catch(() => this.storage.multiSet(entries));
    } catch (error) {
      // Values enqueued during the write are newer, so they win.
      this.dirtyValues = new Map([...batch, ...this.dirtyValues]);
      throw error;
    }
  }
}
