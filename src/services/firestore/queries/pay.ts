import { limit, orderBy, query, where, type Query } from 'firebase/firestore';

import { EXPORT_COLLECTIONS, type ExportKind, type PayExport } from '@/src/domain/pay/payExport';
import type { Period } from '@/src/domain/pay/period';
import { MAX_RATE_COUNT, type Rate } from '@/src/domain/pay/rates';
import {
  TIMESHEET_ADJUSTMENTS,
  type TimesheetAdjustment,
} from '@/src/domain/pay/timesheetAdjustment';
import type { TimesheetEntry } from '@/src/domain/pay/timesheetEntry';
import { TIMESHEET_LINES, type TimesheetLine } from '@/src/domain/pay/timesheetLine';
import { TIMESHEET_REVIEWS, type TimesheetReview } from '@/src/domain/pay/timesheetReview';
import type { CollectionDefinition } from '@/src/domain/schema/collection';
import type { LocalDate } from '@/src/domain/schema/fields';

import type { Database } from '../database';

const MAX_IN_PROGRESS_COUNT = 500;

/** One page holds a week of 21 visits a day, so a week's totals need no aggregate query. */
export const CARER_LINES_PAGE_SIZE = 150;

/** Selects the entries in `period` whose fields have the given values. */
export function buildEntriesQuery<Entry extends TimesheetEntry>(
  database: Database,
  collection: CollectionDefinition<Entry>,
  { startDate, endDate }: Partial<Period> & Pick<Period, 'endDate'>,
  fieldValues: Partial<TimesheetEntry>,
): Query<Entry> {
  return query(
    database.getCollection(collection),
    ...Object.entries(fieldValues).map(([field, value]) => where(field, '==', value)),
    ...(startDate ? [where('date', '>=', startDate)] : []),
    where('date', '<=', endDate),
  );
}

/** Latest first. The caller must page it. */
export function buildCarerLinesQuery(
  database: Database,
  staffId: string,
  period: Period,
): Query<TimesheetLine> {
  return query(
    buildEntriesQuery(database, TIMESHEET_LINES, period, { staffId }),
    orderBy('date', 'desc'),
    orderBy('arrivedAt', 'desc'),
  );
}

/** Latest first. The caller must page it. */
export function buildCarerAdjustmentsQuery(
  database: Database,
  staffId: string,
  period: Period,
): Query<TimesheetAdjustment> {
  return query(
    buildEntriesQuery(database, TIMESHEET_ADJUSTMENTS, period, { staffId }),
    orderBy('date', 'desc'),
  );
}

/** Selects the adjustments in `period` of the 1 to 30 carers or clients in `personIds`. */
export function buildPeopleAdjustmentsQuery(
  database: Database,
  period: Period,
  field: 'staffId' | 'clientId',
  personIds: readonly string[],
): Query<TimesheetAdjustment> {
  return query(
    buildEntriesQuery(database, TIMESHEET_ADJUSTMENTS, period, {}),
    where(field, 'in', personIds),
    orderBy('date', 'desc'),
  );
}

/** Oldest first. The caller must page it. */
export function buildOpenReviewsQuery(
  database: Database,
  endDate: LocalDate,
): Query<TimesheetReview> {
  return query(
    database.getCollection(TIMESHEET_REVIEWS),
    where('status', '==', 'open'),
    where('date', '<=', endDate),
    orderBy('date'),
  );
}

export function buildAcceptedInProgressQuery(database: Database): Query<TimesheetReview> {
  return query(
    database.getCollection(TIMESHEET_REVIEWS),
    where('kind', '==', 'in_progress'),
    limit(MAX_IN_PROGRESS_COUNT),
  );
}

/** Latest first. */
export function buildRatesQuery<Entity extends Rate>(
  database: Database,
  collection: CollectionDefinition<Entity>,
): Query<Entity> {
  return query(
    database.getCollection(collection),
    orderBy('effectiveFrom', 'desc'),
    limit(MAX_RATE_COUNT),
  );
}

/** Latest first. The caller must page it. */
export function buildExportsQuery(database: Database, kind: ExportKind): Query<PayExport> {
  return query(
    database.getCollection(EXPORT_COLLECTIONS[kind].records),
    orderBy('createdAt', 'desc'),
  );
}
