import { doc, increment, serverTimestamp, type Transaction } from 'firebase/firestore';

import { ALERTS } from '@/src/domain/alerts/alert';
import { AVAILABILITY } from '@/src/domain/availability/availability';
import { OBSERVATION_LOGS } from '@/src/domain/logs/observationLog';
import { MESSAGES, READ_RECEIPTS } from '@/src/domain/messages/message';
import {
  toAlert,
  toEndFields,
  toMessage,
  toObservationLog,
  toStartFields,
  toTaskResult,
} from '@/src/domain/sync/actionDocuments';
import { ACTION_RECEIPTS } from '@/src/domain/sync/actionReceipt';
import {
  getActionVisitId,
  type PendingAction,
  type VisitAction,
} from '@/src/domain/sync/pendingAction';
import type { RejectionReason } from '@/src/domain/sync/rejection';
import { VISITS } from '@/src/domain/visits/visit';

import type { Database } from '../firestore/database';

/** Adds the documents of `action` to `transaction`. */
export function writeActionDocuments(
  transaction: Transaction,
  database: Database,
  action: PendingAction,
): void {
  const receivedAt = serverTimestamp();

  switch (action.kind) {
    case 'startVisit':
    case 'markTask':
    case 'endVisit':
      transaction.update(database.getDocument(VISITS, action.payload.visitId), {
        ...getVisitUpdate(action),
        revision: increment(1),
      });
      return;
    case 'recordLog': {
      const logs = database.getSubcollection(OBSERVATION_LOGS, action.payload.clientId);
      transaction.set(doc(logs, action.id), { ...toObservationLog(action), receivedAt });
      return;
    }
    case 'raiseAlert':
      transaction.set(database.getDocument(ALERTS, action.id), { ...toAlert(action), receivedAt });
      return;
    case 'saveAvailability':
      for (const entry of action.payload.entries) {
        transaction.set(database.getDocument(AVAILABILITY, entry.id), entry);
      }
      return;
    case 'deleteAvailability':
      transaction.delete(database.getDocument(AVAILABILITY, action.payload.availabilityId));
      return;
    case 'sendMessage': {
      const messages = database.getSubcollection(MESSAGES, action.payload.conversationId);
      transaction.set(doc(messages, action.id), { ...toMessage(action), receivedAt });
      return;
    }
    case 'markConversationRead': {
      const { conversationId, readUpTo } = action.payload;
      const readReceipts = database.getSubcollection(READ_RECEIPTS, conversationId);
      transaction.set(doc(readReceipts, action.staffId), { id: action.staffId, readUpTo });
      return;
    }
  }
}

/** Adds the receipt of `action` to `transaction`. The rules deny it if the receipt exists. */
export function writeActionReceipt(
  transaction: Transaction,
  database: Database,
  action: PendingAction,
  rejectionReason: RejectionReason | null,
): void {
  const { id, staffId, kind, sequence, createdAt, clockOffsetMs, payload } = action;
  transaction.set(database.getDocument(ACTION_RECEIPTS, id), {
    id,
    staffId,
    kind,
    sequence,
    createdAt,
    clockOffsetMs,
    visitId: getActionVisitId(action),
    receivedAt: serverTimestamp(),
    outcome: rejectionReason ? 'rejected' : 'accepted',
    rejectionReason,
    // Managers read receipts, so a rejected message stays only on its sender's phone.
    payloadJson: rejectionReason && kind !== 'sendMessage' ? JSON.stringify(payload) : null,
  });
}

function getVisitUpdate(action: VisitAction): Record<string, unknown> {
  switch (action.kind) {
    case 'startVisit':
      return { ...toStartFields(action), arrivalReceivedAt: serverTimestamp() };
    case 'markTask': {
      const { startActionId, task } = action.payload;
      return {
        startActionId,
        lastMarkedTask: task,
        [`taskResults.${task.id}`]: { ...toTaskResult(action), receivedAt: serverTimestamp() },
      };
    }
    case 'endVisit':
      return {
        ...toEndFields(action),
        startActionId: action.payload.startActionId,
        departureReceivedAt: serverTimestamp(),
      };
  }
}
