import { limit, orderBy, query, where } from 'firebase/firestore';

import { ALERTS } from '@/src/domain/alerts/alert';
import type { Unsubscribe } from '@/src/platform/unsubscribe';

import type { SubscriptionContext } from './context';
import { mirrorQuery } from './mirrorQuery';
import { getQueryWindow, renewPeriodically } from './queryWindow';

const MAX_ALERTS = 50;

/** Caches the alerts that the staff member raised, so that the phone shows who has seen them. */
export function subscribeToAlerts(context: SubscriptionContext): Unsubscribe {
  return renewPeriodically(context, () =>
    mirrorQuery(context, {
      tableName: 'alerts',
      buildQuery: () =>
        query(
          context.database.getCollection(ALERTS),
          where('raisedBy', '==', context.staffId),
          where('receivedAt', '>=', getQueryWindow(context).start),
          orderBy('receivedAt', 'desc'),
          limit(MAX_ALERTS),
        ),
      // An alert that was just sent has no receivedAt, and an older snapshot must not remove it.
      isInScope: (alert) => alert.receivedAt !== null,
    }),
  );
}
