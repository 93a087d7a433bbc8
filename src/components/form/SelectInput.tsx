import { useState } from 'react';

import type { OptionValue } from '@/src/components/shared/option';
import { playSelectionHaptic } from '@/src/design-system/haptics';

import { PickerInput, type PickerFieldProps } from './PickerInput';
import { SelectSheet, type OptionListProps, type SelectOption } from './SelectSheet';

export interface SelectInputProps<Value extends OptionValue>
  extends PickerFieldProps, OptionListProps<Value> {
  value: Value | null;
  onChange: (value: Value) => void;
  /** The label of an initial `value` that a server-side `options` may not contain. */
  selectedLabel?: string;
}

export function SelectInput<Value extends OptionValue>({
  value,
  onChange,
  selectedLabel,
  options,
  search,
  isLoading,
  emptyMessage,
  placeholder = 'Choose',
  ...fieldProps
}: SelectInputProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  // A server-side search can remove the chosen option from `options`.
  const [chosenOption, setChosenOption] = useState<SelectOption<Value>>();
  const selectedOption = [...options, chosenOption].find((option) => option?.value === value);

  function closeSheet() {
    setIsOpen(false);
    search?.onChangeText('');
  }

  function selectOption(option: SelectOption<Value>) {
    playSelectionHaptic();
    setChosenOption(option);
    onChange(option.value);
    closeSheet();
  }

  return (
    <>
      <PickerInput
        icon="chevron-down"
        valueText={selectedOption?.label ?? (value ? selectedLabel : undefined)}
        placeholder={placeholder}
        onOpen={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <SelectSheet
          title={fieldProps.label}
          value={value}
          options={options}
          search={search}
          isLoading={isLoading}
          emptyMessage={emptyMessage}
          onSelect={selectOption}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
