export { onMessageCreated } from './deliverMessage';
export { onReadReceiptWritten } from './applyReadReceipt';
