export { onAlertCreated } from './onAlertCreated';
