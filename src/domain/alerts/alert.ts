import * as z from 'zod';

import { positionSchema } from '../geo/positionFix';
import { defineCollection } from '../schema/collection';
import { defaultToNull, idSchema, instantSchema } from '../schema/fields';

export const MAX_ALERT_DESCRIPTION_LENGTH = 2000;

/** The categories that a phone may raise. */
const staffAlertCategorySchema = z.enum([
  'fall',
  'medication',
  'safeguarding',
  'health_concern',
  'sos',
  'cannot_start',
  'no_answer',
]);

const alertCategorySchema = z.enum([
  ...staffAlertCategorySchema.options,
  'visit_missed',
  'carer_overdue',
]);
export type AlertCategory = z.infer<typeof alertCategorySchema>;

export const ALERT_CATEGORY_LABELS: Record<AlertCategory, string> = {
  fall: 'Fall',
  medication: 'Medication',
  safeguarding: 'Safeguarding',
  health_concern: 'Health concern',
  sos: 'Lone-worker SOS',
  cannot_start: 'Can’t start visit',
  no_answer: 'No answer at the door',
  visit_missed: 'Missed visit',
  carer_overdue: 'Carer overdue',
};

const cannotStartReasonSchema = z.enum(['pin_wrong', 'no_gps', 'arrived_after_end']);
export type CannotStartReason = z.infer<typeof cannotStartReasonSchema>;

export const CANNOT_START_REASON_LABELS: Record<CannotStartReason, string> = {
  pin_wrong: 'The map pin is wrong',
  no_gps: 'No GPS signal',
  arrived_after_end: 'Arrived after the end time',
};

/** The fields of an alert that the raiser's phone chooses. */
export const alertContentSchema = z.object({
  visitId: idSchema.nullable(),
  clientId: idSchema.nullable(),
  category: staffAlertCategorySchema,
  description: z.string(),
  cannotStartReason: cannotStartReasonSchema.nullable(),
  position: positionSchema.nullable(),
  batteryPercent: z.int().nullable(),
});

export const alertSchema = alertContentSchema.extend({
  id: idSchema,
  category: alertCategorySchema,
  /** Null if the server raised the alert. */
  raisedBy: idSchema.nullable(),
  /** The staff member to call: the raiser, or the visit's carer if the server raised the alert. */
  carerId: idSchema.nullable(),
  status: z.enum(['open', 'acknowledged', 'resolved']),
  createdAt: instantSchema,
  /** Null until the server's copy is cached. */
  receivedAt: instantSchema.nullable(),
  ackBy: defaultToNull(idSchema),
  ackAt: defaultToNull(instantSchema),
  resolvedBy: defaultToNull(idSchema),
  resolvedAt: defaultToNull(instantSchema),
  resolutionNote: defaultToNull(z.string()),
});
export type Alert = z.infer<typeof alertSchema>;

export const ALERTS = defineCollection('alerts', alertSchema);

export const ALERT_STATUS_LABELS: Record<Alert['status'], string> = {
  open: 'Open',
  acknowledged: 'Acknowledged',
  resolved: 'Resolved',
};

export function isUnresolvedSos({ category, status }: Alert): boolean {
  return category === 'sos' && status !== 'resolved';
}
