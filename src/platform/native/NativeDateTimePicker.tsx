import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../dateTimePicker';
import { AndroidPickerDialog } from './AndroidPickerDialog';
import { IosPickerSheet } from './IosPickerSheet';

export function NativeDateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'android' ? (
    <AndroidPickerDialog {...props} />
  ) : (
    <IosPickerSheet {...props} />
  );
}
