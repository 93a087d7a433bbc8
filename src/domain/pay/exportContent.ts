import { sumBy } from 'es-toolkit/math/sumBy';
import * as z from 'zod';

import type { ExportFile } from './exportFile';
import { countVisits, invoiceRowSchema, payrollRowSchema } from './exportRows';
import { listInvoiceFiles } from './invoiceFiles';
import { buildInvoices, sumInvoicePence } from './invoices';
import type { ExportNames, PayExport } from './payExport';
import { countUnpricedRows, listPayrollFiles } from './payrollFiles';

interface StoredContent {
  names: ExportNames;
  chunksJson: readonly string[];
  reasonsByAdjustmentId: Record<string, string>;
}

export interface ExportContent {
  visitCount: number;
  /** Carers in a payroll export, and invoices in an invoice export. */
  recipientCount: number;
  /** Null if no row has a rate. */
  totalPence: number | null;
  unpricedRowCount: number;
  files: ExportFile[];
}

export function buildExportContent(
  payExport: PayExport,
  { names, chunksJson, reasonsByAdjustmentId }: StoredContent,
): ExportContent {
  if (payExport.kind === 'invoice') {
    const rows = parseRows(chunksJson, invoiceRowSchema);
    const invoices = buildInvoices(rows, names.clients, payExport.settings);
    return {
      visitCount: countVisits(rows),
      recipientCount: invoices.length,
      totalPence: sumInvoicePence(invoices),
      unpricedRowCount: 0,
      files: listInvoiceFiles(payExport, invoices),
    };
  }

  const rows = parseRows(chunksJson, payrollRowSchema);
  const unpricedRowCount = countUnpricedRows(rows);
  return {
    visitCount: countVisits(rows),
    recipientCount: names.staff.length,
    totalPence:
      unpricedRowCount < rows.length ? sumBy(rows, (row) => row.pay?.totalPence ?? 0) : null,
    unpricedRowCount,
    files: listPayrollFiles(payExport, { rows, names, reasonsByAdjustmentId }),
  };
}

function parseRows<Row>(chunksJson: readonly string[], rowSchema: z.ZodType<Row>): Row[] {
  const chunkSchema = z.array(rowSchema);
  return chunksJson.flatMap((rowsJson) => chunkSchema.parse(JSON.parse(rowsJson)));
}
