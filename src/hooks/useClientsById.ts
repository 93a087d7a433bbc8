import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { compact } from 'es-toolkit/array/compact';
import { keyBy } from 'es-toolkit/array/keyBy';
import { uniq } from 'es-toolkit/array/uniq';

import { useSession } from '@/src/context/SessionContext';
import { CLIENTS, type Client } from '@/src/domain/clients/client';
import { fetchDocument } from '@/src/services/firestore/fetchDocument';

import type { QueryState } from './queryState';
import { useIsOnline } from './useSyncState';

const STALE_TIME_MS = minutesToMilliseconds(10);

/**
 * Reads any of the organisation's clients for a manager, once per client however many components
 * ask. `data` is undefined until all of `clientIds` have loaded.
 */
export function useClientsById(clientIds: readonly string[]): QueryState<Record<string, Client>> {
  const { database } = useSession();
  const isOnline = useIsOnline();
  return useQueries({
    queries: uniq(clientIds).map((clientId) => ({
      queryKey: ['client', clientId],
      queryFn: () => fetchDocument(database.getDocument(CLIENTS, clientId)),
      staleTime: STALE_TIME_MS,
      enabled: isOnline,
    })),
    combine: combineResults,
  });
}

/** Like `useClientsById`, for at most one client. */
export function useClientById(clientId: string | null | undefined): Client | undefined {
  const clientsById = useClientsById(compact([clientId])).data;
  return clientId ? clientsById?.[clientId] : undefined;
}

function combineResults(
  results: UseQueryResult<Client | null>[],
): QueryState<Record<string, Client>> {
  const clients = results.map((result) => result.data);
  const failedResults = results.filter((result) => result.isError);
  return {
    data: clients.includes(undefined) ? undefined : keyBy(compact(clients), (client) => client.id),
    hasError: failedResults.length > 0,
    retry: () => {
      for (const result of failedResults) void result.refetch();
    },
  };
}
