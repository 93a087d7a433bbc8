import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { LocalDate } from '../schema/fields';
import { formatInTimeZone, getDayRange, toLocalDate, toLocalTime } from '../time/zonedTime';
import { isRecipient, type Conversation } from './conversation';
import { sortMessages, type Message } from './message';

const MAX_GROUP_GAP_MINUTES = 5;
const MIN_REPORTED_DELAY_MINUTES = 10;

/** `incoming` is any message from someone else. The others are the states of the viewer's own. */
type MessageStatus = 'incoming' | 'queued' | 'sent' | 'read' | 'rejected';

export interface ThreadRow {
  message: Message;
  status: MessageStatus;
  /** `receivedAt`, or `sentAt` until the message arrives. */
  time: Date;
  /** Whether the message arrived long after it was written. */
  isDelayed: boolean;
  /** Set on the first row of each day. */
  separatorDate: LocalDate | null;
  isFirstUnread: boolean;
  /** A group is a run of one sender's messages that share a caption. */
  isGroupStart: boolean;
  isGroupEnd: boolean;
}

export interface ThreadContext {
  viewerId: string;
  timeZone: string;
  conversation: Conversation | undefined;
  queuedIds: readonly string[];
  rejectedIds: readonly string[];
  /** The viewer's `readUpTo` when the thread was opened, or null if nothing was unread. */
  unreadAfter: Date | null;
}

/** Returns one row for each of `messages`, oldest first. */
export function buildThreadRows(messages: readonly Message[], context: ThreadContext): ThreadRow[] {
  const { viewerId, timeZone, unreadAfter } = context;
  const sortedMessages = sortMessages(messages);
  const firstUnread =
    unreadAfter && sortedMessages.find((message) => isUnread(message, viewerId, unreadAfter));

  const rows: ThreadRow[] = [];
  let dayEnd = new Date(0);
  for (const message of sortedMessages) {
    const time = message.receivedAt ?? message.sentAt;
    const separatorDate = time >= dayEnd ? toLocalDate(time, timeZone) : null;
    if (separatorDate) dayEnd = getDayRange(separatorDate, timeZone).end;

    const row: ThreadRow = {
      message,
      status: getMessageStatus(message, context),
      time,
      isDelayed: differenceInMinutes(time, message.sentAt) >= MIN_REPORTED_DELAY_MINUTES,
      separatorDate,
      isFirstUnread: message === firstUnread,
      isGroupStart: true,
      isGroupEnd: true,
    };
    const previousRow = rows.at(-1);
    if (previousRow && canGroupRows(previousRow, row)) {
      previousRow.isGroupEnd = false;
      row.isGroupStart = false;
    }
    rows.push(row);
  }
  return rows;
}

/** "08:52", or "10:15 (written 08:52)" for a delayed message. */
export function formatRowTime({ message, time, isDelayed }: ThreadRow, timeZone: string): string {
  const arrivalTime = toLocalTime(time, timeZone);
  if (!isDelayed) return arrivalTime;

  const isSameDay = toLocalDate(message.sentAt, timeZone) === toLocalDate(time, timeZone);
  const writtenTime = formatInTimeZone(
    message.sentAt,
    timeZone,
    isSameDay ? 'HH:mm' : 'd MMM HH:mm',
  );
  return `${arrivalTime} (written ${writtenTime})`;
}

/** Returns the `readUpTo` that marks `messages` as read, or null if none of them is unread. */
export function getNextReadUpTo(
  messages: readonly Message[],
  viewerId: string,
  readUpTo: Date,
): Date | null {
  if (!messages.some((message) => isUnread(message, viewerId, readUpTo))) return null;
  return sortMessages(messages.filter(({ receivedAt }) => receivedAt)).at(-1)?.receivedAt ?? null;
}

function isUnread({ senderId, receivedAt }: Message, viewerId: string, readUpTo: Date): boolean {
  return senderId !== viewerId && receivedAt !== null && receivedAt > readUpTo;
}

function getMessageStatus(
  { id, senderId, receivedAt }: Message,
  { viewerId, conversation, queuedIds, rejectedIds }: ThreadContext,
): MessageStatus {
  if (senderId !== viewerId) return 'incoming';
  if (rejectedIds.includes(id)) return 'rejected';
  if (!receivedAt) return queuedIds.includes(id) ? 'queued' : 'sent';
  if (!conversation) return 'sent';

  const isRead = Object.entries(conversation.readUpTo).some(
    ([readerId, readUpTo]) =>
      readUpTo >= receivedAt && isRecipient(conversation, senderId, readerId),
  );
  return isRead ? 'read' : 'sent';
}

function canGroupRows(earlier: ThreadRow, later: ThreadRow): boolean {
  const needsOwnCaption = (row: ThreadRow) => row.isDelayed || row.status === 'rejected';
  if (needsOwnCaption(earlier) || needsOwnCaption(later)) return false;
  if (later.separatorDate || later.isFirstUnread) return false;
  return (
    earlier.message.senderId === later.message.senderId &&
    earlier.status === later.status &&
    differenceInMinutes(later.time, earlier.time) < MAX_GROUP_GAP_MINUTES
  );
}
