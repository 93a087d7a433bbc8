import { toLocalDate } from '../time/zonedTime';
import type { PendingAction } from './pendingAction';

/**
 * Removes the availability entries whose dates passed while `action` was queued, because the rules
 * would reject its later entries with them. An action with only past entries is unchanged, so that
 * its rejection is reported.
 */
export function removePastAvailability(
  action: PendingAction,
  now: Date,
  timeZone: string,
): PendingAction {
  if (action.kind !== 'saveAvailability') return action;

  const today = toLocalDate(now, timeZone);
  const entries = action.payload.entries.filter((entry) => entry.date >= today);
  return entries.length > 0 ? { ...action, payload: { entries } } : action;
}
