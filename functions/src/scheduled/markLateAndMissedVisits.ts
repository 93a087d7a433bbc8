import { VISITS } from '@/src/domain/visits/visit';
import { getVisitStatus } from '@/src/domain/visits/visitStatus';

import type { OrgContext } from '../shared/context';
import { runIndependently } from './runIndependently';
import { updateVisitStatus } from './updateVisitStatus';

/** A longer backlog is cleared by the following runs, oldest first. */
const MAX_VISITS_PER_RUN = 500;

export async function markLateAndMissedVisits(context: OrgContext): Promise<void> {
  const dueVisits = await context.database
    .getCollection(VISITS)
    .where('status', 'in', ['scheduled', 'late'])
    .where('scheduledStart', '<=', context.now)
    .orderBy('scheduledStart')
    .limit(MAX_VISITS_PER_RUN)
    .get();

  await runIndependently(dueVisits.docs, async (document) => {
    const visit = document.data();
    if (getVisitStatus(visit, context.now) !== visit.status) {
      await updateVisitStatus(context, visit.id);
    }
  });
}
