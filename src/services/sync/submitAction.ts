import { ACTION_RECEIPTS } from '@/src/domain/sync/actionReceipt';
import { isVisitAction, type PendingAction } from '@/src/domain/sync/pendingAction';
import { getVisitRejectionReason, type RejectionReason } from '@/src/domain/sync/rejection';
import { VISITS } from '@/src/domain/visits/visit';

import { commitTransaction, readServerDocument } from '../firestore/commitTransaction';
import type { Database } from '../firestore/database';
import { getErrorCode, isPermissionDenied } from '../firestore/errors';
import { writeActionDocuments, writeActionReceipt } from './writeAction';

/** The same write would fail with these errors again, so retrying it would block the queue. */
const REJECTION_ERROR_CODES = ['permission-denied', 'not-found', 'invalid-argument'];

/**
 * Sends `action` and its receipt in one transaction. Resolves once the server holds a receipt: with
 * null if the action was accepted, or else with the reason. After a rejected promise it is always
 * safe to call again.
 */
export async function submitAction(
  database: Database,
  action: PendingAction,
): Promise<RejectionReason | null> {
  if (await commitAction(database, action)) return null;

  // If this read is denied too, the user is signed out or deactivated, and the action stays queued.
  const receipt = await readServerDocument(database.getDocument(ACTION_RECEIPTS, action.id));
  if (receipt) return receipt.rejectionReason;

  // The first denial may have come from credentials that were restored before the read.
  if (await commitAction(database, action)) return null;

  const rejectionReason = await findRejectionReason(database, action);
  await commitTransaction(database.firestore, (transaction) => {
    writeActionReceipt(transaction, database, action, rejectionReason);
  });
  return rejectionReason;
}

/** Returns false if the server rejected the transaction. */
async function commitAction(database: Database, action: PendingAction): Promise<boolean> {
  try {
    await commitTransaction(database.firestore, (transaction) => {
      writeActionDocuments(transaction, database, action);
      writeActionReceipt(transaction, database, action, null);
    });
    return true;
  } catch (error) {
    if (REJECTION_ERROR_CODES.includes(getErrorCode(error) ?? '')) return false;
    throw error;
  }
}

async function findRejectionReason(
  database: Database,
  action: PendingAction,
): Promise<RejectionReason> {
  if (!isVisitAction(action)) return 'not_allowed';
  try {
    const visit = await readServerDocument(database.getDocument(VISITS, action.payload.visitId));
    return getVisitRejectionReason(action, visit);
  } catch (error) {
    if (isPermissionDenied(error)) return 'visit_reassigned';
    throw error;
  }
}
