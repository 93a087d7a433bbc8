export { CarerDayScreen as default } from '@/src/screens/rota/CarerDayScreen';
