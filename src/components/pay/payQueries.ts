import { useQueryClient } from '@tanstack/react-query';

import { useSession } from '@/src/context/SessionContext';
import type { PeriodTotals } from '@/src/domain/pay/chartTotals';
import type { ExportKind } from '@/src/domain/pay/payExport';
import type { Period } from '@/src/domain/pay/period';
import type { Rate } from '@/src/domain/pay/rates';
import type { CollectionDefinition } from '@/src/domain/schema/collection';
import type { LocalDate } from '@/src/domain/schema/fields';
import type { QueryState } from '@/src/hooks/queryState';
import { useFetchedData } from '@/src/hooks/useFetchedData';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import { buildRatesQuery } from '@/src/services/firestore/queries/pay';
import {
  fetchChartTotals,
  fetchPendingSummary,
  type PendingSummary,
} from '@/src/services/firestore/queries/payTotals';

/** The first element of the key of every query that aggregates timesheet entries. */
export const TOTALS_QUERY_KEY = 'payTotals';

export function useRefreshTotals(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [TOTALS_QUERY_KEY] });
}

export function useChartTotals(period: Period): QueryState<PeriodTotals[]> {
  const { database } = useSession();
  return useFetchedData({
    queryKey: [TOTALS_QUERY_KEY, 'chart', period],
    queryFn: () => fetchChartTotals(database, period),
  });
}

export function usePendingSummary(
  kind: ExportKind,
  endDate: LocalDate,
): QueryState<PendingSummary> {
  const { database } = useSession();
  return useFetchedData({
    queryKey: [TOTALS_QUERY_KEY, 'pending', kind, endDate],
    queryFn: () => fetchPendingSummary(database, kind, endDate),
  });
}

export function useRates<Entity extends Rate>(
  collection: CollectionDefinition<Entity>,
): QueryState<Entity[]> {
  return useLiveQuery(buildRatesQuery(useSession().database, collection));
}
