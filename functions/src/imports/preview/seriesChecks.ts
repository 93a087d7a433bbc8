import { formatRecurrence } from '@/src/domain/rota/formatSeries';
import { seriesDetailsSchema, type SeriesDetails } from '@/src/domain/rota/visitSeries';
import type { LocalDate } from '@/src/domain/schema/fields';
import { formatDateWithYear } from '@/src/domain/time/format';

import { getDuplicateWeekdays } from '../duplicates';
import type { RowOutcome } from './buildPreview';
import type { VISIT_COLUMNS } from './columns';
import type { VisitRow } from './visitRow';

export type VisitOutcome = RowOutcome<keyof typeof VISIT_COLUMNS>;
/** A stored series, or with `rowNumber` one from an earlier row of the file. */
export type KnownSeries = SeriesDetails & { rowNumber?: number };

export function checkConsistency(row: VisitRow, today: LocalDate): VisitOutcome | null {
  const { carer, secondCarer, intervalWeeks, startDate, endDate } = row;
  if (secondCarer && secondCarer.id === carer?.id) {
    return { status: 'invalid', key: 'secondCarer', message: 'Name two different carers' };
  }
  if (intervalWeeks === 2 && !startDate) {
    const message = 'A fortnightly visit needs a first day, to show which week it falls in';
    return { status: 'invalid', key: 'startDate', message };
  }
  if (endDate && endDate < today) {
    return { status: 'skipped', reason: `Ended on ${formatDateWithYear(endDate)}` };
  }
  return null;
}

/** Applies the refinements of `seriesDetailsSchema`, which compare each end with its start. */
export function checkRanges(details: SeriesDetails): VisitOutcome | null {
  const issue = seriesDetailsSchema.safeParse(details).error?.issues[0];
  if (!issue) return null;
  const key = issue.path[0] === 'endDate' ? 'endDate' : 'endTime';
  return { status: 'invalid', key, message: issue.message };
}

export function checkDuplicates(
  details: SeriesDetails,
  knownSeries: readonly KnownSeries[],
  today: LocalDate,
): VisitOutcome | null {
  const matches = knownSeries
    .map((series) => ({ series, weekdays: getDuplicateWeekdays(details, series, today) }))
    .filter((match) => match.weekdays.length > 0);
  const duplicate = matches[0]?.series;
  if (!duplicate) {
    const reason = 'Imported before, then changed or ended. To add it again, enter a new first day';
    return knownSeries.some(({ id }) => id === details.id) ? { status: 'skipped', reason } : null;
  }

  const source = duplicate.rowNumber ? `Row ${duplicate.rowNumber}` : 'The rota';
  const reason = `${source} already has this client’s ${duplicate.startTime} visit`;
  if (duplicate.rowNumber && duplicate.carerId !== details.carerId) {
    const message = `${reason}, with a different carer. If it needs two, use one row and a “Second carer” column`;
    return { status: 'invalid', key: 'carer', message };
  }

  const weekdays = details.weekdays.filter((weekday) =>
    matches.some((match) => match.weekdays.includes(weekday)),
  );
  if (weekdays.length === details.weekdays.length) return { status: 'skipped', reason };
  const message = `${reason} (${formatRecurrence({ ...details, weekdays })}). List only the other days`;
  return { status: 'invalid', key: 'weekdays', message };
}
