import type * as z from 'zod';

import { METERS_PER_MILE } from '../geo/travel';
import { defineCallable, emptyOutputSchema } from '../schema/callable';
import { createIntegerSchema } from '../schema/integer';
import type { FieldGroup } from '../schema/mergeEdits';
import { revisionSchema } from '../schema/revision';
import { organisationDetailsSchema } from './organisation';

const MIN_SPEED_MPH = 5;
const MAX_SPEED_MPH = 60;
const SPEED_MESSAGE = `Enter a whole number from ${MIN_SPEED_MPH} to ${MAX_SPEED_MPH} mph`;

export const TIME_ZONE_LOCKED_MESSAGE =
  'The time zone is fixed once you have visits, so that their times and pay never move.';

/** The time zones that a manager can choose. An operator can create an organisation in any other. */
export const TIME_ZONE_LABELS: Record<string, string> = {
  'Europe/London': 'United Kingdom',
  'Europe/Dublin': 'Ireland',
  'Europe/Gibraltar': 'Gibraltar',
};

export function formatTimeZone(timeZone: string): string {
  return TIME_ZONE_LABELS[timeZone] ?? timeZone.replaceAll('_', ' ');
}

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

export const SETTINGS_FIELD_GROUPS: FieldGroup<Settings>[] = [
  { label: 'Agency name', keys: ['name'], formatValue: ({ name }) => name },
  { label: 'On-call phone', keys: ['onCallPhone'], formatValue: ({ onCallPhone }) => onCallPhone },
  {
    label: 'Average driving speed',
    keys: ['drivingSpeedKmh'],
    formatValue: ({ drivingSpeedKmh }) => `${toMph(drivingSpeedKmh)} mph`,
  },
  {
    label: 'Time zone',
    keys: ['timeZone'],
    formatValue: ({ timeZone }) => formatTimeZone(timeZone),
  },
];
