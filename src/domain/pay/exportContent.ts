import type { ExportFile } from './exportFile';
import { countVisits, invoiceRowSchema, parseRows, payrollRowSchema } from './exportRows';
import { listInvoiceFiles } from './invoiceFiles';
import { buildInvoices, sumInvoicePence } from './invoices';
import type { ExportNames, PayExport } from './payExport';
import { countUnpricedRows, listPayrollFiles, sumAmounts } from './payrollFiles';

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
    const rows = chunksJson.flatMap((rowsJson) => parseRows(rowsJson, invoiceRowSchema));
    const invoices = buildInvoices(rows, names.clients, payExport.settings);
    return {
      visitCount: countVisits(rows),
      recipientCount: invoices.length,
      totalPence: sumInvoicePence(invoices),
      unpricedRowCount: 0,
      files: listInvoiceFiles(payExport, invoices),
    };
  }

  const rows = chunksJson.flatMap((rowsJson) => parseRows(rowsJson, payrollRowSchema));
  return {
    visitCount: countVisits(rows),
    recipientCount: names.staff.length,
    totalPence: sumAmounts(rows)?.totalPence ?? null,
    unpricedRowCount: countUnpricedRows(rows),
    files: listPayrollFiles(payExport, { rows, names, reasonsByAdjustmentId }),
  };
}
