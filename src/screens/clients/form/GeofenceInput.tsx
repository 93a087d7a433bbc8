import { useState } from 'react';
import { useController } from 'react-hook-form';

import { ControlledTextInput } from '@/src/components/form/ControlledTextInput';
import { Field } from '@/src/components/form/Field';
import type { Option } from '@/src/components/shared/option';
import { SegmentedControl } from '@/src/components/shared/SegmentedControl';
import { formatMeters } from '@/src/domain/geo/formatDistance';

import type { ClientFieldsProps } from './clientFormValues';

type Choice = number | 'other';

const LABEL = 'Carers can start a visit within';
const PRESET_METERS = [100, 150, 300];
const OPTIONS: Option<Choice>[] = [
  ...PRESET_METERS.map((meters) => ({ value: meters, label: formatMeters(meters) })),
  { value: 'other', label: 'Other' },
];

export function GeofenceInput({ control }: ClientFieldsProps) {
  const { field } = useController({ control, name: 'geofenceMeters' });
  const [choice, setChoice] = useState<Choice>(
    PRESET_METERS.find((meters) => meters === field.value) ?? 'other',
  );

  function selectChoice(selectedChoice: Choice): void {
    setChoice(selectedChoice);
    if (selectedChoice !== 'other') field.onChange(selectedChoice);
  }

  return (
    <>
      <Field label={LABEL}>
        <SegmentedControl
          aria-label={LABEL}
          options={OPTIONS}
          value={choice}
          onChange={selectChoice}
        />
      </Field>
      {choice === 'other' && (
        <ControlledTextInput
          control={control}
          name="geofenceMeters"
          label="Distance from the pin"
          hint="Allow more for a farm or a large block of flats."
          suffix="metres"
          inputMode="numeric"
        />
      )}
    </>
  );
}
