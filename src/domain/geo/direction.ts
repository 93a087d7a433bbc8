import { getDistanceMeters, toRadians, type Coordinates } from './coordinates';
import { formatMeters, formatMiles } from './formatDistance';

const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
] as const;
const MILES_THRESHOLD_METERS = 1000;
const METERS_PRECISION = 10;

/** "420 m", or "2.0 mi" from a kilometre. */
export function formatStraightLineDistance(meters: number): string {
  return meters < MILES_THRESHOLD_METERS ? formatMeters(meters) : formatMiles(meters);
}

/** "700 m to the north-east, in a straight line". */
export function describeDirection(from: Coordinates, to: Coordinates): string {
  const meters = Math.round(getDistanceMeters(from, to) / METERS_PRECISION) * METERS_PRECISION;
  return `${formatStraightLineDistance(meters)} to the ${getCompassPoint(from, to)}, in a straight line`;
}

/** Uses a flat-earth bearing, as the drawn map does. */
function getCompassPoint(from: Coordinates, to: Coordinates): string {
  const eastDegrees = (to.lng - from.lng) * Math.cos(toRadians(from.lat));
  const bearingTurns = Math.atan2(eastDegrees, to.lat - from.lat) / (2 * Math.PI);
  // A bearing west of north is negative, and `at` then counts from the end.
  return COMPASS_POINTS.at(Math.round(bearingTurns * COMPASS_POINTS.length)) ?? COMPASS_POINTS[0];
}
