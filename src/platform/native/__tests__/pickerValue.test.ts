import { afterEach, describe, expect, it, vi } from 'vitest';

import { formatPickerValue, toPickerDates } from '../pickerValue';

const LIMITS = { minimumDate: '2027-01-12', maximumDate: '2027-01-20' };

afterEach(() => {
  vi.unstubAllEnvs();
  vi.useRealTimers();
});

describe.each(['Europe/London', 'Pacific/Kiritimati', 'America/Santiago'])('in %s', (timeZone) => {
  it.each([
    ['date', '2027-03-28'],
    ['date', '2027-09-05'],
    ['date', '1938-07-01'],
    ['time', '00:00'],
    ['time', '23:59'],
  ] as const)('preserves the %s %s', (mode, value) => {
    vi.stubEnv('TZ', timeZone);

    const dates = toPickerDates({ mode, value });

    expect(formatPickerValue(dates.value, mode)).toBe(value);
  });
});

it('preserves a time that a clock change skips today', () => {
  vi.stubEnv('TZ', 'Europe/London');
  vi.setSystemTime('2027-03-28T12:00Z');

  const dates = toPickerDates({ mode: 'time', value: '01:30' });

  expect(formatPickerValue(dates.value, 'time')).toBe('01:30');
});

it('includes the whole of the first and last day', () => {
  const dates = toPickerDates({ mode: 'date', value: '2027-01-15', ...LIMITS });

  expect(dates).toMatchObject({
    minimumDate: new Date('2027-01-12T00:00'),
    maximumDate: new Date('2027-01-20T23:59:59.999'),
  });
});

it.each([
  ['2027-01-01', '2027-01-12'],
  ['2027-02-01', '2027-01-20'],
])('clamps %s to %s', (value, expected) => {
  const dates = toPickerDates({ mode: 'date', value, ...LIMITS });

  expect(formatPickerValue(dates.value, 'date')).toBe(expected);
});

it('ignores date limits in time mode', () => {
  expect(toPickerDates({ mode: 'time', value: '09:00', ...LIMITS }).minimumDate).toBeUndefined();
});
