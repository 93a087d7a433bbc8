import { expect, it, jest } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import type { DateTimePickerProps } from '../../dateTimePicker';
import { AndroidPickerDialog } from '../AndroidPickerDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PROPS: DateTimePickerProps = {
  mode: 'time',
  title: 'Start',
  value: '09:00',
  onConfirm: noop,
  onCancel: noop,
};

function selectDate(date: Date) {
  const options = jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
  options?.onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date);
}

it('opens the dialog once across renders', async () => {
  await render(<AndroidPickerDialog {...PROPS} />);

  await screen.rerender(<AndroidPickerDialog {...PROPS} onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('passes the selection to the latest onConfirm', async () => {
  const onConfirm = jest.fn();
  await render(<AndroidPickerDialog {...PROPS} />);
  await screen.rerender(<AndroidPickerDialog {...PROPS} onConfirm={onConfirm} />);

  selectDate(new Date('2027-01-12T13:05'));

  expect(onConfirm).toHaveBeenCalledWith('13:05');
});

it('closes the dialog on unmount', async () => {
  await render(<AndroidPickerDialog {...PROPS} />);

  await screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
