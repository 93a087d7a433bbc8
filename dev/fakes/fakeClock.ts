import type { Clock } from '@/src/platform/clock';

export interface FakeClock extends Clock {
  getOffsetMs(): number;
  setOffsetMs(offsetMs: number): void;
  /** Sets the current time to `now`. The clock continues to run. */
  setNow(now: Date): void;
  /** Stops the clock at `now`. */
  freezeAt(now: Date): void;
}

/** Returns a clock that reports real time plus an offset. */
export function createFakeClock(): FakeClock {
  let currentOffsetMs = 0;
  let frozenTime: Date | null = null;

  return {
    getNow: () => new Date(frozenTime ?? Date.now() + currentOffsetMs),
    getOffsetMs: () => currentOffsetMs,
    setOffsetMs(offsetMs) {
      currentOffsetMs = offsetMs;
    },
    freezeAt(now) {
      frozenTime = now;
    },
    setNow(now) {
      currentOffsetMs = now.getTime() - Date.now();
    },
  };
}
