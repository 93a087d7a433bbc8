import * as z from 'zod';

const MAX_RATE_PENCE = 50_000;
const MAX_PENCE_PER_MILE = 300;
/** A third decimal place is refused, because `1,250` could mean £1.25 or £1,250. */
const TYPED_POUNDS_PATTERN = /^£?\s*(\d+(?:[.,]\d{0,2})?|[.,]\d{1,2})$/;
const TYPED_PENCE_PATTERN = /^(\d+)\s*p$/i;
const POUNDS_FORMAT = new Intl.NumberFormat('en-GB', { minimumFractionDigits: 2 });

/** Returns the pence in `12.5`, `£12.50`, `12,50` or `45p`, or NaN for any other `text`. */
function parsePence(text: string): number {
  const pounds = TYPED_POUNDS_PATTERN.exec(text)?.[1];
  if (pounds) return Math.round(Number(pounds.replace(',', '.')) * 100);
  return Number(TYPED_PENCE_PATTERN.exec(text)?.[1]);
}

const FORMAT_MESSAGE = 'Enter an amount such as 12.50';

/** A rate in pence. A number is already in pence; a string is an amount as a user types it. */
export const ratePenceSchema = z
  .union([z.number(), z.string().trim()], FORMAT_MESSAGE)
  .transform((value) => (typeof value === 'string' ? parsePence(value) : value))
  .pipe(z.int(FORMAT_MESSAGE).min(0, FORMAT_MESSAGE).max(MAX_RATE_PENCE, 'Enter £500 or less'));

/** Blank text is 0. The low maximum catches `45` typed for 45 pence. */
export const mileagePenceSchema = z
  .union([z.number(), z.string().trim()], FORMAT_MESSAGE)
  .transform((value) => (value === '' ? 0 : value))
  .pipe(ratePenceSchema)
  .refine((pence) => pence <= MAX_PENCE_PER_MILE, 'Enter £3 or less. For 45p, type 0.45');

/** Rounds a half away from zero, so that a deduction exactly reverses an equal payment. */
export function roundPence(pence: number): number {
  return pence < 0 ? 0 - Math.round(-pence) : Math.round(pence);
}

/** "1234.50". */
export function formatDecimalPounds(pence: number): string {
  return (pence / 100).toFixed(2);
}

/** "£1,234.50" or "-£3.00". */
export function formatMoney(pence: number): string {
  const pounds = POUNDS_FORMAT.format(Math.abs(pence) / 100);
  return `${pence < 0 ? '-' : ''}£${pounds}`;
}

export function toMoneyInputText(pence: number | undefined): string {
  return pence === undefined ? '' : formatDecimalPounds(pence);
}
