import { PENDING_STATUS_LABELS } from '../sync/describeAction';
import type { AlertDelivery, DeliveryStatus } from './alertDelivery';

export const DELIVERY_STATUS_LABELS: Record<DeliveryStatus, string> = {
  ...PENDING_STATUS_LABELS,
  failed: 'Not sent',
  no_recipient: 'No other manager to notify',
  sent: 'Sent to every manager',
  acknowledged: 'Acknowledged',
  resolved: 'Resolved',
};

const UNSEEN_TITLE = 'No one has seen this yet';

type GetStaffName = (staffId: string) => string;

interface DeliveryConditions {
  isOnline: boolean;
  needsFallback: boolean;
  getStaffName: GetStaffName;
}

/** Returns the label of `status`, with the manager's name once one has responded. */
export function formatDeliveryStatus(delivery: AlertDelivery, getStaffName: GetStaffName): string {
  const label = DELIVERY_STATUS_LABELS[delivery.status];
  const managerId = getResponderId(delivery);
  return managerId ? `${label} by ${getStaffName(managerId)}` : label;
}

/** Returns the heading of the delivery screen, and what the raiser should do next. */
export function describeDelivery(
  { alert, status }: AlertDelivery,
  { isOnline, needsFallback, getStaffName }: DeliveryConditions,
): { title: string; message: string } {
  switch (status) {
    case 'sending':
      return { title: 'Sending to your managers', message: 'This should take only a moment.' };
    case 'queued':
      return {
        title: UNSEEN_TITLE,
        message: 'There is no data connection. A call or a text may still get through.',
      };
    case 'failed':
      return {
        title: 'This alert was not sent',
        message: 'Call or text a manager now.',
      };
    case 'no_recipient':
      return {
        title: 'No one else has been told',
        message:
          'It is on record, but you are the only manager. If you need help, call someone now.',
      };
    case 'sent':
      return describeSentAlert(isOnline, needsFallback);
    case 'acknowledged':
      return {
        title: `${alert.ackBy ? getStaffName(alert.ackBy) : 'A manager'} has seen this`,
        message: 'Keep your phone close in case they call.',
      };
    case 'resolved':
      return {
        title: 'This alert is resolved',
        message: 'If you still need help, call a manager.',
      };
  }
}

function describeSentAlert(isOnline: boolean, needsFallback: boolean) {
  if (!isOnline) {
    return {
      title: 'Sent, but not confirmed',
      message: 'You are now offline, so a reply can’t reach you. Call or text to be sure.',
    };
  }
  return needsFallback
    ? {
        title: UNSEEN_TITLE,
        message: 'It was sent, but no manager has answered. Call or text now.',
      }
    : {
        title: 'Sent to your managers',
        message: 'Their answer will appear here.',
      };
}

function getResponderId({ alert, status }: AlertDelivery): string | null {
  if (status === 'acknowledged') return alert.ackBy;
  return status === 'resolved' ? alert.resolvedBy : null;
}
