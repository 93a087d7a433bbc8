import { subHours } from 'date-fns';
import { without } from 'es-toolkit';

import { AVAILABILITY, getAvailabilityRange } from '@/src/domain/availability/availability';
import { findConflictingVisits } from '@/src/domain/availability/conflicts';
import { MAX_VISIT_HOURS } from '@/src/domain/rota/visitDetails';
import { STAFF_DIRECTORY } from '@/src/domain/staff/staff';
import { formatCount } from '@/src/domain/text/format';
import { formatLongDay } from '@/src/domain/time/format';
import { VISITS } from '@/src/domain/visits/visit';

import { getActiveManagerIds, notifyStaff } from '../notifications/notify';
import type { OrgContext } from '../shared/context';
import { getEntities } from '../shared/snapshots';

/**
 * Tells the managers if the entry makes its carer unavailable for a booked visit. It reads the
 * current version of the entry, and notifies once for each version.
 */
export async function reportConflict(
  { database, organisation: { timeZone }, now }: OrgContext,
  availabilityId: string,
): Promise<void> {
  const snapshot = await database.getCollection(AVAILABILITY).doc(availabilityId).get();
  const entry = snapshot.data();
  if (!entry || !snapshot.updateTime) return;

  const { staffId, date } = entry;
  const { start, end } = getAvailabilityRange(entry, timeZone);
  const visits = await database
    .getCollection(VISITS)
    .where('carerId', '==', staffId)
    .where('scheduledStart', '>', subHours(start, MAX_VISIT_HOURS))
    .where('scheduledStart', '<', end)
    .get();
  const visitCount = findConflictingVisits([entry], getEntities(visits), { now, timeZone }).length;
  if (visitCount === 0) return;

  const [managerIds, carer] = await Promise.all([
    getActiveManagerIds(database),
    database.getCollection(STAFF_DIRECTORY).doc(staffId).get(),
  ]);
  await notifyStaff(database, without(managerIds, staffId), {
    id: `unavailable-${staffId}-${date}-${snapshot.updateTime.toMillis()}`,
    kind: 'availability_conflict',
    title: `${carer.data()?.displayName ?? 'A carer'} is unavailable`,
    body: `Find cover for ${formatCount(visitCount, 'visit')} on ${formatLongDay(date)}.`,
    route: `/planning/carers/${staffId}?date=${date}`,
  });
}
