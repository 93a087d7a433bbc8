import { describe, expect, it } from 'vitest';

import { buildConversation, buildMessage } from '@/dev/fixtures/messageBuilders';

import { type Conversation } from '../conversation';
import { buildConversationList } from '../conversationList';
import { describeConversation } from '../describeConversation';
import { summariseMessage, type Message } from '../message';
import { AMY, HELEN, PRIYA, toTable } from './directoryFixtures';

describe('summariseMessage', () => {
  it('joins the lines of the body', () => {
    expect(summariseMessage(buildMessage({ body: 'Hello\n\nthere' })).preview).toBe('Hello there');
  });

  it('does not split a surrogate pair', () => {
    const { preview } = summariseMessage(buildMessage({ body: `a${'😀'.repeat(200)}` }));

    expect(preview).toBe(`a${'😀'.repeat(119)}`);
  });
});

describe('buildConversationList', () => {
  const toTom = buildMessage({
    conversationId: 'direct_amy_tom',
    receivedAt: new Date('2027-01-12T09:00Z'),
  });
  const toDan = buildMessage({
    conversationId: 'direct_amy_dan',
    receivedAt: new Date('2027-01-12T10:00Z'),
  });

  function buildList(conversations: Conversation[], messages: Message[] = [], viewer = AMY) {
    return buildConversationList(
      { conversations: toTable(conversations), messages: toTable(messages) },
      viewer,
    );
  }

  it('lists Management for a carer, and then the newest conversation', () => {
    const list = buildList([buildConversation(toTom), buildConversation(toDan)]);

    expect(list.map(({ key }) => key.id)).toEqual([
      'management_amy',
      'direct_amy_dan',
      'direct_amy_tom',
    ]);
  });

  it('is empty for a manager without conversations', () => {
    expect(buildList([], [], PRIYA)).toEqual([]);
  });

  it('includes a conversation whose first message is queued', () => {
    const list = buildList([], [{ ...toTom, receivedAt: null }]);

    expect(list[1]).toMatchObject({ key: { id: 'direct_amy_tom' }, lastMessage: { id: toTom.id } });
  });

  it('prefers the server’s last message to an older cached one', () => {
    const newerMessage = { ...toDan, conversationId: toTom.conversationId };

    const list = buildList([buildConversation(newerMessage)], [toTom]);

    expect(list[1]?.lastMessage?.id).toBe(newerMessage.id);
  });
});

describe('describeConversation', () => {
  it.each([
    { managers: [PRIYA], expected: 'Priya Shah' },
    { managers: [PRIYA, HELEN], expected: 'Helen Marsh and Priya Shah' },
    { managers: [PRIYA, HELEN, { ...PRIYA, id: 'third' }], expected: 'Helen Marsh and 2 others' },
  ])('names the managers as "$expected"', ({ managers, expected }) => {
    const { subtitle } = describeConversation(
      buildConversation(buildMessage()),
      AMY.id,
      toTable([AMY, ...managers]),
    );

    expect(subtitle).toBe(expected);
  });
});
