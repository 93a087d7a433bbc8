import { groupBy } from 'es-toolkit/array/groupBy';
import { keyBy } from 'es-toolkit/array/keyBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { memoize } from 'es-toolkit/function/memoize';
import { sumBy } from 'es-toolkit/math/sumBy';

import { getAvailabilityRange, type Availability } from '../availability/availability';
import type { Client } from '../clients/client';
import type { Organisation } from '../organisation/organisation';
import type { LocalDate } from '../schema/fields';
import type { Staff } from '../staff/staff';
import { getDayRange, type TimeRange } from '../time/zonedTime';
import { getRoundedMinutes, type Visit } from '../visits/visit';
import {
  findClashes,
  getTravelMinutes,
  overlapsRange,
  type Clash,
  type Commitments,
} from './clashes';
import { isEditable } from './visitEdits';

export type RotaStaff = Pick<
  Staff,
  'id' | 'displayName' | 'role' | 'active' | 'joinedAt' | 'travelMode'
>;

/** `visits` and `availability` may extend into the next day, where an overnight visit can clash. */
export interface RotaRecords {
  date: LocalDate;
  organisation: Pick<Organisation, 'timeZone' | 'drivingSpeedKmh'>;
  staff: readonly RotaStaff[];
  visits: readonly Visit[];
  availability: readonly Availability[];
  clientsById: Readonly<Record<string, Client>>;
}

export interface CarerDay extends Commitments {
  staff: RotaStaff;
  /** The uncancelled visits that overlap the day, in time order. */
  dayVisits: Visit[];
  dayAvailability: Availability[];
  availableRanges: TimeRange[];
  /** Counts only this day's part of an overnight visit. */
  plannedMinutes: number;
  /** Holds only visits that have a clash and can still be changed. */
  clashesByVisitId: Map<string, Clash[]>;
}

export interface RotaDay {
  date: LocalDate;
  dayRange: TimeRange;
  /** Every staff member in `RotaRecords`, in the same order. */
  carerDays: CarerDay[];
  /** The uncancelled visits that overlap the day, in time order. */
  dayVisits: Visit[];
  /** The visits still to start that have no carer or an unavailable one, in time order. */
  uncoveredVisits: Visit[];
  clientsById: RotaRecords['clientsById'];
}

export function buildRotaDay(records: RotaRecords, now: Date): RotaDay {
  const { date, organisation, clientsById } = records;
  const dayRange = getDayRange(date, organisation.timeZone);
  const visits = records.visits
    .filter((visit) => visit.status !== 'cancelled')
    .sort((left, right) => left.scheduledStart.getTime() - right.scheduledStart.getTime());
  const visitsByCarerId = groupBy(visits, (visit) => visit.carerId ?? '');
  const availabilityByStaffId = groupBy(records.availability, (entry) => entry.staffId);
  // Most entries have the same hours as others, so each range is converted once.
  const getEntryRange = memoize(
    (entry: Availability) => getAvailabilityRange(entry, organisation.timeZone),
    { getCacheKey: (entry) => `${entry.date} ${entry.start} ${entry.end}` },
  );

  function getRanges(entries: readonly Availability[], kind: Availability['kind']): TimeRange[] {
    return mergeRanges(entries.filter((entry) => entry.kind === kind).map(getEntryRange));
  }

  function buildCarerDay(staff: RotaStaff): CarerDay {
    const entries = availabilityByStaffId[staff.id] ?? [];
    const commitments = {
      visits: visitsByCarerId[staff.id] ?? [],
      unavailableRanges: getRanges(entries, 'unavailable'),
      travelSettings: {
        travelMode: staff.travelMode,
        drivingSpeedKmh: organisation.drivingSpeedKmh,
      },
    };
    const dayVisits = commitments.visits.filter((visit) => overlapsRange(visit, dayRange));
    const visitClashes = dayVisits
      .filter((visit) => isEditable(visit, now))
      .map((visit) => ({ visit, clashes: findClashes(visit, commitments, clientsById) }))
      .filter(({ clashes }) => clashes.length > 0);

    return {
      ...commitments,
      staff,
      dayVisits,
      dayAvailability: sortBy(
        entries.filter((entry) => entry.date === date),
        ['start'],
      ),
      availableRanges: getRanges(entries, 'available'),
      plannedMinutes: sumBy(dayVisits, (visit) => getMinutesWithin(visit, dayRange)),
      clashesByVisitId: new Map(visitClashes.map(({ visit, clashes }) => [visit.id, clashes])),
    };
  }

  const carerDays = records.staff.map(buildCarerDay);
  const carerDaysById = keyBy(carerDays, (carerDay) => carerDay.staff.id);
  const dayVisits = visits.filter((visit) => overlapsRange(visit, dayRange));
  const uncoveredVisits = dayVisits.filter(
    (visit) => !canAttend(carerDaysById[visit.carerId ?? ''], visit) && isEditable(visit, now),
  );
  return { date, dayRange, carerDays, dayVisits, uncoveredVisits, clientsById };
}

/** Returns `ranges` in time order, with overlapping and adjacent ones merged. */
function mergeRanges(ranges: readonly TimeRange[]): TimeRange[] {
  const mergedRanges: TimeRange[] = [];
  for (const { start, end } of sortBy(ranges, ['start'])) {
    const lastRange = mergedRanges.at(-1);
    if (!lastRange || start > lastRange.end) mergedRanges.push({ start, end });
    else if (end > lastRange.end) lastRange.end = end;
  }
  return mergedRanges;
}

function getMinutesWithin(
  { scheduledStart, scheduledEnd }: Visit,
  { start, end }: TimeRange,
): number {
  return getRoundedMinutes(
    scheduledStart.getTime() > start.getTime() ? scheduledStart : start,
    scheduledEnd.getTime() < end.getTime() ? scheduledEnd : end,
  );
}

function canAttend(carerDay: CarerDay | undefined, visit: Visit): boolean {
  if (!carerDay?.staff.active) return false;
  return !carerDay.unavailableRanges.some((range) => overlapsRange(visit, range));
}

/** Managers and former staff have a row only on a day when they have visits. */
export function hasRotaRow({ staff, dayVisits }: CarerDay): boolean {
  return (staff.active && staff.role === 'carer') || dayVisits.length > 0;
}

export function findAbsence({ dayAvailability }: CarerDay): Availability | undefined {
  return dayAvailability.find((entry) => entry.markedBy !== null);
}

export function sumTravelMinutes(
  { dayVisits, travelSettings }: CarerDay,
  clientsById: RotaDay['clientsById'],
): number {
  return sumBy(dayVisits, (visit, index) =>
    getTravelMinutes(dayVisits[index - 1], visit, travelSettings, clientsById),
  );
}
