import { formatRelativeDay } from './format';
import { toLocalDate, toLocalTime } from './zonedTime';

/** "09:41" on the day of `now`, and otherwise "Yesterday" or "Sun 10 Jan". */
export function formatTimeOrDay(instant: Date, now: Date, timeZone: string): string {
  const date = toLocalDate(instant, timeZone);
  const today = toLocalDate(now, timeZone);
  return date === today ? toLocalTime(instant, timeZone) : formatRelativeDay(date, today);
}
