export { InvoiceExportListScreen as default } from '@/src/screens/pay-exports/ExportListScreen';
