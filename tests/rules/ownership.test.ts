import { randomUUID } from 'node:crypto';

import { subMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';

import {
  BASE_DOCUMENTS,
  buildAvailabilityFields,
  buildLatestPositionFields,
  buildLogFields,
  buildMessageFields,
  buildPingFields,
  buildReadReceiptFields,
  CLIENT_PATH,
  DIRECT_CONVERSATION_ID,
  getDateFromToday,
  ORG_PATH,
} from './support/documents';
import { createRulesEnvironment, getOutcome, type Actor, type Fields } from './support/environment';

const { actors, seedDocuments } = await createRulesEnvironment();
await seedDocuments({
  ...BASE_DOCUMENTS,
  [`${CLIENT_PATH}/observationLogs/original`]: buildLogFields('original'),
});

/** Seeds `stored` at `path`, then replaces it with `fields` as Amy. */
async function replaceDocument(path: string, stored: Fields, fields: Fields) {
  await seedDocuments({ [`${ORG_PATH}/${path}`]: stored });
  return getOutcome(actors.owner.doc(`${ORG_PATH}/${path}`).set(fields));
}

describe("a correction of Amy's log", () => {
  it.each<[string, Actor, string]>([
    ['allowed', 'owner', 'amy'],
    ['allowed', 'manager', 'priya'],
    ['denied', 'otherCarer', 'tom'],
  ])('is %s for %s', async (expected, actor, authorId) => {
    const id = randomUUID();
    const correction = { ...buildLogFields(id), authorId, value: null, correctsLogId: 'original' };

    const outcome = await getOutcome(
      actors[actor].doc(`${CLIENT_PATH}/observationLogs/${id}`).set(correction),
    );

    expect(outcome).toBe(expected);
  });
});

describe('a message', () => {
  it.each<[string, Actor, string, string]>([
    ['allowed', 'manager', 'priya', 'management_amy'],
    ['allowed', 'otherCarer', 'tom', 'direct_amy_tom'],
    ['denied', 'owner', 'grace', DIRECT_CONVERSATION_ID],
    ['denied', 'otherCarer', 'tom', DIRECT_CONVERSATION_ID],
    ['denied', 'manager', 'priya', DIRECT_CONVERSATION_ID],
    ['denied', 'otherCarer', 'tom', 'management_amy'],
    ['denied', 'owner', 'amy', 'direct_tom_amy'],
    ['denied', 'owner', 'amy', 'group_amy'],
  ])('is %s from %s as %s to %s', async (expected, actor, senderId, conversationId) => {
    const id = randomUUID();
    const message = actors[actor].doc(`${ORG_PATH}/conversations/${conversationId}/messages/${id}`);

    const outcome = await getOutcome(
      message.set({ ...buildMessageFields(id, conversationId), senderId }),
    );

    expect(outcome).toBe(expected);
  });
});

describe('a read receipt', () => {
  it('is denied from outside the conversation', async () => {
    const receipt = actors.otherCarer.doc(
      `${ORG_PATH}/conversations/${DIRECT_CONVERSATION_ID}/readReceipts/tom`,
    );

    expect(await getOutcome(receipt.set({ ...buildReadReceiptFields(), id: 'tom' }))).toBe(
      'denied',
    );
  });
});

describe('an availability entry', () => {
  it.each([
    ["it is another carer's", { staffId: 'tom' }],
    ['a manager marked it', { markedBy: 'priya' }],
    ['it is in the past', { date: getDateFromToday(-3) }],
  ])('cannot be replaced if %s', async (_description, storedFields) => {
    const entry = buildAvailabilityFields('entry');

    expect(await replaceDocument('availability/entry', { ...entry, ...storedFields }, entry)).toBe(
      'denied',
    );
  });

  it('cannot be given to another carer', async () => {
    const entry = buildAvailabilityFields('entry');

    expect(await replaceDocument('availability/entry', entry, { ...entry, staffId: 'tom' })).toBe(
      'denied',
    );
  });
});

describe('a position', () => {
  it('cannot be changed in a stored ping', async () => {
    const ping = buildPingFields('ping');

    expect(await replaceDocument('locationPings/ping', ping, { ...ping, lat: 51 })).toBe('denied');
  });

  it('cannot replace a newer latest position', async () => {
    const position = buildLatestPositionFields();
    const olderPosition = { ...position, at: subMinutes(position.at, 1) };

    expect(await replaceDocument('latestPositions/amy', position, olderPosition)).toBe('denied');
  });
});
