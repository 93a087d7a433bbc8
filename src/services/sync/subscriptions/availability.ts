import { limit, query, where } from 'firebase/firestore';

import { AVAILABILITY, MAX_AVAILABILITY_ENTRIES } from '@/src/domain/availability/availability';
import { toLocalDate } from '@/src/domain/time/zonedTime';
import type { Unsubscribe } from '@/src/platform/unsubscribe';

import type { SubscriptionContext } from './context';
import { mirrorQuery } from './mirrorQuery';
import { getQueryWindow } from './queryWindow';

export function subscribeToAvailability(context: SubscriptionContext): Unsubscribe {
  const { timeZone } = context.store.getState().profile.organisation;

  return mirrorQuery(context, {
    tableName: 'availability',
    buildQuery: () =>
      query(
        context.database.getCollection(AVAILABILITY),
        where('staffId', '==', context.staffId),
        where('date', '>=', toLocalDate(getQueryWindow(context).start, timeZone)),
        limit(MAX_AVAILABILITY_ENTRIES),
      ),
  });
}
