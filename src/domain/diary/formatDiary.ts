import { formatPeriod, formatPeriodWithYear, getWeekPeriod } from '../pay/period';
import type { LocalDate } from '../schema/fields';
import { formatCount, preventLineBreaks } from '../text/format';
import { formatDuration, formatShortDay } from '../time/format';
import { formatLocalDate } from '../time/zonedTime';
import { getFirstVisibleDate, type DiaryDay, type VisitTotals } from './diaryWeek';

/** "11–17 Jan" or "29 Mar–4 Apr", with the year if `date` is not in the year of `today`. */
export function formatWeekRange(date: LocalDate, today: LocalDate): string {
  const week = getWeekPeriod(date);
  const isCurrentYear = formatLocalDate(date, 'yyyy') === formatLocalDate(today, 'yyyy');
  return isCurrentYear ? formatPeriod(week) : formatPeriodWithYear(week);
}

/** "2 visits · 1 h 15 min", with no-break spaces so that it wraps only at the separator. */
export function formatVisitTotals({ visitCount, plannedMinutes }: VisitTotals): string {
  return [formatCount(visitCount, 'visit'), formatDuration(plannedMinutes)]
    .map(preventLineBreaks)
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
      const visibleFrom = formatShortDay(getFirstVisibleDate(day.date));
      return `${day.visitCount > 0 ? 'Later visits' : 'Visits'} appear ${visibleFrom}`;
    }
  }
}
