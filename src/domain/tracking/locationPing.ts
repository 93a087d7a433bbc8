import * as z from 'zod';

import { positionSchema } from '../geo/positionFix';
import { defineCollection } from '../schema/collection';
import { idSchema, instantSchema } from '../schema/fields';

export const locationPingSchema = positionSchema.extend({
  id: idSchema,
  staffId: idSchema,
  visitId: idSchema.nullable(),
  receivedAt: instantSchema,
});
export type LocationPing = z.infer<typeof locationPingSchema>;

export const LOCATION_PINGS = defineCollection('locationPings', locationPingSchema);

/** A staff member's newest ping. `id` is their staff id. It is not shown after `shiftEndsAt`. */
export const latestPositionSchema = locationPingSchema.extend({
  batteryPercent: z.int().nullable(),
  shiftEndsAt: instantSchema,
});
export type LatestPosition = z.infer<typeof latestPositionSchema>;

export const LATEST_POSITIONS = defineCollection('latestPositions', latestPositionSchema);
