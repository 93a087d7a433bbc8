import type { IconName } from '@/src/design-system/Icon';
import type { Tone } from '@/src/design-system/themes';
import type { AuditCategory } from '@/src/domain/audit/auditEvent';

interface AuditAppearance {
  label: string;
  icon: IconName;
  tone: Tone;
}

export const AUDIT_APPEARANCES: Record<AuditCategory, AuditAppearance> = {
  clients: { label: 'Clients', icon: 'house-user', tone: 'purple' },
  staff: { label: 'Staff', icon: 'user-nurse', tone: 'teal' },
  visits: { label: 'Visits', icon: 'calendar-days', tone: 'info' },
  alerts: { label: 'Alerts', icon: 'bell', tone: 'danger' },
  pay: { label: 'Pay', icon: 'sterling-sign', tone: 'success' },
  privacy: { label: 'Privacy', icon: 'shield-halved', tone: 'warning' },
  settings: { label: 'Settings', icon: 'gear', tone: 'neutral' },
};
