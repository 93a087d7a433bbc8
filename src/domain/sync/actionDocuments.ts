import type { Alert } from '../alerts/alert';
import { LOG_UNITS, type ObservationLog } from '../logs/observationLog';
import type { Message } from '../messages/message';
import type { TaskResult, Visit } from '../visits/visit';
import type { ActionOfKind } from './pendingAction';

// The fields that each action writes. Screens show them at once, and the server stores the same.

export function toStartFields(action: ActionOfKind<'startVisit'>) {
  const { position, previousVisitId } = action.payload;
  return {
    status: 'in_progress',
    startActionId: action.id,
    previousVisitId,
    arrivedAt: action.createdAt,
    arrivalClockOffsetMs: action.clockOffsetMs,
    arriveLat: position.lat,
    arriveLng: position.lng,
    arriveAccuracyM: position.accuracyM,
  } satisfies Partial<Visit>;
}

export function toTaskResult({ payload, createdAt }: ActionOfKind<'markTask'>): TaskResult {
  const { done, reasonNotDone } = payload;
  return { done, reasonNotDone, markedAt: createdAt, receivedAt: null };
}

export function toEndFields({ payload, clockOffsetMs }: ActionOfKind<'endVisit'>) {
  return {
    status: 'completed',
    departedAt: payload.departedAt,
    departureClockOffsetMs: clockOffsetMs,
    note: payload.note,
  } satisfies Partial<Visit>;
}

export function toObservationLog(action: ActionOfKind<'recordLog'>): ObservationLog {
  return {
    ...action.payload,
    id: action.id,
    unit: LOG_UNITS[action.payload.type],
    authorId: action.staffId,
    recordedAt: action.createdAt,
    receivedAt: null,
  };
}

export function toAlert(action: ActionOfKind<'raiseAlert'>): Alert {
  return {
    ...action.payload,
    id: action.id,
    raisedBy: action.staffId,
    carerId: action.staffId,
    status: 'open',
    createdAt: action.createdAt,
    receivedAt: null,
    ackBy: null,
    ackAt: null,
    resolvedBy: null,
    resolvedAt: null,
    resolutionNote: null,
  };
}

export function toMessage(action: ActionOfKind<'sendMessage'>): Message {
  return {
    ...action.payload,
    id: action.id,
    senderId: action.staffId,
    sentAt: action.createdAt,
    receivedAt: null,
    readBy: [],
  };
}
