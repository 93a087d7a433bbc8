export { EraseClientListScreen as default } from '@/src/screens/privacy/SubjectListScreens';
