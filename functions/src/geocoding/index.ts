export { geocodeAddress } from './geocodeAddressCallable';
