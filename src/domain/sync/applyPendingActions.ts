import { omit } from 'es-toolkit/object/omit';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { Visit } from '../visits/visit';
import { hasStarted } from '../visits/visitStatus';
import {
  toAlert,
  toEndFields,
  toMessage,
  toObservationLog,
  toStartFields,
  toTaskResult,
} from './actionDocuments';
import type { PendingAction, VisitAction } from './pendingAction';
import type { Records, TableName } from './records';

const AFFECTED_TABLES: Record<PendingAction['kind'], TableName> = {
  startVisit: 'visits',
  markTask: 'visits',
  endVisit: 'visits',
  recordLog: 'observationLogs',
  raiseAlert: 'alerts',
  saveAvailability: 'availability',
  deleteAvailability: 'availability',
  sendMessage: 'messages',
  markConversationRead: 'conversations',
};

/**
 * Returns `records` as they will be once the server accepts `actions`. An action that `records`
 * already reflects, or that the visit's state no longer allows, changes nothing.
 */
export function applyPendingActions(records: Records, actions: readonly PendingAction[]): Records {
  if (actions.length === 0) return records;

  // Only the affected tables are copied, and each only once, however long the queue is.
  const result = { ...records };
  for (const tableName of new Set(actions.map(({ kind }) => AFFECTED_TABLES[kind]))) {
    Object.assign(result, { [tableName]: { ...records[tableName] } });
  }
  for (const action of actions) applyActionInPlace(result, action);
  return result;
}

function applyActionInPlace(records: Records, action: PendingAction): void {
  switch (action.kind) {
    case 'startVisit':
    case 'markTask':
    case 'endVisit': {
      const visit = records.visits[action.payload.visitId];
      const changes = visit && getVisitChanges(visit, action);
      if (changes) {
        records.visits[visit.id] = { ...visit, ...changes, revision: visit.revision + 1 };
      }
      return;
    }
    case 'recordLog':
      records.observationLogs[action.id] ??= toObservationLog(action);
      return;
    case 'raiseAlert':
      records.alerts[action.id] ??= toAlert(action);
      return;
    case 'saveAvailability':
      for (const entry of action.payload.entries) records.availability[entry.id] = entry;
      return;
    case 'deleteAvailability':
      records.availability = omit(records.availability, [action.payload.availabilityId]);
      return;
    case 'sendMessage':
      records.messages[action.id] ??= toMessage(action);
      return;
    case 'markConversationRead': {
      const conversation = records.conversations[action.payload.conversationId];
      if (conversation && conversation.lastMessageAt <= action.payload.readUpTo) {
        const unreadCounts = { ...conversation.unreadCounts, [action.staffId]: 0 };
        records.conversations[conversation.id] = { ...conversation, unreadCounts };
      }
      return;
    }
  }
}

function getVisitChanges(visit: Visit, action: VisitAction): Partial<Visit> | null {
  if (action.kind === 'startVisit') {
    return visit.status === 'cancelled' || hasStarted(visit.status) ? null : toStartFields(action);
  }
  if (visit.status !== 'in_progress' || visit.startActionId !== action.payload.startActionId) {
    return null;
  }
  if (action.kind === 'endVisit') return toEndFields(action);

  const taskId = action.payload.task.id;
  const result = toTaskResult(action);
  const isReflected = isEqual({ ...visit.taskResults[taskId], receivedAt: null }, result);
  return isReflected ? null : { taskResults: { ...visit.taskResults, [taskId]: result } };
}
