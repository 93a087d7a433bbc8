import { compact } from 'es-toolkit/array/compact';

import { formatMiles } from '../geo/formatDistance';
import { formatCount, formatNumber } from '../text/format';
import { formatTimeRange } from '../time/format';
import { toLocalTime } from '../time/zonedTime';
import { MANAGER_ENTRY_LABELS } from '../visits/visit';
import { formatMoney } from './money';
import type { PayRate } from './rates';
import type { Quantities } from './timesheetEntry';
import type { LineFlag, TimesheetReview } from './timesheetReview';

const WHOLE_HOURS_THRESHOLD_MINUTES = 100 * 60;

const LINE_FLAG_LABELS: Record<LineFlag, string> = {
  ...MANAGER_ENTRY_LABELS,
  too_short: 'Under half the planned time',
  too_long: 'Over twice the planned time',
  wrong_clock: 'Phone’s clock was wrong',
  completed_twice: 'Rebooked, and both completed',
};

/** "45 min", "6 h 02" or "−1 h 30". */
export function formatHours(signedMinutes: number): string {
  const sign = signedMinutes < 0 ? '−' : '';
  const minutes = Math.abs(signedMinutes);
  if (minutes < 60) return `${sign}${minutes} min`;
  return `${sign}${formatNumber(Math.floor(minutes / 60))} h ${String(minutes % 60).padStart(2, '0')}`;
}

/** Like `formatHours`, but "512 h" from 100 hours. */
export function formatTotalHours(minutes: number): string {
  if (minutes < WHOLE_HOURS_THRESHOLD_MINUTES) return formatHours(minutes);
  return `${formatNumber(Math.round(minutes / 60))} h`;
}

/** "+15 min care · +2.0 mi". Omits each quantity that is zero. */
export function formatQuantityChanges({
  workedMinutes,
  travelMinutes,
  travelMeters,
}: Quantities): string {
  const formatChange = (change: number, formatMagnitude: (magnitude: number) => string) =>
    change !== 0 && `${change < 0 ? '−' : '+'}${formatMagnitude(Math.abs(change))}`;
  return compact([
    formatChange(workedMinutes, (minutes) => `${formatHours(minutes)} care`),
    formatChange(travelMinutes, (minutes) => `${formatHours(minutes)} travel`),
    formatChange(travelMeters, formatMiles),
  ]).join(' · ');
}

/** "Travel £12.21 an hour", with a further line for each mileage rate. */
export function formatTravelRates({
  travelPencePerHour,
  carPencePerMile,
  bicyclePencePerMile,
}: PayRate): string {
  return compact([
    `Travel ${formatMoney(travelPencePerHour)} an hour`,
    carPencePerMile > 0 && `Car ${formatMoney(carPencePerMile)} a mile`,
    bicyclePencePerMile > 0 && `Bicycle ${formatMoney(bicyclePencePerMile)} a mile`,
  ]).join('\n');
}

/** "1 visit needs checking first" or "2 visits need checking first". */
export function formatReviewCount(reviewCount: number): string {
  return `${formatCount(reviewCount, 'visit needs', 'visits need')} checking first`;
}

export function getReviewLabels({ kind, flags }: TimesheetReview): string[] {
  if (kind === 'in_progress') return ['Still in progress'];
  if (kind === 'rejection') return ['Carer’s update not accepted'];
  return flags.map((flag) => LINE_FLAG_LABELS[flag]);
}

/** "10:00–10:45", "Arrived 10:00" or "Left 10:45". Null if neither time is known. */
export function formatReviewTimes(
  { arrivedAt, departedAt }: Pick<TimesheetReview, 'arrivedAt' | 'departedAt'>,
  timeZone: string,
): string | null {
  if (arrivedAt && departedAt) return formatTimeRange(arrivedAt, departedAt, timeZone);
  if (arrivedAt) return `Arrived ${toLocalTime(arrivedAt, timeZone)}`;
  return departedAt ? `Left ${toLocalTime(departedAt, timeZone)}` : null;
}

/** "12 min recorded · 45 min planned". Omits a figure that is unknown. */
export function formatRecordedTime(recordedMinutes: number | null, plannedMinutes: number): string {
  return compact([
    recordedMinutes !== null && `${formatHours(recordedMinutes)} recorded`,
    plannedMinutes > 0 && `${formatHours(plannedMinutes)} planned`,
  ]).join(' · ');
}
