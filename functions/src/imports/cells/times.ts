import { minutesInDay, minutesInHour } from 'date-fns/constants';

import type { LocalTime } from '@/src/domain/schema/fields';

import { createCellSchema } from './cellSchema';

const NAMED_TIMES = new Map([
  ['noon', '12:00'],
  ['12noon', '12:00'],
  ['midday', '12:00'],
  ['midnight', '00:00'],
  ['24:00', '00:00'],
]);
const TWELVE_HOUR_PATTERN = /^(0?[1-9]|1[0-2])(?:[:.]?([0-5]\d))?(?::00)?([ap])\.?(?:m\.?)?$/;
/** Requires the minutes, since "5" may be 17:00. Excludes "0.25", Excel's number for 06:00. */
const TWENTY_FOUR_HOUR_PATTERN = /^(?!0\.)([01]?\d|2[0-3])[:.h]?([0-5]\d)(?::[0-5]\d)?(?:hrs)?$/;

const CLOCK_DURATION_PATTERN = /^(\d{1,2}):([0-5]\d)(?::00)?$/;
const UNIT_DURATION_PATTERN = /^(?:(\d+(?:\.\d+)?)h(?:ours?|rs?)?)?(?:(\d+)(?:m|mins?|minutes)?)?$/;
/** A smaller number without a unit probably means hours. */
const MIN_UNITLESS_MINUTES = 13;

export function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3));
}

/** `minuteOfDay` wraps at midnight. */
export function formatMinuteOfDay(minuteOfDay: number): LocalTime {
  return new Date(Date.UTC(2000, 0, 1, 0, minuteOfDay)).toISOString().slice(11, 16);
}

function parseTime(text: string): LocalTime | undefined {
  const compactText = text
    .toLowerCase()
    .replace(/^\d{4}-\d{2}-\d{2}[t ]/, '')
    .replace(/\s/g, '');
  const match = TWELVE_HOUR_PATTERN.exec(compactText) ?? TWENTY_FOUR_HOUR_PATTERN.exec(compactText);
  if (!match) return NAMED_TIMES.get(compactText);

  const [, hourText, minuteText = '0', period] = match;
  const hour = period ? (Number(hourText) % 12) + (period === 'p' ? 12 : 0) : Number(hourText);
  return formatMinuteOfDay(hour * minutesInHour + Number(minuteText));
}

export function parseDurationMinutes(text: string): number | undefined {
  if (Number(text) < MIN_UNITLESS_MINUTES) return undefined;

  const compactText = text.toLowerCase().replace(/\s/g, '');
  const match = CLOCK_DURATION_PATTERN.exec(compactText) ?? UNIT_DURATION_PATTERN.exec(compactText);
  if (!match) return undefined;

  const [, hourText = '0', minuteText = '0'] = match;
  const minutes = Math.round(Number(hourText) * minutesInHour) + Number(minuteText);
  return minutes > 0 && minutes < minutesInDay ? minutes : undefined;
}

export const TIME_MESSAGE = 'Enter a time, such as 09:00, 17:30 or 5.30pm';

export const timeCellSchema = createCellSchema(parseTime, TIME_MESSAGE);

export const optionalTimeCellSchema = createCellSchema(
  (text) => (text === '' ? null : parseTime(text)),
  TIME_MESSAGE,
);
