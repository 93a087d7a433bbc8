import { subMinutes } from 'date-fns';

import {
  createServerAlert,
  isCarerOverdue,
  OVERDUE_THRESHOLD_MINUTES,
} from '@/src/domain/alerts/serverAlert';
import { VISITS } from '@/src/domain/visits/visit';

import type { OrgContext } from '../shared/context';
import { runIndependently } from './runIndependently';
import { writeAlertIfAbsent } from './writeAlertIfAbsent';

/** A carer has one visit in progress, so this exceeds the staff of the largest agency. */
const MAX_VISITS_IN_PROGRESS = 1000;

export async function raiseOverdueAlerts({
  database,
  organisation,
  now,
}: OrgContext): Promise<void> {
  const candidates = await database
    .getCollection(VISITS)
    .where('status', '==', 'in_progress')
    .where('arrivedAt', '<=', subMinutes(now, OVERDUE_THRESHOLD_MINUTES))
    .limit(MAX_VISITS_IN_PROGRESS)
    .get();

  await runIndependently(candidates.docs, async (document) => {
    if (!isCarerOverdue(document.data(), now)) return;

    await database.firestore.runTransaction(async (transaction) => {
      // The visit may have ended since the query.
      const visit = (await transaction.get(document.ref)).data();
      if (!visit || !isCarerOverdue(visit, now)) return;
      await writeAlertIfAbsent(
        transaction,
        database,
        createServerAlert('carer_overdue', visit, now, organisation.timeZone),
      );
    });
  });
}
