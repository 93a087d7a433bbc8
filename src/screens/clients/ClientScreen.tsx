import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ClientCard } from '@/src/components/clients/ClientCard';
import { ClientContacts } from '@/src/components/clients/ClientContacts';
import { RecordLoader } from '@/src/components/data/RecordLoader';
import { SubmitButton } from '@/src/components/data/SubmitButton';
import { Button } from '@/src/components/shared/Button';
import { DetailRow } from '@/src/components/shared/DetailRow';
import { IconButton } from '@/src/components/shared/IconButton';
import { ListCard } from '@/src/components/shared/ListCard';
import { Screen } from '@/src/components/shared/Screen';
import { useSnackbar } from '@/src/components/shared/Snackbar';
import { CLIENTS, type Client } from '@/src/domain/clients/client';
import { SET_CLIENT_ARCHIVED } from '@/src/domain/clients/clientCallables';
import { formatMeters } from '@/src/domain/geo/formatDistance';
import { formatDateWithYear } from '@/src/domain/time/format';
import { useCallable } from '@/src/hooks/useCallable';

import { ArchiveClientSheet } from './ArchiveClientSheet';
import { ClientLinks } from './ClientLinks';
import { ClientNotices } from './ClientNotices';

const PIN_PRECISION_LABELS: Record<Client['pinPrecision'], string> = {
  manual: 'Placed by hand',
  postcode: 'From the postcode',
  town: 'Not placed yet',
};

export function ClientScreen() {
  const { clientId } = useLocalSearchParams<{ clientId: string }>();
  return (
    <RecordLoader collection={CLIENTS} id={clientId} title="Client">
      {(client) => <ClientOverview client={client} />}
    </RecordLoader>
  );
}

function ClientOverview({ client }: { client: Client }) {
  const [isArchiveSheetOpen, setIsArchiveSheetOpen] = useState(false);

  return (
    <Screen
      title="Client"
      headerActions={
        <IconButton
          icon="pen"
          label="Edit client"
          onPress={() => router.push(`/clients/${client.id}/edit`)}
        />
      }
      footer={
        client.archived ? (
          <RestoreClientButton client={client} />
        ) : (
          <Button
            icon="calendar-plus"
            label="Plan a visit"
            onPress={() => router.push(`/planning/visits/new?clientId=${client.id}`)}
          />
        )
      }
    >
      <ClientNotices client={client} />
      <ClientCard client={client} />
      <ClientLinks client={client} />
      <ListCard>
        {client.phone !== null && <DetailRow label="Phone" value={client.phone} />}
        {client.dateOfBirth !== null && (
          <DetailRow label="Date of birth" value={formatDateWithYear(client.dateOfBirth)} />
        )}
        <DetailRow label="Map pin" value={PIN_PRECISION_LABELS[client.pinPrecision]} />
        <DetailRow label="Visits start within" value={formatMeters(client.geofenceMeters)} />
      </ListCard>
      <ClientContacts client={client} />
      {!client.archived && (
        <Button
          variant="dangerText"
          icon="box-archive"
          label="Archive client"
          onPress={() => setIsArchiveSheetOpen(true)}
        />
      )}
      {isArchiveSheetOpen && (
        <ArchiveClientSheet client={client} onClose={() => setIsArchiveSheetOpen(false)} />
      )}
    </Screen>
  );
}

function RestoreClientButton({ client }: { client: Client }) {
  const showSnackbar = useSnackbar();
  const { sendRequest, failure } = useCallable(SET_CLIENT_ARCHIVED);

  async function restoreClient(): Promise<void> {
    const result = await sendRequest({ clientId: client.id, archived: false });
    if (result.isSuccess) showSnackbar({ message: 'Client restored. Plan their visits next.' });
  }

  return (
    <SubmitButton
      icon="rotate-left"
      label="Restore client"
      failure={failure}
      offlineMessage="Restoring needs a connection."
      onPress={restoreClient}
    />
  );
}
