export { revokeStaffSessions } from './revokeStaffSessions';
export { saveStaff } from './saveStaff';
export { setStaffActive } from './setStaffActive';
