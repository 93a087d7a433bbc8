import * as z from 'zod';

import { defineSubcollection } from '../schema/collection';
import { idSchema, instantSchema } from '../schema/fields';
import { STAFF } from '../staff/staff';
import { rotaChangeSchema } from '../visits/rotaChange';

/** `title` and `body` appear on a locked phone, so they hold no client name or health detail. */
export const notificationSchema = z.object({
  /** Composed from other ids, so it can exceed the length that `idSchema` allows. */
  id: z.string(),
  orgId: idSchema,
  kind: z.enum([
    'sos',
    'alert',
    'alert_update',
    'message',
    'rota_change',
    'availability_conflict',
    'action_rejected',
  ]),
  title: z.string(),
  body: z.string(),
  /** The route that a tap opens. */
  route: z.string(),
  rotaChanges: z.array(rotaChangeSchema).default([]),
  createdAt: instantSchema,
});
export type StaffNotification = z.infer<typeof notificationSchema>;

export const NOTIFICATIONS = defineSubcollection(STAFF, 'notifications', notificationSchema);
