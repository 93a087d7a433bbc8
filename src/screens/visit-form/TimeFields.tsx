import { useController } from 'react-hook-form';

import { FieldRow } from '@/src/components/form/FieldRow';
import { TimeInput } from '@/src/components/form/TimeInput';
import { getShiftedEndTime } from '@/src/domain/rota/visitPlan';
import type { LocalTime } from '@/src/domain/schema/fields';

import type { VisitForm } from './useVisitForm';

export function TimeFields({ form: { control } }: { form: VisitForm }) {
  const start = useController({ control, name: 'startTime' });
  const end = useController({ control, name: 'endTime' });
  const startTime = start.field.value;
  const endTime = end.field.value;

  function changeStartTime(nextStartTime: LocalTime): void {
    start.field.onChange(nextStartTime);
    end.field.onChange(getShiftedEndTime({ startTime, endTime }, nextStartTime));
  }

  return (
    <FieldRow>
      <TimeInput
        label="Start"
        value={startTime}
        onChange={changeStartTime}
        error={start.fieldState.error?.message}
      />
      <TimeInput
        label="End"
        value={endTime}
        onChange={end.field.onChange}
        hint={endTime && endTime < startTime ? 'On the next day' : undefined}
        error={end.fieldState.error?.message}
      />
    </FieldRow>
  );
}
