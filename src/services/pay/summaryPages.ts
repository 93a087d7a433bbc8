import { sumBy } from 'es-toolkit/math/sumBy';
import {
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
} from 'firebase/firestore';

import { CLIENTS, type Client } from '@/src/domain/clients/client';
import { calculateChargePence, getChargedMinutes } from '@/src/domain/pay/amounts';
import type { Period } from '@/src/domain/pay/period';
import { splitPeriodByRate, type ChargeRate } from '@/src/domain/pay/rates';
import { hasWork, type Totals } from '@/src/domain/pay/timesheetEntry';

import type { Database } from '../firestore/database';
import { fetchTotals, fetchTotalsByEntryKind } from '../firestore/queries/payTotals';

/** Each person costs at least two aggregate queries. */
const PEOPLE_PER_PAGE = 15;

/** `items` omits people with no work in the period, so it can be empty before the last page. */
export interface SummaryPage<Item, Cursor> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: Cursor | null;
}

export interface CarerSummary {
  staffId: string;
  totals: Totals;
}

export interface ClientSummary {
  client: Client;
  visitCount: number;
  /** Planned minutes stand in for the visits that have no rate. */
  chargedMinutes: number;
  /** Null if any visit has no rate. */
  amountPence: number | null;
}

export async function fetchCarerSummaries(
  database: Database,
  period: Period,
  staffIds: readonly string[],
  startIndex: number,
): Promise<SummaryPage<CarerSummary, number>> {
  const endIndex = startIndex + PEOPLE_PER_PAGE;
  const summaries = await Promise.all(
    staffIds.slice(startIndex, endIndex).map(async (staffId) => ({
      staffId,
      totals: await fetchTotals(database, period, { staffId }),
    })),
  );
  return {
    items: summaries.filter((summary) => hasWork(summary.totals)),
    nextCursor: endIndex < staffIds.length ? endIndex : null,
  };
}

/** Includes archived clients, whose last visits still need an invoice. */
export async function fetchClientSummaries(
  database: Database,
  period: Period,
  rates: readonly ChargeRate[],
  previousClient: Client | null,
): Promise<SummaryPage<ClientSummary, Client>> {
  const snapshot = await getDocsFromServer(
    query(
      database.getCollection(CLIENTS),
      orderBy('sortName'),
      orderBy(documentId()),
      ...(previousClient ? [startAfter(previousClient.sortName, previousClient.id)] : []),
      limit(PEOPLE_PER_PAGE),
    ),
  );
  const clients = snapshot.docs.map((document) => document.data());
  const summaries = await Promise.all(
    clients.map((client) => fetchClientSummary(database, period, rates, client)),
  );
  return {
    items: summaries.filter((summary) => summary.visitCount > 0 || summary.chargedMinutes !== 0),
    nextCursor: clients[PEOPLE_PER_PAGE - 1] ?? null,
  };
}

/** Rounds the same groups of entries as the lines of an invoice do, so the two amounts agree. */
async function fetchClientSummary(
  database: Database,
  period: Period,
  rates: readonly ChargeRate[],
  client: Client,
): Promise<ClientSummary> {
  const fieldValues = { clientId: client.id, isChargeable: true };
  const linesByRate = await Promise.all(
    splitPeriodByRate(rates, client.id, period).map(async ({ period: ratePeriod, rate }) =>
      (await fetchTotalsByEntryKind(database, ratePeriod, fieldValues))
        .filter(hasWork)
        .map((totals) => ({
          rate,
          visitCount: totals.visitCount,
          minutes: getChargedMinutes(totals, rate?.basis ?? 'planned'),
        })),
    ),
  );
  const lines = linesByRate.flat();
  const amountPence = sumBy(lines, ({ minutes, rate }) =>
    calculateChargePence(minutes, rate?.pencePerHour ?? 0),
  );
  return {
    client,
    visitCount: sumBy(lines, (line) => line.visitCount),
    chargedMinutes: sumBy(lines, (line) => line.minutes),
    amountPence: lines.every((line) => line.rate) ? amountPence : null,
  };
}
