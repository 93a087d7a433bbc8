import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AlertDetails } from '@/src/domain/alerts/alertForm';
import { createAlertRequest, type DeviceReadings } from '@/src/domain/alerts/alertRequest';
import { findSosVisit } from '@/src/domain/alerts/sosVisit';
import type { DeviceServices } from '@/src/platform/services';
import type { Unsubscribe } from '@/src/platform/unsubscribe';

import { combineSubscriptions } from '../combineSubscriptions';
import type { SyncEngine } from '../sync/syncEngine';
import type { ShiftController } from '../tracking/shiftController';
import type { Tracker } from '../tracking/tracker';
import { watchDeviceReadings, type ReadingServices } from './watchDeviceReadings';

const COUNTDOWN_SECONDS = 3;
const SOS_DETAILS: AlertDetails = { category: 'sos', description: '', cannotStartReason: null };

type SosState =
  | { status: 'idle' }
  | { status: 'countdown'; remainingSeconds: number }
  | { status: 'raised'; alertId: string };

/** Runs outside React, so a countdown still ends in an SOS if a screen crashes or unmounts. */
export interface SosController {
  store: StoreApi<SosState>;
  /** Raises an SOS after three seconds, or as soon as the app leaves the foreground. */
  startCountdown: () => void;
  cancelCountdown: () => void;
  /** Leaves the `raised` state. The alert itself is unaffected. */
  dismissDelivery: () => void;
}

interface SosDependencies {
  sync: Pick<SyncEngine, 'store' | 'dispatchAction'>;
  shift: ShiftController;
  tracker: Tracker;
}

export function createSosController(
  services: ReadingServices & Pick<DeviceServices, 'appLifecycle'>,
  { sync, shift, tracker }: SosDependencies,
): SosController {
  const store = createStore<SosState>(() => ({ status: 'idle' }));
  let stopCountdown: Unsubscribe | undefined;

  function setState(state: SosState): void {
    store.setState(state, true);
  }

  function raiseSos(readings: DeviceReadings): void {
    stopCountdown?.();
    const { records } = sync.store.getState();
    const visit = findSosVisit(records, readings.position, services.clock.getNow());
    // Not awaited: an alert is queued synchronously, and the promise waits only for storage.
    void sync.dispatchAction(
      createAlertRequest(SOS_DETAILS, {
        ...readings,
        visit,
        isOnDuty: shift.refreshDuty() !== null,
      }),
    );
    const action = sync.store.getState().pendingActions.at(-1);
    if (!action)
      throw new Error('dispatchAction must add an alert to pendingActions synchronously');
    setState({ status: 'raised', alertId: action.id });
    // The shift keeps the position shared if the visit ends before the SOS is resolved.
    shift.startShift();
  }

  function startCountdown(): void {
    if (store.getState().status === 'countdown') return;
    let remainingSeconds = COUNTDOWN_SECONDS;
    let readings: DeviceReadings = {
      position: tracker.store.getState().lastPosition,
      batteryPercent: null,
    };

    const timer = setInterval(() => {
      remainingSeconds -= 1;
      if (remainingSeconds === 0) raiseSos(readings);
      else setState({ status: 'countdown', remainingSeconds });
    }, 1000);
    stopCountdown = combineSubscriptions(
      () => clearInterval(timer),
      watchDeviceReadings(services, sync.store, (reading) => {
        readings = { ...readings, ...reading };
      }),
      // `inactive` counts: iOS can end an app from the app switcher with no `background` event.
      services.appLifecycle.subscribe((state) => {
        if (state !== 'active') raiseSos(readings);
      }),
    );
    setState({ status: 'countdown', remainingSeconds });
  }

  return {
    store,
    startCountdown,
    cancelCountdown() {
      if (store.getState().status !== 'countdown') return;
      stopCountdown?.();
      setState({ status: 'idle' });
    },
    dismissDelivery() {
      if (store.getState().status === 'raised') setState({ status: 'idle' });
    },
  };
}
