import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '@/src/platform/dateTimePicker';

export const PICKER_TEST_ID = 'date-time-picker';

/** Confirms whatever text is entered. `pickValue` operates it. */
export function TestDateTimePicker({ value, onConfirm }: DateTimePickerProps) {
  return <TextInput testID={PICKER_TEST_ID} value={value} onChangeText={onConfirm} />;
}
