import type { KeyValueStorage } from '../../src/services/Services';
import { FakeOperation } from './FakeOperation';

const BYTES_PER_MEGABYTE = 1024 * 1024;
/** The size of Android's CursorWindow. */
const MAX_READABLE_VALUE_BYTES = 2 * BYTES_PER_MEGABYTE;
/** The database size that the app configures on Android. */
const MAX_TOTAL_BYTES = 128 * BYTES_PER_MEGABYTE;

const textEncoder = new TextEncoder();

function countBytes(text: string): number {
  return textEncoder.encode(text).length;
}

/** In-memory storage with Android's size limits and iOS's non-atomic `multiSet`. */
export class FakeStorage implements KeyValueStorage {
  readonly operations = {
    read: new FakeOperation('multiGet'),
    /** Applies to `multiSet` and `multiRemove`. */
    write: new FakeOperation('multiSet or multiRemove'),
  };

  private readonly rows = new Map<string, { value: string; byteCount: number }>();
  private totalByteCount = 0;
  private writtenByteCount = 0;
  private entryCountBeforeCrash = Infinity;
  private isCrashed = false;

  constructor(entries: Iterable<readonly [string, string]> = []) {
    for (const [key, value] of entries) this.setValue(key, value);
  }

  /** The inspection methods and `setValue` bypass the limits and the injected faults. */
  getValue(key: string): string | null {
    return this.rows.get(key)?.value ?? null;
  }

  getEntries(): [string, string][] {
    return [...this.rows].map(([key, { value }]) => [key, value]);
  }

  /** The bytes of all values written so far, overwritten ones included. */
  getWrittenByteCount(): number {
    return this.writtenByteCount;
  }

  setValue(key: string, value: string): void {
    const byteCount = countBytes(value);
    this.totalByteCount += byteCount - this.getByteCount(key);
    this.writtenByteCount += byteCount;
    this.rows.set(key, { value, byteCount });
  }

  /**
   * Writes `entryCount` more entries, then acts as a dead process: the interrupted call, and every
   * call until `revive`, changes nothing further and never settles.
   */
  crashAfterEntries(entryCount: number): void {
    this.entryCountBeforeCrash = entryCount;
  }

  revive(): void {
    this.isCrashed = false;
    this.entryCountBeforeCrash = Infinity;
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    await this.beginOperation(this.operations.read);
    const oversizedKey = keys.find((key) => this.getByteCount(key) > MAX_READABLE_VALUE_BYTES);
    if (oversizedKey !== undefined) {
      throw new Error(`Row too big to fit into CursorWindow: ${oversizedKey}`);
    }
    return keys.map((key) => [key, this.getValue(key)]);
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    await this.beginOperation(this.operations.write);
    const addedByteCount = entries.reduce(
      (sum, [key, value]) => sum + countBytes(value) - this.getByteCount(key),
      0,
    );
    if (this.totalByteCount + addedByteCount > MAX_TOTAL_BYTES) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    for (const [key, value] of entries) {
      if (this.entryCountBeforeCrash === 0) return this.crash();
      this.entryCountBeforeCrash -= 1;
      this.setValue(key, value);
    }
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    await this.beginOperation(this.operations.write);
    for (const key of keys) {
      this.totalByteCount -= this.getByteCount(key);
      this.rows.delete(key);
    }
  }

  private getByteCount(key: string): number {
    return this.rows.get(key)?.byteCount ?? 0;
  }

  private async beginOperation(operation: FakeOperation): Promise<void> {
    if (this.isCrashed) return this.crash();
    await operation.applyFaults();
  }

  private crash(): Promise<never> {
    this.isCrashed = true;
    return new Promise(() => {});
  }
}
