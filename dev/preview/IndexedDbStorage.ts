import { createStore, delMany, getMany, setMany, type UseStore } from 'idb-keyval';

import type { KeyValueStorage } from '../../src/services/Services';
import { FakeOperation } from '../fakes/FakeOperation';

/** `localStorage` holds only 5 MB, which a large swipe history exceeds. */
export class IndexedDbStorage implements KeyValueStorage {
  readonly operations = {
    read: new FakeOperation('multiGet'),
    write: new FakeOperation('multiSet or multiRemove'),
  };

  private readonly store: UseStore;

  constructor(databaseName: string) {
    this.store = createStore(databaseName, 'values');
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    await this.operations.read.applyFaults();
    const values = await getMany<string | undefined>([...keys], this.store);
    return keys.map((key, index) => [key, values[index] ?? null]);
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    await this.operations.write.applyFaults();
    await setMany(entries, this.store);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    await this.operations.write.applyFaults();
    await delMany([...keys], this.store);
  }
}
