import type { Unsubscribe } from '@/src/platform/unsubscribe';

import { combineSubscriptions } from '../../combineSubscriptions';
import { subscribeToAlerts } from './alerts';
import { subscribeToAvailability } from './availability';
import { subscribeToClients } from './clients';
import type { SubscriptionContext } from './context';
import { subscribeToConversations } from './conversations';
import { subscribeToRotaChanges } from './notifications';
import { subscribeToProfile, subscribeToStaffDirectory } from './staff';
import { subscribeToVisits } from './visits';

/** Keeps every cached table current while there is a connection. */
export function subscribeToRecords(context: SubscriptionContext): Unsubscribe {
  return combineSubscriptions(
    subscribeToVisits(context),
    subscribeToClients(context),
    subscribeToAlerts(context),
    subscribeToProfile(context),
    subscribeToStaffDirectory(context),
    subscribeToAvailability(context),
    subscribeToConversations(context),
    subscribeToRotaChanges(context),
  );
}
