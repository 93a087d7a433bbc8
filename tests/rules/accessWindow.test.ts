import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { buildAccess, buildLogFields, ORG_PATH } from './support/documents';
import { createRulesEnvironment, getOutcome, type Fields } from './support/environment';

const DAY_MINUTES = 24 * 60;

const { actors, seedDocuments } = await createRulesEnvironment();

function addMinutesToNow(minutes: number): Date {
  return addMinutes(new Date(), minutes);
}

async function readOwnDocument(collectionName: string, fields: Fields) {
  const path = `${ORG_PATH}/${collectionName}/${randomUUID()}`;
  await seedDocuments({ [path]: fields });
  return getOutcome(actors.owner.doc(path).get());
}

/** Returns the id of a new client. With a null `access`, Amy is not assigned to them. */
async function seedClient(access: Fields | null): Promise<string> {
  const id = randomUUID();
  await seedDocuments({
    [`${ORG_PATH}/clients/${id}`]: { id },
    [`${ORG_PATH}/staff/amy/clientAccess/${id}`]: access,
  });
  return id;
}

describe("reading one's own visit", () => {
  it.each([
    ['denied', 'over 7 days ago', -7 * DAY_MINUTES - 2],
    ['allowed', 'just under 7 days ago', -7 * DAY_MINUTES + 2],
    ['allowed', 'just under 14 days ahead', 14 * DAY_MINUTES - 2],
    ['denied', 'over 14 days ahead', 14 * DAY_MINUTES + 2],
  ])('is %s %s', async (expected, _description, minutes) => {
    const outcome = await readOwnDocument('visits', {
      carerId: 'amy',
      scheduledStart: addMinutesToNow(minutes),
    });

    expect(outcome).toBe(expected);
  });

  it('is denied for a query with no time bounds', async () => {
    const query = actors.owner.collection(`${ORG_PATH}/visits`).where('carerId', '==', 'amy');

    expect(await getOutcome(query.get())).toBe('denied');
  });
});

describe("reading one's own alert", () => {
  it.each([
    ['denied', 'over', -2],
    ['allowed', 'just under', 2],
  ])('is %s %s 7 days after it arrived', async (expected, _description, minutes) => {
    const receivedAt = addMinutesToNow(-7 * DAY_MINUTES + minutes);

    expect(await readOwnDocument('alerts', { raisedBy: 'amy', receivedAt })).toBe(expected);
  });
});

describe('reading a client', () => {
  it.each([
    ['denied', 'before validFrom', 2, 60],
    ['allowed', 'just inside both ends', -2, 2],
    ['denied', 'after validUntil', -60, -2],
  ])('is %s %s', async (expected, _description, fromMinutes, untilMinutes) => {
    const clientId = await seedClient(
      buildAccess(addMinutesToNow(fromMinutes), addMinutesToNow(untilMinutes)),
    );

    expect(await getOutcome(actors.owner.doc(`${ORG_PATH}/clients/${clientId}`).get())).toBe(
      expected,
    );
  });

  it('is denied for an unassigned client', async () => {
    const clientId = await seedClient(null);

    expect(await getOutcome(actors.owner.doc(`${ORG_PATH}/clients/${clientId}`).get())).toBe(
      'denied',
    );
  });
});

describe('creating a log', () => {
  function createLog(clientId: string) {
    const log = actors.owner.doc(`${ORG_PATH}/clients/${clientId}/observationLogs/log`);
    return getOutcome(log.set({ ...buildLogFields('log'), clientId }));
  }

  it('is allowed after access has ended', async () => {
    expect(await createLog(await seedClient(null))).toBe('allowed');
  });

  it('is denied for an erased client', async () => {
    expect(await createLog('erased')).toBe('denied');
  });
});
