import * as z from 'zod';

import { defineCollection } from '../schema/collection';
import { defaultToNull, idSchema, instantSchema } from '../schema/fields';

export const auditCategorySchema = z.enum([
  'clients',
  'staff',
  'visits',
  'alerts',
  'pay',
  'privacy',
  'settings',
]);
export type AuditCategory = z.infer<typeof auditCategorySchema>;

/** Refers to people by id only, so the audit log holds no personal data after an erasure. */
const auditEventSchema = z.object({
  id: idSchema,
  actorId: idSchema,
  category: auditCategorySchema,
  /** Shown to managers, for example "Cancelled a visit". It contains no name or typed text. */
  summary: z.string(),
  clientId: defaultToNull(idSchema),
  staffId: defaultToNull(idSchema),
  visitId: defaultToNull(idSchema),
  createdAt: instantSchema,
});
export type AuditEvent = z.infer<typeof auditEventSchema>;

export const AUDIT_EVENTS = defineCollection('auditEvents', auditEventSchema);
