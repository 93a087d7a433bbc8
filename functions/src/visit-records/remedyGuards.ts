import type { Visit } from '@/src/domain/visits/visit';

import { createRefusal } from '../shared/refusal';

/** Throws `failed-precondition` unless `restriction`, which is shown to the user, is null. */
export function assertNoRestriction(visit: Visit, restriction: string | null): void {
  if (restriction === null) return;
  throw createRefusal(
    'failed-precondition',
    `The request does not apply to visit ${visit.id} with status ${visit.status}`,
    { userMessage: restriction },
  );
}

/** Throws `invalid-argument` unless `error`, which is shown to the user, is null. */
export function assertNoFieldError(field: string, error: string | null): void {
  if (error === null) return;
  throw createRefusal('invalid-argument', `Input field "${field}" is out of range`, {
    userMessage: error,
    field,
  });
}
