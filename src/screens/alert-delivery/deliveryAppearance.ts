import type { IconName } from '@/src/design-system/Icon';
import type { Tone } from '@/src/design-system/themes';
import type { DeliveryStatus } from '@/src/domain/alerts/alertDelivery';

export const DELIVERY_APPEARANCES: Record<DeliveryStatus, { icon: IconName; tone: Tone }> = {
  sending: { icon: 'paper-plane', tone: 'info' },
  queued: { icon: 'clock', tone: 'warning' },
  failed: { icon: 'xmark', tone: 'danger' },
  no_recipient: { icon: 'triangle-exclamation', tone: 'danger' },
  sent: { icon: 'paper-plane', tone: 'info' },
  acknowledged: { icon: 'user-check', tone: 'success' },
  resolved: { icon: 'check', tone: 'success' },
};
