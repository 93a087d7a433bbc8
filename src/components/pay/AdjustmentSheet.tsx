import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useServices } from '@/src/context/ServicesContext';
import { ADD_TIMESHEET_ADJUSTMENT } from '@/src/domain/pay/payCallables';
import type { TimesheetLine } from '@/src/domain/pay/timesheetLine';
import type { ReviewKey } from '@/src/domain/pay/timesheetReview';
import { useCallable } from '@/src/hooks/useCallable';
import { useToday } from '@/src/hooks/useNow';

import { SubmitButton } from '../data/SubmitButton';
import { ControlledDateInput } from '../form/ControlledDateInput';
import { ControlledSegmentedControl } from '../form/ControlledSegmentedControl';
import { ControlledSwitch } from '../form/ControlledSwitch';
import { ControlledTextInput } from '../form/ControlledTextInput';
import { createSchemaResolver } from '../form/createSchemaResolver';
import { FieldRow } from '../form/FieldRow';
import { ControlledCarerSelectInput } from '../rota/ControlledCarerSelectInput';
import { ModalSheet } from '../shared/ModalSheet';
import { useSnackbar } from '../shared/Snackbar';

const DIRECTION_OPTIONS = [
  { value: 'add', label: 'Add' },
  { value: 'deduct', label: 'Deduct' },
];

interface AdjustmentSheetProps {
  subtitle?: string;
  /** If undefined, the form asks for the carer. */
  staffId?: string;
  /** If undefined, the form asks for the day. */
  visit?: Pick<TimesheetLine, 'visitId' | 'clientId'>;
  reviewKind?: ReviewKey['kind'];
  /** The signed change of care time that the form starts with. */
  initialMinutes?: number;
  onClose: () => void;
}

export function AdjustmentSheet({
  subtitle,
  staffId,
  visit,
  reviewKind,
  initialMinutes = 0,
  onClose,
}: AdjustmentSheetProps) {
  const { crypto } = useServices();
  const today = useToday();
  const showSnackbar = useSnackbar();
  const { sendRequest, failure } = useCallable(ADD_TIMESHEET_ADJUSTMENT);
  const [id] = useState(() => crypto.generateUuid());
  const { control, handleSubmit, formState } = useForm({
    resolver: createSchemaResolver(ADD_TIMESHEET_ADJUSTMENT.inputSchema),
    defaultValues: {
      id,
      staffId,
      visitId: visit?.visitId ?? null,
      reviewKind: reviewKind ?? null,
      date: today,
      direction: initialMinutes < 0 ? 'deduct' : 'add',
      workedMinutes: initialMinutes === 0 ? '' : String(Math.abs(initialMinutes)),
      travelMinutes: '',
      miles: '',
      // A client is not charged for a cancelled or reassigned visit unless the manager chooses so.
      isChargeable: reviewKind !== 'rejection',
      reason: '',
    },
  });

  const saveAdjustment = handleSubmit(async (input) => {
    if (!(await sendRequest(input)).isSuccess) return;
    showSnackbar({ message: 'Adjustment saved' });
    onClose();
  });

  return (
    <ModalSheet
      title={visit ? 'Adjust this visit' : 'Add an adjustment'}
      subtitle={subtitle}
      hasUnsavedText={formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton label="Save adjustment" failure={failure} onPress={() => saveAdjustment()} />
      }
    >
      {!staffId && <ControlledCarerSelectInput control={control} name="staffId" />}
      {!visit && (
        <ControlledDateInput control={control} name="date" label="Day worked" maximumDate={today} />
      )}
      <ControlledSegmentedControl
        isLabelHidden
        control={control}
        name="direction"
        label="Add or deduct"
        options={DIRECTION_OPTIONS}
      />
      <ControlledTextInput
        control={control}
        name="workedMinutes"
        label="Care time"
        suffix="min"
        inputMode="numeric"
        placeholder="0"
      />
      <FieldRow>
        <ControlledTextInput
          control={control}
          name="travelMinutes"
          label="Travel time"
          suffix="min"
          inputMode="numeric"
          placeholder="0"
        />
        <ControlledTextInput
          control={control}
          name="miles"
          label="Mileage"
          suffix="mi"
          inputMode="decimal"
          placeholder="0"
        />
      </FieldRow>
      <ControlledTextInput
        control={control}
        name="reason"
        label="Reason"
        hint="The carer and payroll see this. Leave out client details."
      />
      {visit?.clientId ? (
        <ControlledSwitch
          control={control}
          name="isChargeable"
          label="Apply to the client’s invoice"
          hint="The carer’s pay changes either way."
        />
      ) : null}
    </ModalSheet>
  );
}
