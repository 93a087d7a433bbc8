export { EditStaffScreen as default } from '@/src/screens/staff/StaffFormScreens';
