import * as z from 'zod';

import { defineCallable, emptyOutputSchema } from '../schema/callable';
import { idSchema } from '../schema/fields';
import {
  exportKindSchema,
  exportProgressSchema,
  invoiceRequestSchema,
  payrollRequestSchema,
} from './payExport';
import { chargeRateInputSchema, payRateInputSchema } from './rates';
import { adjustmentInputSchema } from './timesheetAdjustment';
import { reviewKeySchema } from './timesheetReview';

export const SAVE_PAY_RATE = defineCallable({
  name: 'savePayRate',
  inputSchema: payRateInputSchema,
  outputSchema: emptyOutputSchema,
});

export const SAVE_CHARGE_RATE = defineCallable({
  name: 'saveChargeRate',
  inputSchema: chargeRateInputSchema,
  outputSchema: emptyOutputSchema,
});

/** Deletes a pay rate if `kind` is `payroll`, and a charge rate if it is `invoice`. */
export const DELETE_RATE = defineCallable({
  name: 'deleteRate',
  inputSchema: z.object({ kind: exportKindSchema, rateId: idSchema }),
  outputSchema: emptyOutputSchema,
});

export const ADD_TIMESHEET_ADJUSTMENT = defineCallable({
  name: 'addTimesheetAdjustment',
  inputSchema: adjustmentInputSchema,
  outputSchema: emptyOutputSchema,
});

export const ACCEPT_TIMESHEET_REVIEW = defineCallable({
  name: 'acceptTimesheetReview',
  inputSchema: reviewKeySchema,
  outputSchema: emptyOutputSchema,
});

/** Creates an export of every pending entry up to `period.endDate`, and writes its first chunk. */
export const START_PAYROLL_EXPORT = defineCallable({
  name: 'startPayrollExport',
  inputSchema: payrollRequestSchema,
  outputSchema: exportProgressSchema,
});

/** Like `START_PAYROLL_EXPORT`, for the entries that are not yet invoiced. */
export const START_INVOICE_EXPORT = defineCallable({
  name: 'startInvoiceExport',
  inputSchema: invoiceRequestSchema,
  outputSchema: exportProgressSchema,
});

/** Writes the next chunk of an export. It changes nothing once the export is complete. */
export const CONTINUE_PAY_EXPORT = defineCallable({
  name: 'continuePayExport',
  inputSchema: z.object({ kind: exportKindSchema, id: idSchema }),
  outputSchema: exportProgressSchema,
});
