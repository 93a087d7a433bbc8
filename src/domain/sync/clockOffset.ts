import * as z from 'zod';

import { defineCallable } from '../schema/callable';
import { instantSchema } from '../schema/fields';

const MAX_CLOCK_OFFSET_MS = 5 * 60_000;

export const GET_SERVER_TIME = defineCallable({
  name: 'getServerTime',
  inputSchema: z.object({}),
  outputSchema: z.object({ serverTime: instantSchema }),
});

/** `clockOffsetMs` is server time minus device time. */
export function isClockWrong(clockOffsetMs: number): boolean {
  return Math.abs(clockOffsetMs) > MAX_CLOCK_OFFSET_MS;
}
