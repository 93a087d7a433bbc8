import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

import { hasEditConflict, type Revisioned } from '@/src/domain/schema/revision';
import type { RefusalDetails } from '@/src/domain/schema/callable';

/** `message` is for developers and logs, and holds ids only. The app shows `details.userMessage`. */
export function createRefusal(
  code: FunctionsErrorCode,
  message: string,
  details: RefusalDetails,
): HttpsError {
  return new HttpsError(code, message, details);
}

/** Throws `aborted` if `stored` was edited after the form was loaded at `formRevision`. */
export function assertNoEditConflict(
  stored: Revisioned | undefined,
  formRevision: number,
  managerId: string,
  nextStep = 'Open it again to see their changes.',
): void {
  if (stored && hasEditConflict(stored, formRevision, managerId)) {
    throw createRefusal('aborted', `Expected revision ${formRevision}, found ${stored.revision}`, {
      userMessage: `Someone else changed this while you were editing, so nothing was saved. ${nextStep}`,
    });
  }
}
