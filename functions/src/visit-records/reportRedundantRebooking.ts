import type { Visit } from '@/src/domain/visits/visit';

import { getActiveManagerIds, notifyStaff } from '../notifications/notify';
import type { OrgDatabase } from '../shared/database';

/** Tells the managers, once, if the start of `visit` synced after they had rebooked it as missed. */
export async function reportRedundantRebooking(database: OrgDatabase, visit: Visit): Promise<void> {
  if (!visit.arrivedAt || !visit.rebookedAsVisitId) return;

  await notifyStaff(database, await getActiveManagerIds(database), {
    id: `redundant-rebooking-${visit.id}`,
    kind: 'alert_update',
    title: 'A rebooked visit may not be needed',
    body: 'The carer had started the original visit in time, without signal.',
    route: `/visit-records/${visit.rebookedAsVisitId}`,
  });
}
