import { addDays } from 'date-fns';
import { expect, it } from 'vitest';

import { createFakeDevice } from '@/dev/fakes/fakeDevice';

import { CACHE_KEY_PREFIX } from '../../sync/cacheRows';
import { openEncryptedStore, type EncryptedStore } from '../encryptedStore';
import { readLastKnownPosition, saveLastKnownPosition } from '../lastKnownPosition';

const POSITION = { lat: 53.8, lng: -1.55, accuracyM: 8, at: new Date('2027-01-12T10:00Z') };

async function openStoreWithPosition(): Promise<EncryptedStore> {
  const storage = await openEncryptedStore(createFakeDevice(), 'carer');
  await saveLastKnownPosition(storage, POSITION);
  return storage;
}

it('returns the stored position', async () => {
  const storage = await openStoreWithPosition();

  expect(await readLastKnownPosition(storage, addDays(POSITION.at, 6))).toEqual(POSITION);
});

it('ignores a position over 7 days old', async () => {
  const storage = await openStoreWithPosition();

  expect(await readLastKnownPosition(storage, addDays(POSITION.at, 8))).toBeNull();
});

it('is wiped with the cache', async () => {
  const storage = await openStoreWithPosition();

  await storage.removeByPrefix(CACHE_KEY_PREFIX);

  expect(await readLastKnownPosition(storage, POSITION.at)).toBeNull();
});
