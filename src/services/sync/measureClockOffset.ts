import { withTimeout } from 'es-toolkit/promise/withTimeout';

import { GET_SERVER_TIME } from '@/src/domain/sync/clockOffset';
import type { CoreServices } from '@/src/platform/services';

import { callFunction } from '../firestore/callFunction';

/** A longer round trip means that the app was suspended or the clock changed during the request. */
const MAX_ROUND_TRIP_MS = 30_000;

/** Returns server time minus device time, or null if it cannot be measured now. */
export async function measureClockOffsetMs({
  functions,
  clock,
}: Pick<CoreServices, 'functions' | 'clock'>): Promise<number | null> {
  const sentAtMs = clock.getNow().getTime();
  const response = await withTimeout(
    () => callFunction(functions, GET_SERVER_TIME, {}),
    MAX_ROUND_TRIP_MS,
  ).catch(() => null);
  const receivedAtMs = clock.getNow().getTime();

  if (!response || Math.abs(receivedAtMs - sentAtMs) > MAX_ROUND_TRIP_MS) return null;
  // A cold start delays the request but not the response, so the time of receipt is the closer one.
  return response.serverTime.getTime() - receivedAtMs;
}
