import type { Functions } from 'firebase/functions';

import { CONTINUE_PAY_EXPORT } from '@/src/domain/pay/payCallables';
import type { ExportKey, ExportProgress } from '@/src/domain/pay/payExport';

import { callFunction } from '../firestore/callFunction';

/** Has the server write the remaining chunks. It is safe to repeat, and to run on several phones. */
export async function finishExport(
  functions: Functions,
  { kind, id }: ExportKey,
): Promise<ExportProgress> {
  let progress: ExportProgress;
  do {
    progress = await callFunction(functions, CONTINUE_PAY_EXPORT, { kind, id });
  } while (!progress.isComplete);
  return progress;
}
