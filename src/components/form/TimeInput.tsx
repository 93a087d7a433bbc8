import { View } from 'react-native';

import { useServices } from '@/src/context/ServicesContext';
import type { LocalTime } from '@/src/domain/schema/fields';

import { PickerInput, type PickerFieldProps } from './PickerInput';
import { usePickerVisibility } from './usePickerVisibility';

export interface TimeInputProps extends PickerFieldProps {
  value: LocalTime | null;
  onChange: (value: LocalTime) => void;
  /** Where the picker opens while `value` is empty. */
  initialTime?: LocalTime;
}

export function TimeInput({
  value,
  onChange,
  initialTime = '09:00',
  placeholder = 'Choose',
  ...fieldProps
}: TimeInputProps) {
  const { DateTimePicker } = useServices().components;
  const { isPickerVisible, openPicker, closePicker } = usePickerVisibility();

  function confirmTime(time: LocalTime) {
    closePicker();
    onChange(time);
  }

  return (
    <View>
      <PickerInput
        icon="clock"
        valueText={value || undefined}
        placeholder={placeholder}
        onOpen={openPicker}
        {...fieldProps}
      />
      {isPickerVisible && (
        <DateTimePicker
          mode="time"
          title={fieldProps.label}
          value={value || initialTime}
          onConfirm={confirmTime}
          onCancel={closePicker}
        />
      )}
    </View>
  );
}
