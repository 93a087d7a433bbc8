import type { PositionFix } from '@/src/domain/geo/positionFix';
import type { LocationProvider } from '@/src/platform/location';

/** Resolves to the first fix that passes `isUsable`, or to null after `timeoutMs`. */
export function waitForFix(
  location: LocationProvider,
  isUsable: (fix: PositionFix) => boolean,
  timeoutMs: number,
): Promise<PositionFix | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => stopWatching(null), timeoutMs);
    const unsubscribe = location.watchPosition((fix) => {
      if (isUsable(fix)) stopWatching(fix);
    });

    function stopWatching(fix: PositionFix | null): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(fix);
    }
  });
}
