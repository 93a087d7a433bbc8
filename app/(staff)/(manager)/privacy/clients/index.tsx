export { ExportClientListScreen as default } from '@/src/screens/privacy/SubjectListScreens';
