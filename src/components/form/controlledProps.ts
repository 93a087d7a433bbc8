import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** The props of an input, with its value and error replaced by a react-hook-form binding. */
export type ControlledProps<InputProps, Values extends FieldValues, Output> = Omit<
  InputProps,
  'value' | 'onChange' | 'error'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};
