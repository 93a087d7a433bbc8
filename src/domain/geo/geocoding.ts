import * as z from 'zod';

import { defineCallable } from '../schema/callable';
import { createRequiredTextSchema } from '../schema/fields';
import { coordinatesSchema } from './coordinates';

export const MAX_ADDRESS_LENGTH = 300;

const geocodeResultSchema = coordinatesSchema.extend({
  /** A `town` result only centres the map: the manager must then place the pin. */
  precision: z.enum(['postcode', 'town']),
  /** What was matched, to show to the user: "LS8 2PQ" or "Newport, Isle of Wight". */
  matchedText: z.string(),
});
export type GeocodeResult = z.infer<typeof geocodeResultSchema>;

/** Returns null if `address` contains no known postcode or town. */
export const GEOCODE_ADDRESS = defineCallable({
  name: 'geocodeAddress',
  inputSchema: z.object({
    address: createRequiredTextSchema(MAX_ADDRESS_LENGTH, 'Enter an address'),
  }),
  outputSchema: geocodeResultSchema.nullable(),
});

/** The attributions that the licences of the postcode and town data require. */
export const GEOCODING_CREDITS: string[] = [
  'Contains OS data © Crown copyright and database right.',
  'Contains Royal Mail data © Royal Mail copyright and database right.',
  'Source: Office for National Statistics, licensed under the Open Government Licence v3.0.',
  'Town locations from GeoNames (geonames.org), licensed under CC BY 4.0.',
];
