/**
 * expo-secure-store can reject values over about 2 kB, so a value is stored as numbered chunks in
 * one of two slots, and a header names the current slot. A write fills the other slot and then
 * replaces the header, so an interrupted write leaves either the old value or the new one.
 */
import { chunk } from 'es-toolkit/array/chunk';
import { range } from 'es-toolkit/math/range';
import { Mutex } from 'es-toolkit/promise/mutex';
import * as ExpoSecureStore from 'expo-secure-store';
import * as z from 'zod';

import { runExclusive } from '@/src/services/runExclusive';

import type { SecureStore } from '../secureStore';

/** A code point is at most 4 bytes of UTF-8. */
const CODE_POINTS_PER_CHUNK = 500;

/** Background tasks read the store while the device is locked. */
const OPTIONS = { keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const headerSchema = z.object({ slot: z.enum(['a', 'b']), chunkCount: z.int().nonnegative() });
type Header = z.infer<typeof headerSchema>;
type Slot = Header['slot'];

/** Native keys must match `[\w.-]+`. `_` starts an escape and `.` a suffix, so both are escaped too. */
function encodeKey(key: string): string {
  return key.replace(
    /[^A-Za-z0-9-]/g,
    (character) => `_${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function getHeaderKey(key: string): string {
  return `${encodeKey(key)}.header`;
}

function getChunkKey(key: string, slot: Slot, index: number): string {
  return `${encodeKey(key)}.${slot}.${index}`;
}

async function readHeader(key: string): Promise<Header | null> {
  const json = await ExpoSecureStore.getItemAsync(getHeaderKey(key), OPTIONS);
  return json === null ? null : headerSchema.parse(JSON.parse(json));
}

function readChunk(key: string, slot: Slot, index: number): Promise<string | null> {
  return ExpoSecureStore.getItemAsync(getChunkKey(key, slot, index), OPTIONS);
}

/** Deletes the last chunk first, so that chunks left by an interruption still start at index 0. */
async function clearSlot(key: string, slot: Slot): Promise<void> {
  let chunkCount = 0;
  while ((await readChunk(key, slot, chunkCount)) !== null) chunkCount += 1;

  for (const index of range(chunkCount).reverse()) {
    await ExpoSecureStore.deleteItemAsync(getChunkKey(key, slot, index), OPTIONS);
  }
}

async function readValue(key: string): Promise<string | null> {
  const header = await readHeader(key);
  if (header === null) return null;

  const chunks = await Promise.all(
    range(header.chunkCount).map((index) => readChunk(key, header.slot, index)),
  );
  if (chunks.includes(null)) {
    throw new Error(`Secure store key "${key}" is missing chunk ${chunks.indexOf(null)}`);
  }
  return chunks.join('');
}

async function writeValue(key: string, value: string): Promise<void> {
  const previousSlot = (await readHeader(key))?.slot ?? 'b';
  const slot = previousSlot === 'a' ? 'b' : 'a';
  const chunks = chunk(Array.from(value), CODE_POINTS_PER_CHUNK);

  await clearSlot(key, slot);
  for (const [index, codePoints] of chunks.entries()) {
    await ExpoSecureStore.setItemAsync(getChunkKey(key, slot, index), codePoints.join(''), OPTIONS);
  }
  const header: Header = { slot, chunkCount: chunks.length };
  await ExpoSecureStore.setItemAsync(getHeaderKey(key), JSON.stringify(header), OPTIONS);
  await clearSlot(key, previousSlot);
}

async function removeValue(key: string): Promise<void> {
  await ExpoSecureStore.deleteItemAsync(getHeaderKey(key), OPTIONS);
  await clearSlot(key, 'a');
  await clearSlot(key, 'b');
}

export function createNativeSecureStore(): SecureStore {
  const mutex = new Mutex();
  return {
    getItem: (key) => runExclusive(mutex, () => readValue(key)),
    setItem: (key, value) => runExclusive(mutex, () => writeValue(key, value)),
    removeItem: (key) => runExclusive(mutex, () => removeValue(key)),
  };
}
