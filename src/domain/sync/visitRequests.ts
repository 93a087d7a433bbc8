import { addSeconds } from 'date-fns/addSeconds';
import { max } from 'date-fns/max';

import type { Position } from '../geo/positionFix';
import { findPreviousVisit } from '../visits/previousVisit';
import type { Task, TaskResult, Visit } from '../visits/visit';
import type { ActionRequest } from './pendingAction';

export function createStartRequest(
  visit: Visit,
  { position, carerVisits, now }: { position: Position; carerVisits: readonly Visit[]; now: Date },
): ActionRequest {
  const previousVisitId = findPreviousVisit(carerVisits, visit, now)?.id ?? null;
  return { kind: 'startVisit', payload: { visitId: visit.id, position, previousVisitId } };
}

export type TaskMark = Pick<TaskResult, 'done' | 'reasonNotDone'>;

export function createTaskRequest(visit: Visit, task: Task, mark: TaskMark): ActionRequest {
  const { startActionId } = getStart(visit);
  return {
    kind: 'markTask',
    payload: { visitId: visit.id, startActionId, task, ...mark },
  };
}

export function createEndRequest(visit: Visit, note: string | null, now: Date): ActionRequest {
  const { startActionId, arrivedAt } = getStart(visit);
  // departedAt must follow arrivedAt even if the device clock was set back during the visit.
  const departedAt = max([now, addSeconds(arrivedAt, 1)]);
  return { kind: 'endVisit', payload: { visitId: visit.id, startActionId, departedAt, note } };
}

function getStart({ id, startActionId, arrivedAt }: Visit) {
  if (!startActionId || !arrivedAt) {
    throw new Error(`Visit ${id} must have startActionId and arrivedAt`);
  }
  return { startActionId, arrivedAt };
}
