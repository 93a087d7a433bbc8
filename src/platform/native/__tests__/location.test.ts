import { noop } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createNativeLocation } from '../location';

const expoLocation = vi.hoisted(() => ({
  Accuracy: { Highest: 5 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  getForegroundPermissionsAsync: vi.fn(),
  hasServicesEnabledAsync: vi.fn(() => Promise.resolve(true)),
  watchPositionAsync:
    vi.fn<(options: object, callback: (location: object) => void) => Promise<object>>(),
}));
vi.mock('expo-location', () => expoLocation);

afterEach(() => {
  vi.resetAllMocks();
});

describe('getPermission', () => {
  it.each([
    ['undetermined', { status: 'undetermined', granted: false }],
    ['denied', { status: 'denied', granted: false }],
    ['granted', { granted: true, android: { accuracy: 'fine' } }],
    ['granted', { granted: true, ios: { accuracy: 'full' } }],
    ['approximate', { granted: true, android: { accuracy: 'coarse' } }],
    ['approximate', { granted: true, ios: { accuracy: 'reduced' } }],
  ])('returns %s for %j', async (expected, response) => {
    expoLocation.getForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await createNativeLocation().getPermission()).toBe(expected);
  });

  it('returns disabled while location services are off', async () => {
    expoLocation.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
    expoLocation.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await createNativeLocation().getPermission()).toBe('disabled');
  });
});

describe('watchPosition', () => {
  const removeSubscription = vi.fn();

  function emitLocation() {
    const callback = expoLocation.watchPositionAsync.mock.lastCall?.[1];
    callback?.({ coords: { latitude: 53.8, longitude: -1.5, accuracy: 8 }, timestamp: 0 });
  }

  beforeEach(() => {
    vi.useFakeTimers();
    expoLocation.watchPositionAsync.mockResolvedValue({ remove: removeSubscription });
  });

  afterEach(() => {
    vi.useRealTimers();
  });

  it('reports each fix', () => {
    const listener = vi.fn();
    createNativeLocation().watchPosition(listener);

    emitLocation();

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ lat: 53.8, lng: -1.5 }));
  });

  it('removes a native watch that starts after the unsubscribe', async () => {
    const unsubscribe = createNativeLocation().watchPosition(noop);

    unsubscribe();
    await vi.runAllTimersAsync();

    expect(removeSubscription).toHaveBeenCalledOnce();
  });

  it('reports no fix after the unsubscribe', () => {
    const listener = vi.fn();
    const unsubscribe = createNativeLocation().watchPosition(listener);

    unsubscribe();
    emitLocation();

    expect(listener).not.toHaveBeenCalled();
  });

  it('restarts the native watch after 20 seconds without a fix', async () => {
    createNativeLocation().watchPosition(noop);

    await vi.advanceTimersByTimeAsync(20_000);

    expect(expoLocation.watchPositionAsync).toHaveBeenCalledTimes(2);
  });

  it('keeps the native watch while fixes arrive', async () => {
    createNativeLocation().watchPosition(noop);

    await vi.advanceTimersByTimeAsync(15_000);
    emitLocation();
    await vi.advanceTimersByTimeAsync(15_000);

    expect(expoLocation.watchPositionAsync).toHaveBeenCalledOnce();
  });
});
