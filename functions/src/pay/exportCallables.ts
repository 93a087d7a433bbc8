import type { CallableOptions } from 'firebase-functions/https';

import {
  CONTINUE_PAY_EXPORT,
  START_INVOICE_EXPORT,
  START_PAYROLL_EXPORT,
} from '@/src/domain/pay/payCallables';

import { createManagerCallable } from '../shared/callable';
import { continueExport, startExport } from './writeExport';

/** Each request holds a whole chunk in memory, so an instance serves one at a time. */
const EXPORT_OPTIONS: CallableOptions = { memory: '512MiB', concurrency: 1 };

export const startPayrollExport = createManagerCallable(
  START_PAYROLL_EXPORT,
  (request, context) => startExport(context, { ...request, kind: 'payroll' }),
  EXPORT_OPTIONS,
);

export const startInvoiceExport = createManagerCallable(
  START_INVOICE_EXPORT,
  (request, context) => startExport(context, { ...request, kind: 'invoice' }),
  EXPORT_OPTIONS,
);

export const continuePayExport = createManagerCallable(
  CONTINUE_PAY_EXPORT,
  (key, context) => continueExport(context, key),
  EXPORT_OPTIONS,
);
