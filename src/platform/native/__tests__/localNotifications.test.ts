import { addHours } from 'date-fns';
import { noop } from 'es-toolkit';
import { beforeEach, expect, it, vi } from 'vitest';

import { createNativeLocalNotifications } from '../localNotifications';

const expoNotifications = vi.hoisted(() => ({
  AndroidImportance: { LOW: 4, HIGH: 6 },
  PermissionStatus: { DENIED: 'denied' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: vi.fn<(listener: (response: object) => void) => void>(),
  clearLastNotificationResponse: vi.fn(),
  getLastNotificationResponse: vi.fn(),
  getPermissionsAsync: vi.fn(),
  requestPermissionsAsync: vi.fn(() => Promise.resolve({ granted: false, canAskAgain: true })),
  scheduleNotificationAsync: vi.fn<(request: { trigger: object }) => void>(),
  setNotificationChannelAsync: vi.fn(),
  setNotificationHandler: vi.fn(),
}));
vi.mock('expo-notifications', () => expoNotifications);
vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));

const NOTIFICATION = { id: 'alert-1', title: 'New alert', body: 'Tap to open', route: '/alerts/1' };

function buildResponse(data: object) {
  return { notification: { request: { content: { data } } } };
}

function getLastTrigger() {
  return expoNotifications.scheduleNotificationAsync.mock.lastCall?.[0].trigger;
}

beforeEach(() => {
  vi.resetAllMocks();
});

it.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
  ['denied', { status: 'denied', granted: true, canAskAgain: true }],
])('returns the permission %s for %j', async (expected, response) => {
  expoNotifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNativeLocalNotifications().getPermission()).toBe(expected);
});

it('returns denied for a refused prompt that could be shown again', async () => {
  expect(await createNativeLocalNotifications().requestPermission()).toBe('denied');
});

it('creates the Android channel before the permission prompt', async () => {
  await createNativeLocalNotifications().requestPermission();

  expect(expoNotifications.setNotificationChannelAsync).toHaveBeenCalledBefore(
    expoNotifications.requestPermissionsAsync,
  );
});

it('schedules a notification for a future time', async () => {
  const showAt = addHours(new Date(), 1);

  await createNativeLocalNotifications().scheduleNotification(NOTIFICATION, showAt);

  expect(getLastTrigger()).toEqual({ type: 'date', date: showAt, channelId: 'alerts' });
});

it('shows a notification at once if its time has passed', async () => {
  await createNativeLocalNotifications().scheduleNotification(NOTIFICATION, new Date(0));

  expect(getLastTrigger()).toEqual({ channelId: 'alerts' });
});

it('shows a silent notification without a sound, on the silent channel', async () => {
  await createNativeLocalNotifications().showNotification({ ...NOTIFICATION, isSilent: true });

  expect(expoNotifications.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    { content: { sound: false }, trigger: { channelId: 'silent' } },
  ]);
});

it('reports the tap that launched the app', () => {
  expoNotifications.getLastNotificationResponse.mockReturnValue(buildResponse(NOTIFICATION));
  const listener = vi.fn();

  createNativeLocalNotifications().onOpen(listener);

  expect(listener).toHaveBeenCalledExactlyOnceWith('/alerts/1');
});

it('clears a reported tap', () => {
  expoNotifications.getLastNotificationResponse.mockReturnValue(buildResponse(NOTIFICATION));

  createNativeLocalNotifications().onOpen(noop);

  expect(expoNotifications.clearLastNotificationResponse).toHaveBeenCalledOnce();
});

it('reports only the taps that have a route', () => {
  const listener = vi.fn();
  createNativeLocalNotifications().onOpen(listener);
  const emitResponse = expoNotifications.addNotificationResponseReceivedListener.mock.lastCall?.[0];

  emitResponse?.(buildResponse({}));
  emitResponse?.(buildResponse(NOTIFICATION));

  expect(listener).toHaveBeenCalledExactlyOnceWith('/alerts/1');
});
