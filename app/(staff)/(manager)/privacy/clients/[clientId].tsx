export { ExportClientScreen as default } from '@/src/screens/privacy/ExportScreens';
