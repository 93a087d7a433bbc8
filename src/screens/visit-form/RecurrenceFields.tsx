import { useController, useWatch } from 'react-hook-form';

import { DateInput } from '@/src/components/form/DateInput';
import { Field } from '@/src/components/form/Field';
import type { Option } from '@/src/components/shared/option';
import { SegmentedControl } from '@/src/components/shared/SegmentedControl';
import type { Recurrence } from '@/src/domain/rota/visitSeries';
import { getIsoWeekday } from '@/src/domain/time/zonedTime';

import type { VisitForm } from './useVisitForm';
import { WeekdayInput } from './WeekdayInput';

type Interval = Recurrence['intervalWeeks'] | 'once';

const ONCE_OPTION: Option<Interval> = { value: 'once', label: 'Once' };
const REPEAT_OPTIONS: Option<Interval>[] = [
  { value: 1, label: 'Weekly' },
  { value: 2, label: 'Fortnightly' },
];

interface RecurrenceFieldsProps {
  form: VisitForm;
  /** Hides "Once", for an existing series. */
  isRequired?: boolean;
}

export function RecurrenceFields({ form: { control }, isRequired = false }: RecurrenceFieldsProps) {
  const { field, formState } = useController({ control, name: 'recurrence' });
  const date = useWatch({ control, name: 'date' });
  const recurrence = field.value;
  const errors = formState.errors.recurrence;

  function changeInterval(intervalWeeks: Interval): void {
    const defaults = { weekdays: [getIsoWeekday(date)], endDate: null };
    field.onChange(intervalWeeks === 'once' ? null : { ...defaults, ...recurrence, intervalWeeks });
  }

  return (
    <>
      <Field label="Repeat">
        <SegmentedControl
          aria-label="Repeat"
          options={isRequired ? REPEAT_OPTIONS : [ONCE_OPTION, ...REPEAT_OPTIONS]}
          value={recurrence?.intervalWeeks ?? 'once'}
          onChange={changeInterval}
        />
      </Field>
      {recurrence && (
        <>
          <WeekdayInput
            value={recurrence.weekdays}
            onChange={(weekdays) => field.onChange({ ...recurrence, weekdays })}
            error={errors?.weekdays?.message}
          />
          <DateInput
            label="Last day (optional)"
            placeholder="No end"
            minimumDate={date}
            value={recurrence.endDate}
            onChange={(endDate) => field.onChange({ ...recurrence, endDate })}
            onClear={() => field.onChange({ ...recurrence, endDate: null })}
            error={errors?.endDate?.message}
          />
        </>
      )}
    </>
  );
}
