import { setImmediate } from 'node:timers/promises';

import { FakeStorage } from '../FakeStorage';

const MEGABYTE = 1024 * 1024;

it('writes a value over 2 MB of UTF-8 but cannot read it', async () => {
  const storage = new FakeStorage();

  await storage.multiSet([['key', 'я'.repeat(MEGABYTE + 1)]]);

  await expect(storage.multiGet(['key'])).rejects.toThrow('CursorWindow');
});

it('rejects a whole write that would exceed 128 MB in total', async () => {
  const storage = new FakeStorage([['existing', 'x'.repeat(128 * MEGABYTE - 1)]]);

  const write = storage.multiSet([
    ['first', 'x'],
    ['second', 'x'],
  ]);

  await expect(write).rejects.toThrow('SQLITE_FULL');
  expect(storage.getValue('first')).toBeNull();
});

it('fails only the requested number of writes', async () => {
  const storage = new FakeStorage();
  storage.operations.write.failNext(1);

  await expect(storage.multiSet([['key', 'first']])).rejects.toThrow();
  await storage.multiSet([['key', 'second']]);

  expect(storage.getValue('key')).toBe('second');
});

describe('a crash during a write', () => {
  async function createRevivedStorage() {
    const storage = new FakeStorage();
    const onSettled = jest.fn();
    storage.crashAfterEntries(1);
    storage
      .multiSet([
        ['first', '1'],
        ['second', '2'],
      ])
      .then(onSettled, onSettled);
    await setImmediate();
    storage.multiRemove(['first']).then(onSettled, onSettled);
    storage.revive();
    await setImmediate();
    return { storage, onSettled };
  }

  it('keeps only the entries written before it', async () => {
    const { storage } = await createRevivedStorage();

    expect(await storage.multiGet(['first', 'second'])).toEqual([
      ['first', '1'],
      ['second', null],
    ]);
  });

  it('settles neither the interrupted call nor a later one', async () => {
    const { onSettled } = await createRevivedStorage();

    expect(onSettled).not.toHaveBeenCalled();
  });
});
