import { router } from 'expo-router';

import { MissingPinNotice } from '@/src/components/clients/MissingPinNotice';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import type { Client } from '@/src/domain/clients/client';
import { isDatePaused } from '@/src/domain/clients/clientPause';
import { useToday } from '@/src/hooks/useNow';

export function ClientNotices({ client }: { client: Client }) {
  const today = useToday();
  if (client.archived) {
    return (
      <InlineMessage
        icon="box-archive"
        message="Archived. Their records are kept, and no visits can be planned."
      />
    );
  }

  return (
    <>
      {client.pinPrecision === 'town' && <MissingPinNotice clientId={client.id} />}
      {isDatePaused(client.pause, today) && (
        <InlineMessage
          icon="pause"
          message="Visits are paused"
          action={{ label: 'View', onPress: () => router.push(`/clients/${client.id}/schedule`) }}
        />
      )}
    </>
  );
}
