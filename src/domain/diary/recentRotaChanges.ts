import { isEqual } from 'date-fns/isEqual';
import { max } from 'date-fns/max';
import { subHours } from 'date-fns/subHours';
import { sortBy } from 'es-toolkit/array/sortBy';

import type { StaffNotification } from '../notifications/notification';
import { formatRelativeDateTime } from '../time/format';
import { formatInTimeZone, toLocalDate } from '../time/zonedTime';
import { NOTICE_PERIOD_HOURS, type RotaChange } from '../visits/rotaChange';

/**
 * Returns the net change to each visit in `notifications`, in time order. `dayStart` is the start of
 * today, which decides the changes that have expired.
 */
export function getRecentRotaChanges(
  notifications: readonly Pick<StaffNotification, 'createdAt' | 'rotaChanges'>[],
  dayStart: Date,
): RotaChange[] {
  const changesByVisitId = new Map<string, RotaChange>();
  for (const { createdAt, rotaChanges } of sortBy(notifications, ['createdAt'])) {
    for (const change of rotaChanges) {
      if (hasExpired(change, createdAt, dayStart)) continue;
      changesByVisitId.set(
        change.visitId,
        mergeChanges(changesByVisitId.get(change.visitId), change),
      );
    }
  }
  return sortBy([...changesByVisitId.values()], ['scheduledStart']);
}

/** "Today 12:30 · moved from 12:00" or "Tomorrow 08:00 · cancelled". */
export function describeRotaChange(change: RotaChange, now: Date, timeZone: string): string {
  return `${formatRelativeDateTime(change.scheduledStart, now, timeZone)} · ${describeEffect(change, timeZone)}`;
}

/** A change expires after the last day that it affects, or the last day of its notice period. */
function hasExpired(change: RotaChange, createdAt: Date, dayStart: Date): boolean {
  if (createdAt < subHours(dayStart, NOTICE_PERIOD_HOURS)) return true;
  const { scheduledStart, previousScheduledStart } = change;
  return max([createdAt, scheduledStart, previousScheduledStart ?? scheduledStart]) < dayStart;
}

/** A visit that is added or moved, and then moved, keeps the kind and the previous time of `earlier`. */
function mergeChanges(earlier: RotaChange | undefined, later: RotaChange): RotaChange {
  const isMovedAgain =
    later.kind === 'moved' && (earlier?.kind === 'added' || earlier?.kind === 'moved');
  return isMovedAgain ? { ...earlier, scheduledStart: later.scheduledStart } : later;
}

function describeEffect(change: RotaChange, timeZone: string): string {
  switch (change.kind) {
    case 'added':
      return 'new visit';
    case 'cancelled':
      return 'cancelled';
    case 'removed':
      return 'no longer yours';
    case 'moved': {
      const { scheduledStart, previousScheduledStart: previousStart } = change;
      if (!previousStart || isEqual(previousStart, scheduledStart)) return 'times changed';
      const isSameDay =
        toLocalDate(previousStart, timeZone) === toLocalDate(scheduledStart, timeZone);
      return `moved from ${formatInTimeZone(previousStart, timeZone, isSameDay ? 'HH:mm' : 'EEE HH:mm')}`;
    }
  }
}
