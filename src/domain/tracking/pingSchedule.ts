import { addMilliseconds } from 'date-fns/addMilliseconds';
import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';

import type { Position } from '../geo/positionFix';

export const PING_INTERVAL_MINUTES = 2;
const MAX_CURRENT_FIX_AGE_MINUTES = 1;

/** Returns the position of `fix` with its time in server time. `clockOffsetMs` is server minus device. */
export function toServerPosition(fix: Position, clockOffsetMs: number): Position {
  const { lat, lng, accuracyM, at } = fix;
  return { lat, lng, accuracyM, at: addMilliseconds(at, clockOffsetMs) };
}

/** Returns false for a fix from the system's cache, which can predate the shift. */
export function isCurrentFix(fixTime: Date, now: Date): boolean {
  return fixTime >= subMinutes(now, MAX_CURRENT_FIX_AGE_MINUTES);
}

/** Returns whether a fix taken at `fixTime` becomes a ping. `lastPingAt` is null before the first. */
export function isPingDue(fixTime: Date, lastPingAt: Date | null, now: Date): boolean {
  const wasClockSetBack =
    lastPingAt !== null && lastPingAt > addMinutes(now, PING_INTERVAL_MINUTES);
  if (!lastPingAt || wasClockSetBack) return isCurrentFix(fixTime, now);
  return fixTime >= addMinutes(lastPingAt, PING_INTERVAL_MINUTES);
}
