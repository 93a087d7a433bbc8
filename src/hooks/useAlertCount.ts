import { useSession } from '@/src/context/SessionContext';
import type { Alert } from '@/src/domain/alerts/alert';
import { buildAlertsQuery } from '@/src/services/firestore/queries/alerts';
import { limitQuery } from '@/src/services/firestore/queryOperations';

import { useLiveQuery } from './useLiveQuery';
import { useIsManager } from './useProfile';

export const MAX_ALERT_COUNT = 100;

/** Returns the number of alerts that have `status`, up to `MAX_ALERT_COUNT`. It is 0 for a carer. */
export function useAlertCount(status: Alert['status']): number {
  const { database } = useSession();
  const query = limitQuery(buildAlertsQuery(database, status), MAX_ALERT_COUNT);
  return useLiveQuery(useIsManager() ? query : null).data?.length ?? 0;
}
