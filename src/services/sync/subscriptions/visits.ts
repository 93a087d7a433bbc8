import { query, where } from 'firebase/firestore';

import { VISITS } from '@/src/domain/visits/visit';
import type { Unsubscribe } from '@/src/platform/unsubscribe';

import type { SubscriptionContext } from './context';
import { mirrorQuery } from './mirrorQuery';
import { getQueryWindow, renewPeriodically } from './queryWindow';

export function subscribeToVisits(context: SubscriptionContext): Unsubscribe {
  const { database, store, clock, staffId } = context;

  return renewPeriodically(context, () =>
    mirrorQuery(context, {
      tableName: 'visits',
      buildQuery: () => {
        const { start, end } = getQueryWindow(context);
        return query(
          database.getCollection(VISITS),
          where('carerId', '==', staffId),
          where('scheduledStart', '>=', start),
          where('scheduledStart', '<=', end),
        );
      },
      isCachedNewer: (cached, received) => cached.revision > received.revision,
      onSynced: () => {
        store.setState({ lastSyncedAt: clock.getNow() });
      },
    }),
  );
}
