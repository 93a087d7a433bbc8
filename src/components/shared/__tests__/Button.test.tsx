import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { Button } from '../Button';

const pressSave = () => fireEvent.press(screen.getByRole('button', { name: 'Save' }));
const advanceOneSecond = () => act(() => jest.advanceTimersByTimeAsync(1000));

describe('Button', () => {
  beforeEach(() => void jest.useFakeTimers());
  afterEach(() => void jest.useRealTimers());

  it('calls onPress once for a double tap', async () => {
    const onPress = jest.fn();
    await render(<Button label="Save" onPress={onPress} />);

    await pressSave();
    await pressSave();

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('calls onPress again after the double-tap interval', async () => {
    const onPress = jest.fn();
    await render(<Button label="Save" onPress={onPress} />);

    await pressSave();
    await advanceOneSecond();
    await pressSave();

    expect(onPress).toHaveBeenCalledTimes(2);
  });

  it('stays disabled and busy while the promise of onPress is pending', async () => {
    await render(<Button label="Save" onPress={() => new Promise(noop)} />);

    await pressSave();
    await advanceOneSecond();

    expect(screen.getByRole('button', { busy: true })).toBeDisabled();
  });
});
