export { ExportStaffScreen as default } from '@/src/screens/privacy/ExportScreens';
