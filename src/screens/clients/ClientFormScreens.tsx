import { useLocalSearchParams } from 'expo-router';

import { RecordLoader } from '@/src/components/data/RecordLoader';
import { CLIENTS } from '@/src/domain/clients/client';

import { ClientForm } from './form/ClientForm';

export function NewClientScreen() {
  return <ClientForm client={null} />;
}

export function EditClientScreen() {
  const { clientId } = useLocalSearchParams<{ clientId: string }>();
  return (
    <RecordLoader collection={CLIENTS} id={clientId} title="Edit client">
      {(client) => <ClientForm client={client} />}
    </RecordLoader>
  );
}
