export { PayrollExportScreen as default } from '@/src/screens/pay-exports/ExportScreen';
