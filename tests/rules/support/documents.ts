import { addDays, subDays } from 'date-fns';
import { serverTimestamp } from 'firebase/firestore';

import { buildClient } from '@/dev/fixtures/builders';
import { buildAlert, buildLatestPosition } from '@/dev/fixtures/safetyBuilders';
import { addLocalDays, toLocalDate } from '@/src/domain/time/zonedTime';

// Valid documents as Amy's phone writes them.

export const ORG_PATH = 'orgs/org';
export const CLIENT = buildClient({ id: 'margaret' });
export const CLIENT_PATH = `${ORG_PATH}/clients/${CLIENT.id}`;
export const DIRECT_CONVERSATION_ID = 'direct_amy_grace';

const receivedAt = serverTimestamp();

export function buildAccess(
  validFrom = subDays(new Date(), 1),
  validUntil = addDays(new Date(), 1),
) {
  return { validFrom, validUntil };
}

/** The client, and Amy's access to her. */
export const BASE_DOCUMENTS = {
  [CLIENT_PATH]: CLIENT,
  [`${ORG_PATH}/staff/amy/clientAccess/${CLIENT.id}`]: buildAccess(),
};

export function buildLogFields(id: string) {
  return {
    id,
    clientId: CLIENT.id,
    visitId: null,
    type: 'pain',
    value: 6,
    unit: '/ 10',
    text: null,
    correctsLogId: null,
    authorId: 'amy',
    recordedAt: new Date(),
    receivedAt,
  };
}

export function buildAlertFields(id: string) {
  return { ...buildAlert({ id, raisedBy: 'amy' }), receivedAt };
}

export function getDateFromToday(dayCount: number): string {
  return addLocalDays(toLocalDate(new Date(), 'UTC'), dayCount);
}

export function buildAvailabilityFields(id: string) {
  return {
    id,
    staffId: 'amy',
    date: getDateFromToday(3),
    start: '09:00',
    end: '13:00',
    kind: 'available',
    markedBy: null,
  };
}

export function buildPingFields(id: string) {
  const position = { lat: 53.8, lng: -1.5, accuracyM: 8, at: new Date('2027-01-01T10:00Z') };
  return { id, staffId: 'amy', visitId: null, ...position, receivedAt };
}

export function buildLatestPositionFields() {
  return { ...buildLatestPosition({ staffId: 'amy' }), receivedAt };
}

export function buildMessageFields(id: string, conversationId = DIRECT_CONVERSATION_ID) {
  return {
    id,
    conversationId,
    senderId: 'amy',
    body: 'Hello',
    sentAt: new Date(),
    receivedAt,
    readBy: [],
  };
}

export function buildReadReceiptFields() {
  return { id: 'amy', readUpTo: subDays(new Date(), 1) };
}

export function buildReceiptFields(id: string) {
  return {
    id,
    staffId: 'amy',
    kind: 'recordLog',
    sequence: 1,
    visitId: null,
    createdAt: new Date(),
    clockOffsetMs: 0,
    receivedAt,
    outcome: 'accepted',
    rejectionReason: null,
    payloadJson: null,
  };
}
