import { clamp } from 'es-toolkit/math/clamp';

import type { LocalTime } from '../schema/fields';
import { toTimeRange, type TimeRange } from '../time/zonedTime';
import type { RotaDay } from './rotaDay';

/** The time that a timeline spans, and evenly spaced labels from its start to its end. */
export interface TimelineScale extends TimeRange {
  labels: LocalTime[];
}

/** Returns 07:00 to 22:00, or the whole day if a visit falls outside those hours. */
export function getTimelineScale(
  { date, dayRange, dayVisits }: RotaDay,
  timeZone: string,
): TimelineScale {
  const { start, end } = toTimeRange(date, '07:00', '22:00', timeZone);
  const containsEveryVisit = dayVisits.every(
    (visit) => visit.scheduledStart >= start && visit.scheduledEnd <= end,
  );
  return containsEveryVisit
    ? { start, end, labels: ['07:00', '12:00', '17:00', '22:00'] }
    : { ...dayRange, labels: ['00:00', '08:00', '16:00', '24:00'] };
}

/** Returns the position of `instant` on `scale`, from 0 to 100. */
export function getTimelinePercent(instant: Date, { start, end }: TimelineScale): number {
  const fraction = (instant.getTime() - start.getTime()) / (end.getTime() - start.getTime());
  return clamp(fraction, 0, 1) * 100;
}
