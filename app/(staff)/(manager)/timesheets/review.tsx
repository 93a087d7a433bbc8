export { ReviewScreen as default } from '@/src/screens/timesheet-review/ReviewScreen';
