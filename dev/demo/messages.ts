import { subMinutes } from 'date-fns';

import {
  CONVERSATIONS,
  getDirectConversationId,
  getManagementConversationId,
} from '@/src/domain/messages/conversation';
import { MESSAGES } from '@/src/domain/messages/message';

import { writeEntities } from '../fixtures/agency';
import { buildConversation, buildMessage } from '../fixtures/messageBuilders';
import type { DemoAgency } from './demoAgency';
import type { DemoStaffKey } from './staff';

interface DemoThread {
  conversationId: string;
  participants: DemoStaffKey[];
  /** The participants who have read everything except the last message. */
  unreadBy: DemoStaffKey[];
  rows: [sender: DemoStaffKey, ageMinutes: number, body: string][];
}

export async function seedMessages(demo: DemoAgency): Promise<void> {
  const { amy, grace, tom } = demo.staff;
  const threads: DemoThread[] = [
    {
      conversationId: getManagementConversationId(amy.id),
      participants: ['amy', 'priya', 'helen'],
      unreadBy: ['amy'],
      rows: [
        ['amy', 1500, 'I’m down to my last box of medium gloves.'],
        ['helen', 1485, 'There are two boxes in your tray at the office.'],
        [
          'priya',
          48,
          'Hi Amy. Joan’s second call has moved half an hour later today. Her daughter is visiting first.',
        ],
      ],
    },
    {
      conversationId: getManagementConversationId(grace.id),
      participants: ['grace', 'priya', 'helen'],
      unreadBy: ['priya', 'helen'],
      rows: [['grace', 35, 'I can take extra evening calls next week if you need cover.']],
    },
    {
      conversationId: getDirectConversationId(amy.id, tom.id),
      participants: ['amy', 'tom'],
      unreadBy: [],
      rows: [
        ['tom', 190, 'Roadworks on Street Lane all week. Go round by the park.'],
        ['amy', 182, 'Thanks Tom, will do.'],
      ],
    },
  ];
  await Promise.all(threads.map((thread) => seedThread(demo, thread)));
}

async function seedThread(
  { database, staff, now }: DemoAgency,
  { conversationId, participants, unreadBy, rows }: DemoThread,
): Promise<void> {
  const readUpTo: Record<string, Date> = {};
  const messages = rows.map(([sender, ageMinutes, body], index) => {
    const isLast = index === rows.length - 1;
    const readBy = participants
      .filter((reader) => reader !== sender && !(isLast && unreadBy.includes(reader)))
      .map((reader) => staff[reader].id);
    const receivedAt = subMinutes(now, ageMinutes);
    for (const readerId of readBy) readUpTo[readerId] = receivedAt;
    return buildMessage({ conversationId, senderId: staff[sender].id, body, receivedAt, readBy });
  });
  const unreadCounts = Object.fromEntries(unreadBy.map((reader) => [staff[reader].id, 1]));

  // The conversation is written first, so that the messages' triggers find `readUpTo`.
  await writeEntities(
    database.getCollection(CONVERSATIONS),
    messages
      .slice(-1)
      .map((lastMessage) => buildConversation(lastMessage, { readUpTo, unreadCounts })),
  );
  await writeEntities(database.getSubcollection(MESSAGES, conversationId), messages);
}
