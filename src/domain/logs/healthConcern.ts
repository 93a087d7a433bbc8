import { subMonths } from 'date-fns/subMonths';
import { maxBy } from 'es-toolkit/array/maxBy';
import { round } from 'es-toolkit/math/round';

import type { Reading } from './logEntries';
import { formatLogValue, LOG_TYPE_LABELS, type LogType } from './observationLog';

const HIGH_PAIN_SCORE = 7;
const LOW_TEMPERATURE_CELSIUS = 35;
const HIGH_TEMPERATURE_CELSIUS = 38.1;
const WEIGHT_LOSS_PERCENT = 5;
const WEIGHT_LOSS_MONTHS = 6;

/** Returns the threshold that `value` crosses by itself, without regard to earlier readings. */
export function getConcernLevel(type: LogType, value: number): 'high' | 'low' | null {
  if (type === 'pain' && value >= HIGH_PAIN_SCORE) return 'high';
  if (type === 'temperature' && value >= HIGH_TEMPERATURE_CELSIUS) return 'high';
  if (type === 'temperature' && value <= LOW_TEMPERATURE_CELSIUS) return 'low';
  return null;
}

/** Returns the text of the alert to offer for `reading`, or null. `history` has the same `type`. */
export function describeHealthConcern(
  type: LogType,
  reading: Reading,
  history: readonly Reading[],
): string | null {
  if (type === 'weight') return describeWeightLoss(reading, history);

  const level = getConcernLevel(type, reading.value);
  return level && `${LOG_TYPE_LABELS[type]} is ${level} at ${formatLogValue(type, reading.value)}.`;
}

/** Returns the earliest time of a weight that one recorded at `recordedAt` is compared with. */
export function getWeightLossPeriodStart(recordedAt: Date): Date {
  return subMonths(recordedAt, WEIGHT_LOSS_MONTHS);
}

function describeWeightLoss(reading: Reading, history: readonly Reading[]): string | null {
  const periodStart = getWeightLossPeriodStart(reading.recordedAt);
  const recentReadings = history.filter(({ recordedAt }) => recordedAt >= periodStart);
  const highest = maxBy(recentReadings, ({ value }) => value);
  if (!highest) return null;

  // Rounding removes the floating-point error of a loss that is exactly at the threshold.
  const lossPercent = round((1 - reading.value / highest.value) * 100, 6);
  if (lossPercent < WEIGHT_LOSS_PERCENT) return null;

  const weight = formatLogValue('weight', reading.value);
  const highestWeight = formatLogValue('weight', highest.value);
  return `Weight is ${weight}, which is ${Math.round(lossPercent)}% below the highest of the last six months (${highestWeight}).`;
}
