import type { IconName } from '@/src/design-system/Icon';
import type { Tone } from '@/src/design-system/themes';
import type { AlertCategory } from '@/src/domain/alerts/alert';

export const ALERT_APPEARANCES: Record<AlertCategory, { icon: IconName; tone: Tone }> = {
  fall: { icon: 'person-falling', tone: 'danger' },
  medication: { icon: 'pills', tone: 'purple' },
  safeguarding: { icon: 'shield-halved', tone: 'warning' },
  health_concern: { icon: 'heart-pulse', tone: 'teal' },
  sos: { icon: 'triangle-exclamation', tone: 'danger' },
  cannot_start: { icon: 'location-crosshairs', tone: 'warning' },
  no_answer: { icon: 'door-closed', tone: 'warning' },
  visit_missed: { icon: 'calendar-xmark', tone: 'danger' },
  carer_overdue: { icon: 'hourglass-end', tone: 'warning' },
};
