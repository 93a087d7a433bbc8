export { EditAvailabilityScreen as default } from '@/src/screens/availability/EditAvailabilityScreen';
