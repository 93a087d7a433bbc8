export { InviteStaffScreen as default } from '@/src/screens/staff/StaffFormScreens';
