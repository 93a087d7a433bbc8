import { useStore } from 'zustand';

import { Button } from '@/src/components/shared/Button';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { Column } from '@/src/design-system/layout';
import type { UnlockResult } from '@/src/platform/deviceLock';

import type { Prompt } from './prompt';
import { SystemDialog } from './SystemDialog';

/** Stands in for the system's biometric or passcode prompt. */
export function UnlockDialog({ prompt }: { prompt: Prompt<UnlockResult> }) {
  const { submitAnswer } = useStore(prompt.store);
  if (!submitAnswer) return null;

  return (
    <SystemDialog
      title="Confirm it’s you"
      subtitle="A phone asks for your face, fingerprint or passcode here."
      confirmLabel="Confirm"
      onConfirm={() => submitAnswer('unlocked')}
      onCancel={() => submitAnswer('cancelled')}
    >
      <Column align="center" gap="sm">
        <IconCircle icon="fingerprint" size="huge" />
        <Button
          variant="dangerText"
          label="Use a wrong passcode"
          onPress={() => submitAnswer('failed')}
        />
      </Column>
    </SystemDialog>
  );
}
