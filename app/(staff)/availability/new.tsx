export { NewAvailabilityScreen as default } from '@/src/screens/availability/NewAvailabilityScreen';
