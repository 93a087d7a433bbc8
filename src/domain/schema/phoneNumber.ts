import { createOptionalTextSchema, createRequiredTextSchema } from './fields';

const MAX_INPUT_LENGTH = 30;

/** The digit groups of UK numbers: 020 7946 0123, 0113 496 0123 and 07700 900123. The first match applies. */
const UK_GROUPINGS = [
  /^(02\d)(\d{4})(\d+)$/,
  /^(011\d|01\d1|0[389]\d\d)(\d{3})(\d+)$/,
  /^(0\d{4})(\d+)$/,
];

/** Returns a UK number with its leading zero, or another country's with `+`, without separators. */
function normaliseNumber(text: string): string {
  const number = text.replace(/[\s().\p{Pd}\p{Cf}]/gu, '').replace(/^00/, '+');
  const isForeign = number.startsWith('+') && !number.startsWith('+44');
  return isForeign ? number : number.replace(/^(\+?44)?0?/, '0');
}

function getErrorMessage(number: string): string | null {
  if (!/^[+0]\d+$/.test(number)) return 'Enter a phone number, such as 0113 496 0123';
  if (number.length < (number.startsWith('07') ? 11 : 10)) return 'This number is too short';
  if (number.length > (number.startsWith('+') ? 16 : 11)) return 'This number is too long';
  return null;
}

function formatNumber(number: string): string {
  const groups = UK_GROUPINGS.find((grouping) => grouping.test(number))?.exec(number);
  return groups?.slice(1).join(' ') ?? number;
}

/** Accepts any spacing, `+44` and a missing leading zero. Outputs the number formatted for display. */
export const phoneNumberSchema = createRequiredTextSchema(MAX_INPUT_LENGTH, 'Enter a phone number')
  .transform(normaliseNumber)
  .superRefine((number, context) => {
    const errorMessage = getErrorMessage(number);
    if (errorMessage) context.addIssue(errorMessage);
  })
  .transform(formatNumber);

export const optionalPhoneNumberSchema = createOptionalTextSchema(MAX_INPUT_LENGTH).pipe(
  phoneNumberSchema.nullable(),
);
