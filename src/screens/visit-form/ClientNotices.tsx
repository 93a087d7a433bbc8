import { router } from 'expo-router';

import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { formatPauseDates } from '@/src/domain/rota/formatSeries';
import { getUnexpiredPause } from '@/src/domain/rota/visitEdits';
import { useClientById } from '@/src/hooks/useClientsById';
import { useToday } from '@/src/hooks/useNow';

/** Tells the manager what would stop a visit to this client from taking place. */
export function ClientNotices({ clientId }: { clientId: string }) {
  const client = useClientById(clientId);
  const today = useToday();
  if (!client) return null;

  const pause = getUnexpiredPause(client, today);
  return (
    <>
      {client.pinPrecision === 'town' && (
        <InlineMessage
          tone="warning"
          icon="location-dot"
          message="Carers can’t start visits until the pin is on the front door."
          action={{ label: 'Place pin', onPress: () => router.push(`/clients/${clientId}/edit`) }}
        />
      )}
      {pause && (
        <InlineMessage
          tone="warning"
          icon="pause"
          message={`Visits are paused ${formatPauseDates(pause)}.`}
        />
      )}
    </>
  );
}
