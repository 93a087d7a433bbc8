import type { Coordinates } from '@/src/domain/geo/coordinates';

/** About 1 m. */
const EXACT_DECIMAL_COUNT = 5;
/** About 100 m. */
const ROUNDED_DECIMAL_COUNT = 3;

/** Formats a staff member's position. With a `visitId` it is a client's home, so it is rounded. */
export function formatPosition({ lat, lng }: Coordinates, visitId: string | null): string {
  const decimalCount = visitId === null ? EXACT_DECIMAL_COUNT : ROUNDED_DECIMAL_COUNT;
  return `${lat.toFixed(decimalCount)}, ${lng.toFixed(decimalCount)}`;
}
