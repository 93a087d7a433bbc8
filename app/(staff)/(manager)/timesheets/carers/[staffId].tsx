export { CarerTimesheetScreen as default } from '@/src/screens/timesheets/CarerTimesheetScreen';
