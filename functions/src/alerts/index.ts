export { acknowledgeAlert } from './acknowledgeAlert';
export { moveClientPin } from './moveClientPin';
export { resolveAlert } from './resolveAlert';
