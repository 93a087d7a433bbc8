import * as z from 'zod';

import { instantSchema } from '../schema/fields';
import { coordinatesSchema } from './coordinates';

export const positionSchema = coordinatesSchema.extend({
  accuracyM: z.number().nonnegative(),
  at: instantSchema,
});
export type Position = z.infer<typeof positionSchema>;

export interface PositionFix extends Position {
  /** True if a mock location app produced the fix. */
  isMocked: boolean;
}

/** `approximate` is granted without precise location. `disabled` means location services are off. */
export type LocationPermission = 'undetermined' | 'granted' | 'approximate' | 'denied' | 'disabled';
