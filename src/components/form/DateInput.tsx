import { lightFormat } from 'date-fns/lightFormat';
import { View } from 'react-native';

import { useServices } from '@/src/context/ServicesContext';
import type { LocalDate } from '@/src/domain/schema/fields';
import { formatLocalDate } from '@/src/domain/time/zonedTime';

import { PickerInput, type PickerFieldProps } from './PickerInput';
import { usePickerVisibility } from './usePickerVisibility';

export interface DateInputProps extends PickerFieldProps {
  value: LocalDate | null;
  onChange: (value: LocalDate) => void;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  /** Where the picker opens while `value` is empty. Defaults to the allowed date nearest today. */
  initialDate?: LocalDate;
}

export function DateInput({
  value,
  onChange,
  minimumDate,
  maximumDate,
  initialDate,
  placeholder = 'Choose a date',
  ...fieldProps
}: DateInputProps) {
  const { clock, components } = useServices();
  const { isPickerVisible, openPicker, closePicker } = usePickerVisibility();

  function getDefaultDate(): LocalDate {
    const today = lightFormat(clock.getNow(), 'yyyy-MM-dd');
    if (minimumDate && today < minimumDate) return minimumDate;
    if (maximumDate && today > maximumDate) return maximumDate;
    return today;
  }

  function confirmDate(date: LocalDate) {
    closePicker();
    onChange(date);
  }

  return (
    <View>
      <PickerInput
        icon="calendar-days"
        valueText={value ? formatLocalDate(value, 'EEE d MMM yyyy') : undefined}
        placeholder={placeholder}
        onOpen={openPicker}
        {...fieldProps}
      />
      {isPickerVisible && (
        <components.DateTimePicker
          mode="date"
          title={fieldProps.label}
          value={value || initialDate || getDefaultDate()}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={confirmDate}
          onCancel={closePicker}
        />
      )}
    </View>
  );
}
