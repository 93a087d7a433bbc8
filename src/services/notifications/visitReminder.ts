import { subMilliseconds } from 'date-fns/subMilliseconds';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { findVisitInProgress } from '@/src/domain/visits/visitStatus';
import type { DeviceServices } from '@/src/platform/services';
import type { Unsubscribe } from '@/src/platform/unsubscribe';

import { combineSubscriptions } from '../combineSubscriptions';
import type { SyncState, SyncStore } from '../sync/syncStore';
import type { ShiftController } from '../tracking/shiftController';

/** One id for every visit, so a reminder left by an earlier process is replaced or cancelled. */
const REMINDER_ID = 'visit-end-reminder';

type ReminderServices = Pick<DeviceServices, 'clock' | 'localNotifications'>;

interface Reminder {
  visitId: string;
  /** `scheduledEnd` in device time. */
  showAt: Date;
}

/**
 * Keeps a local notification scheduled for the `scheduledEnd` of the visit in progress. There is
 * none during an SOS, because its sound could reveal the user to someone nearby.
 */
export function startVisitReminder(
  services: ReminderServices,
  syncStore: SyncStore,
  shift: ShiftController,
): Unsubscribe {
  let currentReminder = getReminder(syncStore.getState(), shift);
  void applyReminder(services, currentReminder);

  function updateReminder(): void {
    const reminder = getReminder(syncStore.getState(), shift);
    if (isEqual(reminder, currentReminder)) return;
    currentReminder = reminder;
    void applyReminder(services, reminder);
  }

  return combineSubscriptions(
    syncStore.subscribe(updateReminder),
    shift.store.subscribe(updateReminder),
  );
}

export function cancelVisitReminder(services: ReminderServices): Promise<void> {
  return applyReminder(services, null);
}

function getReminder(
  { records, clockOffsetMs }: SyncState,
  shift: ShiftController,
): Reminder | null {
  const visit = findVisitInProgress(Object.values(records.visits));
  if (!visit || shift.isSosOngoing()) return null;
  return { visitId: visit.id, showAt: subMilliseconds(visit.scheduledEnd, clockOffsetMs) };
}

/** Skips a reminder whose time has passed, which every launch would otherwise show again. */
async function applyReminder(
  { clock, localNotifications }: ReminderServices,
  reminder: Reminder | null,
): Promise<void> {
  try {
    if (!reminder) {
      await localNotifications.cancelNotification(REMINDER_ID);
    } else if (reminder.showAt > clock.getNow()) {
      const notification = {
        id: REMINDER_ID,
        title: 'Your visit is due to end',
        body: 'Remember to tap End visit before you leave.',
        route: `/visits/${reminder.visitId}`,
      };
      await localNotifications.scheduleNotification(notification, reminder.showAt);
    }
  } catch (error) {
    console.warn(`Updating notification ${REMINDER_ID} failed`, error);
  }
}
