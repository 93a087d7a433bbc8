import { useLocalSearchParams } from 'expo-router';

import type { Client } from '@/src/domain/clients/client';
import type { Visit } from '@/src/domain/visits/visit';

import { useRecord } from './useRecords';

export interface VisitWithClient {
  visit: Visit;
  client: Client;
}

/** Returns the cached visit named by the route's `visitId`, or null if it or its client is not cached. */
export function useVisitWithClient(): VisitWithClient | null {
  const { visitId } = useLocalSearchParams<{ visitId: string }>();
  const visit = useRecord('visits', visitId);
  const client = useRecord('clients', visit?.clientId);
  return visit && client ? { visit, client } : null;
}
