import { orderBy } from 'es-toolkit/array/orderBy';
import * as z from 'zod';

import { travelModeSchema } from '../geo/travel';
import { toLocalTime } from '../time/zonedTime';
import { calculatePay, entryPaySchema, getChargedMinutes } from './amounts';
import { chargeBasisSchema, type ChargeRate, type PayRate } from './rates';
import type { TimesheetAdjustment } from './timesheetAdjustment';
import { quantitiesSchema } from './timesheetEntry';
import type { TimesheetLine } from './timesheetLine';

export type ExportedEntry = TimesheetLine | TimesheetAdjustment;

const exportRowSchema = z.object({
  id: z.string(),
  kind: z.enum(['visit', 'adjustment']),
  staffId: z.string(),
  clientId: z.string().nullable(),
  date: z.string(),
  /** Local times. Both are empty for an adjustment. */
  arrivalTime: z.string(),
  departureTime: z.string(),
});
export type ExportRow = z.infer<typeof exportRowSchema>;

export const ROW_KIND_LABELS = { visit: 'Visit', adjustment: 'Adjustment' };

export const payrollRowSchema = exportRowSchema.extend({
  ...quantitiesSchema.shape,
  travelMode: travelModeSchema,
  /** Null if no pay rate was in effect. */
  pay: entryPaySchema.nullable(),
});
export type PayrollRow = z.infer<typeof payrollRowSchema>;

export const invoiceRowSchema = exportRowSchema.extend({
  rateId: z.string(),
  pencePerHour: z.int(),
  basis: chargeBasisSchema,
  chargedMinutes: z.int(),
});
export type InvoiceRow = z.infer<typeof invoiceRowSchema>;

function toExportRow(entry: ExportedEntry, timeZone: string): ExportRow {
  const { id, staffId, clientId, date } = entry;
  const isVisit = 'arrivedAt' in entry;
  return {
    id,
    kind: isVisit ? 'visit' : 'adjustment',
    staffId,
    clientId,
    date,
    arrivalTime: isVisit ? toLocalTime(entry.arrivedAt, timeZone) : '',
    departureTime: isVisit ? toLocalTime(entry.departedAt, timeZone) : '',
  };
}

export function toPayrollRow(
  entry: ExportedEntry,
  rate: PayRate | undefined,
  timeZone: string,
): PayrollRow {
  const { workedMinutes, travelMinutes, travelMeters, travelMode } = entry;
  return {
    ...toExportRow(entry, timeZone),
    workedMinutes,
    travelMinutes,
    travelMeters,
    travelMode,
    pay: rate ? calculatePay(entry, rate) : null,
  };
}

export function toInvoiceRow(
  entry: ExportedEntry,
  { id, pencePerHour, basis }: ChargeRate,
  timeZone: string,
): InvoiceRow {
  return {
    ...toExportRow(entry, timeZone),
    rateId: id,
    pencePerHour,
    basis,
    chargedMinutes: getChargedMinutes(entry, basis),
  };
}

/** Sorts by date, with each day's visits in time order before its adjustments. */
export function sortRows<Row extends ExportRow>(rows: readonly Row[]): Row[] {
  return orderBy(rows, ['date', 'kind', 'arrivalTime'], ['asc', 'desc', 'asc']);
}

export function countVisits(rows: readonly ExportRow[]): number {
  return rows.filter((row) => row.kind === 'visit').length;
}

/** Parses the `rowsJson` of one export chunk. */
export function parseRows<Row>(rowsJson: string, rowSchema: z.ZodType<Row>): Row[] {
  return z.array(rowSchema).parse(JSON.parse(rowsJson));
}
