export { acknowledgeAlert } from './acknowledgeAlert';
export { moveClientPin } from './moveClientPin';
export { onAlertCreated } from './onAlertCreated';
export { resolveAlert } from './resolveAlert';
