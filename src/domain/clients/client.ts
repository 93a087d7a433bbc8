import * as z from 'zod';

import { coordinatesSchema, toRadians } from '../geo/coordinates';
import { defineCollection } from '../schema/collection';
import { defaultToNull, idSchema, localDateSchema } from '../schema/fields';
import { revisionedSchema } from '../schema/revision';
import { buildSearchTerms, normaliseText } from '../text/search';

export const DEFAULT_GEOFENCE_METERS = 150;

export const clientWarningSchema = z.object({
  kind: z.enum(['allergy', 'falls_risk', 'dnacpr', 'other']),
  /** The allergen for `allergy`, and the whole warning for `other`. */
  detail: defaultToNull(z.string()),
});
export type ClientWarning = z.infer<typeof clientWarningSchema>;

export const clientContactSchema = z.object({
  kind: z.enum(['next_of_kin', 'gp', 'other']),
  name: z.string(),
  phone: z.string(),
});
export type ClientContact = z.infer<typeof clientContactSchema>;

export const CONTACT_KIND_LABELS: Record<ClientContact['kind'], string> = {
  next_of_kin: 'Next of kin',
  gp: 'GP',
  other: 'Other',
};

export const clientSchema = revisionedSchema.extend({
  id: idSchema,
  orgId: idSchema,
  name: z.string(),
  address: z.string(),
  ...coordinatesSchema.shape,
  /** The origin of `lat` and `lng`. With `town`, a manager still has to set the pin. */
  pinPrecision: z.enum(['manual', 'postcode', 'town']),
  geofenceMeters: z.int().positive().default(DEFAULT_GEOFENCE_METERS),
  archived: z.boolean(),
  preferredName: defaultToNull(z.string()),
  dateOfBirth: defaultToNull(localDateSchema),
  phone: defaultToNull(z.string()),
  contacts: z.array(clientContactSchema).default([]),
  warnings: z.array(clientWarningSchema).default([]),
  accessNotes: defaultToNull(z.string()),
  keySafeCode: defaultToNull(z.string()),
  /** Dates on which no visits are planned, such as a hospital stay. Both are inclusive. */
  pause: defaultToNull(
    z.object({ startDate: localDateSchema, endDate: localDateSchema.nullable() }),
  ),
  /** The cosine of `lat`, for the geofence check in the rules, which have no trigonometry. */
  cosLat: z.number(),
  sortName: z.string(),
  searchTerms: z.array(z.string()),
});
export type Client = z.infer<typeof clientSchema>;

export const CLIENTS = defineCollection('clients', clientSchema);

/** Returns the stored fields that are computed from `name` and `lat`. */
export function deriveClientFields({
  name,
  lat,
}: Pick<Client, 'name' | 'lat'>): Pick<Client, 'cosLat' | 'sortName' | 'searchTerms'> {
  return {
    cosLat: Math.cos(toRadians(lat)),
    sortName: normaliseText(name),
    searchTerms: buildSearchTerms(name),
  };
}
