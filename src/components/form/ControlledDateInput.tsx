import { useController, type FieldValues } from 'react-hook-form';

import type { ControlledProps } from './controlledProps';
import { DateInput, type DateInputProps } from './DateInput';

interface InputProps extends Omit<DateInputProps, 'onClear'> {
  /** Shows a button that sets the value to null. */
  isClearable?: boolean;
}

export function ControlledDateInput<Values extends FieldValues, Output>({
  control,
  name,
  isClearable = false,
  ...inputProps
}: ControlledProps<InputProps, Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateInput
      value={field.value ?? null}
      onChange={field.onChange}
      onClear={isClearable ? () => field.onChange(null) : undefined}
      error={fieldState.error?.message}
      {...inputProps}
    />
  );
}
