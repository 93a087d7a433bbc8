import { range } from 'es-toolkit';

import { seedDemoCopy } from '@/dev/demo/seedDemoCopy';
import { createAgency, writeEntities } from '@/dev/fixtures/agency';
import { buildAction } from '@/dev/fixtures/builders';
import { buildMessage } from '@/dev/fixtures/messageBuilders';
import { addMessage } from '@/dev/fixtures/messageRecords';
import {
  getDirectConversationId,
  getManagementConversationId,
} from '@/src/domain/messages/conversation';
import { MESSAGES, RECENT_MESSAGE_COUNT } from '@/src/domain/messages/message';

import { expect, test } from '../e2e/support/fixture';
import { captureWhenVisible, LONG_NAME, pressButton } from './support/steps';

test('a carer’s messages', async ({ openPhone }) => {
  const { staff } = await seedDemoCopy();
  const phone = await openPhone();
  const { page } = phone;
  const composer = page.getByRole('textbox', { name: 'Message' });
  await phone.signIn(staff.amy.email);

  await page.getByRole('tab', { name: 'Messages, 1 new' }).click();
  await captureWhenVisible(phone, 'You: Thanks Tom, will do.', 'list');

  await page.getByRole('button', { name: /^Management/ }).click();
  await composer.fill('Thanks, I’ve got it on my list.');
  await pressButton(phone, 'Send');
  await expect(page.getByText(/· Sent$/)).toBeVisible();
  await phone.setControls({ connection: 'offline' });
  await composer.fill('Roadworks on Street Lane, I may be 5 minutes late for Harold.');
  await pressButton(phone, 'Send');
  await expect(page.getByText('Queued – will send when online').last()).toBeVisible();
  await phone.capture('thread');

  await phone.setControls({ connection: 'online' });
  await composer.fill('A very long handover. '.repeat(92));
  await phone.capture('too-long');

  await pressButton(phone, 'Back');
  await pressButton(phone, 'New message');
  await captureWhenVisible(phone, 'Grace Moyo', 'picker');

  await page.getByText('Grace Moyo').click();
  await captureWhenVisible(phone, 'Write the first message', 'new-thread');

  const conversationId = getDirectConversationId(staff.amy.id, staff.grace.id);
  const action = buildAction(
    { kind: 'sendMessage', payload: { conversationId, body: 'Can you take Rita on Friday?' } },
    { staffId: staff.amy.id },
  );
  // The rules accept every message that the composer allows, so the rejection is injected.
  await page.evaluate((rejectedAction) => {
    const state = window.preview.sessionManager.store.getState();
    if (state.status !== 'signedIn') return;
    state.session.sync.store.setState({
      rejectedActions: [{ action: rejectedAction, reason: 'not_allowed' }],
    });
  }, action);
  await captureWhenVisible(phone, 'Not sent', 'rejected');

  await phone.goToRoute('/sync');
  await pressButton(phone, 'Dismiss');
  await captureWhenVisible(phone, 'Discard 1 unsent message?', 'rejected-dismiss');
  await pressButton(phone, 'Go back');

  await phone.goToRoute('/account');
  await pressButton(phone, 'Sign out');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await captureWhenVisible(phone, '1 update not sent yet', 'rejected-sign-out');
  await pressButton(phone, 'Stay signed in');

  await phone.goToRoute(`/conversations/${conversationId}`);
  await pressButton(phone, 'Send again');
  await expect(page.getByText(/· Sent$/).filter({ visible: true })).toBeVisible();

  await phone.goToRoute(`/conversations/${getManagementConversationId(staff.grace.id)}`);
  await captureWhenVisible(phone, 'You’re not in this conversation', 'not-a-participant');
});

test('a manager’s messages', async ({ openPhone }) => {
  const agency = await createAgency();
  const [carer, formerCarer] = await Promise.all([
    agency.addStaff({ displayName: LONG_NAME }),
    agency.addStaff({ displayName: 'Nina Patel', active: false }),
  ]);
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn(agency.manager.email);

  await page.getByRole('tab', { name: 'Messages' }).click();
  await captureWhenVisible(phone, 'No messages yet', 'manager-empty');

  await page.getByRole('button', { name: 'Write a message' }).click();
  await expect(page.getByText(carer.displayName)).toBeVisible();
  await phone.capture('manager-picker');

  await pressButton(phone, 'Back');
  await addMessage(agency, {
    conversationId: getManagementConversationId(carer.id),
    senderId: carer.id,
  });
  await addMessage(agency, {
    conversationId: getDirectConversationId(formerCarer.id, agency.manager.id),
    senderId: formerCarer.id,
    body: 'I’ve left my badge and the spare keys at the office.',
    sentAt: new Date(Date.now() - 2 * 3_600_000),
  });
  const formerCarerRow = page.getByRole('button', { name: /^Nina Patel, private/ });
  await expect(formerCarerRow).toBeVisible();
  await expect(page.getByText('Sent you a message.')).toBeHidden();
  await phone.capture('manager-list');

  await formerCarerRow.click();
  await captureWhenVisible(phone, /written/, 'former-colleague');

  const conversationId = getManagementConversationId(carer.id);
  await writeEntities(
    agency.database.getSubcollection(MESSAGES, conversationId),
    range(RECENT_MESSAGE_COUNT).map((index) =>
      buildMessage({
        conversationId,
        senderId: agency.manager.id,
        body: `Reminder ${index + 1}`,
        receivedAt: new Date(Date.now() + index),
      }),
    ),
  );
  await pressButton(phone, 'Back');
  await page.getByRole('button', { name: new RegExp(`^${carer.displayName},`) }).click();
  await expect(page.getByText(`Reminder ${RECENT_MESSAGE_COUNT}`, { exact: true })).toBeVisible();
  const thread = page.getByLabel('Conversation');
  await expect(async () => {
    await thread.evaluate((element) => {
      element.scrollTop = element.scrollHeight;
    });
    await expect(thread.getByText('Running five minutes late')).toBeInViewport({ timeout: 1000 });
  }).toPass({ timeout: 30_000 });
  await phone.capture('earlier-messages');
});
