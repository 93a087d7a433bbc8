import { noop, range } from 'es-toolkit';
import * as fc from 'fast-check';
import { beforeEach, expect, it, vi } from 'vitest';

import { createNativeSecureStore } from '../secureStore';

const keychain = vi.hoisted(() => ({
  items: new Map<string, string>(),
  remainingWriteCount: Infinity,
}));

vi.mock('expo-secure-store', () => {
  const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

  function countWrite() {
    if (keychain.remainingWriteCount === 0) throw new Error('Process terminated');
    keychain.remainingWriteCount -= 1;
  }

  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    getItemAsync: (key: string) => Promise.resolve(keychain.items.get(key) ?? null),
    setItemAsync(key: string, value: string, options: { keychainAccessible: number }) {
      expect(key).toMatch(/^[\w.-]+$/);
      expect(Buffer.byteLength(value)).toBeLessThanOrEqual(2048);
      expect(options.keychainAccessible).toBe(AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY);
      countWrite();
      // UTF-8 storage corrupts a surrogate pair that is split between chunks.
      keychain.items.set(key, Buffer.from(value).toString());
    },
    deleteItemAsync(key: string) {
      countWrite();
      keychain.items.delete(key);
    },
  };
});

const KEY = 'firebase:authUser:key:[DEFAULT]';
const OLD_VALUE = 'o'.repeat(1_200);
const NEW_VALUE = 'n'.repeat(1_700);
/** Four chunks, the header, and the deletion of three old chunks. */
const WRITE_COUNT = 8;

async function interruptOverwrite(completedWriteCount: number): Promise<void> {
  const store = createNativeSecureStore();
  await store.setItem(KEY, OLD_VALUE);
  keychain.remainingWriteCount = completedWriteCount;
  await store.setItem(KEY, NEW_VALUE).catch(noop);
  keychain.remainingWriteCount = Infinity;
}

beforeEach(() => {
  keychain.items = new Map();
});

it('returns null for an unknown key', async () => {
  expect(await createNativeSecureStore().getItem(KEY)).toBeNull();
});

it('returns any value stored under any key', async () => {
  const store = createNativeSecureStore();
  const keys = fc.string({ unit: 'binary' });
  const values = fc.string({ unit: 'binary', maxLength: 3_000, size: 'max' });

  await fc.assert(
    fc.property(keys, values, async (key, value) => {
      await store.setItem(key, value);
      expect(await store.getItem(key)).toBe(value);
    }),
    { seed: 1, numRuns: 50, examples: [[KEY, '']] },
  );
});

it('keeps a key apart from its own escaped form', async () => {
  const store = createNativeSecureStore();

  await store.setItem('a:b', 'first');
  await store.setItem('a_003ab', 'second');

  expect(await store.getItem('a:b')).toBe('first');
});

it.each(range(WRITE_COUNT))(
  'returns a whole value after an interruption at write %i',
  async (writeCount) => {
    await interruptOverwrite(writeCount);

    const value = await createNativeSecureStore().getItem(KEY);

    expect([OLD_VALUE, NEW_VALUE]).toContain(value);
  },
);

it.each(range(WRITE_COUNT))(
  'removes every chunk after an interruption at write %i',
  async (writeCount) => {
    await interruptOverwrite(writeCount);

    await createNativeSecureStore().removeItem(KEY);

    expect(keychain.items.size).toBe(0);
  },
);

it('deletes the chunks of a replaced value', async () => {
  const store = createNativeSecureStore();
  await store.setItem(KEY, OLD_VALUE);

  await store.setItem(KEY, 'new');

  expect([...keychain.items.values()].join()).not.toContain('ooo');
});

it('applies concurrent writes in call order', async () => {
  const store = createNativeSecureStore();

  await Promise.all([store.setItem(KEY, OLD_VALUE), store.setItem(KEY, 'last')]);

  expect(await store.getItem(KEY)).toBe('last');
});

it('rejects if a chunk is missing', async () => {
  const store = createNativeSecureStore();
  await store.setItem('token', OLD_VALUE);

  keychain.items.delete('token.a.1');

  await expect(store.getItem('token')).rejects.toThrow('missing chunk 1');
});

it('rejects if the keychain cannot be read', async () => {
  vi.spyOn(keychain.items, 'get').mockImplementation(() => {
    throw new Error('Keychain is locked');
  });

  await expect(createNativeSecureStore().getItem(KEY)).rejects.toThrow('Keychain is locked');
});
