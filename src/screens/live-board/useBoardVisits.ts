import { compact } from 'es-toolkit/array/compact';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useMemo, useState } from 'react';

import { useSession } from '@/src/context/SessionContext';
import { getDueVisitsCutoff, groupUnfinishedVisits } from '@/src/domain/live-board/boardVisits';
import type { Visit } from '@/src/domain/visits/visit';
import { useFetchedData } from '@/src/hooks/useFetchedData';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import {
  buildDueVisitsQuery,
  buildMissedVisitsQuery,
  countCompletedVisits,
} from '@/src/services/firestore/queries/liveBoard';

import { useDayStart } from './useDayStart';

/** Corrects the count after a failed request. */
const COUNT_REFETCH_INTERVAL_MS = 60_000;

/** Listens to the visits that are due or missed, and counts the completed ones on the server. */
export function useBoardVisits(visitsInProgress: readonly Visit[], now: Date) {
  const { database } = useSession();
  const dayStart = useDayStart();
  const missedQuery = useLiveQuery(buildMissedVisitsQuery(database, dayStart));
  const dueQuery = useLiveQuery(buildDueVisitsQuery(database, dayStart, getDueVisitsCutoff(now)));

  // The cutoff moves every quarter of an hour. The board keeps its visits while the new query loads.
  const dueVisits = useLastDefinedValue(dueQuery.data);

  const visits = useMemo(
    // While a visit changes status, two listeners can briefly both report it.
    () =>
      uniqBy(compact([visitsInProgress, dueVisits, missedQuery.data]).flat(), (visit) => visit.id),
    [dueVisits, missedQuery.data, visitsInProgress],
  );
  const visitIdsKey = useMemo(
    () =>
      visits
        .map((visit) => visit.id)
        .sort()
        .join(),
    [visits],
  );
  const completedCountQuery = useFetchedData({
    // A visit leaves `visits` when it is completed, so the count is fetched again at that moment.
    queryKey: ['completedVisitCount', dayStart, visitIdsKey],
    queryFn: () => countCompletedVisits(database, dayStart),
    refetchInterval: COUNT_REFETCH_INTERVAL_MS,
  });

  const queries = [missedQuery, dueQuery, completedCountQuery];
  const completedCount = useLastDefinedValue(completedCountQuery.data);
  const isLoaded =
    dueVisits && !dueQuery.hasError && missedQuery.data && completedCount !== undefined;
  const board = isLoaded
    ? { unfinishedVisits: groupUnfinishedVisits(visits, dayStart, now), completedCount }
    : undefined;
  return { board, queries };
}

function useLastDefinedValue<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
