export { AdminScreen as default } from '@/src/screens/admin/AdminScreen';
