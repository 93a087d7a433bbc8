import { describe, expect, it } from 'vitest';

import {
  buildConversation,
  buildMessage,
  type ReceivedMessage,
} from '@/dev/fixtures/messageBuilders';

import type { Message } from '../message';
import { buildThreadRows, formatRowTime, getNextReadUpTo, type ThreadContext } from '../threadRows';

const TIME_ZONE = 'Europe/London';
const toDate = (time: string) => new Date(`2027-01-12T${time}Z`);

function buildMessageAt(time: string, overrides: Partial<ReceivedMessage> = {}) {
  return buildMessage({ receivedAt: toDate(time), ...overrides });
}

function buildRows(messages: Message[], overrides: Partial<ThreadContext> = {}) {
  return buildThreadRows(messages, {
    viewerId: 'amy',
    timeZone: TIME_ZONE,
    conversation: undefined,
    queuedIds: [],
    rejectedIds: [],
    unreadAfter: null,
    ...overrides,
  });
}

describe('buildThreadRows', () => {
  it('orders messages by arrival, with queued ones last', () => {
    const queued = { ...buildMessageAt('07:00'), receivedAt: null };
    const delayedMessage = buildMessageAt('10:00', { sentAt: toDate('08:00') });
    const onTimeMessage = buildMessageAt('09:00');

    const rows = buildRows([queued, delayedMessage, onTimeMessage]);

    expect(rows.map((row) => row.message)).toEqual([onTimeMessage, delayedMessage, queued]);
  });

  it('starts a day at midnight in the organisation’s time zone', () => {
    const messages = ['22:58', '22:59', '23:00'].map((time) =>
      buildMessage({ receivedAt: new Date(`2027-06-30T${time}Z`) }),
    );

    const rows = buildRows(messages);

    expect(rows.map((row) => row.separatorDate)).toEqual(['2027-06-30', null, '2027-07-01']);
  });

  it.each([
    {
      second: buildMessageAt('09:04'),
      description: 'the same sender after 4 minutes',
      expected: false,
    },
    {
      second: buildMessageAt('09:05'),
      description: 'the same sender after 5 minutes',
      expected: true,
    },
    {
      second: buildMessageAt('09:01', { senderId: 'priya' }),
      description: 'another sender',
      expected: true,
    },
  ])('sets isGroupStart to $expected for $description', ({ second, expected }) => {
    const rows = buildRows([buildMessageAt('09:00'), second]);

    expect(rows[1]?.isGroupStart).toBe(expected);
  });

  it('marks only the first incoming message after unreadAfter', () => {
    const messages = ['09:00', '09:02', '09:03'].map((time) =>
      buildMessageAt(time, { senderId: 'priya' }),
    );

    const rows = buildRows([...messages, buildMessageAt('09:01')], {
      unreadAfter: toDate('09:00'),
    });

    expect(rows.map((row) => row.isFirstUnread)).toEqual([false, false, true, false]);
  });

  it('reports read up to the recipient’s readUpTo, and sent after it', () => {
    const lastMessage = buildMessageAt('09:01');
    const conversation = buildConversation(lastMessage, { readUpTo: { priya: toDate('09:00') } });

    const rows = buildRows([buildMessageAt('09:00'), lastMessage], { conversation });

    expect(rows.map((row) => row.status)).toEqual(['read', 'sent']);
  });

  it('reports a manager’s message as sent if only another manager has read it', () => {
    const message = buildMessageAt('09:00', { senderId: 'priya' });
    const conversation = buildConversation(message, { readUpTo: { helen: message.receivedAt } });

    const [row] = buildRows([message], { viewerId: 'priya', conversation });

    expect(row?.status).toBe('sent');
  });
});

describe('formatRowTime', () => {
  it.each([
    { sentAt: '2027-01-12T10:14Z', expected: '10:15' },
    { sentAt: '2027-01-12T08:52Z', expected: '10:15 (written 08:52)' },
    { sentAt: '2027-01-11T17:40Z', expected: '10:15 (written 11 Jan 17:40)' },
  ])('returns "$expected" for sentAt $sentAt', ({ sentAt, expected }) => {
    const rows = buildRows([buildMessageAt('10:15', { sentAt: new Date(sentAt) })]);

    expect(rows.map((row) => formatRowTime(row, TIME_ZONE))).toEqual([expected]);
  });
});

describe('getNextReadUpTo', () => {
  it('returns the newest receivedAt for a message written before readUpTo and received after it', () => {
    const delayedMessage = buildMessageAt('10:00', { senderId: 'priya', sentAt: toDate('08:00') });
    const queued = { ...buildMessageAt('11:00'), receivedAt: null };

    expect(getNextReadUpTo([delayedMessage, queued], 'amy', toDate('09:00'))).toEqual(
      toDate('10:00'),
    );
  });

  it('returns null if only the viewer’s own messages follow readUpTo', () => {
    const messages = [buildMessageAt('09:00', { senderId: 'priya' }), buildMessageAt('10:00')];

    expect(getNextReadUpTo(messages, 'amy', toDate('09:00'))).toBeNull();
  });
});
