import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { RecordLoader } from '@/src/components/data/RecordLoader';
import { SubmitButton } from '@/src/components/data/SubmitButton';
import { navigateBack } from '@/src/components/shared/BackButton';
import { Button } from '@/src/components/shared/Button';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { ProgressCard } from '@/src/components/shared/ProgressCard';
import { Screen } from '@/src/components/shared/Screen';
import { playSuccessHaptic } from '@/src/design-system/haptics';
import { Text } from '@/src/design-system/Text';
import { CLIENTS } from '@/src/domain/clients/client';
import { ERASE_CLIENT, type ErasureProgress } from '@/src/domain/privacy/erasure';
import { formatCount } from '@/src/domain/text/format';
import { useCallable } from '@/src/hooks/useCallable';
import { useLiveDocument } from '@/src/hooks/useLiveDocument';

import { ERASURE_TITLE, ErasureForm } from './ErasureForm';

const INTERRUPTION_MESSAGE = 'Erasing has started. Check your connection and carry on to finish.';

export function EraseClientScreen() {
  const { clientId } = useLocalSearchParams<{ clientId: string }>();
  const isClientDeleted = useLiveDocument(CLIENTS, clientId).data === null;
  const queryClient = useQueryClient();
  const { sendRequest, isPending, failure } = useCallable(ERASE_CLIENT, {
    shouldInvalidateQueries: false,
  });
  const [typedName, setTypedName] = useState('');
  const [progress, setProgress] = useState<ErasureProgress | null>(null);

  async function runRemainingSteps(): Promise<void> {
    const result = await sendRequest({ clientId, typedName });
    if (!result.isSuccess) return;
    setProgress(result.output);
    if (result.output.isComplete) playSuccessHaptic();
    else await runRemainingSteps();
  }

  async function eraseClient(): Promise<void> {
    await runRemainingSteps();
    void queryClient.invalidateQueries();
  }

  if (progress?.isComplete) return <ErasureComplete />;

  // The client's document is deleted before the first step replies.
  const hasStarted = progress !== null || (isClientDeleted && (isPending || failure !== null));
  if (hasStarted) {
    return (
      <Screen
        title={ERASURE_TITLE}
        footer={
          failure && (
            <SubmitButton
              label="Carry on"
              failure={{ ...failure, userMessage: INTERRUPTION_MESSAGE }}
              offlineMessage={INTERRUPTION_MESSAGE}
              onPress={eraseClient}
            />
          )
        }
      >
        <ErasureProgressCard progress={progress} isPaused={failure !== null} />
        <Text variant="meta" align="center">
          If you leave or lose your connection, Homeround finishes by itself in about an hour.
        </Text>
      </Screen>
    );
  }

  return (
    <RecordLoader collection={CLIENTS} id={clientId} title={ERASURE_TITLE}>
      {(client) => (
        <ErasureForm
          client={client}
          typedName={typedName}
          failure={failure}
          onChangeTypedName={setTypedName}
          onSubmit={eraseClient}
        />
      )}
    </RecordLoader>
  );
}

function ErasureProgressCard({
  progress,
  isPaused,
}: {
  progress: ErasureProgress | null;
  isPaused: boolean;
}) {
  const title = isPaused ? 'Erasing paused' : 'Erasing their records';
  if (!progress)
    return <ProgressCard title={title} detail="Personal details erased" progress={0} />;

  const { erasedVisitCount, visitCount } = progress;
  return (
    <ProgressCard
      title={title}
      detail={`${formatCount(visitCount - erasedVisitCount, 'visit')} to go`}
      progress={erasedVisitCount / visitCount}
    />
  );
}

function ErasureComplete() {
  return (
    <Screen title={ERASURE_TITLE} footer={<Button label="Done" onPress={navigateBack} />}>
      <EmptyState
        icon="check"
        tone="success"
        title="Client erased"
        message="Carers’ phones delete their copy when they next connect. Check your paper records, accounts and exported files too."
      />
    </Screen>
  );
}
