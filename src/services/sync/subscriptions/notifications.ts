import { query, where } from 'firebase/firestore';

import { NOTIFICATIONS } from '@/src/domain/notifications/notification';
import type { Unsubscribe } from '@/src/platform/unsubscribe';

import type { SubscriptionContext } from './context';
import { followFeed } from './followFeed';

const MAX_NOTIFICATIONS = 30;

/** Caches the notifications of rota changes, which Today lists. */
export function subscribeToRotaChanges(context: SubscriptionContext): Unsubscribe {
  const notifications = context.database.getSubcollection(NOTIFICATIONS, context.staffId);
  return followFeed(context, {
    tableName: 'notifications',
    source: query(notifications, where('kind', '==', 'rota_change')),
    timeField: 'createdAt',
    maxCount: MAX_NOTIFICATIONS,
  });
}
