import { isEqual } from 'es-toolkit/predicate/isEqual';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { instantSchema } from '@/src/domain/schema/fields';
import { getDuty, hasOngoingSos, isUnacknowledgedSos, type Duty } from '@/src/domain/tracking/duty';
import type { DeviceServices } from '@/src/platform/services';

import { combineSubscriptions } from '../combineSubscriptions';
import { createBestEffortWriter } from '../storage/bestEffortWriter';
import type { EncryptedStore } from '../storage/encryptedStore';
import { estimateServerTime, type SyncStore } from '../sync/syncStore';
import { openVisitOwnership } from './visitOwnership';

const SHIFT_START_KEY = 'tracking/shiftStartedAt';
const EXPIRY_CHECK_INTERVAL_MS = 15_000;

export interface ShiftState {
  /** In server time. Null off shift. */
  shiftStartedAt: Date | null;
  /** Null outside a shift and a visit. */
  duty: Duty | null;
  /** If true, this phone may be far from the carer, so it shares no position. */
  isVisitOnOtherPhone: boolean;
}

/** Decides when the staff member is on duty. A shift is stored only on this phone. */
export interface ShiftController {
  store: StoreApi<ShiftState>;
  /** Does nothing during a shift. */
  startShift(): void;
  /** Does nothing while an SOS is unacknowledged. */
  endShift(): void;
  /** Returns the duty at this instant, after ending an expired shift. It needs no timer. */
  refreshDuty(): Duty | null;
  /** Returns whether an SOS of this shift is unresolved. */
  isSosOngoing: () => boolean;
  hasUnacknowledgedSos(): boolean;
  stop(): Promise<void>;
}

export async function openShiftController(
  { appLifecycle, clock }: Pick<DeviceServices, 'appLifecycle' | 'clock'>,
  storage: EncryptedStore,
  syncStore: SyncStore,
): Promise<ShiftController> {
  const { rows } = await storage.readRows(SHIFT_START_KEY, instantSchema);
  const visitOwnership = await openVisitOwnership(storage, syncStore);
  const rowWriter = createBestEffortWriter(storage);
  const store = createStore<ShiftState>(() => ({
    shiftStartedAt: rows[0]?.value ?? null,
    duty: null,
    isVisitOnOtherPhone: false,
  }));

  function applyShiftStart(shiftStartedAt: Date | null): void {
    const { visits, alerts } = syncStore.getState().records;
    const duty = getDuty(
      { shiftStartedAt, visits: Object.values(visits), alerts: Object.values(alerts) },
      estimateServerTime(syncStore, clock),
    );
    visitOwnership.updateOwnedVisit();
    const state = {
      shiftStartedAt: duty ? shiftStartedAt : null,
      duty,
      isVisitOnOtherPhone: Boolean(duty?.visitId) && !visitOwnership.ownsVisitInProgress(),
    };
    if (!isEqual(state, store.getState())) store.setState(state);
  }

  function refreshDuty(): Duty | null {
    applyShiftStart(store.getState().shiftStartedAt);
    return store.getState().duty;
  }

  function hasUnacknowledgedSos(): boolean {
    return Object.values(syncStore.getState().records.alerts).some(isUnacknowledgedSos);
  }

  function storeShiftStart(shiftStartedAt: Date | null): Promise<void> {
    return shiftStartedAt
      ? rowWriter.writeRows([{ key: SHIFT_START_KEY, value: shiftStartedAt }])
      : rowWriter.removeRows([SHIFT_START_KEY]);
  }

  const expiryTimer = setInterval(refreshDuty, EXPIRY_CHECK_INTERVAL_MS);
  const unsubscribe = combineSubscriptions(
    store.subscribe(({ shiftStartedAt }, previous) => {
      if (shiftStartedAt !== previous.shiftStartedAt) void storeShiftStart(shiftStartedAt);
    }),
    syncStore.subscribe(({ records }, previous) => {
      if (records !== previous.records) refreshDuty();
    }),
    appLifecycle.subscribe(refreshDuty),
  );
  refreshDuty();

  return {
    store,
    refreshDuty,
    hasUnacknowledgedSos,
    startShift() {
      refreshDuty();
      applyShiftStart(store.getState().shiftStartedAt ?? estimateServerTime(syncStore, clock));
    },
    endShift() {
      if (!hasUnacknowledgedSos()) applyShiftStart(null);
    },
    isSosOngoing() {
      const { shiftStartedAt } = store.getState();
      const alerts = Object.values(syncStore.getState().records.alerts);
      return shiftStartedAt !== null && hasOngoingSos(alerts, shiftStartedAt);
    },
    async stop() {
      clearInterval(expiryTimer);
      unsubscribe();
      await Promise.all([rowWriter.stop(), visitOwnership.stop()]);
    },
  };
}
