import { expect } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import { PICKER_TEST_ID } from './TestDateTimePicker';

/** Waits until the control is present and enabled, then presses it. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function enterText(label: string | RegExp, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens a date or time input and picks `value`, as `YYYY-MM-DD` or `HH:mm`. */
export async function pickValue(label: string, value: string): Promise<void> {
  await pressButton(new RegExp(`^${label}`));
  await fireEvent.changeText(await screen.findByTestId(PICKER_TEST_ID), value);
}

export async function confirmSignOut(): Promise<void> {
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
}

export async function expectText(text: string | RegExp): Promise<void> {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
