import { useController, type FieldValues } from 'react-hook-form';

import type { Option, OptionValue } from '@/src/components/shared/option';
import { SegmentedControl } from '@/src/components/shared/SegmentedControl';

import type { ControlledProps } from './controlledProps';
import { Field, type FieldProps } from './Field';

interface InputProps extends FieldProps {
  options: readonly Option<OptionValue>[];
}

export function ControlledSegmentedControl<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...fieldProps
}: ControlledProps<InputProps, Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field error={fieldState.error?.message} {...fieldProps}>
      <SegmentedControl<OptionValue>
        aria-label={fieldProps.label}
        options={options}
        value={field.value ?? null}
        onChange={field.onChange}
      />
    </Field>
  );
}
