import { compact } from 'es-toolkit/array/compact';

import { useSession } from '@/src/context/SessionContext';
import { getActiveCarers } from '@/src/domain/live-board/activeCarers';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import { useUnresolvedSosAlerts } from '@/src/hooks/useUnresolvedSosAlerts';
import {
  buildShiftPositionsQuery,
  buildVisitsInProgressQuery,
} from '@/src/services/firestore/queries/liveBoard';

import { useDayStart } from './useDayStart';

/** Listens to who is on shift or in a visit. `carers` is undefined until all of `queries` have data. */
export function useActiveCarers(now: Date) {
  const { database } = useSession();
  const visitsQuery = useLiveQuery(buildVisitsInProgressQuery(database));
  const positionsQuery = useLiveQuery(buildShiftPositionsQuery(database, useDayStart()));
  const sosQuery = useUnresolvedSosAlerts();

  const visitsInProgress = visitsQuery.data ?? [];
  const sosAlerts = sosQuery.data ?? [];
  const queries = [visitsQuery, positionsQuery, sosQuery];
  const activity = {
    visitsInProgress,
    positions: positionsQuery.data ?? [],
    sosStaffIds: compact(sosAlerts.map((alert) => alert.carerId)),
  };
  const carers = queries.every((query) => query.data) ? getActiveCarers(activity, now) : undefined;

  return { carers, visitsInProgress, sosAlerts, queries };
}
