export { PayrollExportListScreen as default } from '@/src/screens/pay-exports/ExportListScreen';
