import type { Alert, AlertCategory } from '@/src/domain/alerts/alert';
import type { Visit } from '@/src/domain/visits/visit';

import type { OrgContext } from '../shared/context';
import { readUnresolvedAlerts, writeResolution } from './alertTransitions';

/**
 * Resolves the server's alerts that a started or cancelled `visit` makes obsolete. Each is created in
 * a transaction that reads the visit, so it either exists before this change or is never created.
 */
export function resolveServerAlerts(context: OrgContext, visit: Visit): Promise<void> {
  const { database } = context;
  const categories: AlertCategory[] =
    visit.status === 'completed' ? ['visit_missed', 'carer_overdue'] : ['visit_missed'];

  return database.firestore.runTransaction(async (transaction) => {
    for (const alert of await readUnresolvedAlerts(transaction, database, visit.id, categories)) {
      writeResolution(transaction, context, alert, getResolutionNote(alert, visit));
    }
  });
}

function getResolutionNote(alert: Alert, visit: Visit): string {
  if (alert.category === 'carer_overdue') return 'The carer has ended this visit.';
  if (visit.status === 'cancelled') return 'The visit was cancelled.';
  return 'The carer had started this visit in time, without signal.';
}
