import { expect, it, jest } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { IosPickerSheet } from '../IosPickerSheet';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual<typeof import('react-native')>('react-native');
  return function MockPicker(props: object) {
    return <View testID="picker" {...props} />;
  };
});

async function renderAndSelectDate(date: Date) {
  const handlers = { onConfirm: jest.fn<() => void>(), onCancel: jest.fn<() => void>() };
  await render(<IosPickerSheet mode="date" title="Date" value="2027-01-12" {...handlers} />);
  await fireEvent(screen.getByTestId('picker'), 'valueChange', {}, date);
  return handlers;
}

it('confirms the selected date with Done', async () => {
  const { onConfirm } = await renderAndSelectDate(new Date('2027-01-19T00:00'));

  await fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([['2027-01-19']]);
});

it('discards the selected date with Cancel', async () => {
  const { onConfirm, onCancel } = await renderAndSelectDate(new Date('2027-01-19T00:00'));

  await fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
