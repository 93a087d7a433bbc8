import type { Transaction } from 'firebase-admin/firestore';

import { CLIENTS } from '@/src/domain/clients/client';
import { applyClientDetails } from '@/src/domain/clients/clientDetails';
import type { ImportRecord } from '@/src/domain/imports/importPreview';
import type { NewSeries } from '@/src/domain/rota/seriesVisits';
import { VISIT_SERIES } from '@/src/domain/rota/visitSeries';
import { STAFF } from '@/src/domain/staff/staff';
import { createInvitedStaff } from '@/src/domain/staff/staffDetails';
import { normaliseText } from '@/src/domain/text/search';
import { toLocalDate } from '@/src/domain/time/zonedTime';

import { writeStaff } from '../accounts/writeStaff';
import { writeNewSeries } from '../rota/createSeries';
import { assertDistinctCarers } from '../rota/planChecks';
import { writeAuditEvent } from '../shared/audit';
import type { ManagerContext } from '../shared/context';
import { getEntities } from '../shared/snapshots';
import { getClientIdentity, getDuplicateWeekdays, isSameClient } from './duplicates';

/**
 * Writes `records`, which must not be empty, and returns those that it wrote. It repeats the
 * duplicate check, because another manager may have added a record since the preview.
 */
export type RecordWriter<Item extends ImportRecord> = (
  transaction: Transaction,
  context: ManagerContext,
  records: readonly Item[],
) => Promise<Item[]>;

export const writeStaffRecords: RecordWriter<ImportRecord<'staff'>> = async (
  transaction,
  context,
  records,
) => {
  const { database, managerId, now } = context;
  const emails = records.map(({ details }) => details.email);
  const stored = await transaction.get(database.getCollection(STAFF).where('email', 'in', emails));
  const newRecords = removeDuplicates(
    records,
    getEntities(stored),
    (left, right) => left.email === right.email,
  );

  for (const { details } of newRecords) {
    const staff = createInvitedStaff(details, { orgId: database.orgId, managerId, now });
    writeStaff(transaction, database, staff);
    writeAuditEvent(transaction, context, {
      category: 'staff',
      summary: `Imported a ${staff.role}`,
      staffId: staff.id,
    });
  }
  return newRecords;
};

export const writeClientRecords: RecordWriter<ImportRecord<'clients'>> = async (
  transaction,
  context,
  records,
) => {
  const { database, managerId } = context;
  const collection = database.getCollection(CLIENTS);
  const sortNames = records.map(({ details }) => normaliseText(details.name));
  const stored = await transaction.get(collection.where('sortName', 'in', sortNames));
  const newRecords = removeDuplicates(records, getEntities(stored), (left, right) =>
    isSameClient(getClientIdentity(left), getClientIdentity(right)),
  );

  for (const { details } of newRecords) {
    const client = applyClientDetails(undefined, details, { orgId: database.orgId, managerId });
    transaction.create(collection.doc(client.id), client);
    writeAuditEvent(transaction, context, {
      category: 'clients',
      summary: 'Imported a client',
      clientId: client.id,
    });
  }
  return newRecords;
};

export const writeVisitRecords: RecordWriter<ImportRecord<'visits'>> = async (
  transaction,
  context,
  records,
) => {
  const { database, organisation, now } = context;
  const today = toLocalDate(now, organisation.timeZone);
  const clientIds = records.map(({ details }) => details.clientId);
  const stored = await transaction.get(
    database.getCollection(VISIT_SERIES).where('clientId', 'in', clientIds),
  );
  const newRecords = removeDuplicates(
    records,
    getEntities(stored),
    (left, right) => getDuplicateWeekdays(left, right, today).length > 0,
  );
  if (newRecords.length === 0) return [];

  await writeNewSeries(transaction, context, newRecords.flatMap(toSeriesPerCarer));
  for (const { details } of newRecords) {
    writeAuditEvent(transaction, context, {
      category: 'visits',
      summary: 'Imported a recurring visit',
      clientId: details.clientId,
      staffId: details.carerId,
    });
  }
  return newRecords;
};

function toSeriesPerCarer({ details, secondCarerId }: ImportRecord<'visits'>): NewSeries[] {
  if (secondCarerId === null) return [details];

  assertDistinctCarers(details.carerId, secondCarerId);
  const secondSeriesId = `${details.id}-2`;
  return [
    { ...details, pairedSeriesId: secondSeriesId },
    { ...details, id: secondSeriesId, carerId: secondCarerId, pairedSeriesId: details.id },
  ];
}

/** Returns the `records` that duplicate neither a stored entity nor an earlier record. */
function removeDuplicates<Item extends ImportRecord>(
  records: readonly Item[],
  storedEntities: readonly Item['details'][],
  isDuplicate: (left: Item['details'], right: Item['details']) => boolean,
): Item[] {
  const newRecords: Item[] = [];
  for (const record of records) {
    const knownEntities = [...storedEntities, ...newRecords.map(({ details }) => details)];
    if (!knownEntities.some((entity) => isDuplicate(entity, record.details))) {
      newRecords.push(record);
    }
  }
  return newRecords;
}
