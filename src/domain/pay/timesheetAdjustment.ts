import { sumBy } from 'es-toolkit/math/sumBy';
import * as z from 'zod';

import { METERS_PER_MILE } from '../geo/travel';
import { defineCollection } from '../schema/collection';
import {
  createRequiredTextSchema,
  idSchema,
  instantSchema,
  localDateSchema,
} from '../schema/fields';
import { createIntegerSchema } from '../schema/integer';
import {
  sumTotals,
  timesheetEntrySchema,
  type Quantities,
  type TimesheetEntry,
  type Totals,
} from './timesheetEntry';
import { reviewKeySchema } from './timesheetReview';

/** A signed correction to a carer's quantities. It is the only pay document that holds a typed reason. */
export const timesheetAdjustmentSchema = timesheetEntrySchema.extend({
  visitId: idSchema.nullable(),
  reason: z.string(),
  authorId: idSchema,
  createdAt: instantSchema,
});
export type TimesheetAdjustment = z.infer<typeof timesheetAdjustmentSchema>;

export const TIMESHEET_ADJUSTMENTS = defineCollection(
  'timesheetAdjustments',
  timesheetAdjustmentSchema,
);

const minutesSchema = createIntegerSchema(0, 10_000, 'Enter whole minutes, up to 10,000');

const MILES_MESSAGE = 'Enter miles such as 3.5, up to 999';
const milesSchema = z
  .union(
    [
      z.number(),
      z
        .string()
        .trim()
        .regex(/^\d*([.,]\d{0,2})?$/, MILES_MESSAGE),
    ],
    MILES_MESSAGE,
  )
  .transform((value) => Number(String(value).replace(',', '.')))
  .pipe(z.number(MILES_MESSAGE).min(0, MILES_MESSAGE).max(999, MILES_MESSAGE));

/** The quantities are unsigned, because a phone's number pad has no minus key. */
export const adjustmentInputSchema = z
  .object({
    id: idSchema,
    staffId: z.string('Choose a carer').pipe(idSchema),
    visitId: idSchema.nullable(),
    /** The open review of this visit and carer that the adjustment resolves. */
    reviewKind: reviewKeySchema.shape.kind.nullable(),
    date: localDateSchema,
    direction: z.enum(['add', 'deduct']),
    workedMinutes: minutesSchema,
    travelMinutes: minutesSchema,
    miles: milesSchema,
    isChargeable: z.boolean(),
    reason: createRequiredTextSchema(200, 'Give a reason'),
  })
  .refine(
    ({ workedMinutes, travelMinutes, miles }) =>
      [workedMinutes, travelMinutes, miles].some((value) => value !== 0),
    {
      path: ['workedMinutes'],
      error: 'Enter care time, travel time or mileage',
    },
  );
export type AdjustmentInput = z.infer<typeof adjustmentInputSchema>;

export function toSignedQuantities({
  direction,
  workedMinutes,
  travelMinutes,
  miles,
}: AdjustmentInput): Quantities {
  // Unlike `-value`, `0 - value` never gives negative zero, which Firestore stores as a double.
  const applySign = (value: number) => (direction === 'add' ? value : 0 - value);
  return {
    workedMinutes: applySign(workedMinutes),
    travelMinutes: applySign(travelMinutes),
    travelMeters: applySign(Math.round(miles * METERS_PER_MILE)),
  };
}

export function sumAdjustments(adjustments: readonly TimesheetEntry[]): Totals {
  return sumTotals(adjustments.map((adjustment) => ({ ...adjustment, visitCount: 0 })));
}

/** Returns the care time among `entries` that their client is charged for. */
export function sumChargeableMinutes(entries: readonly TimesheetEntry[]): number {
  return sumBy(entries, (entry) => (entry.isChargeable ? entry.workedMinutes : 0));
}

/**
 * Returns the `plannedMinutes` of an adjustment by `workedMinutes` to the `entries` of one visit. On
 * planned time, a visit is charged in full while any chargeable care time remains, and not at all
 * otherwise.
 */
export function getPlannedMinutesChange(
  entries: readonly TimesheetEntry[],
  workedMinutes: number,
  visitPlannedMinutes: number,
): number {
  if (workedMinutes === 0) return 0;
  const hasCareTime = sumChargeableMinutes(entries) + workedMinutes > 0;
  const chargedMinutes = sumBy(entries, (entry) => (entry.isChargeable ? entry.plannedMinutes : 0));
  return (hasCareTime ? visitPlannedMinutes : 0) - chargedMinutes;
}
