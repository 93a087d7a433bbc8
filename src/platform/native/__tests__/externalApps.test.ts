import { expect, it, vi } from 'vitest';

import { createNativeExternalApps } from '../externalApps';

const { openURL, platform } = vi.hoisted(() => ({ openURL: vi.fn(), platform: { OS: 'ios' } }));
vi.mock('react-native', () => ({ Linking: { openURL }, Platform: platform }));

it('removes spaces and punctuation from a phone number', async () => {
  await createNativeExternalApps().callPhone('+44 113-496 0000');

  expect(openURL).toHaveBeenLastCalledWith('tel:+441134960000');
});

it.each([
  ['ios', 'sms:07700900123&body=Help%20%26%20call%3F%20%231'],
  ['android', 'sms:07700900123?body=Help%20%26%20call%3F%20%231'],
])('encodes the body of a text message on %s', async (os, expectedUrl) => {
  platform.OS = os;

  await createNativeExternalApps().composeSms('07700 900123', 'Help & call? #1');

  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it.each([
  ['ios', 'https://maps.apple.com/?daddr=51.480000%2C0.000000'],
  ['android', 'https://www.google.com/maps/dir/?api=1&destination=51.480000%2C0.000000'],
])('opens directions with decimal coordinates on %s', async (os, expectedUrl) => {
  platform.OS = os;

  await createNativeExternalApps().openDirections({ lat: 51.48, lng: 1e-7 });

  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it('rejects if no app opens the URL', async () => {
  openURL.mockRejectedValueOnce(new Error('No activity found'));

  await expect(createNativeExternalApps().callPhone('999')).rejects.toThrow('No activity found');
});
