import { describe, expect, it, onTestFinished } from 'vitest';

import { createAgency } from '@/dev/fixtures/agency';
import { addMessage, sendMessage } from '@/dev/fixtures/messageRecords';
import { createPhone, type Phone } from '@/dev/fixtures/phone';
import { waitUntil } from '@/dev/fixtures/waitUntil';
import {
  getDirectConversationId,
  getManagementConversationId,
} from '@/src/domain/messages/conversation';
import type { Role, Staff } from '@/src/domain/staff/staff';

import { reconnectAndDrain } from './support/syncScenario';

async function openPhone(staff: Staff): Promise<Phone> {
  const phone = await createPhone();
  onTestFinished(() => phone.close());
  await phone.signIn(staff);
  await phone.waitForListeners();
  return phone;
}

async function countStoredMessageRows({ device }: Phone): Promise<number> {
  const keys = await device.keyValueStore.getKeys();
  return keys.filter((key) => /\/(conversations|messages)\//.test(key)).length;
}

/** Signs in a staff member with `role` after a carer has written to Management. */
async function createColleagueScenario(role: Role) {
  const agency = await createAgency();
  const [carer, colleague] = await Promise.all([agency.addStaff(), agency.addStaff({ role })]);
  await addMessage(agency, {
    conversationId: getManagementConversationId(carer.id),
    senderId: carer.id,
  });
  const phone = await openPhone(colleague);
  const changeRole = (newRole: Role) =>
    agency.addStaff({ ...phone.getSyncState().profile.staff, role: newRole });
  return { phone, changeRole };
}

describe('cached conversations', () => {
  it('gives two people who each write a first message offline one conversation', async () => {
    const agency = await createAgency();
    const [amy, tom] = await Promise.all([agency.addStaff(), agency.addStaff()]);
    const [amyPhone, tomPhone] = await Promise.all([openPhone(amy), openPhone(tom)]);
    amyPhone.setAirplaneMode(true);
    tomPhone.setAirplaneMode(true);
    await sendMessage(amyPhone, getDirectConversationId(amy.id, tom.id), 'Hello Tom');
    await sendMessage(tomPhone, getDirectConversationId(tom.id, amy.id), 'Hello Amy');

    await Promise.all([reconnectAndDrain(amyPhone), reconnectAndDrain(tomPhone)]);

    await expect
      .poll(() => Object.values(amyPhone.getSyncState().records.conversations))
      .toMatchObject([{ unreadCounts: { [amy.id]: 1, [tom.id]: 1 } }]);
  });

  it('stores the Management conversations and their messages after a promotion', async () => {
    const { phone, changeRole } = await createColleagueScenario('carer');

    await changeRole('manager');

    await expect.poll(() => countStoredMessageRows(phone)).toBe(2);
  });

  it('removes the Management conversations and their messages after a demotion', async () => {
    const { phone, changeRole } = await createColleagueScenario('manager');
    await waitUntil(async () => (await countStoredMessageRows(phone)) === 2);

    await changeRole('carer');

    await expect.poll(() => countStoredMessageRows(phone)).toBe(0);
  });
});
