import type { Client } from '../clients/client';
import { formatCount } from '../text/format';
import { formatShortDay } from '../time/format';
import type { SeriesEditOutput } from './rotaCallables';
import type { Recurrence } from './visitSeries';

export const WEEKDAY_OPTIONS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].map(
  (label, index) => ({ value: index + 1, label }),
);

const WEEKDAY_SET_LABELS: Record<string, string> = {
  '1234567': 'Every day',
  '12345': 'Mon to Fri',
  '67': 'Weekends',
};

/** "Every day", "Mon to Fri" or "Mon, Thu, every other week". */
export function formatRecurrence({ weekdays, intervalWeeks }: Recurrence): string {
  const days =
    WEEKDAY_SET_LABELS[weekdays.join('')] ??
    WEEKDAY_OPTIONS.filter(({ value }) => weekdays.includes(value))
      .map(({ label }) => label)
      .join(', ');
  return intervalWeeks === 1 ? days : `${days}, every other week`;
}

/** "from Sun 10 Jan to Fri 15 Jan" or "from Sun 10 Jan until further notice". */
export function formatPauseDates({ startDate, endDate }: NonNullable<Client['pause']>): string {
  const end = endDate ? `to ${formatShortDay(endDate)}` : 'until further notice';
  return `from ${formatShortDay(startDate)} ${end}`;
}

/** Appends to `message` how many visits a change to a series left alone. */
export function formatSeriesEditResult(
  message: string,
  { skippedCount }: SeriesEditOutput,
): string {
  if (skippedCount === 0) return message;
  return `${message}, except ${formatCount(skippedCount, 'visit')} changed separately`;
}
