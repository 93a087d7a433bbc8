export { onAvailabilityWritten } from './onAvailabilityWritten';
