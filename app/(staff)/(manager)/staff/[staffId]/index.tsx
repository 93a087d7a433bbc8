export { StaffScreen as default } from '@/src/screens/staff/StaffScreen';
