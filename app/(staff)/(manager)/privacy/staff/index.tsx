export { ExportStaffListScreen as default } from '@/src/screens/privacy/SubjectListScreens';
