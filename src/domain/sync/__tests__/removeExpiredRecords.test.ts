import { addDays } from 'date-fns';
import { expect, it } from 'vitest';

import { buildClient } from '@/dev/fixtures/builders';

import { createEmptyRecords, type Records } from '../records';
import { removeExpiredRecords } from '../removeExpiredRecords';

const now = new Date('2027-01-12T10:00Z');
const client = buildClient();

function buildRecords(validFrom: Date, validUntil: Date): Records {
  const access = {
    id: client.id,
    orgId: 'org',
    staffId: 'carer',
    validFrom,
    validUntil,
    hasLaterInterval: false,
  };
  return {
    ...createEmptyRecords(),
    clientAccess: { [client.id]: access },
    clients: { [client.id]: client },
  };
}

it('keeps a client during the access interval', () => {
  const records = buildRecords(addDays(now, -14), addDays(now, 7));

  expect(removeExpiredRecords(records, now).clients).toEqual({ [client.id]: client });
});

it('removes a client whose access interval has ended', () => {
  const records = buildRecords(addDays(now, -21), now);

  expect(removeExpiredRecords(records, now).clients).toEqual({});
});

it('removes a client whose next access interval has not started', () => {
  const records = buildRecords(addDays(now, 1), addDays(now, 22));

  expect(removeExpiredRecords(records, now).clients).toEqual({});
});

it('keeps a future access interval, so that the client is fetched when it starts', () => {
  const records = buildRecords(addDays(now, 1), addDays(now, 22));

  expect(removeExpiredRecords(records, now).clientAccess).toEqual(records.clientAccess);
});
