import { MissingPinNotice } from '@/src/components/clients/MissingPinNotice';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { getUnexpiredPause } from '@/src/domain/clients/clientPause';
import { formatPauseDates } from '@/src/domain/rota/formatSeries';
import { useClientById } from '@/src/hooks/useClientsById';
import { useToday } from '@/src/hooks/useNow';

/** Tells the manager what would stop a visit to this client from taking place. */
export function ClientPlanningWarnings({ clientId }: { clientId: string }) {
  const client = useClientById(clientId);
  const today = useToday();
  if (!client) return null;

  const pause = getUnexpiredPause(client, today);
  return (
    <>
      {client.pinPrecision === 'town' && <MissingPinNotice clientId={clientId} />}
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
