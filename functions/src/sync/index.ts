export { getServerTime } from './getServerTime';
export { onActionReceiptCreated } from './onActionReceiptCreated';
