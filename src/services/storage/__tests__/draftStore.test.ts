import { hoursToMilliseconds } from 'date-fns';
import { expect, it, vi } from 'vitest';

import { createFakeDevice } from '@/dev/fakes/fakeDevice';

import { openDraftStore } from '../draftStore';
import { openEncryptedStore } from '../encryptedStore';

const EXPIRED_AGE_MS = hoursToMilliseconds(8 * 24);

async function createStoreWithDraft() {
  const device = createFakeDevice();
  const storage = await openEncryptedStore(device, 'carer');
  const openStore = () => openDraftStore(storage, device.clock);
  const drafts = await openStore();
  await drafts.saveDraft('note', 'Half a sentence');
  return { device, drafts, openStore };
}

it('returns a draft after a restart', async () => {
  const { openStore } = await createStoreWithDraft();

  const drafts = await openStore();

  expect(drafts.getDraft('note')).toBe('Half a sentence');
});

it('deletes a draft that is over 7 days old', async () => {
  const { device, openStore } = await createStoreWithDraft();
  device.clock.setOffsetMs(EXPIRED_AGE_MS);

  await openStore();

  expect(await device.keyValueStore.getKeys()).toEqual([]);
});

it('opens although an expired draft cannot be deleted', async () => {
  const { device, openStore } = await createStoreWithDraft();
  device.clock.setOffsetMs(EXPIRED_AGE_MS);
  vi.spyOn(device.keyValueStore, 'removeItems').mockRejectedValue(new Error('SQLITE_FULL'));

  const drafts = await openStore();

  expect(drafts.getDraft('note')).toBe('');
});

it('stores nothing after stop', async () => {
  const { drafts, openStore } = await createStoreWithDraft();
  await drafts.stop();

  await drafts.saveDraft('carePlan', 'Uses a frame');

  expect((await openStore()).getDraft('carePlan')).toBe('');
});
