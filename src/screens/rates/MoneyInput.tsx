import type { FieldValues } from 'react-hook-form';

import type { ControlledProps } from '@/src/components/form/controlledProps';
import { ControlledTextInput } from '@/src/components/form/ControlledTextInput';

export function MoneyInput<Values extends FieldValues, Output>(
  props: ControlledProps<{ label: string }, Values, Output>,
) {
  return (
    <ControlledTextInput icon="sterling-sign" inputMode="decimal" placeholder="0.00" {...props} />
  );
}
