import * as z from 'zod';

import { MAX_ADDRESS_LENGTH } from '../geo/geocoding';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  defaultToNull,
  idSchema,
  localDateSchema,
} from '../schema/fields';
import { createIntegerSchema } from '../schema/integer';
import { optionalPhoneNumberSchema, phoneNumberSchema } from '../schema/phoneNumber';
import { getNextRevision } from '../schema/revision';
import {
  clientContactSchema,
  clientSchema,
  clientWarningSchema,
  DEFAULT_GEOFENCE_METERS,
  deriveClientFields,
  type Client,
} from './client';
import { normalisePostcode } from './formatClient';

export const MAX_CONTACT_COUNT = 10;
export const MAX_WARNING_COUNT = 20;

const GEOFENCE_MESSAGE = 'Enter a distance from 50 to 1000 metres';

const contactDetailsSchema = clientContactSchema.extend({
  name: createRequiredTextSchema(80, 'Enter the contact’s name'),
  phone: phoneNumberSchema,
});

const warningDetailsSchema = clientWarningSchema
  .extend({ detail: createOptionalTextSchema(80) })
  .refine(({ kind, detail }) => kind !== 'allergy' || detail !== null, {
    path: ['detail'],
    error: 'Enter what they are allergic to',
  })
  .refine(({ kind, detail }) => kind !== 'other' || detail !== null, {
    path: ['detail'],
    error: 'Enter the warning',
  });

/** The fields of a client that a manager types or imports. */
export const clientDetailsSchema = z.object({
  id: idSchema,
  name: createRequiredTextSchema(80, 'Enter their full name'),
  address: createRequiredTextSchema(
    MAX_ADDRESS_LENGTH,
    'Enter their address and postcode',
  ).transform(normalisePostcode),
  geofenceMeters: createIntegerSchema(50, 1000, GEOFENCE_MESSAGE).default(DEFAULT_GEOFENCE_METERS),
  preferredName: createOptionalTextSchema(80),
  dateOfBirth: defaultToNull(localDateSchema),
  phone: optionalPhoneNumberSchema,
  contacts: z
    .array(contactDetailsSchema)
    .max(MAX_CONTACT_COUNT, `Add up to ${MAX_CONTACT_COUNT} contacts`)
    .default([]),
  warnings: z
    .array(warningDetailsSchema)
    .max(MAX_WARNING_COUNT, `Add up to ${MAX_WARNING_COUNT} warnings`)
    .default([]),
  accessNotes: createOptionalTextSchema(500),
  keySafeCode: createOptionalTextSchema(20),
});
export type ClientDetails = z.infer<typeof clientDetailsSchema>;

export const clientPinSchema = clientSchema.pick({ lat: true, lng: true, pinPrecision: true });
export type ClientPin = z.infer<typeof clientPinSchema>;

/** Returns `stored` with `details` applied, or a new client if `stored` is undefined. */
export function applyClientDetails(
  stored: Client | undefined,
  details: ClientDetails & ClientPin,
  { orgId, managerId }: { orgId: string; managerId: string },
): Client {
  return {
    orgId,
    archived: false,
    pause: null,
    ...stored,
    ...details,
    ...deriveClientFields(details),
    ...getNextRevision(stored, managerId),
  };
}
