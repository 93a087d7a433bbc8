export { closeVisit } from './closeVisit';
export { rebookVisit } from './rebookVisit';
export { recordAttendance } from './recordAttendance';
