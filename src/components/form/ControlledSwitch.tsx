import { useController, type FieldValues } from 'react-hook-form';

import type { ControlledProps } from './controlledProps';
import { LabeledSwitch, type LabeledSwitchProps } from './LabeledSwitch';

export function ControlledSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...switchProps
}: ControlledProps<LabeledSwitchProps, Values, Output>) {
  const { field } = useController({ control, name });
  return <LabeledSwitch value={Boolean(field.value)} onChange={field.onChange} {...switchProps} />;
}
