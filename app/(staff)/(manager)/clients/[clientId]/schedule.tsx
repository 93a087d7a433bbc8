export { ClientScheduleScreen as default } from '@/src/screens/client-schedule/ClientScheduleScreen';
