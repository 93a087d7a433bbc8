import type { LogType, ObservationLog } from './observationLog';

/**
 * The phone caches the newest `maxCount` logs of each feed for a client. Separate feeds keep
 * frequent drinks from displacing other logs, and keep six months of weekly weights.
 */
export const LOG_FEEDS: readonly { types: LogType[]; maxCount: number }[] = [
  { types: ['weight'], maxCount: 30 },
  { types: ['fluid'], maxCount: 40 },
  { types: ['pain', 'temperature', 'note'], maxCount: 40 },
];

/** Returns whether the server may hold logs of `type` older than one client's `cachedLogs`. */
export function isCacheTruncated(cachedLogs: readonly ObservationLog[], type: LogType): boolean {
  return LOG_FEEDS.some(
    ({ types, maxCount }) =>
      types.includes(type) &&
      cachedLogs.filter((log) => types.includes(log.type)).length >= maxCount,
  );
}
