import { useController, type FieldValues } from 'react-hook-form';

import type { OptionValue } from '@/src/components/shared/option';

import type { ControlledProps } from './controlledProps';
import { SelectInput, type SelectInputProps } from './SelectInput';

export function ControlledSelectInput<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: ControlledProps<SelectInputProps<OptionValue>, Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectInput<OptionValue>
      value={field.value ?? null}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...inputProps}
    />
  );
}
