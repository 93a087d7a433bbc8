import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../dateTimePicker';
import { formatPickerValue, toPickerDates } from './pickerValue';

const MONDAY = 1;

/** Opens the system dialog on mount only: opening it again would discard the user's selection. */
export function AndroidPickerDialog(props: DateTimePickerProps) {
  const { mode, onConfirm, onCancel } = props;
  const getPickerDates = useEffectEvent(() => toPickerDates(props));
  const confirmDate = useEffectEvent((date: Date) => onConfirm(formatPickerValue(date, mode)));
  const cancelDialog = useEffectEvent(() => onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getPickerDates(),
      mode,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
