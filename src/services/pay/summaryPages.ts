import {
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
} from 'firebase/firestore';

import { CLIENTS, type Client } from '@/src/domain/clients/client';
import {
  buildClientSummary,
  type ClientSummary,
  type ClientTotals,
} from '@/src/domain/pay/clientSummary';
import type { Period } from '@/src/domain/pay/period';
import { splitPeriodByRate, type ChargeRate } from '@/src/domain/pay/rates';
import { sumAdjustments, type TimesheetAdjustment } from '@/src/domain/pay/timesheetAdjustment';
import { hasWork, sumTotals, type Totals } from '@/src/domain/pay/timesheetEntry';

import type { Database } from '../firestore/database';
import { buildPeopleAdjustmentsQuery } from '../firestore/queries/pay';
import { fetchLineTotals } from '../firestore/queries/payTotals';

/** Each person costs at least one aggregate query. */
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

export async function fetchCarerSummaries(
  database: Database,
  period: Period,
  staffIds: readonly string[],
  startIndex: number,
): Promise<SummaryPage<CarerSummary, number>> {
  const endIndex = startIndex + PEOPLE_PER_PAGE;
  const pageIds = staffIds.slice(startIndex, endIndex);
  const [adjustments, lineSummaries] = await Promise.all([
    fetchAdjustments(database, period, 'staffId', pageIds),
    Promise.all(
      pageIds.map(async (staffId) => ({
        staffId,
        totals: await fetchLineTotals(database, period, { staffId }),
      })),
    ),
  ]);
  const summaries = lineSummaries.map(({ staffId, totals }) => {
    const ownAdjustments = adjustments.filter((adjustment) => adjustment.staffId === staffId);
    return { staffId, totals: sumTotals([totals, sumAdjustments(ownAdjustments)]) };
  });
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
  const clientIds = clients.map((client) => client.id);
  const [adjustments, clientTotals] = await Promise.all([
    fetchAdjustments(database, period, 'clientId', clientIds),
    Promise.all(clients.map((client) => fetchClientTotals(database, period, rates, client))),
  ]);
  const summaries = clientTotals.map((totals) => buildClientSummary(totals, adjustments));
  return {
    items: summaries.filter((summary) => summary.visitCount > 0 || summary.chargedMinutes !== 0),
    nextCursor: clients[PEOPLE_PER_PAGE - 1] ?? null,
  };
}

async function fetchClientTotals(
  database: Database,
  period: Period,
  rates: readonly ChargeRate[],
  client: Client,
): Promise<ClientTotals> {
  const fieldValues = { clientId: client.id, isChargeable: true };
  const ratePeriods = await Promise.all(
    splitPeriodByRate(rates, client.id, period).map(async (ratePeriod) => ({
      ...ratePeriod,
      lineTotals: await fetchLineTotals(database, ratePeriod.period, fieldValues),
    })),
  );
  return { client, ratePeriods };
}

/** Adjustments are rare, so one query for a page's documents replaces an aggregate for each person. */
async function fetchAdjustments(
  database: Database,
  period: Period,
  field: 'staffId' | 'clientId',
  personIds: readonly string[],
): Promise<TimesheetAdjustment[]> {
  if (personIds.length === 0) return [];
  const snapshot = await getDocsFromServer(
    buildPeopleAdjustmentsQuery(database, period, field, personIds),
  );
  return snapshot.docs.map((document) => document.data());
}
