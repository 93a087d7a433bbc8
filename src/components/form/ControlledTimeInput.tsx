import { useController, type FieldValues } from 'react-hook-form';

import type { ControlledProps } from './controlledProps';
import { TimeInput, type TimeInputProps } from './TimeInput';

export function ControlledTimeInput<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: ControlledProps<TimeInputProps, Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TimeInput
      value={field.value ?? null}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...inputProps}
    />
  );
}
