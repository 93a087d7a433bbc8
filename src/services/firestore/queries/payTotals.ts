import { sum as sumNumbers } from 'es-toolkit/math/sum';
import {
  count,
  getAggregateFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  sum,
  type Query,
} from 'firebase/firestore';

import type { PeriodTotals } from '@/src/domain/pay/chartTotals';
import { PENDING_ENTRY_FIELDS, type ExportKind } from '@/src/domain/pay/payExport';
import { splitPeriodForChart, type Period } from '@/src/domain/pay/period';
import { TIMESHEET_ADJUSTMENTS } from '@/src/domain/pay/timesheetAdjustment';
import { sumTotals, type TimesheetEntry, type Totals } from '@/src/domain/pay/timesheetEntry';
import { TIMESHEET_LINES } from '@/src/domain/pay/timesheetLine';
import type { LocalDate } from '@/src/domain/schema/fields';

import { countDocuments } from '../countDocuments';
import type { Database } from '../database';
import { buildEntriesQuery, buildOpenReviewsQuery } from './pay';

export interface InvoicingTotals {
  totals: Totals;
  invoicedVisitCount: number;
}

/** Describes the entries that an export would include. */
export interface PendingSummary {
  entryCount: number;
  /** Null if `entryCount` is 0. */
  earliestDate: LocalDate | null;
}

/** Returns the totals of the timesheet lines, without the adjustments. */
export function fetchLineTotals(
  database: Database,
  period: Period,
  fieldValues: Partial<TimesheetEntry>,
): Promise<Totals> {
  return aggregateEntries(buildEntriesQuery(database, TIMESHEET_LINES, period, fieldValues));
}

async function fetchTotals(
  database: Database,
  period: Period,
  fieldValues: Partial<TimesheetEntry>,
): Promise<Totals> {
  const [lineTotals, adjustmentTotals] = await Promise.all([
    fetchLineTotals(database, period, fieldValues),
    aggregateEntries(buildEntriesQuery(database, TIMESHEET_ADJUSTMENTS, period, fieldValues)),
  ]);
  return sumTotals([lineTotals, { ...adjustmentTotals, visitCount: 0 }]);
}

/** Returns the totals of each bar of the chart. Without `staffId` they cover every carer. */
export function fetchChartTotals(
  database: Database,
  period: Period,
  staffId?: string,
): Promise<PeriodTotals[]> {
  return Promise.all(
    splitPeriodForChart(period).map(async (barPeriod) => ({
      period: barPeriod,
      totals: await fetchTotals(database, barPeriod, staffId ? { staffId } : {}),
    })),
  );
}

export async function fetchInvoicingTotals(
  database: Database,
  period: Period,
): Promise<InvoicingTotals> {
  const [totals, uninvoicedCount] = await Promise.all([
    fetchTotals(database, period, { isChargeable: true }),
    countDocuments(
      buildEntriesQuery(database, TIMESHEET_LINES, period, {
        isChargeable: true,
        invoicedAt: null,
      }),
    ),
  ]);
  return { totals, invoicedVisitCount: totals.visitCount - uninvoicedCount };
}

export async function fetchPendingSummary(
  database: Database,
  kind: ExportKind,
  endDate: LocalDate,
): Promise<PendingSummary> {
  const sources = [TIMESHEET_LINES, TIMESHEET_ADJUSTMENTS].map((collection) =>
    buildEntriesQuery<TimesheetEntry>(
      database,
      collection,
      { endDate },
      PENDING_ENTRY_FIELDS[kind],
    ),
  );
  const [counts, firstPages] = await Promise.all([
    Promise.all(sources.map((source) => countDocuments(source))),
    Promise.all(
      sources.map((source) => getDocsFromServer(query(source, orderBy('date'), limit(1)))),
    ),
  ]);
  const dates = firstPages.flatMap((page) => page.docs.map((entry) => entry.data().date));
  return {
    entryCount: sumNumbers(counts),
    earliestDate: dates.sort()[0] ?? null,
  };
}

export async function countOpenReviews(database: Database, endDate: LocalDate): Promise<number> {
  return countDocuments(buildOpenReviewsQuery(database, endDate));
}

async function aggregateEntries<Entry>(source: Query<Entry>): Promise<Totals> {
  const snapshot = await getAggregateFromServer(source, {
    visitCount: count(),
    plannedMinutes: sum('plannedMinutes'),
    workedMinutes: sum('workedMinutes'),
    travelMinutes: sum('travelMinutes'),
    travelMeters: sum('travelMeters'),
  });
  return snapshot.data();
}
