import { useEffect, useState } from 'react';

/** Longer than the interval between two keystrokes. */
const DEFAULT_DELAY_MS = 200;

/** Returns `value` once it has been unchanged for `delayMs`. */
export function useDebouncedValue<Value>(value: Value, delayMs = DEFAULT_DELAY_MS): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, value]);

  return debouncedValue;
}
