import { useState } from 'react';

import { ChoiceChips } from '@/src/components/form/ChoiceChips';
import { LabeledTextInput } from '@/src/components/form/LabeledTextInput';
import { Button } from '@/src/components/shared/Button';
import { ButtonRow } from '@/src/components/shared/ButtonRow';
import { ModalSheet } from '@/src/components/shared/ModalSheet';
import { playErrorHaptic } from '@/src/design-system/haptics';
import type { TaskMark } from '@/src/domain/sync/visitRequests';
import { reasonNotDoneSchema, type Task, type TaskResult } from '@/src/domain/visits/visit';

const COMMON_REASONS = ['Client declined', 'Not needed', 'Already done', 'Not enough time'];

interface TaskSheetProps {
  task: Task;
  result: TaskResult | undefined;
  onMark: (mark: TaskMark) => Promise<void>;
  onClose: () => void;
}

export function TaskSheet({ task, result, onMark, onClose }: TaskSheetProps) {
  const savedReason = result?.reasonNotDone ?? '';
  const [reason, setReason] = useState(savedReason);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const parsedReason = reasonNotDoneSchema.safeParse(reason);

  async function markNotDone(): Promise<void> {
    setIsSubmitted(true);
    if (parsedReason.success) await onMark({ done: false, reasonNotDone: parsedReason.data });
    else playErrorHaptic();
  }

  return (
    <ModalSheet
      title={task.title}
      hasUnsavedText={reason !== savedReason && !COMMON_REASONS.includes(reason)}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            isExpanded
            variant="secondary"
            icon="check"
            label="Mark as done"
            onPress={() => onMark({ done: true, reasonNotDone: null })}
          />
          <Button isExpanded label="Mark as not done" onPress={markNotDone} />
        </ButtonRow>
      }
    >
      <ChoiceChips
        label="If it wasn’t done, why not?"
        options={COMMON_REASONS.map((label) => ({ label, value: label }))}
        value={reason}
        onChange={setReason}
      />
      <LabeledTextInput
        label="Reason"
        placeholder="Or type your own"
        value={reason}
        onChangeText={setReason}
        error={isSubmitted ? parsedReason.error?.issues[0]?.message : undefined}
      />
      {typeof result?.done === 'boolean' && (
        <Button
          variant="text"
          label="Clear this mark"
          onPress={() => onMark({ done: null, reasonNotDone: null })}
        />
      )}
    </ModalSheet>
  );
}
