import * as z from 'zod';

import type { TravelSettings } from '../geo/travel';
import { organisationSchema } from '../organisation/organisation';
import { defineCallable } from '../schema/callable';
import { staffSchema } from './staff';

/** A staff member and their organisation. */
export const profileSchema = z.object({ staff: staffSchema, organisation: organisationSchema });
export type Profile = z.infer<typeof profileSchema>;

/** Returns the caller's profile, or null if they are unknown or inactive. */
export const CLAIM_INVITATION = defineCallable({
  name: 'claimInvitation',
  inputSchema: z.object({}),
  outputSchema: profileSchema.nullable(),
});

export function getTravelSettings({ staff, organisation }: Profile): TravelSettings {
  return { travelMode: staff.travelMode, drivingSpeedKmh: organisation.drivingSpeedKmh };
}
