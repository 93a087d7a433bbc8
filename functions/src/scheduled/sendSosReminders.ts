import { startOfMinute, subSeconds } from 'date-fns';
import { uniqBy } from 'es-toolkit';

import { ALERTS } from '@/src/domain/alerts/alert';

import { getActiveManagerIds, notifyStaff } from '../notifications/notify';
import type { OrgContext } from '../shared/context';
import { getEntities } from '../shared/snapshots';
import { runIndependently } from './runIndependently';

/** Keeps a reminder from arriving together with the first notification. */
const MIN_SOS_AGE_SECONDS = 30;
const MAX_SOS_COUNT = 100;

/** Notifies the managers of each carer's unacknowledged SOS, once per clock minute. */
export async function sendSosReminders({ database, now }: OrgContext): Promise<void> {
  const openAlerts = await database
    .getCollection(ALERTS)
    .where('status', '==', 'open')
    .where('category', '==', 'sos')
    .where('receivedAt', '<=', subSeconds(now, MIN_SOS_AGE_SECONDS))
    .orderBy('receivedAt', 'desc')
    .limit(MAX_SOS_COUNT)
    .get();
  if (openAlerts.empty) return;

  const managerIds = await getActiveManagerIds(database);
  const latestAlerts = uniqBy(getEntities(openAlerts), (alert) => alert.raisedBy);
  await runIndependently(latestAlerts, (alert) => {
    // A manager's phone stays silent during their own SOS.
    const recipientIds = managerIds.filter((managerId) => managerId !== alert.raisedBy);
    return notifyStaff(database, recipientIds, {
      id: `sos-reminder-${alert.id}-${startOfMinute(now).getTime()}`,
      kind: 'sos',
      title: 'An SOS is still waiting',
      body: 'A carer needs help and nobody has responded.',
      route: `/alerts/${alert.id}`,
    });
  });
}
