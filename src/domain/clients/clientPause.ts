import type { LocalDate } from '../schema/fields';
import type { Client } from './client';

export function isDatePaused(pause: Client['pause'], date: LocalDate): boolean {
  if (!pause) return false;
  return date >= pause.startDate && (pause.endDate === null || date <= pause.endDate);
}

/** Returns the client's current or future pause. */
export function getUnexpiredPause({ pause }: Client, today: LocalDate): Client['pause'] {
  return pause?.endDate && pause.endDate < today ? null : pause;
}
