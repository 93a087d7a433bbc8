import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { createSchemaResolver } from '@/src/components/form/createSchemaResolver';
import { useDiscardWarning } from '@/src/components/form/useDiscardWarning';
import { Button } from '@/src/components/shared/Button';
import { Screen } from '@/src/components/shared/Screen';
import { useSnackbar } from '@/src/components/shared/Snackbar';
import { useServices } from '@/src/context/ServicesContext';
import { useSession } from '@/src/context/SessionContext';
import { playErrorHaptic } from '@/src/design-system/haptics';
import type { Availability } from '@/src/domain/availability/availability';
import {
  createAvailabilityFormSchema,
  type AvailabilityFormValues,
} from '@/src/domain/availability/availabilityForm';
import type { LocalDate } from '@/src/domain/schema/fields';
import { useDispatchAction } from '@/src/hooks/useDispatchAction';
import { useToday } from '@/src/hooks/useNow';
import { useRecords } from '@/src/hooks/useRecords';

import { AvailabilityFields } from './AvailabilityFields';
import { DeleteButtons } from './DeleteButtons';
import { useConfirmConflicts } from './useConfirmConflicts';

interface AvailabilityFormProps {
  defaultValues: AvailabilityFormValues;
  /** Undefined for a new entry. */
  editedEntry?: Availability;
}

export function AvailabilityForm({ defaultValues, editedEntry }: AvailabilityFormProps) {
  const { crypto } = useServices();
  const { staffId } = useSession();
  const today = useToday();
  const savedEntries = useRecords('availability');
  const dispatchAction = useDispatchAction();
  const confirmConflicts = useConfirmConflicts();
  const showSnackbar = useSnackbar();
  const [id] = useState(() => editedEntry?.id ?? crypto.generateUuid());
  const { control, formState, getValues, handleSubmit, trigger } = useForm({
    defaultValues,
    resolver: createSchemaResolver(
      createAvailabilityFormSchema({ id, staffId, today, savedEntries }),
    ),
  });
  const allowLeaving = useDiscardWarning(formState.isDirty);

  // One field can resolve the error of another, and the library revalidates only the changed field.
  const values = useWatch({ control });
  useEffect(() => {
    if (formState.isSubmitted) void trigger();
  }, [formState.isSubmitted, trigger, values]);

  function returnToDiary(date: LocalDate, message: string): void {
    showSnackbar({ message });
    allowLeaving();
    router.dismissTo({ pathname: '/diary', params: { date } });
  }

  async function saveEntries(entries: Availability[]): Promise<void> {
    if (!(await confirmConflicts(entries))) return;
    if (!(await dispatchAction({ kind: 'saveAvailability', payload: { entries } }))) return;
    returnToDiary(
      getValues('date'),
      entries.length > 1 ? `Availability saved for ${entries.length} weeks` : 'Availability saved',
    );
  }

  return (
    <Screen
      title={editedEntry ? 'Edit availability' : 'Add availability'}
      footer={
        <Button label="Save availability" onPress={handleSubmit(saveEntries, playErrorHaptic)} />
      }
    >
      <AvailabilityFields control={control} today={today} canRepeat={!editedEntry} />
      {editedEntry && (
        <DeleteButtons
          entry={editedEntry}
          onDeleted={() => returnToDiary(editedEntry.date, 'Availability deleted')}
        />
      )}
    </Screen>
  );
}
