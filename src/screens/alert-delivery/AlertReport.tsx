import { ClientPhoneNumbers } from '@/src/components/alerts/ClientPhoneNumbers';
import { Card } from '@/src/components/shared/Card';
import { Text } from '@/src/design-system/Text';
import { CANNOT_START_REASON_LABELS, type Alert } from '@/src/domain/alerts/alert';
import type { Client } from '@/src/domain/clients/client';

/** What the raiser reported, and the numbers to try if the client did not answer. */
export function AlertReport({ alert, client }: { alert: Alert; client: Client | undefined }) {
  const { cannotStartReason, category, description } = alert;
  return (
    <>
      {(description !== '' || cannotStartReason !== null) && (
        <Card gap="xs">
          <Text variant="label">{client ? `About ${client.name}` : 'You reported'}</Text>
          {cannotStartReason && (
            <Text variant="bodyStrong">{CANNOT_START_REASON_LABELS[cannotStartReason]}</Text>
          )}
          {description !== '' && <Text selectable>{description}</Text>}
        </Card>
      )}
      {category === 'no_answer' && client && <ClientPhoneNumbers client={client} />}
    </>
  );
}
