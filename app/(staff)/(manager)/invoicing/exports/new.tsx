export { NewInvoiceExportScreen as default } from '@/src/screens/invoicing/NewInvoiceExportScreen';
