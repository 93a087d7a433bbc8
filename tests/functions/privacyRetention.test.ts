import { addHours, addMinutes, addYears } from 'date-fns';
import { range } from 'es-toolkit';
import type { CollectionReference } from 'firebase-admin/firestore';
import { describe, expect, it } from 'vitest';

import { createAgency, writeEntities, type Agency } from '@/dev/fixtures/agency';
import { buildPing, buildReceipt } from '@/dev/fixtures/privacyBuilders';
import { buildLatestPosition } from '@/dev/fixtures/safetyBuilders';
import { deleteExpiredRecords } from '@/functions/src/privacy/deleteExpiredRecords';
import { deleteMatching } from '@/functions/src/privacy/deleteMatching';
import { NOTIFICATIONS } from '@/src/domain/notifications/notification';
import { ACTION_RECEIPTS } from '@/src/domain/sync/actionReceipt';
import { LATEST_POSITIONS, LOCATION_PINGS } from '@/src/domain/tracking/locationPing';

const CREATED_AT = new Date('2027-01-12T10:00Z');

/** Stores `entity`, and returns a function that tells whether it is still stored. */
async function addRecord<Entity extends { id: string }>(
  collection: CollectionReference<Entity>,
  entity: Entity,
): Promise<() => Promise<boolean>> {
  await writeEntities(collection, [entity]);
  return async () => (await collection.doc(entity.id).get()).exists;
}

function addPing({ database }: Agency, at = CREATED_AT) {
  return addRecord(
    database.getCollection(LOCATION_PINGS),
    buildPing({ at, receivedAt: CREATED_AT }),
  );
}

function addPosition({ database }: Agency) {
  return addRecord(
    database.getCollection(LATEST_POSITIONS),
    buildLatestPosition({ at: CREATED_AT }),
  );
}

function addReceipt({ database }: Agency, outcome: 'accepted' | 'rejected' = 'accepted') {
  const receipt = buildReceipt({ outcome, receivedAt: CREATED_AT });
  return addRecord(database.getCollection(ACTION_RECEIPTS), receipt);
}

function addNotification({ database, manager }: Agency) {
  return addRecord(database.getSubcollection(NOTIFICATIONS, manager.id), {
    id: 'notification',
    orgId: database.orgId,
    kind: 'message',
    title: 'Amy Khan',
    body: 'New message',
    route: '/messages',
    rotaChanges: [],
    createdAt: CREATED_AT,
  });
}

function runRetention(agency: Agency, elapsedDays: number, offsetMinutes = 0): Promise<void> {
  const now = addMinutes(addHours(CREATED_AT, elapsedDays * 24), offsetMinutes);
  return deleteExpiredRecords(agency.getContext(now));
}

describe.each([
  ['a ping', 90, addPing],
  ['a latest position', 7, addPosition],
  ['a notification', 30, addNotification],
  ['an accepted receipt', 400, addReceipt],
])('%s, with a retention period of %d days', (_, dayCount, addExpiringRecord) => {
  it('is kept a minute before it expires', async () => {
    const agency = await createAgency();
    const isStored = await addExpiringRecord(agency);

    await runRetention(agency, dayCount, -1);

    expect(await isStored()).toBe(true);
  });

  it('is deleted a minute after it expires', async () => {
    const agency = await createAgency();
    const isStored = await addExpiringRecord(agency);

    await runRetention(agency, dayCount, 1);

    expect(await isStored()).toBe(false);
  });
});

describe('deleteExpiredRecords', () => {
  it('deletes a ping whose device time is in the future', async () => {
    const agency = await createAgency();
    const isStored = await addPing(agency, addYears(CREATED_AT, 5));

    await runRetention(agency, 91);

    expect(await isStored()).toBe(false);
  });

  it('keeps a rejected receipt', async () => {
    const agency = await createAgency();
    const isStored = await addReceipt(agency, 'rejected');

    await runRetention(agency, 4000);

    expect(await isStored()).toBe(true);
  });

  it('keeps the notifications of another organisation', async () => {
    const isStored = await addNotification(await createAgency());

    await runRetention(await createAgency(), 31);

    expect(await isStored()).toBe(true);
  });
});

describe('deleteMatching', () => {
  it('stops after maxCount documents', async () => {
    const pings = (await createAgency()).database.getCollection(LOCATION_PINGS);
    await writeEntities(
      pings,
      range(503).map(() => buildPing()),
    );

    await deleteMatching(pings, 501);

    expect((await pings.get()).size).toBe(2);
  });
});
