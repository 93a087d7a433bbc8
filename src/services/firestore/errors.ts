import * as z from 'zod';

import { refusalDetailsSchema, type RefusalDetails } from '@/src/domain/schema/callable';

const firebaseErrorSchema = z.object({ code: z.string(), details: z.unknown().optional() });

/** Returns the `code` of a Firebase error, or undefined for any other value. */
export function getErrorCode(error: unknown): string | undefined {
  return firebaseErrorSchema.safeParse(error).data?.code;
}

export function isPermissionDenied(error: unknown): boolean {
  return getErrorCode(error) === 'permission-denied';
}

/** Returns the server's explanation if a callable refused the request, or else undefined. */
export function getRefusalDetails(error: unknown): RefusalDetails | undefined {
  return refusalDetailsSchema.safeParse(firebaseErrorSchema.safeParse(error).data?.details).data;
}
