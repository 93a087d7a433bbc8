import { hash } from 'node:crypto';

import { compact, pick } from 'es-toolkit';

import type { Client } from '@/src/domain/clients/client';
import type { ImportPreview } from '@/src/domain/imports/importPreview';
import { formatRecurrence } from '@/src/domain/rota/formatSeries';
import type { SeriesDetails } from '@/src/domain/rota/visitSeries';
import type { LocalDate } from '@/src/domain/schema/fields';
import type { Staff } from '@/src/domain/staff/staff';
import { formatCount } from '@/src/domain/text/format';
import { formatDateWithYear } from '@/src/domain/time/format';

import { assertDayFirstDates } from '../cells/dates';
import type { SpreadsheetFile } from '../spreadsheet/readSheets';
import { readTable } from '../spreadsheet/readTable';
import { buildPreview } from './buildPreview';
import { VISIT_COLUMNS } from './columns';
import {
  checkConsistency,
  checkDuplicates,
  checkRanges,
  type KnownSeries,
  type VisitOutcome,
} from './seriesChecks';
import { createVisitRowSchema, isClientAddress, type VisitRow } from './visitRow';

/** An earlier start is more likely to be an afternoon time that lacks "pm". */
const EARLIEST_USUAL_START_TIME = '06:00';

interface VisitPreviewContext {
  clients: readonly Client[];
  staff: readonly Staff[];
  storedSeries: readonly SeriesDetails[];
  today: LocalDate;
}

export async function previewVisits(
  file: SpreadsheetFile,
  { clients, staff, storedSeries, today }: VisitPreviewContext,
): Promise<ImportPreview> {
  const table = await readTable(file, VISIT_COLUMNS);
  assertDayFirstDates(table.rows, 'startDate');
  assertDayFirstDates(table.rows, 'endDate');

  const knownSeriesByClient = Map.groupBy<string, KnownSeries>(
    storedSeries,
    (series) => series.clientId,
  );

  function evaluateRow(row: VisitRow, rowNumber: number): VisitOutcome {
    const details = toSeriesDetails(row, today);
    const knownSeries = knownSeriesByClient.get(details.clientId) ?? [];
    const rejection =
      checkConsistency(row, today) ??
      checkRanges(details) ??
      checkDuplicates(details, knownSeries, today);
    if (rejection) return rejection;

    knownSeriesByClient.set(details.clientId, [...knownSeries, { ...details, rowNumber }]);
    return {
      status: 'new',
      summary: formatSummary(row),
      warnings: getRowWarnings(row),
      record: { kind: 'visits', details, secondCarerId: row.secondCarer?.id ?? null },
    };
  }

  const schema = createVisitRowSchema(clients, staff, today);
  return buildPreview(table, { schema, getTitle: (cells) => cells.client, evaluateRow });
}

/** The id depends only on the row, so a series is recognised after a manager has edited it. */
function toSeriesDetails(row: VisitRow, today: LocalDate): SeriesDetails {
  const key = JSON.stringify([row.client.id, row.weekdays, row.startTime, row.startDate]);
  return {
    ...pick(row, ['weekdays', 'startTime', 'endTime', 'intervalWeeks', 'endDate', 'tasks']),
    id: hash('sha256', key).slice(0, 32),
    clientId: row.client.id,
    carerId: row.carer?.id ?? null,
    startDate: row.startDate ?? today,
  };
}

function getRowWarnings({ client, clientAddress, startTime, endTime }: VisitRow): string[] {
  const hasOtherAddress = clientAddress !== '' && !isClientAddress(client, clientAddress);
  return compact([
    hasOtherAddress && `This client’s address is ${client.address}. Check it’s the same person`,
    startTime < EARLIEST_USUAL_START_TIME &&
      `Starts at ${startTime}, in the night. For the afternoon, add “pm”`,
    endTime < startTime && `Runs overnight, until ${endTime} the next day`,
  ]);
}

function formatSummary(row: VisitRow): string {
  const { carer, secondCarer, tasks, startDate, endDate } = row;
  const summaryParts = compact([
    compact([carer?.displayName ?? 'Unassigned', secondCarer?.displayName]).join(' and '),
    tasks.length > 0 && formatCount(tasks.length, 'task'),
    startDate && `from ${formatDateWithYear(startDate)}`,
    endDate && `until ${formatDateWithYear(endDate)}`,
  ]);
  return `${formatRecurrence(row)} · ${row.startTime}–${row.endTime}\n${summaryParts.join(' · ')}`;
}
