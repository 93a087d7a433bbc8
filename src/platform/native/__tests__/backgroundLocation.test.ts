import { noop } from 'es-toolkit';
import { AppState } from 'react-native';
import { beforeEach, expect, it, vi } from 'vitest';

import {
  createNativeBackgroundLocation,
  defineBackgroundLocationTask,
} from '../backgroundLocation';

const BACKGROUND_LOCATION_TASK = 'homeround-background-location';

const defineTask = vi.hoisted(() =>
  vi.fn<(name: string, executor: (body: object) => Promise<void>) => void>(),
);
const expoLocation = vi.hoisted(() => ({
  Accuracy: { High: 4 },
  hasStartedLocationUpdatesAsync: vi.fn(() => Promise.resolve(false)),
  startLocationUpdatesAsync: vi.fn(),
  stopLocationUpdatesAsync: vi.fn(),
}));
vi.mock('expo-location', () => expoLocation);
vi.mock('expo-task-manager', () => ({ defineTask }));
vi.mock('react-native', () => ({ AppState: {} }));

async function runTask(body: object): Promise<void> {
  await defineTask.mock.lastCall?.[1](body);
}

beforeEach(() => {
  vi.resetAllMocks();
  AppState.currentState = 'active';
});

it('requests updates that continue while the device is stationary', async () => {
  await createNativeBackgroundLocation().startUpdates();

  expect(expoLocation.startLocationUpdatesAsync).toHaveBeenCalledWith(
    BACKGROUND_LOCATION_TASK,
    expect.objectContaining({ distanceInterval: 0, pausesUpdatesAutomatically: false }),
  );
});

it('restarts a registered task in the foreground', async () => {
  expoLocation.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

  await createNativeBackgroundLocation().startUpdates();

  expect(expoLocation.startLocationUpdatesAsync).toHaveBeenCalledOnce();
});

it('does not restart a registered task in the background', async () => {
  expoLocation.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
  AppState.currentState = 'background';

  await createNativeBackgroundLocation().startUpdates();

  expect(expoLocation.startLocationUpdatesAsync).not.toHaveBeenCalled();
});

it('stops a registered task', async () => {
  expoLocation.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

  await createNativeBackgroundLocation().stopUpdates();

  expect(expoLocation.stopLocationUpdatesAsync).toHaveBeenCalledWith(BACKGROUND_LOCATION_TASK);
});

it('does not stop a task that is not registered', async () => {
  await createNativeBackgroundLocation().stopUpdates();

  expect(expoLocation.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

it('passes the locations of a task run to onPositions', async () => {
  const onPositions = vi.fn();
  defineBackgroundLocationTask(onPositions);

  await runTask({ data: { locations: [{ coords: { latitude: 53.8 }, timestamp: 0 }] } });

  expect(onPositions).toHaveBeenCalledWith([expect.objectContaining({ lat: 53.8 })]);
});

it('skips onPositions for a task run with an error', async () => {
  vi.spyOn(console, 'warn').mockImplementation(noop);
  const onPositions = vi.fn();
  defineBackgroundLocationTask(onPositions);

  await runTask({ data: null, error: { message: 'Location unknown' } });

  expect(onPositions).not.toHaveBeenCalled();
});
