import { parsePhoneNumberFromString, validatePhoneNumberLength } from 'libphonenumber-js';
import * as z from 'zod';

import { createOptionalTextSchema, createRequiredTextSchema } from './fields';

const DEFAULT_COUNTRY = 'GB';
const MAX_INPUT_LENGTH = 30;

function getErrorMessage(text: string): string {
  if (validatePhoneNumberLength(text, DEFAULT_COUNTRY) === 'TOO_LONG') {
    return 'This number is too long';
  }
  const digitCount = text.replace(/\D/g, '').length;
  if (digitCount > 0 && digitCount < 10) return 'This number is too short';
  return 'Enter a phone number, such as 0113 496 0123';
}

/** Accepts any spacing, `+44` and a missing leading zero. Outputs the number formatted for display. */
export const phoneNumberSchema = createRequiredTextSchema(
  MAX_INPUT_LENGTH,
  'Enter a phone number',
).transform((text, context) => {
  const number = parsePhoneNumberFromString(text, DEFAULT_COUNTRY);
  const isUkNumber = number?.countryCallingCode === '44';
  // isPossible accepts 7-digit UK numbers, which exist only for two national helplines.
  if (!number?.isPossible() || (isUkNumber && number.nationalNumber.length < 9)) {
    context.addIssue(getErrorMessage(text));
    return z.NEVER;
  }
  return isUkNumber ? number.formatNational() : number.formatInternational();
});

export const optionalPhoneNumberSchema = createOptionalTextSchema(MAX_INPUT_LENGTH).pipe(
  phoneNumberSchema.nullable(),
);
