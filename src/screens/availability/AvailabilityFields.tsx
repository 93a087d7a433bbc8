import { useFormState, useWatch, type Control } from 'react-hook-form';

import { ControlledDateInput } from '@/src/components/form/ControlledDateInput';
import { ControlledSegmentedControl } from '@/src/components/form/ControlledSegmentedControl';
import { ControlledSwitch } from '@/src/components/form/ControlledSwitch';
import { ControlledTimeInput } from '@/src/components/form/ControlledTimeInput';
import { FieldRow } from '@/src/components/form/FieldRow';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import {
  AVAILABILITY_KIND_LABELS,
  availabilitySchema,
  type Availability,
} from '@/src/domain/availability/availability';
import {
  getMaxEntryDate,
  getRepeatLimits,
  MAX_REPEAT_WEEKS,
  type AvailabilityFormValues,
} from '@/src/domain/availability/availabilityForm';
import type { LocalDate } from '@/src/domain/schema/fields';
import { formatLocalDate } from '@/src/domain/time/zonedTime';

const KIND_OPTIONS = availabilitySchema.shape.kind.options.map((value) => ({
  value,
  label: AVAILABILITY_KIND_LABELS[value],
}));

interface AvailabilityFieldsProps {
  control: Control<AvailabilityFormValues, unknown, Availability[]>;
  today: LocalDate;
  canRepeat: boolean;
}

export function AvailabilityFields({ control, today, canRepeat }: AvailabilityFieldsProps) {
  const [date, isAllDay] = useWatch({ control, name: ['date', 'isAllDay'] });
  const { errors } = useFormState({ control });

  return (
    <>
      <ControlledSegmentedControl
        control={control}
        name="kind"
        label="I am"
        options={KIND_OPTIONS}
      />
      <ControlledDateInput
        control={control}
        name="date"
        label="Date"
        minimumDate={today}
        maximumDate={getMaxEntryDate(today)}
      />
      <ControlledSwitch control={control} name="isAllDay" label="All day" />
      {!isAllDay && (
        <FieldRow>
          <ControlledTimeInput control={control} name="start" label="Start" />
          <ControlledTimeInput control={control} name="end" label="End" />
        </FieldRow>
      )}
      {errors.end && (
        <InlineMessage
          tone="info"
          icon="moon"
          message="For a night, end this entry at 00:00 and add another for the next morning."
        />
      )}
      {canRepeat && (
        <ControlledDateInput
          isClearable
          control={control}
          name="repeatUntil"
          label="Repeat weekly until"
          placeholder="Does not repeat"
          hint={`Repeat every ${formatLocalDate(date, 'EEEE')} for up to ${MAX_REPEAT_WEEKS} more weeks.`}
          {...getRepeatLimits(date)}
        />
      )}
    </>
  );
}
