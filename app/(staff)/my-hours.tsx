export { MyHoursScreen as default } from '@/src/screens/my-hours/MyHoursScreen';
