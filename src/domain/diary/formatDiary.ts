import type { LocalDate } from '../schema/fields';
import { formatCount } from '../text/format';
import { formatDuration } from '../time/format';
import { addLocalDays, formatLocalDate, getWeekStart } from '../time/zonedTime';
import { getFirstVisibleDate, type DiaryDay, type VisitTotals } from './diaryWeek';

/** "11–17 Jan" or "29 Mar – 4 Apr", with the year if the week does not end in the year of `today`. */
export function formatWeekRange(date: LocalDate, today: LocalDate): string {
  const monday = getWeekStart(date);
  const sunday = addLocalDays(monday, 6);
  const isCurrentYear = formatLocalDate(sunday, 'yyyy') === formatLocalDate(today, 'yyyy');
  const isOneMonth = formatLocalDate(monday, 'M') === formatLocalDate(sunday, 'M');
  const end = formatLocalDate(sunday, isCurrentYear ? 'd MMM' : 'd MMM yyyy');
  return isOneMonth
    ? `${formatLocalDate(monday, 'd')}–${end}`
    : `${formatLocalDate(monday, 'd MMM')} – ${end}`;
}

/** "2 visits · 1 h 15 min", with no-break spaces so that it wraps only at the separator. */
export function formatVisitTotals({ visitCount, plannedMinutes }: VisitTotals): string {
  return [formatCount(visitCount, 'visit'), formatDuration(plannedMinutes)]
    .map((part) => part.replace(/ /g, '\u00A0'))
    .join(' · ');
}

/** Returns the totals of `day`, or why they are unknown. */
export function formatDaySummary(day: DiaryDay): string {
  switch (day.windowPosition) {
    case 'before':
      return 'Earlier visits no longer shown';
    case 'inside':
      if (day.visitCount > 0) return formatVisitTotals(day);
      return day.visits.length > 0 ? 'No other visits' : 'No visits';
    case 'after': {
      const visibleFrom = formatLocalDate(getFirstVisibleDate(day.date), 'EEE d MMM');
      return `${day.visitCount > 0 ? 'Later visits' : 'Visits'} appear ${visibleFrom}`;
    }
  }
}
