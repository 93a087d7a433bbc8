import { subHours } from 'date-fns';
import type { Query } from 'firebase-admin/firestore';

import { NOTIFICATIONS } from '@/src/domain/notifications/notification';
import { RETENTION_DAYS } from '@/src/domain/privacy/retention';
import { ACTION_RECEIPTS } from '@/src/domain/sync/actionReceipt';
import { LATEST_POSITIONS, LOCATION_PINGS } from '@/src/domain/tracking/locationPing';

import type { OrgContext } from '../shared/context';
import { deleteMatching } from './deleteMatching';

/** 200 carers send 6,000 pings an hour. The following runs clear a longer backlog. */
const MAX_DELETIONS_PER_QUERY = 50_000;

/** Deletes the organisation's records that are older than `RETENTION_DAYS` at `now`. */
export async function deleteExpiredRecords({ database, now }: OrgContext): Promise<void> {
  const getCutoff = (kind: keyof typeof RETENTION_DAYS) => subHours(now, RETENTION_DAYS[kind] * 24);
  const pings = database.getCollection(LOCATION_PINGS);

  const expiredQueries: Query<unknown>[] = [
    pings.where('at', '<', getCutoff('locationPings')),
    // `at` comes from the phone, so a wrong clock could otherwise keep a ping indefinitely.
    pings.where('receivedAt', '<', getCutoff('locationPings')),
    database.getCollection(LATEST_POSITIONS).where('at', '<', getCutoff('latestPositions')),
    database.firestore
      .collectionGroup(NOTIFICATIONS.name)
      .where('orgId', '==', database.orgId)
      .where('createdAt', '<', getCutoff('notifications')),
    database
      .getCollection(ACTION_RECEIPTS)
      .where('outcome', '==', 'accepted')
      .where('receivedAt', '<', getCutoff('acceptedReceipts')),
  ];
  for (const query of expiredQueries) await deleteMatching(query, MAX_DELETIONS_PER_QUERY);
}
