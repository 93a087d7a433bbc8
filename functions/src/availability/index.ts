export { onAvailabilityWritten } from './reportConflict';
