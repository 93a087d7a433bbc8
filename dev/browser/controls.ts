import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Coordinates } from '@/src/domain/geo/coordinates';
import type { NotificationPermission } from '@/src/platform/localNotifications';

import type { FakeDevice } from '../fakes/fakeDevice';
import type { NetworkSwitch } from './networkSwitch';
import { applyPositionPreset, POSITION_PRESETS, type PositionPresetName } from './positionPresets';

const POLL_INTERVAL_MS = 200;

export interface Controls {
  position: PositionPresetName;
  /** `unreachable` fails requests while the phone still reports a connection. */
  connection: 'online' | 'offline' | 'unreachable';
  notificationPermission: NotificationPermission;
  hasPasscode: boolean;
}

export type ControlsStore = StoreApi<Controls>;

const DEFAULT_CONTROLS: Controls = {
  position: 'atDoor',
  connection: 'online',
  notificationPermission: 'granted',
  hasPasscode: true,
};

/** Returns the control panel's state, which survives a reload of the tab. */
export function createControlsStore(): ControlsStore {
  return createStore<Controls>()(
    persist(() => DEFAULT_CONTROLS, {
      name: 'controls',
      storage: createJSONStorage(() => sessionStorage),
    }),
  );
}

/** Applies the controls to `device` and `networkSwitch`, now and after each change. */
export function bindControls(
  store: ControlsStore,
  device: FakeDevice,
  networkSwitch: NetworkSwitch,
): void {
  function applyControls(controls: Controls, previous?: Controls): void {
    networkSwitch.setOnline(controls.connection === 'online');
    device.connectivity.setConnected(controls.connection !== 'offline');
    device.deviceLock.setHasPasscode(controls.hasPasscode);

    // A prompt also changes a permission, and an unrelated control must not undo its answer.
    if (controls.position !== previous?.position) {
      device.location.setPermission(POSITION_PRESETS[controls.position].permission);
    }
    if (controls.notificationPermission !== previous?.notificationPermission) {
      device.localNotifications.setPermission(controls.notificationPermission);
    }
  }

  applyControls(store.getState());
  store.subscribe((controls, previous) => {
    applyControls(controls, previous);
    if (requiresSettingsApp(controls, previous)) simulateBackground(device, 0);
  });
}

/** Returns whether a user would have left the app for Settings to make this change. */
function requiresSettingsApp(controls: Controls, previous: Controls): boolean {
  return (
    POSITION_PRESETS[controls.position].permission !==
      POSITION_PRESETS[previous.position].permission ||
    controls.notificationPermission !== previous.notificationPermission ||
    controls.hasPasscode !== previous.hasPasscode
  );
}

/** Keeps the position of `device` relative to `getDoorPosition`, which changes with the route. */
export function trackDoorPosition(
  store: ControlsStore,
  device: FakeDevice,
  getDoorPosition: () => Coordinates,
): void {
  let doorPosition = getDoorPosition();

  function updatePosition(): void {
    doorPosition = getDoorPosition();
    applyPositionPreset(device.location, store.getState().position, doorPosition);
  }

  updatePosition();
  store.subscribe(updatePosition);
  setInterval(() => {
    if (!isEqual(getDoorPosition(), doorPosition)) updatePosition();
  }, POLL_INTERVAL_MS);
}

/**
 * Reports that the app left the foreground `durationMinutes` ago and returns now. The departure is
 * backdated so that the device's clock still agrees with the server's afterwards.
 */
export function simulateBackground(
  { appLifecycle, clock }: FakeDevice,
  durationMinutes: number,
): void {
  const offsetMs = clock.getOffsetMs();
  clock.setOffsetMs(offsetMs - minutesToMilliseconds(durationMinutes));
  appLifecycle.setState('background');
  clock.setOffsetMs(offsetMs);
  appLifecycle.setState('active');
}
