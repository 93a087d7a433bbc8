import * as z from 'zod';

import { defineCollection } from '../schema/collection';
import { createRequiredTextSchema } from '../schema/fields';
import { createIntegerSchema } from '../schema/integer';

export const invoiceSettingsInputSchema = z.object({
  numberPrefix: z
    .string()
    .trim()
    .regex(/^([A-Za-z0-9][\w/-]{0,11})?$/, 'Use up to 12 letters, digits or dashes, such as HR-'),
  nextNumber: createIntegerSchema(1, 99_999_999, 'Enter a whole number, such as 1'),
  paymentTermDays: z
    .union([z.number(), z.string().trim().min(1, 'Enter 0 to 365 days')])
    .pipe(createIntegerSchema(0, 365, 'Enter 0 to 365 days')),
  accountCode: createRequiredTextSchema(10, 'Enter your sales account code'),
  taxType: createRequiredTextSchema(50, 'Enter the name of a tax rate in Xero'),
});

/** An export can advance `nextNumber` beyond the highest value that a manager may type. */
const invoiceSettingsSchema = invoiceSettingsInputSchema.extend({ nextNumber: z.int() });
export type InvoiceSettings = z.infer<typeof invoiceSettingsSchema>;

/** Holds one document, `INVOICE_SETTINGS_ID`, which each completed invoice export replaces. */
export const INVOICE_SETTINGS = defineCollection('invoiceSettings', invoiceSettingsSchema);
export const INVOICE_SETTINGS_ID = 'xero';

export const DEFAULT_INVOICE_SETTINGS: InvoiceSettings = {
  // Differs from Xero's own INV- sequence, because an imported number must be unused.
  numberPrefix: 'HR-',
  nextNumber: 1,
  paymentTermDays: 14,
  accountCode: '200',
  taxType: 'Exempt Income',
};

/** Returns "HR-0001" for `invoiceIndex` 0 with the default settings. */
export function formatInvoiceNumber(
  { numberPrefix, nextNumber }: InvoiceSettings,
  invoiceIndex: number,
): string {
  return `${numberPrefix}${String(nextNumber + invoiceIndex).padStart(4, '0')}`;
}
