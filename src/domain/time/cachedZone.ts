import { memoize } from 'es-toolkit/function/memoize';
import { IANAZone } from 'luxon';

/** Every time zone changes its clocks at a multiple of 15 minutes in UTC. */
const OFFSET_INTERVAL_MS = 15 * 60_000;

/** Luxon calls Intl, which is slow on Hermes, for every offset: 12 times for one day's range. */
class CachedZone extends IANAZone {
  private readonly offsetsByInterval = new Map<number, number>();

  override offset(timeMs: number): number {
    const intervalIndex = Math.floor(timeMs / OFFSET_INTERVAL_MS);
    const offsetMinutes = this.offsetsByInterval.get(intervalIndex) ?? super.offset(timeMs);
    this.offsetsByInterval.set(intervalIndex, offsetMinutes);
    return offsetMinutes;
  }
}

/** Returns the Luxon zone named `timeZone`. It looks up each of its offsets once. */
export const getCachedZone = memoize((timeZone: string): IANAZone => new CachedZone(timeZone));
