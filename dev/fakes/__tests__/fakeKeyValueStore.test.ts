import { describe, expect, it } from 'vitest';

import { createFakeKeyValueStore } from '../fakeKeyValueStore';

describe('createFakeKeyValueStore', () => {
  it('rejects a row larger than 2 MB', async () => {
    const store = createFakeKeyValueStore();

    const write = store.setItems([['key', 'x'.repeat(2 * 1024 * 1024)]]);

    await expect(write).rejects.toThrow('Row key has 2097155 bytes');
  });

  it('writes no pair of a call that exceeds the capacity', async () => {
    const store = createFakeKeyValueStore();
    store.setCapacityBytes(10);

    const write = store.setItems([
      ['a', '1'],
      ['b', '123456789'],
    ]);

    await expect(write).rejects.toThrow('Storage is full');
    expect(await store.getKeys()).toEqual([]);
  });

  it('replaces a row when storage is full', async () => {
    const store = createFakeKeyValueStore(new Map([['a', 'old']]));
    store.setCapacityBytes(store.getSizeBytes());

    await store.setItems([['a', 'new']]);

    expect(await store.getItems(['a'])).toEqual([['a', 'new']]);
  });
});
