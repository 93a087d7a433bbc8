import { useSession } from '@/src/context/SessionContext';
import type { Alert } from '@/src/domain/alerts/alert';
import { buildSosAlertsQuery } from '@/src/services/firestore/queries/alerts';

import type { QueryState } from './queryState';
import { useLiveQuery } from './useLiveQuery';

/** Listens, for a manager, to every open SOS and then every acknowledged one. */
export function useUnresolvedSosAlerts(): QueryState<Alert[]> {
  const { database } = useSession();
  const open = useLiveQuery(buildSosAlertsQuery(database, 'open'));
  const acknowledged = useLiveQuery(buildSosAlertsQuery(database, 'acknowledged'));

  return {
    data: open.data && acknowledged.data && [...open.data, ...acknowledged.data],
    hasError: open.hasError || acknowledged.hasError,
    retry: () => {
      open.retry();
      acknowledged.retry();
    },
  };
}
