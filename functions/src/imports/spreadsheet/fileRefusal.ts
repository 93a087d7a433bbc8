import type { HttpsError } from 'firebase-functions/https';

import { createRefusal } from '../../shared/refusal';

/** Refuses a whole file. `userMessage` names the cause and the fix. */
export function createFileRefusal(message: string, userMessage: string): HttpsError {
  return createRefusal('invalid-argument', message, { userMessage });
}
