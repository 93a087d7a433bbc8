import { compact } from 'es-toolkit/array/compact';

import type { Client } from '../clients/client';
import { isDatePaused } from '../clients/clientPause';
import type { LocalDate } from '../schema/fields';
import { getNextRevision } from '../schema/revision';
import { addLocalDays, getLaterDate, toLocalDate } from '../time/zonedTime';
import type { VisitChange } from '../visits/rotaChange';
import { visitSchema, type Visit } from '../visits/visit';
import { getVisitStatus, hasStarted } from '../visits/visitStatus';
import { getPlannedSchedule } from './visitDetails';
import {
  createVisitEdit,
  getCancelledFields,
  getMovedFields,
  hasFieldValues,
  isUpcoming,
  PAUSED_FIELDS,
  RESUMED_FIELDS,
} from './visitEdits';
import {
  getHorizonDate,
  getOccurrenceDates,
  getSeriesVisitId,
  isOccurrenceDate,
  type SeriesDetails,
  type VisitSeries,
} from './visitSeries';

export interface SeriesConditions {
  /** The pause of the series' client. */
  pause: Client['pause'];
  timeZone: string;
  now: Date;
}

/** A series and the visit changes that must be written with it. */
export interface SeriesUpdate {
  series: VisitSeries;
  changes: VisitChange[];
}

export type NewSeries = SeriesDetails & { pairedSeriesId?: string };

export function toNewSeries(details: NewSeries, managerId: string): VisitSeries {
  return {
    ...details,
    ...getNextRevision(undefined, managerId),
    pairedSeriesId: details.pairedSeriesId ?? null,
    excludedDates: [],
    nextGenerationDate: details.startDate,
  };
}

/** Creates the visits of `series` from its `nextGenerationDate` to the horizon. */
export function generateVisits(series: VisitSeries, conditions: SeriesConditions): SeriesUpdate {
  if (series.nextGenerationDate === null) return { series, changes: [] };
  return reconcileVisits(series, series.nextGenerationDate, [], conditions);
}

/**
 * Makes the visits from `fromDate` to the horizon match `series`. `storedVisits` are all of its
 * visits from that date. Started, past and individually edited ones are not changed.
 */
export function reconcileVisits(
  series: VisitSeries,
  fromDate: LocalDate,
  storedVisits: readonly Visit[],
  conditions: SeriesConditions,
): SeriesUpdate {
  const { timeZone, now } = conditions;
  const today = toLocalDate(now, timeZone);
  const storedDates = compact(storedVisits.map((visit) => visit.seriesDate));
  const untilDate = [
    getHorizonDate(today),
    // A series that starts beyond the horizon still gets its first week, from which it is edited.
    addLocalDays(series.startDate, 6),
    // `nextGenerationDate` must follow every stored visit, because creating one again fails.
    ...storedDates,
  ].reduce(getLaterDate);

  const edits = storedVisits
    .filter(
      (visit) =>
        !visit.isEditedIndividually && !hasStarted(visit.status) && visit.scheduledEnd > now,
    )
    .flatMap((visit) => reconcileVisit(series, visit, conditions));
  const creations = getOccurrenceDates(series, getLaterDate(fromDate, today), untilDate)
    .filter((date) => !storedDates.includes(date) && !series.excludedDates.includes(date))
    .flatMap((date) => createOccurrence(series, date, conditions));

  const isFullyGenerated = series.endDate !== null && series.endDate <= untilDate;
  const nextGenerationDate = isFullyGenerated ? null : addLocalDays(untilDate, 1);
  return { series: { ...series, nextGenerationDate }, changes: [...edits, ...creations] };
}

function reconcileVisit(
  series: VisitSeries,
  visit: Visit,
  { pause, timeZone, now }: SeriesConditions,
): VisitChange[] {
  const date = visit.seriesDate;
  if (!date || !isOccurrenceDate(series, date)) {
    const cancelledFields = getCancelledFields('The regular days changed');
    return isUpcoming(visit, now)
      ? [createVisitEdit(visit, cancelledFields, series.updatedBy)]
      : [];
  }

  const fields = {
    ...getMovedFields(visit, getPlannedSchedule(date, series, timeZone)),
    ...(visit.status === 'cancelled' && RESUMED_FIELDS),
    ...(isDatePaused(pause, date) && PAUSED_FIELDS),
    // The carer of the series may be covering the paired visit.
    carerId: series.carerId === visit.pairedCarerId ? null : series.carerId,
    tasks: series.tasks,
  };
  return hasFieldValues(visit, fields) ? [] : [createVisitEdit(visit, fields, series.updatedBy)];
}

function createOccurrence(
  series: VisitSeries,
  date: LocalDate,
  { pause, timeZone, now }: SeriesConditions,
): VisitChange[] {
  const visit = visitSchema.parse({
    ...getNextRevision(undefined, series.updatedBy),
    ...getPlannedSchedule(date, series, timeZone),
    id: getSeriesVisitId(series.id, date),
    clientId: series.clientId,
    carerId: series.carerId,
    tasks: series.tasks,
    seriesId: series.id,
    seriesDate: date,
    pairedVisitId: series.pairedSeriesId && getSeriesVisitId(series.pairedSeriesId, date),
  });
  // A visit that is created late or missed would raise a false alert.
  if (getVisitStatus(visit, now) !== 'scheduled') return [];
  return [{ before: null, after: { ...visit, ...(isDatePaused(pause, date) && PAUSED_FIELDS) } }];
}
