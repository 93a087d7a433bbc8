import { beforeAll, expect, it } from 'vitest';

import { toInstant, toLocalTime } from '@/src/domain/time/zonedTime';

const BUILT_IN_DATE_TIME_FORMAT = Intl.DateTimeFormat;
const HERMES_INTL_MEMBERS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

beforeAll(async () => {
  for (const name of Object.getOwnPropertyNames(Intl)) {
    if (!HERMES_INTL_MEMBERS.includes(name)) Reflect.deleteProperty(Intl, name);
  }
  Reflect.deleteProperty(Array.prototype, 'toSorted');
  await import('../polyfills');
});

it('replaces the built-in DateTimeFormat', () => {
  expect(Intl.DateTimeFormat).not.toBe(BUILT_IN_DATE_TIME_FORMAT);
});

it.each([
  ['2027-03-28T00:59Z', 'Europe/London', '00:59'],
  ['2027-03-28T01:00Z', 'Europe/London', '02:00'],
  ['2036-07-01T12:00Z', 'Europe/London', '13:00'],
  ['2027-07-01T12:00Z', 'Europe/Jersey', '13:00'],
  ['2027-07-01T12:00Z', 'UTC', '12:00'],
  ['2027-01-12T12:00Z', 'America/St_Johns', '08:30'],
])('formats %s in %s as %s', (instant, timeZone, expected) => {
  expect(toLocalTime(new Date(instant), timeZone)).toBe(expected);
});

it('converts a summer wall-clock time to an instant', () => {
  expect(toInstant('2027-07-01', '09:00', 'Europe/London')).toEqual(new Date('2027-07-01T08:00Z'));
});

it.each([undefined, 'en', 'en-US'])('accepts the locale %s', (locale) => {
  const format = new Intl.DateTimeFormat(locale, { timeZone: 'Europe/London' });

  expect(format.resolvedOptions().timeZone).toBe('Europe/London');
});

it('adds a toSorted that returns a sorted copy', () => {
  const numbers = Object.freeze([10, 9]);

  expect(numbers.toSorted((first, second) => first - second)).toEqual([9, 10]);
});
