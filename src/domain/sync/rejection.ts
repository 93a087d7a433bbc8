import * as z from 'zod';

import { isOnVisitDay, type Visit } from '../visits/visit';
import { VISIT_CANCELLED_MESSAGE } from '../visits/visitStatus';
import { pendingActionSchema, type VisitAction } from './pendingAction';

export const rejectionReasonSchema = z.enum([
  'visit_cancelled',
  'visit_reassigned',
  'visit_moved',
  'visit_started_elsewhere',
  'visit_completed',
  'visit_not_started',
  'outside_geofence',
  'task_changed',
  'not_allowed',
]);
export type RejectionReason = z.infer<typeof rejectionReasonSchema>;

export const REJECTION_MESSAGES: Record<RejectionReason, string> = {
  visit_cancelled: VISIT_CANCELLED_MESSAGE,
  visit_reassigned: 'This visit was taken off the rota or given to another carer',
  visit_moved: 'This visit is planned for a different time',
  visit_started_elsewhere: 'This visit was started on another phone',
  visit_completed: 'This visit had already been completed',
  visit_not_started: 'The start of this visit was not accepted',
  outside_geofence: 'The client’s map pin was moved',
  task_changed: 'This task was changed or removed',
  not_allowed: 'Homeround couldn’t accept this',
};

export const rejectedActionSchema = z.object({
  action: pendingActionSchema,
  reason: rejectionReasonSchema,
});
export type RejectedAction = z.infer<typeof rejectedActionSchema>;

/** Explains why the rules denied `action`. `visit` is undefined if the carer can no longer read it. */
export function getVisitRejectionReason(
  action: VisitAction,
  visit: Visit | undefined,
): RejectionReason {
  if (visit?.carerId !== action.staffId) return 'visit_reassigned';
  if (visit.status === 'cancelled') return 'visit_cancelled';

  const startActionId = action.kind === 'startVisit' ? action.id : action.payload.startActionId;
  if (visit.startActionId && visit.startActionId !== startActionId) {
    return 'visit_started_elsewhere';
  }
  if (visit.status === 'completed') return 'visit_completed';

  if (action.kind === 'startVisit') {
    const isInTime =
      isOnVisitDay(visit, action.createdAt) && action.createdAt <= visit.scheduledEnd;
    return isInTime ? 'outside_geofence' : 'visit_moved';
  }
  if (visit.status !== 'in_progress') return 'visit_not_started';
  return action.kind === 'markTask' ? 'task_changed' : 'not_allowed';
}
