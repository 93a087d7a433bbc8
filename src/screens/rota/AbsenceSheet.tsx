import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { SubmitButton } from '@/src/components/data/SubmitButton';
import { ControlledDateInput } from '@/src/components/form/ControlledDateInput';
import { ControlledTimeInput } from '@/src/components/form/ControlledTimeInput';
import { createSchemaResolver } from '@/src/components/form/createSchemaResolver';
import { FieldRow } from '@/src/components/form/FieldRow';
import { LabeledSwitch } from '@/src/components/form/LabeledSwitch';
import { ModalSheet } from '@/src/components/shared/ModalSheet';
import { useSnackbar } from '@/src/components/shared/Snackbar';
import { ALL_DAY } from '@/src/domain/availability/availability';
import { absenceSchema, MARK_ABSENCE } from '@/src/domain/rota/absence';
import type { RotaStaff } from '@/src/domain/rota/rotaDay';
import type { LocalDate } from '@/src/domain/schema/fields';
import { getFirstName } from '@/src/domain/text/format';
import { formatLongDay } from '@/src/domain/time/format';
import { useCallable } from '@/src/hooks/useCallable';

const DEFAULT_HOURS = { start: '09:00', end: '13:00' };

interface AbsenceSheetProps {
  staff: RotaStaff;
  date: LocalDate;
  onMarked: () => void;
  onClose: () => void;
}

export function AbsenceSheet({ staff, date, onMarked, onClose }: AbsenceSheetProps) {
  const showSnackbar = useSnackbar();
  const { sendRequest, failure } = useCallable(MARK_ABSENCE);
  const [isAllDay, setIsAllDay] = useState(true);
  const { control, handleSubmit, setValue } = useForm({
    resolver: createSchemaResolver(absenceSchema),
    defaultValues: { staffId: staff.id, startDate: date, endDate: date, ...ALL_DAY },
  });
  const firstName = getFirstName(staff.displayName);

  function changeAllDay(isEnabled: boolean): void {
    const { start, end } = isEnabled ? ALL_DAY : DEFAULT_HOURS;
    setIsAllDay(isEnabled);
    setValue('start', start);
    setValue('end', end);
  }

  const markAbsence = handleSubmit(async (absence) => {
    const result = await sendRequest(absence);
    if (!result.isSuccess) return;
    showSnackbar({ message: `${firstName} is marked absent` });
    onMarked();
  });

  return (
    <ModalSheet
      title={`Mark ${firstName} absent`}
      subtitle={`From ${formatLongDay(date)}`}
      onClose={onClose}
      footer={
        <SubmitButton label="Confirm absence" failure={failure} onPress={() => markAbsence()} />
      }
    >
      <ControlledDateInput
        control={control}
        name="endDate"
        label="Last day off"
        hint="Their visits will show as needing cover."
        minimumDate={date}
      />
      <LabeledSwitch label="All day" value={isAllDay} onChange={changeAllDay} />
      {!isAllDay && (
        <FieldRow>
          <ControlledTimeInput control={control} name="start" label="From" />
          <ControlledTimeInput control={control} name="end" label="Until" />
        </FieldRow>
      )}
    </ModalSheet>
  );
}
