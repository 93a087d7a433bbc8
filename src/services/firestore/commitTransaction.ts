import { withTimeout } from 'es-toolkit/promise/withTimeout';
import {
  runTransaction,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase/firestore';

/** Equal to the SDK's own HTTP timeout, which does not cover waiting for an ID token. */
const TRANSACTION_TIMEOUT_MS = 15_000;

/**
 * Runs `operation` as one attempt at a transaction. Unlike a plain write, a transaction is its own
 * request: it never waits in the SDK's write pipeline, and listeners see it only once it commits.
 *
 * An attempt that times out can still commit, so `operation` must be safe to repeat.
 */
export function commitTransaction<Result>(
  firestore: Firestore,
  operation: (transaction: Transaction) => Result | Promise<Result>,
): Promise<Result> {
  return withTimeout(
    () =>
      runTransaction(firestore, async (transaction) => operation(transaction), { maxAttempts: 1 }),
    TRANSACTION_TIMEOUT_MS,
  );
}

/** Reads a document from the server, never from the SDK's cache. */
export function readServerDocument<Entity>(
  reference: DocumentReference<Entity>,
): Promise<Entity | undefined> {
  return commitTransaction(reference.firestore, async (transaction) =>
    (await transaction.get(reference)).data(),
  );
}
