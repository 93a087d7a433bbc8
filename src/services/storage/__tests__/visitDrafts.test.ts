import { describe, expect, it } from 'vitest';

import { createFakeDevice } from '@/dev/fakes/fakeDevice';

import { openDraftStore } from '../draftStore';
import { openEncryptedStore } from '../encryptedStore';
import { getLogDraftName, getUnsavedLogTypes } from '../visitDrafts';

async function createStoreWithPainDraft() {
  const device = createFakeDevice();
  const drafts = await openDraftStore(await openEncryptedStore(device, 'carer'), device.clock);
  await drafts.saveDraft('visits/morning/logs/pain', '{"value":"8","text":""}');
  return drafts;
}

describe('getUnsavedLogTypes', () => {
  it('returns each type that has a draft', async () => {
    const drafts = await createStoreWithPainDraft();

    await drafts.saveDraft(getLogDraftName('morning', 'fluid'), '{"value":"250","text":""}');

    expect(getUnsavedLogTypes(drafts, 'morning')).toEqual(['pain', 'fluid']);
  });

  it('ignores the draft of another visit', async () => {
    const drafts = await createStoreWithPainDraft();

    expect(getUnsavedLogTypes(drafts, 'evening')).toEqual([]);
  });
});
