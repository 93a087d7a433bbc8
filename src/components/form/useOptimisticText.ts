import { useState } from 'react';

interface TextBinding {
  value?: string;
  onChangeText?: (text: string) => unknown;
}

/**
 * Returns a binding that shows typed text before `value` reflects it. A sheet's portal delivers
 * props one render late, and a stale `value` would drop characters and move the caret.
 */
export function useOptimisticText({ value, onChangeText }: TextBinding): TextBinding {
  const [pendingTexts, setPendingTexts] = useState<string[]>([]);
  const [previousValue, setPreviousValue] = useState(value);
  if (value === undefined) return { onChangeText };

  if (value !== previousValue) {
    const acknowledgedIndex = pendingTexts.lastIndexOf(value);
    setPreviousValue(value);
    setPendingTexts(acknowledgedIndex === -1 ? [] : pendingTexts.slice(acknowledgedIndex + 1));
  }

  return {
    value: pendingTexts.at(-1) ?? value,
    onChangeText: (text) => {
      setPendingTexts((texts) => [...texts, text]);
      onChangeText?.(text);
    },
  };
}
