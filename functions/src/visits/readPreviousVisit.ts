import { subDays } from 'date-fns';

import { findPreviousVisit } from '@/src/domain/visits/previousVisit';
import { VISITS, type Visit } from '@/src/domain/visits/visit';

import type { OrgDatabase } from '../shared/database';
import { getEntities } from '../shared/snapshots';

/** Returns the stored visit that the carer of `visit` attended last before `arrivedAt` that day. */
export async function readPreviousVisit(
  database: OrgDatabase,
  visit: Visit,
  arrivedAt: Date,
): Promise<Visit | undefined> {
  const query = database
    .getCollection(VISITS)
    .where('carerId', '==', visit.carerId)
    // The day before is included for an overnight visit.
    .where('scheduledStart', '>=', subDays(visit.dayStart, 1))
    .where('scheduledStart', '<', visit.dayEnd);
  return findPreviousVisit(getEntities(await query.get()), visit, arrivedAt);
}
