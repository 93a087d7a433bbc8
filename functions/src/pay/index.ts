export { acceptTimesheetReview } from './acceptTimesheetReview';
export { addTimesheetAdjustment } from './addTimesheetAdjustment';
export { continuePayExport, startInvoiceExport, startPayrollExport } from './exportCallables';
export { deleteRate, saveChargeRate, savePayRate } from './rates';
