import { useSession } from '@/src/context/SessionContext';
import { buildAlertsQuery } from '@/src/services/firestore/queries/alerts';
import { limitQuery } from '@/src/services/firestore/queryOperations';

import { useLiveQuery } from './useLiveQuery';
import { useIsManager } from './useProfile';

export const MAX_OPEN_ALERT_COUNT = 100;

/** Returns the number of unacknowledged alerts, up to `MAX_OPEN_ALERT_COUNT`. It is 0 for a carer. */
export function useOpenAlertCount(): number {
  const { database } = useSession();
  const query = limitQuery(buildAlertsQuery(database, 'open'), MAX_OPEN_ALERT_COUNT);
  return useLiveQuery(useIsManager() ? query : null).data?.length ?? 0;
}
