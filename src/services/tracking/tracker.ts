import { noop } from 'es-toolkit/function/noop';
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Position, PositionFix } from '@/src/domain/geo/positionFix';
import { getPositionExpiry, type Duty } from '@/src/domain/tracking/duty';
import { isPingDue, toServerPosition } from '@/src/domain/tracking/pingSchedule';
import type { DeviceServices } from '@/src/platform/services';

import { combineSubscriptions } from '../combineSubscriptions';
import { estimateServerTime, type SyncStore } from '../sync/syncStore';
import { createLocationUpdates, type LocationServices, type UpdateStatus } from './locationUpdates';
import type { PingQueue } from './pingQueue';
import type { ShiftController } from './shiftController';

const SIGN_OUT_FLUSH_TIMEOUT_MS = 3000;

interface TrackerState {
  updateStatus: UpdateStatus;
  /** The newest position of the current duty, in server time. */
  lastPosition: Position | null;
}

/** Shares the position while the staff member is on duty. */
export interface Tracker {
  store: StoreApi<TrackerState>;
  /** Queues and sends the pings that are due. `fixes` are oldest first, and are ignored off duty. */
  recordFixes(fixes: readonly PositionFix[]): Promise<void>;
  /** Resolves once every queued position is sent or an attempt has failed. */
  sendPendingPings(): Promise<void>;
  /** Starts or stops location updates to match the duty and the permission. */
  refreshUpdates(): Promise<void>;
  /**
   * For sign-out: stops the background service and, if the server answers, hides the position.
   * While an SOS is unacknowledged, the last position stays visible until it expires.
   */
  endSharing(): Promise<void>;
  /** Leaves the background service running, so that the system restarts the app with new fixes. */
  stop(): Promise<void>;
}

interface TrackerDependencies {
  syncStore: SyncStore;
  shift: ShiftController;
  pingQueue: PingQueue;
}

export function startTracker(
  services: LocationServices & Pick<DeviceServices, 'battery' | 'clock' | 'crypto'>,
  { syncStore, shift, pingQueue }: TrackerDependencies,
): Tracker {
  const { appLifecycle, battery, clock, crypto } = services;
  const staffId = syncStore.getState().profile.staff.id;
  const store = createStore<TrackerState>(() => ({ updateStatus: 'stopped', lastPosition: null }));
  const locationUpdates = createLocationUpdates(services, (fix) => void recordFixes([fix]));
  const getNow = () => estimateServerTime(syncStore, clock);
  let lastPingAt: Date | null = null;
  let isStopped = false;

  /** Returns the duty for which this phone shares its position. */
  function getTrackedDuty(): Duty | null {
    if (isStopped) return null;
    const duty = shift.refreshDuty();
    return shift.store.getState().isVisitOnOtherPhone ? null : duty;
  }

  async function queuePing(position: Position): Promise<void> {
    const batteryPercent = await battery.getPercent().catch(() => null);
    // Read after the await: a duty that has ended meanwhile must stay hidden.
    const duty = getTrackedDuty();
    if (!duty) return;

    const ping = { ...position, id: crypto.generateUuid(), staffId, visitId: duty.visitId };
    const shiftEndsAt = getPositionExpiry(duty, getNow());
    await Promise.all([
      pingQueue.addPing(ping),
      pingQueue.setUpdate({
        kind: 'show',
        position: { ...ping, id: staffId, batteryPercent, shiftEndsAt },
      }),
    ]);
  }

  async function recordFixes(fixes: readonly PositionFix[]): Promise<void> {
    if (!getTrackedDuty()) return;

    const duePositions: Position[] = [];
    for (const fix of fixes.filter(({ isMocked }) => !isMocked)) {
      const position = toServerPosition(fix, syncStore.getState().clockOffsetMs);
      if (isPingDue(position.at, lastPingAt, getNow())) {
        lastPingAt = position.at;
        duePositions.push(position);
      }
      if (lastPingAt && position.at >= lastPingAt) store.setState({ lastPosition: position });
    }
    if (duePositions.length === 0) return;

    for (const position of duePositions) await queuePing(position);
    await pingQueue.flush();
  }

  async function hidePosition(): Promise<void> {
    store.setState({ lastPosition: null });
    await pingQueue.setUpdate({ kind: 'hide', shiftEndsAt: getNow() });
    await pingQueue.flush();
  }

  function hasQueuedVisitEnd(): boolean {
    return syncStore.getState().pendingActions.some(({ kind }) => kind === 'endVisit');
  }

  async function refreshUpdates(): Promise<void> {
    const isTracking = getTrackedDuty() !== null;
    const { shiftStartedAt, isVisitOnOtherPhone } = shift.store.getState();
    // A shift keeps the service running, because Android cannot restart it in the background.
    const isOnShift = !isStopped && shiftStartedAt !== null;
    const serviceStatus = await locationUpdates.setEnabled(isTracking || isOnShift);
    store.setState({ updateStatus: isVisitOnOtherPhone ? 'other_phone' : serviceStatus });
  }

  const unsubscribe = combineSubscriptions(
    shift.store.subscribe(({ duty }, previous) => {
      // The next fix is sent at once, with the new visitId and shiftEndsAt.
      lastPingAt = null;
      if (!duty && (!previous.isVisitOnOtherPhone || hasQueuedVisitEnd())) void hidePosition();
      void refreshUpdates();
    }),
    syncStore.subscribe(({ isOnline }, previous) => {
      if (isOnline && !previous.isOnline) void pingQueue.flush();
    }),
    appLifecycle.subscribe(() => void refreshUpdates()),
    appLifecycle.subscribeToFocus(() => void refreshUpdates()),
  );
  void refreshUpdates();
  void pingQueue.flush();

  return {
    store,
    recordFixes,
    refreshUpdates,
    sendPendingPings: () => pingQueue.flush(),
    async endSharing() {
      const shouldHide = getTrackedDuty() !== null && !shift.hasUnacknowledgedSos();
      const finalWrite = shouldHide ? hidePosition() : pingQueue.flush();
      isStopped = true;
      await refreshUpdates();
      await withTimeout(() => finalWrite, SIGN_OUT_FLUSH_TIMEOUT_MS).catch(noop);
    },
    stop() {
      isStopped = true;
      unsubscribe();
      locationUpdates.stopForegroundWatch();
      return pingQueue.stop();
    },
  };
}
