import { router } from 'expo-router';

import { SubmitButton } from '@/src/components/data/SubmitButton';
import { LabeledTextInput } from '@/src/components/form/LabeledTextInput';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { ListCard } from '@/src/components/shared/ListCard';
import { ListItem } from '@/src/components/shared/ListItem';
import { Screen } from '@/src/components/shared/Screen';
import { useSession } from '@/src/context/SessionContext';
import { Text } from '@/src/design-system/Text';
import type { Client } from '@/src/domain/clients/client';
import { splitAddress } from '@/src/domain/clients/formatClient';
import { isErasureConfirmed } from '@/src/domain/privacy/erasure';
import type { RefusalDetails } from '@/src/domain/schema/callable';
import { formatCount } from '@/src/domain/text/format';
import { useFetchedData } from '@/src/hooks/useFetchedData';
import { countUninvoicedVisits } from '@/src/services/firestore/queries/privacy';

import { SubjectCard } from './SubjectCard';

export const ERASURE_TITLE = 'Erase a client';

interface ErasureFormProps {
  client: Client;
  typedName: string;
  failure: RefusalDetails | null;
  onChangeTypedName: (typedName: string) => void;
  onSubmit: () => Promise<void>;
}

export function ErasureForm({
  client,
  typedName,
  failure,
  onChangeTypedName,
  onSubmit,
}: ErasureFormProps) {
  const isConfirmed = isErasureConfirmed(typedName, client.name);

  return (
    <Screen
      title={ERASURE_TITLE}
      subtitle="This can’t be undone"
      footer={
        <>
          {!isConfirmed && (
            <Text variant="meta" align="center">
              Type “{client.name}” above to confirm.
            </Text>
          )}
          <SubmitButton
            variant="danger"
            icon="eraser"
            label="Erase for good"
            failure={failure}
            isDisabled={!isConfirmed}
            onPress={onSubmit}
          />
        </>
      }
    >
      <SubjectCard name={client.name} detail={splitAddress(client.address).street} />
      <UninvoicedVisitsNotice clientId={client.id} />
      <ListCard>
        <ListItem
          leading={<IconCircle icon="eraser" tone="danger" />}
          title="What will be erased"
          subtitle="Their details, care plans, assessments, logs, visits and alerts, and carers’ locations during their visits."
        />
        <ListItem
          leading={<IconCircle icon="clock" tone="success" />}
          title="Kept without their name"
          subtitle="Carers’ hours and pay, invoice figures, the time of any SOS, and the audit log."
        />
        <ListItem
          leading={<IconCircle icon="magnifying-glass" tone="warning" />}
          title="What Homeround can’t find"
          subtitle="Their name typed in a message or in someone else’s notes, files you have shared, and backups."
        />
      </ListCard>
      <LabeledTextInput
        label="Client’s full name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        value={typedName}
        onChangeText={onChangeTypedName}
      />
    </Screen>
  );
}

function UninvoicedVisitsNotice({ clientId }: { clientId: string }) {
  const { database } = useSession();
  const { data: visitCount } = useFetchedData({
    queryKey: ['uninvoicedVisitCount', clientId],
    queryFn: () => countUninvoicedVisits(database, clientId),
  });
  if (!visitCount) return null;

  return (
    <InlineMessage
      tone="warning"
      icon="file-invoice"
      message={`${formatCount(visitCount, 'visit isn’t', 'visits aren’t')} invoiced yet. You can’t invoice an erased client.`}
      action={{ label: 'Invoicing', onPress: () => router.push('/invoicing') }}
    />
  );
}
