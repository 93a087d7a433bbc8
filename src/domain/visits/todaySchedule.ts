import { sortBy } from 'es-toolkit/array/sortBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { TimeRange } from '../time/zonedTime';
import { getRoundedMinutes, type Visit } from './visit';
import { findVisitInProgress, getVisitStatus, isAwaitingStart } from './visitStatus';

/** One carer's visits for a day. Each list is in time order. */
export interface TodaySchedule {
  /** Every visit of the day, except cancelled ones. */
  plannedVisits: Visit[];
  /** The visit in progress, or else the next one to start. */
  currentVisit: Visit | undefined;
  laterVisits: Visit[];
  missedVisits: Visit[];
  completedVisits: Visit[];
  cancelledVisits: Visit[];
  /** The first visit on a later day. */
  nextDayVisit: Visit | undefined;
}

export function buildTodaySchedule(
  visits: readonly Visit[],
  day: TimeRange,
  now: Date,
): TodaySchedule {
  const sortedVisits = sortBy(visits, ['scheduledStart']);
  const dayVisits = sortedVisits.filter(
    (visit) =>
      visit.status === 'in_progress' ||
      (visit.scheduledStart < day.end && visit.scheduledEnd > day.start),
  );
  const unfinishedVisits = dayVisits.filter(
    (visit) => visit.status === 'in_progress' || isAwaitingStart(getVisitStatus(visit, now)),
  );
  const currentVisit = findVisitInProgress(unfinishedVisits) ?? unfinishedVisits[0];

  return {
    plannedVisits: dayVisits.filter((visit) => visit.status !== 'cancelled'),
    currentVisit,
    laterVisits: unfinishedVisits.filter((visit) => visit !== currentVisit),
    missedVisits: dayVisits.filter((visit) => getVisitStatus(visit, now) === 'missed'),
    completedVisits: dayVisits.filter((visit) => visit.status === 'completed'),
    cancelledVisits: dayVisits.filter((visit) => visit.status === 'cancelled'),
    nextDayVisit: sortedVisits.find(
      (visit) => visit.scheduledStart >= day.end && isAwaitingStart(visit.status),
    ),
  };
}

export function sumWorkedMinutes(visits: readonly Visit[]): number {
  return sumBy(visits, ({ arrivedAt, departedAt }) =>
    arrivedAt && departedAt ? getRoundedMinutes(arrivedAt, departedAt) : 0,
  );
}
