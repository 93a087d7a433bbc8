import { VISITS } from '@/src/domain/visits/visit';

import type { OrgContext } from '../../shared/context';
import { getEntities } from '../../shared/snapshots';
import { writeTimesheetLine } from '../../timesheets/writeTimesheetLine';

/**
 * Creates the lines that `onVisitUpdated` has not yet created for visits to `clientId`. Call it
 * before the client is deleted, because a line's travel is estimated from their coordinates.
 */
export async function writeMissingTimesheetLines(
  context: OrgContext,
  clientId: string,
): Promise<void> {
  const visits = await context.database
    .getCollection(VISITS)
    .where('clientId', '==', clientId)
    .where('status', '==', 'completed')
    .where('travelSeconds', '==', null)
    .get();
  for (const visit of getEntities(visits)) await writeTimesheetLine(context, visit);
}
