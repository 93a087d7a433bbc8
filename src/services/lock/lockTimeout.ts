import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import type { Clock } from '@/src/platform/clock';

export const LOCK_TIMEOUT_MINUTES = 5;
/** Allows for the system's own small corrections to the wall clock. */
const CLOCK_TOLERANCE_MS = 5000;

/** Neither clock is enough alone: the user can set one, and the other can stop while the phone sleeps. */
export interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

export function readClocks(clock: Clock): ClockReading {
  return { wallMs: clock.getNow().getTime(), monotonicMs: performance.now() };
}

/** Returns true if the timeout passed between the readings, or the wall clock was set back. */
export function hasLockTimeoutExpired(start: ClockReading, end: ClockReading): boolean {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  const wasClockSetBack = wallElapsedMs < monotonicElapsedMs - CLOCK_TOLERANCE_MS;
  return wasClockSetBack || wallElapsedMs >= minutesToMilliseconds(LOCK_TIMEOUT_MINUTES);
}
