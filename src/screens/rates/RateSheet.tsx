import type { PropsWithChildren } from 'react';

import { SubmitButton } from '@/src/components/data/SubmitButton';
import { Button } from '@/src/components/shared/Button';
import { useConfirm } from '@/src/components/shared/ConfirmDialog';
import { ModalSheet } from '@/src/components/shared/ModalSheet';
import { useSnackbar } from '@/src/components/shared/Snackbar';
import { DELETE_RATE } from '@/src/domain/pay/payCallables';
import type { ExportKind } from '@/src/domain/pay/payExport';
import type { Rate } from '@/src/domain/pay/rates';
import type { RefusalDetails } from '@/src/domain/schema/callable';
import { formatDateWithYear } from '@/src/domain/time/format';
import { useCallable } from '@/src/hooks/useCallable';
import { useIsOnline } from '@/src/hooks/useSyncState';

import { RATE_TEXTS } from './rateTexts';

interface RateSheetProps extends PropsWithChildren {
  kind: ExportKind;
  rate: Rate | null;
  isDirty: boolean;
  saveFailure: RefusalDetails | null;
  onSave: () => Promise<void>;
  onClose: () => void;
}

/** The sheet around the fields of a pay rate or a charge, with its Save and Remove buttons. */
export function RateSheet({
  kind,
  rate,
  isDirty,
  saveFailure,
  onSave,
  onClose,
  children,
}: RateSheetProps) {
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const isOnline = useIsOnline();
  const deletion = useCallable(DELETE_RATE);
  const { noun, addLabel, removedMessage } = RATE_TEXTS[kind];

  async function removeRate({ id, effectiveFrom }: Rate): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove this ${noun}?`,
      message: `It will no longer apply to visits from ${formatDateWithYear(effectiveFrom)}. Exports already made don’t change.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed || !(await deletion.sendRequest({ kind, rateId: id })).isSuccess) return;
    showSnackbar({ message: removedMessage });
    onClose();
  }

  return (
    <ModalSheet
      title={rate ? `Change this ${noun}` : addLabel}
      hasUnsavedText={isDirty}
      onClose={onClose}
      footer={
        <SubmitButton
          label={`Save ${noun}`}
          failure={saveFailure ?? deletion.failure}
          onPress={onSave}
        />
      }
    >
      {children}
      {rate && (
        <Button
          variant="dangerText"
          label={`Remove this ${noun}`}
          isDisabled={!isOnline}
          onPress={() => removeRate(rate)}
        />
      )}
    </ModalSheet>
  );
}
