import { useLocalSearchParams } from 'expo-router';

import { CLIENTS } from '@/src/domain/clients/client';

import { useLiveDocument } from './useLiveDocument';

/** Returns the `clientId` of a manager's route, and that client's name once it has loaded. */
export function useRouteClientName(): { clientId: string; clientName: string | undefined } {
  const { clientId } = useLocalSearchParams<{ clientId: string }>();
  return { clientId, clientName: useLiveDocument(CLIENTS, clientId).data?.name };
}
