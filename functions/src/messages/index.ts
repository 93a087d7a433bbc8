export { onMessageCreated } from './onMessageCreated';
export { onReadReceiptWritten } from './onReadReceiptWritten';
