export { StaffListScreen as default } from '@/src/screens/staff/StaffListScreen';
