import { createServerAlert } from '@/src/domain/alerts/serverAlert';
import { VISITS } from '@/src/domain/visits/visit';
import { getVisitStatus } from '@/src/domain/visits/visitStatus';

import type { OrgContext } from '../shared/context';
import { writeAlertIfAbsent } from './writeAlertIfAbsent';

/**
 * Reads the visit again in a transaction, so a start that arrived after the query is never
 * overwritten. `revision` is unchanged, because this is not an edit that a form conflicts with.
 */
export function updateVisitStatus(
  { database, organisation, now }: OrgContext,
  visitId: string,
): Promise<void> {
  const visitRef = database.getCollection(VISITS).doc(visitId);

  return database.firestore.runTransaction(async (transaction) => {
    const visit = (await transaction.get(visitRef)).data();
    if (!visit) return;
    const status = getVisitStatus(visit, now);
    if (status === visit.status) return;

    if (status === 'missed') {
      await writeAlertIfAbsent(
        transaction,
        database,
        createServerAlert('visit_missed', visit, now, organisation.timeZone),
      );
    }
    transaction.update(visitRef, { status });
  });
}
