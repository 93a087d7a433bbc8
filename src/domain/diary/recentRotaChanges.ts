import { isEqual, min } from 'date-fns';
import { sortBy } from 'es-toolkit';

import type { StaffNotification } from '../notifications/notification';
import { formatRelativeDateTime } from '../time/format';
import { formatInTimeZone, toLocalDate } from '../time/zonedTime';
import type { RotaChange } from '../visits/rotaChange';

/**
 * Returns the net change to each visit in `notifications`, in time order. A change is omitted once
 * the first day that it affects is before `dayStart`.
 */
export function getRecentRotaChanges(
  notifications: readonly Pick<StaffNotification, 'createdAt' | 'rotaChanges'>[],
  dayStart: Date,
): RotaChange[] {
  const changesByVisitId = new Map<string, RotaChange>();
  for (const { createdAt, rotaChanges } of sortBy(notifications, ['createdAt'])) {
    for (const change of rotaChanges) {
      if (createdAt < dayStart && getEarliestStart(change) < dayStart) continue;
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

function getEarliestStart({ scheduledStart, previousScheduledStart }: RotaChange): Date {
  return min([scheduledStart, previousScheduledStart ?? scheduledStart]);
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
