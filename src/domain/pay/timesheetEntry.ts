import { sumBy } from 'es-toolkit/math/sumBy';
import * as z from 'zod';

import { travelModeSchema } from '../geo/travel';
import { defaultToNull, idSchema, instantSchema, localDateSchema } from '../schema/fields';

export const quantitiesSchema = z.object({
  workedMinutes: z.int(),
  travelMinutes: z.int(),
  travelMeters: z.int(),
});
export type Quantities = z.infer<typeof quantitiesSchema>;

/**
 * The fields that a timesheet line and an adjustment share. The carer can read an entry, so it holds
 * no rate or amount. Its quantities never change.
 */
export const timesheetEntrySchema = quantitiesSchema.extend({
  id: idSchema,
  staffId: idSchema,
  /** Null for an adjustment without a visit, and after the client is erased. */
  clientId: idSchema.nullable(),
  /** The local date on which the work began, which decides its period and its rates. */
  date: localDateSchema,
  plannedMinutes: z.int(),
  travelMode: travelModeSchema,
  /** While true, no export includes the entry. */
  isUnderReview: z.boolean().default(false),
  /** If false, no invoice includes the entry. */
  isChargeable: z.boolean().default(true),
  exportedAt: defaultToNull(instantSchema),
  payrollExportId: defaultToNull(idSchema),
  invoicedAt: defaultToNull(instantSchema),
  invoiceExportId: defaultToNull(idSchema),
});
export type TimesheetEntry = z.infer<typeof timesheetEntrySchema>;

export interface Totals extends Quantities {
  visitCount: number;
  plannedMinutes: number;
}

export function sumQuantities(items: readonly Quantities[]): Quantities {
  return {
    workedMinutes: sumBy(items, (item) => item.workedMinutes),
    travelMinutes: sumBy(items, (item) => item.travelMinutes),
    travelMeters: sumBy(items, (item) => item.travelMeters),
  };
}

export function sumTotals(totals: readonly Totals[]): Totals {
  return {
    ...sumQuantities(totals),
    visitCount: sumBy(totals, (total) => total.visitCount),
    plannedMinutes: sumBy(totals, (total) => total.plannedMinutes),
  };
}

export function hasWork(totals: Totals): boolean {
  return Object.values(totals).some((total) => total !== 0);
}
