import type * as z from 'zod';

import { METERS_PER_MILE } from '../geo/travel';
import { defineCallable, emptyOutputSchema } from '../schema/callable';
import { createIntegerSchema } from '../schema/integer';
import { revisionSchema } from '../schema/revision';
import { organisationDetailsSchema } from './organisation';

const MIN_SPEED_MPH = 5;
const MAX_SPEED_MPH = 60;
const SPEED_MESSAGE = `Enter a whole number from ${MIN_SPEED_MPH} to ${MAX_SPEED_MPH} mph`;

export const TIME_ZONE_LOCKED_MESSAGE =
  'The time zone is fixed once you have visits, so that their times and pay never move.';

// Both conversions round, so a form that is saved unchanged stores the same speed again.
export function toMph(speedKmh: number): number {
  return Math.round((speedKmh * 1000) / METERS_PER_MILE);
}

function toKmh(speedMph: number): number {
  return Math.round((speedMph * METERS_PER_MILE) / 1000);
}

const settingsSchema = organisationDetailsSchema.extend({
  drivingSpeedKmh: createIntegerSchema(toKmh(MIN_SPEED_MPH), toKmh(MAX_SPEED_MPH), SPEED_MESSAGE),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Managers type the speed in miles per hour. */
export const settingsFormSchema = organisationDetailsSchema
  .extend({ drivingSpeedMph: createIntegerSchema(MIN_SPEED_MPH, MAX_SPEED_MPH, SPEED_MESSAGE) })
  .transform(({ drivingSpeedMph, ...details }): Settings => ({
    ...details,
    drivingSpeedKmh: toKmh(drivingSpeedMph),
  }));

export const SAVE_SETTINGS = defineCallable({
  name: 'saveSettings',
  inputSchema: settingsSchema.extend({ revision: revisionSchema }),
  outputSchema: emptyOutputSchema,
});
