import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { compact } from 'es-toolkit/array/compact';
import { keyBy } from 'es-toolkit/array/keyBy';
import { uniq } from 'es-toolkit/array/uniq';

import { useSession } from '@/src/context/SessionContext';
import { CLIENTS, type Client } from '@/src/domain/clients/client';
import { fetchDocument } from '@/src/services/firestore/fetchDocument';

import { useIsOnline } from './useSyncState';

const STALE_TIME_MS = minutesToMilliseconds(10);

/**
 * Reads any of the organisation's clients for a manager, once per client however many components
 * ask. A client is absent from the result until it has loaded.
 */
export function useClientsById(clientIds: readonly string[]): Record<string, Client> {
  const { database } = useSession();
  const isOnline = useIsOnline();
  return useQueries({
    queries: uniq(clientIds).map((clientId) => ({
      queryKey: ['client', clientId],
      queryFn: () => fetchDocument(database.getDocument(CLIENTS, clientId)),
      staleTime: STALE_TIME_MS,
      enabled: isOnline,
    })),
    combine: indexClients,
  });
}

/** Like `useClientsById`, for at most one client. */
export function useClientById(clientId: string | null | undefined): Client | undefined {
  const clientsById = useClientsById(compact([clientId]));
  return clientId ? clientsById[clientId] : undefined;
}

function indexClients(results: UseQueryResult<Client | null>[]): Record<string, Client> {
  return keyBy(compact(results.map((result) => result.data)), (client) => client.id);
}
