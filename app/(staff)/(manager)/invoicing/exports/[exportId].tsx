export { InvoiceExportScreen as default } from '@/src/screens/pay-exports/ExportScreen';
