export { InvoicingScreen as default } from '@/src/screens/invoicing/InvoicingScreen';
