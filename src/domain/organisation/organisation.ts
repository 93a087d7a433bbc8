import { IANAZone } from 'luxon';
import * as z from 'zod';

import { createRequiredTextSchema, idSchema } from '../schema/fields';
import { phoneNumberSchema } from '../schema/phoneNumber';
import { revisionedSchema } from '../schema/revision';

export const ORGANISATIONS_PATH = 'orgs';
export const DEFAULT_DRIVING_SPEED_KMH = 35;

export const organisationSchema = revisionedSchema.extend({
  id: idSchema,
  name: z.string(),
  timeZone: z.string(),
  onCallPhone: z.string(),
  drivingSpeedKmh: z.number().positive(),
});
export type Organisation = z.infer<typeof organisationSchema>;

function isTimeZone(timeZone: string): boolean {
  // Intl also accepts abbreviations, and reads BST as Bangladesh Standard Time.
  return timeZone.includes('/') && IANAZone.isValidZone(timeZone);
}

export const organisationDetailsSchema = z.object({
  name: createRequiredTextSchema(80, 'Enter the name of your agency'),
  timeZone: z.string().trim().refine(isTimeZone, 'Enter a time zone, such as Europe/London'),
  onCallPhone: phoneNumberSchema,
});
