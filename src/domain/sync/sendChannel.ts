import type { Alert } from '../alerts/alert';
import type { PendingAction } from './pendingAction';

/** Most urgent first. Each has its own request in flight, so a stalled one delays no other. */
export const SEND_CHANNELS = ['sos', 'alert', 'routine'] as const;
export type SendChannel = (typeof SEND_CHANNELS)[number];

export function getAlertChannel({ category }: Pick<Alert, 'category'>): SendChannel {
  return category === 'sos' ? 'sos' : 'alert';
}

export function getSendChannel(action: PendingAction): SendChannel {
  return action.kind === 'raiseAlert' ? getAlertChannel(action.payload) : 'routine';
}
