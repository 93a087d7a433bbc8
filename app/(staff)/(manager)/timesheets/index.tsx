export { TimesheetsScreen as default } from '@/src/screens/timesheets/TimesheetsScreen';
