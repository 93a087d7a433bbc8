import { router } from 'expo-router';

import { InlineMessage } from '@/src/components/shared/InlineMessage';
import type { Client } from '@/src/domain/clients/client';
import { isDatePaused } from '@/src/domain/rota/visitEdits';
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
      {client.pinPrecision === 'town' && (
        <InlineMessage
          tone="warning"
          icon="location-dot"
          message="Carers can’t start visits until the pin is on the front door."
          action={{ label: 'Place pin', onPress: () => router.push(`/clients/${client.id}/edit`) }}
        />
      )}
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
