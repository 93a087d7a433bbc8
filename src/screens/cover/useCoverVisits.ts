import { uniq } from 'es-toolkit/array/uniq';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { useSession } from '@/src/context/SessionContext';
import type { Visit } from '@/src/domain/visits/visit';
import type { QueryState } from '@/src/hooks/queryState';
import { useFetchedData } from '@/src/hooks/useFetchedData';
import { useRotaDay } from '@/src/hooks/useRotaDay';
import { useRouteDate } from '@/src/hooks/useRouteDate';
import { fetchPastVisits } from '@/src/services/firestore/queries/rota';

/** Returns the visits that need cover on the route's `date`: all of them, or those of its `carerId`. */
export function useCoverVisits() {
  const { carerId } = useLocalSearchParams<{ carerId?: string }>();
  const date = useRouteDate();
  const { rotaDay: loadedRotaDay, hasAllClashes, queries } = useRotaDay(date);
  // A ranking without every clash would offer carers who are not free.
  const rotaDay = hasAllClashes ? loadedRotaDay : undefined;
  const visits = useMemo(
    () => rotaDay?.uncoveredVisits.filter((visit) => !carerId || visit.carerId === carerId) ?? [],
    [carerId, rotaDay],
  );
  return { date, carerId, rotaDay, queries, visits };
}

/** Fetches the recent completed visits to the clients of `visits`. */
export function usePastVisits(visits: readonly Visit[]): QueryState<Visit[]> {
  const { database } = useSession();
  const clientIds = uniq(visits.map((visit) => visit.clientId));
  return useFetchedData({
    queryKey: ['pastVisits', clientIds],
    queryFn: () => fetchPastVisits(database, clientIds),
  });
}
