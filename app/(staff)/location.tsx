export { LocationScreen as default } from '@/src/screens/location/LocationScreen';
