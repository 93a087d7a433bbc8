import { SubmitButton } from '@/src/components/data/SubmitButton';
import { useDiscardWarning } from '@/src/components/form/useDiscardWarning';
import { HeroCard } from '@/src/components/shared/HeroCard';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { ProgressBar } from '@/src/components/shared/ProgressBar';
import { Screen } from '@/src/components/shared/Screen';
import { Column } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import type { ImportKind } from '@/src/domain/imports/importPreview';
import { formatNumber } from '@/src/domain/text/format';
import { useKeepAwakeWhileFocused } from '@/src/hooks/useKeepAwakeWhileFocused';

import { IMPORT_APPEARANCES, IMPORT_OFFLINE_MESSAGE } from './importAppearance';
import type { ChunkedSave } from './useChunkedSave';

const LEAVE_CONFIRMATION = {
  title: 'Stop importing?',
  message: 'What has been added stays. To add the rest later, import the same file again.',
  confirmLabel: 'Stop',
  cancelLabel: 'Stay here',
};

interface SavingStepProps {
  kind: ImportKind;
  fileName: string;
  save: ChunkedSave;
}

export function SavingStep({ kind, fileName, save }: SavingStepProps) {
  const { screenTitle, formatRecordCount } = IMPORT_APPEARANCES[kind];
  const hasFailed = save.status === 'failed';
  useKeepAwakeWhileFocused();
  useDiscardWarning(true, LEAVE_CONFIRMATION);

  return (
    <Screen
      title={screenTitle}
      subtitle={fileName}
      footer={
        hasFailed && (
          <SubmitButton
            label="Carry on"
            failure={save.failure}
            offlineMessage={IMPORT_OFFLINE_MESSAGE}
            onPress={save.startSaving}
          />
        )
      }
    >
      <HeroCard>
        <Column>
          <Text variant="label">{hasFailed ? 'Paused' : 'Importing'}</Text>
          <Text variant="display">{Math.round(save.progress * 100)}%</Text>
        </Column>
        <ProgressBar label="Import progress" progress={save.progress} />
        <Text variant="meta">
          {formatNumber(save.savedRecords.length)} of {formatRecordCount(save.totalCount)} added
        </Text>
      </HeroCard>
      <InlineMessage
        tone="info"
        message={
          hasFailed
            ? 'Carry on now, or import the same file later. Nothing will be added twice.'
            : 'Keep Homeround open until this finishes.'
        }
      />
    </Screen>
  );
}
