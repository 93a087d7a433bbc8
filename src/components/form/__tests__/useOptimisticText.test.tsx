import { describe, expect, it } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';

import { useOptimisticText } from '../useOptimisticText';

async function renderWithTypedTexts(texts: string[]) {
  const hook = await renderHook(useOptimisticText, { initialProps: { value: '' } });
  for (const text of texts) await act(() => hook.result.current.onChangeText?.(text));
  return hook;
}

describe('useOptimisticText', () => {
  it('returns typed text before value changes', async () => {
    const { result } = await renderWithTypedTexts(['k']);

    expect(result.current.value).toBe('k');
  });

  it('keeps the latest text when value is one keystroke behind', async () => {
    const { result, rerender } = await renderWithTypedTexts(['k', 'kh']);

    await rerender({ value: 'k' });

    expect(result.current.value).toBe('kh');
  });

  it('returns a value that was not typed', async () => {
    const { result, rerender } = await renderWithTypedTexts(['k', 'kh']);

    await rerender({ value: 'Client declined' });

    expect(result.current.value).toBe('Client declined');
  });
});
