import { ALERT_CATEGORY_LABELS } from '../alerts/alert';
import { formatLogValue, LOG_TYPE_LABELS } from '../logs/observationLog';
import type { ActionOfKind, ActionRequest } from './pendingAction';

/** The status of an action that the server has not confirmed. */
export const PENDING_STATUS_LABELS = {
  sending: 'Sending…',
  queued: 'Queued – will send when online',
};

export interface ActionDescription {
  title: string;
  /** The text that the carer typed, if any. */
  detail: string | null;
}

/** Describes an unsent or rejected action for carers and managers. */
export function describeAction({ kind, payload }: ActionRequest): ActionDescription {
  switch (kind) {
    case 'startVisit':
      return { title: 'Visit started', detail: null };
    case 'markTask':
      return {
        title: `${getTaskResultLabel(payload.done)}: ${payload.task.title}`,
        detail: payload.reasonNotDone,
      };
    case 'endVisit':
      return { title: 'Visit ended', detail: payload.note };
    case 'recordLog':
      return { title: getLogTitle(payload), detail: payload.text };
    case 'raiseAlert':
      return {
        title: `Alert: ${ALERT_CATEGORY_LABELS[payload.category]}`,
        detail: payload.description || null,
      };
    case 'saveAvailability':
      return { title: 'Availability saved', detail: null };
    case 'deleteAvailability':
      return { title: 'Availability deleted', detail: null };
    case 'sendMessage':
      return { title: 'Message', detail: payload.body };
    case 'markConversationRead':
      return { title: 'Messages marked as read', detail: null };
  }
}

function getTaskResultLabel(done: boolean | null): string {
  if (done === null) return 'Unmarked';
  return done ? 'Done' : 'Not done';
}

function getLogTitle({ type, value, correctsLogId }: ActionOfKind<'recordLog'>['payload']): string {
  const label = LOG_TYPE_LABELS[type];
  if (correctsLogId) return `${label} entered in error`;
  return value === null ? label : `${label} ${formatLogValue(type, value)}`;
}
