import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subSeconds } from 'date-fns';
import { range } from 'es-toolkit';

import { createAgency, writeEntities } from '@/dev/fixtures/agency';
import { buildMessage } from '@/dev/fixtures/messageBuilders';
import { addMessage, readConversation, sendMessage } from '@/dev/fixtures/messageRecords';
import { applyReadReceipt } from '@/functions/src/messages/applyReadReceipt';
import {
  getDirectConversationId,
  getManagementConversationId,
} from '@/src/domain/messages/conversation';
import { MESSAGES, READ_RECEIPTS, RECENT_MESSAGE_COUNT } from '@/src/domain/messages/message';

import { launchAppAs, openPhone, restartApp } from '../../support/renderApp';
import { confirmSignOut, enterText, expectText, pressButton } from '../../support/userSteps';

async function createScenario() {
  const agency = await createAgency();
  const carer = await agency.addStaff();
  const conversationId = getManagementConversationId(carer.id);
  return { agency, carer, conversationId, route: `/conversations/${conversationId}` };
}

/** Opens a new carer's empty Management conversation. */
async function openThread() {
  const scenario = await createScenario();
  const phone = await launchAppAs(scenario.carer, scenario.route);
  await screen.findByText('Write the first message');
  return { ...scenario, phone };
}

/** Jest has no layout, so this reports a viewport that is as large as the content. */
async function layOutWholeList(): Promise<void> {
  const list = await screen.findByLabelText('Conversation');
  const size = { width: 390, height: 2000 };
  await fireEvent(list, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...size } } });
  await fireEvent(list, 'contentSizeChange', size.width, size.height);
}

describe('Messages', () => {
  it('shows a carer’s message to the manager live, with an unread count of 1 (acceptance check 9)', async () => {
    const { agency, carer } = await createScenario();
    const conversationId = getDirectConversationId(carer.id, agency.manager.id);
    const carerPhone = await openPhone(carer);
    await launchAppAs(agency.manager, '/messages');
    await screen.findByText('No messages yet');

    await sendMessage(carerPhone, conversationId, 'Can I swap Friday?');

    expect(await screen.findByRole('tab', { name: 'Messages, 1 new' })).toBeOnTheScreen();
    await pressButton(/^Amy Khan, private, 1 unread/);
    expect(await screen.findByText('Can I swap Friday?')).toBeOnTheScreen();

    await sendMessage(carerPhone, conversationId, 'Or Thursday?');

    expect(await screen.findByText('Or Thursday?')).toBeOnTheScreen();
  });

  it('clears the unread count on the server when the thread is opened', async () => {
    const { agency, carer, conversationId } = await createScenario();
    await addMessage(agency, { conversationId, senderId: agency.manager.id });
    await launchAppAs(carer, '/messages');

    await pressButton(/^Management, 1 unread/);

    await waitFor(async () => {
      expect((await readConversation(agency, conversationId))?.unreadCounts).toEqual({
        [carer.id]: 0,
      });
    });
  });

  it('sends a first message that was written offline to a colleague found by search', async () => {
    const { agency, carer } = await createScenario();
    await agency.addStaff({ displayName: 'Zoë O’Neill' });
    const phone = await launchAppAs(carer, '/messages');
    await pressButton('New message');
    await enterText('Search staff', 'zoe oneill');
    await pressButton(/Zoë O’Neill/);
    phone.setAirplaneMode(true);
    await enterText('Message', 'Hello Zoë');
    await pressButton('Send');
    await screen.findByText('Queued – will send when online');

    phone.setAirplaneMode(false);

    expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
  });
});

describe('Thread', () => {
  it('shows that the recipient has read a message', async () => {
    const { agency, carer, conversationId } = await openThread();
    const { receivedAt } = await addMessage(agency, { conversationId, senderId: carer.id });
    await screen.findByText(/· Sent$/);

    const after = { id: agency.manager.id, readUpTo: receivedAt };
    await applyReadReceipt(agency.database, { conversationId, before: null, after });

    expect(await screen.findByText(/· Read$/)).toBeOnTheScreen();
  });

  it('sends no read receipt while the app is in the background', async () => {
    const { agency, phone, conversationId } = await openThread();
    phone.device.appLifecycle.setState('background');

    await addMessage(agency, {
      conversationId,
      senderId: agency.manager.id,
      body: 'Call the office',
    });
    await screen.findByText('Call the office', { includeHiddenElements: true });
    await phone.getSession().sync.sendPendingActions();

    const receipts = await agency.database.getSubcollection(READ_RECEIPTS, conversationId).get();
    expect(receipts.size).toBe(0);
  });

  it('keeps text over the limit and disables Send', async () => {
    await openThread();
    const text = 'a'.repeat(2003);

    await enterText('Message', text);

    expect(screen.getByText('Too long by 3. The limit is 2,000 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('restores a draft after a restart', async () => {
    const { phone, route } = await openThread();
    await enterText('Message', 'About Friday');

    await restartApp(phone, route);

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('About Friday');
  });

  it('shows a rejected message as not sent until it is discarded', async () => {
    const { phone, conversationId } = await openThread();
    await sendMessage(phone, conversationId, 'a'.repeat(2001));
    await screen.findByText('Not sent');

    await pressButton('Discard');
    await pressButton('Discard message');

    expect(await screen.findByText('Write the first message')).toBeOnTheScreen();
  });

  it('loads the messages before the cached ones', async () => {
    const { agency, carer, conversationId } = await openThread();
    const messages = range(RECENT_MESSAGE_COUNT + 1).map((index) =>
      buildMessage({
        conversationId,
        senderId: carer.id,
        body: `Number ${index}`,
        receivedAt: subSeconds(new Date(), index),
      }),
    );
    await writeEntities(agency.database.getSubcollection(MESSAGES, conversationId), messages);

    await pressButton('Earlier messages');
    await layOutWholeList();

    expect(await screen.findByText(`Number ${RECENT_MESSAGE_COUNT}`)).toBeOnTheScreen();
  });

  it('refuses the conversation of another carer', async () => {
    const { agency, route } = await createScenario();

    await launchAppAs(await agency.addStaff(), route);

    expect(await screen.findByText('You’re not in this conversation')).toBeOnTheScreen();
  });
});

describe('a rejected message', () => {
  async function launchWithRejectedMessage(route: string) {
    const { carer, conversationId } = await createScenario();
    const phone = await launchAppAs(carer, route);
    await sendMessage(phone, conversationId, 'a'.repeat(2001));
    await waitFor(() => expect(phone.getSyncState().rejectedActions).toHaveLength(1));
  }

  it('is dismissed from Sync only after a confirmation', async () => {
    await launchWithRejectedMessage('/sync');

    await pressButton('Dismiss');
    await expectText('Discard 1 unsent message?');
    await pressButton('Discard');

    await expectText('Everything is sent');
  });

  it('is listed instead of signing out', async () => {
    await launchWithRejectedMessage('/account');

    await confirmSignOut();

    await expectText('1 update not sent yet');
  });
});
