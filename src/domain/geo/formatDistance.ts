import { formatNumber } from '../text/format';
import { formatDuration } from '../time/format';
import { METERS_PER_MILE, type TravelEstimate } from './travel';

/** Formats a travel distance: "1.4 mi", or "1,480 mi" from 100 miles. */
export function formatMiles(meters: number): string {
  const miles = meters / METERS_PER_MILE;
  return `${miles < 100 ? miles.toFixed(1) : formatNumber(Math.round(miles))} mi`;
}

/** Formats a geofence distance: "420 m". */
export function formatMeters(meters: number): string {
  return `${formatNumber(Math.round(meters))} m`;
}

/** Formats a travel time, rounded to at least one minute: "7 min". */
export function formatTravelTime(seconds: number): string {
  return formatDuration(Math.max(1, Math.round(seconds / 60)));
}

/** Formats an estimate: "7 min · 1.4 mi". */
export function formatTravel({ meters, seconds }: TravelEstimate): string {
  return meters === 0 ? 'Same address' : `${formatTravelTime(seconds)} · ${formatMiles(meters)}`;
}
