import { randomUUID } from 'node:crypto';

import { parseISO, subYears } from 'date-fns';
import { compact, pick } from 'es-toolkit';
import * as z from 'zod';

import {
  CONTACT_KIND_LABELS,
  DEFAULT_GEOFENCE_METERS,
  type ClientContact,
  type ClientWarning,
} from '@/src/domain/clients/client';
import { clientDetailsSchema, type ClientDetails } from '@/src/domain/clients/clientDetails';
import { normalisePostcode } from '@/src/domain/clients/formatClient';
import type { LocalDate } from '@/src/domain/schema/fields';
import { normaliseText } from '@/src/domain/text/search';

import { booleanCellSchema, listCellSchema } from '../cells/cellSchema';
import { createDateCellSchema } from '../cells/dates';
import { getFullName } from '../cells/names';
import type { CLIENT_COLUMNS } from './columns';

export type ClientColumnKey = keyof typeof CLIENT_COLUMNS;
type ClientCells = Record<ClientColumnKey, string>;

const NO_ALLERGY_PATTERN = /^((no|none|nil)( known)?( drug)?( allergies)?|n|na|nka|nkda|false)$/;
/** Puts every two-digit year of birth in the 100 years that end with the current one. */
const BIRTH_REFERENCE_AGE_YEARS = 49;

const { shape } = clientDetailsSchema;
// A warning and a contact's name have the same length limit as the client's names.
const contactNameSchema = shape.preferredName;
const warningListSchema = listCellSchema.pipe(z.array(shape.name));
const allergyListSchema = warningListSchema
  .transform((items) => items.filter((item) => !NO_ALLERGY_PATTERN.test(normaliseText(item))))
  .refine(
    (items) => !items.some((item) => /^(y|yes|true)$/i.test(item)),
    'Enter what they are allergic to',
  );

/** Joins the address columns. The postcode is left out if an earlier column ends with it. */
export function getFullAddress(cells: ClientCells): string {
  const { address, addressLine2, addressLine3, town, county, postcode } = cells;
  if (address === '' && addressLine2 === '') return '';

  const lines = [address, addressLine2, addressLine3, town, county].join(',').split(/[,\n]/);
  const text = compact(lines.map((line) => line.trim())).join(', ');
  return normalisePostcode(text.endsWith(postcode) ? text : `${text} ${postcode.toUpperCase()}`);
}

export function createClientRowSchema(today: LocalDate) {
  const birthReferenceDate = subYears(parseISO(today), BIRTH_REFERENCE_AGE_YEARS);
  return z.preprocess(
    (cells: ClientCells) => ({
      ...cells,
      name: getFullName(cells),
      address: getFullAddress(cells),
    }),
    z.object({
      ...pick(shape, ['name', 'address', 'phone', 'preferredName', 'accessNotes', 'keySafeCode']),
      mobile: shape.phone,
      dateOfBirth: createDateCellSchema(birthReferenceDate).refine(
        (date) => date === null || date <= today,
        'The date of birth can’t be in the future',
      ),
      allergies: allergyListSchema,
      hasFallsRisk: booleanCellSchema,
      hasDnacpr: booleanCellSchema,
      otherWarnings: warningListSchema,
      nextOfKinName: contactNameSchema,
      nextOfKinPhone: shape.phone,
      gpName: contactNameSchema,
      gpPhone: shape.phone,
    }),
  );
}
export type ClientRow = z.infer<ReturnType<typeof createClientRowSchema>>;

export function toClientDetails(row: ClientRow): ClientDetails {
  return {
    ...pick(row, ['name', 'address', 'preferredName', 'dateOfBirth', 'accessNotes', 'keySafeCode']),
    id: randomUUID(),
    geofenceMeters: DEFAULT_GEOFENCE_METERS,
    phone: row.phone ?? row.mobile,
    contacts: compact([
      toContact('next_of_kin', row.nextOfKinName, row.nextOfKinPhone),
      toContact('gp', row.gpName, row.gpPhone),
      row.phone !== null && toContact('other', 'Client’s mobile', row.mobile),
    ]),
    warnings: compact<ClientWarning | false>([
      ...row.allergies.map((detail): ClientWarning => ({ kind: 'allergy', detail })),
      row.hasFallsRisk && { kind: 'falls_risk', detail: null },
      row.hasDnacpr && { kind: 'dnacpr', detail: null },
      ...row.otherWarnings.map((detail): ClientWarning => ({ kind: 'other', detail })),
    ]),
  };
}

/** Returns a sentence for each value of `row` that is left out or may have been damaged. */
export function getClientRowWarnings(row: ClientRow): string[] {
  return compact([
    row.nextOfKinName && !row.nextOfKinPhone && 'The next of kin has no phone, so is left out',
    row.gpName && !row.gpPhone && 'The GP has no phone, so is left out',
    /^\d{1,3}$/.test(row.keySafeCode ?? '') && 'The key-safe code may have lost a leading zero',
  ]);
}

function toContact(
  kind: ClientContact['kind'],
  name: string | null,
  phone: string | null,
): ClientContact | null {
  return phone === null ? null : { kind, name: name ?? CONTACT_KIND_LABELS[kind], phone };
}
