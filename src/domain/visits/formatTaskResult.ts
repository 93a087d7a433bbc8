import { toLocalTime } from '../time/zonedTime';
import type { TaskResult } from './visit';

/** Returns "Done 10:14" or "Not done · Client declined", or null for an unmarked task. */
export function formatTaskResult(result: TaskResult | undefined, timeZone: string): string | null {
  if (result?.done === true) return `Done ${toLocalTime(result.markedAt, timeZone)}`;
  if (result?.done === false) return `Not done · ${result.reasonNotDone ?? ''}`;
  return null;
}
