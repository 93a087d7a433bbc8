import { expect, it, vi } from 'vitest';

import { createNativeKeyValueStore } from '../keyValueStore';

const asyncStorage = vi.hoisted(() => ({
  multiGet: vi.fn(),
  multiSet: vi.fn(),
  multiRemove: vi.fn(),
}));
vi.mock('@react-native-async-storage/async-storage', () => ({ default: asyncStorage }));

it('omits unknown keys', async () => {
  asyncStorage.multiGet.mockResolvedValue([
    ['known', ''],
    ['unknown', null],
  ]);

  const pairs = await createNativeKeyValueStore().getItems(['known', 'unknown']);

  expect(pairs).toEqual([['known', '']]);
});

it('skips an empty write', async () => {
  await createNativeKeyValueStore().setItems([]);

  expect(asyncStorage.multiSet).not.toHaveBeenCalled();
});

it('skips an empty removal', async () => {
  await createNativeKeyValueStore().removeItems([]);

  expect(asyncStorage.multiRemove).not.toHaveBeenCalled();
});

it('rejects if storage is full', async () => {
  asyncStorage.multiSet.mockRejectedValue(new Error('database or disk is full'));

  await expect(createNativeKeyValueStore().setItems([['key', 'value']])).rejects.toThrow('full');
});
