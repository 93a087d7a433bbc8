import type { Client } from '../clients/client';
import { formatCount } from '../text/format';
import { formatDuration, formatTimeRange } from '../time/format';
import { toLocalTime, type TimeRange } from '../time/zonedTime';
import type { Clash } from './clashes';
import type { Candidate } from './rankCarers';
import { findAbsence, type CarerDay } from './rotaDay';

/** "09:00–13:00" or "all day". */
export function formatAvailabilityRange({ start, end }: TimeRange, timeZone: string): string {
  const times = formatTimeRange(start, end, timeZone);
  return times === '00:00–00:00' ? 'all day' : times;
}

/** Describes what the carer is doing instead: "With Alan Firth 12:00–12:45". */
export function formatClash(
  clash: Clash,
  clientsById: Readonly<Record<string, Client>>,
  timeZone: string,
): string {
  if (clash.kind === 'unavailable')
    return `Unavailable ${formatAvailabilityRange(clash.range, timeZone)}`;

  const { clientId, scheduledStart, scheduledEnd } = clash.otherVisit;
  const clientName = clientsById[clientId]?.name ?? 'another client';
  if (clash.kind === 'overlap') {
    return `With ${clientName} ${formatTimeRange(scheduledStart, scheduledEnd, timeZone)}`;
  }
  const gap = clash.gapMinutes === 0 ? 'no' : formatDuration(clash.gapMinutes);
  return `Needs about ${formatDuration(clash.travelMinutes)} to get ${clash.direction} ${clientName} (${gap} gap)`;
}

/** "4 visits · 3 h", or why there are none. */
export function formatWorkload(carerDay: CarerDay): string {
  const { dayVisits, dayAvailability, plannedMinutes } = carerDay;
  if (dayVisits.length > 0) {
    return `${formatCount(dayVisits.length, 'visit')} · ${formatDuration(plannedMinutes)}`;
  }
  if (findAbsence(carerDay)) return 'Absent';
  if (dayAvailability.some((entry) => entry.kind === 'available')) return 'Available';
  return dayAvailability.length > 0 ? 'Unavailable' : 'No visits';
}

/** "Free 12:00–14:00", "Free from 10:45" or "Free until 14:00". */
export function formatFreeTime(
  { isInVisit, freeFrom, freeUntil }: Candidate,
  timeZone: string,
): string {
  if (isInVisit && freeFrom) return `In a visit, due to end ${toLocalTime(freeFrom, timeZone)}`;
  if (freeFrom && freeUntil) return `Free ${formatTimeRange(freeFrom, freeUntil, timeZone)}`;
  if (freeFrom) return `Free from ${toLocalTime(freeFrom, timeZone)}`;
  if (freeUntil) return `Free until ${toLocalTime(freeUntil, timeZone)}`;
  return 'No other visits';
}

export function formatPastVisits(pastVisitCount: number): string {
  if (pastVisitCount === 0) return 'First visit';
  return pastVisitCount === 1 ? 'Visited once' : `Visited ${pastVisitCount} times`;
}

export function formatAddedTravel(minutes: number): string {
  return minutes === 0 ? 'No extra travel' : `+${formatDuration(minutes)} est. travel`;
}
