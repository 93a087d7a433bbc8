import { useController, type FieldValues } from 'react-hook-form';

import type { ControlledProps } from './controlledProps';
import { LabeledTextInput, type LabeledTextInputProps } from './LabeledTextInput';

type InputProps = Omit<LabeledTextInputProps, 'onChangeText' | 'ref'>;

export function ControlledTextInput<Values extends FieldValues, Output>({
  control,
  name,
  onBlur,
  ...inputProps
}: ControlledProps<InputProps, Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState,
  } = useController({ control, name });
  return (
    <LabeledTextInput
      ref={ref}
      value={toInputText(value)}
      onChangeText={onChange}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
      error={fieldState.error?.message}
      {...inputProps}
    />
  );
}

function toInputText(value: string | number | null | undefined): string {
  return String(value ?? '');
}
