import { GrpcStatus } from 'firebase-admin/firestore';
import * as z from 'zod';

interface RedactedError {
  name: string;
  code?: string;
  detail?: string;
  stackFrames?: string[];
}

/**
 * Returns the parts of `error` that are safe to log. The message is omitted, because a library's
 * message can quote the value that it failed on, as that of `JSON.parse` does.
 */
export function redactError(error: unknown): RedactedError {
  if (!(error instanceof Error)) return { name: typeof error };

  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    name: error.name,
    code: 'code' in error ? String(error.code) : undefined,
    detail: getSafeDetail(error),
    stackFrames: stackLines.map((line) => line.trim()).filter((line) => line.startsWith('at ')),
  };
}

function getSafeDetail(error: Error): string | undefined {
  if (error instanceof z.ZodError) {
    return error.issues.map(({ code, path }) => `${code} at ${path.join('.')}`).join(', ');
  }
  // Firestore reports a missing index with this code, and the message names the index.
  if ('code' in error && error.code === GrpcStatus.FAILED_PRECONDITION) return error.message;
  return undefined;
}
