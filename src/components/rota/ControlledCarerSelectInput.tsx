import { useController, type FieldValues } from 'react-hook-form';

import type { ControlledProps } from '../form/controlledProps';
import { CarerSelectInput, type CarerSelectInputProps } from './CarerSelectInput';

export function ControlledCarerSelectInput<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: ControlledProps<CarerSelectInputProps, Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <CarerSelectInput
      value={field.value ?? null}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...inputProps}
    />
  );
}
