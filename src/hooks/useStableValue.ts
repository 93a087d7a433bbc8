import { useState } from 'react';

/** Returns the earlier `value` for as long as `areEqual` holds, so it can be an effect's dependency. */
export function useStableValue<Value extends object>(
  value: Value | null,
  areEqual: (left: Value, right: Value) => boolean,
): Value | null {
  const [stableValue, setStableValue] = useState(value);
  const isUnchanged = value && stableValue ? areEqual(value, stableValue) : value === stableValue;
  if (isUnchanged) return stableValue;

  setStableValue(value);
  return value;
}
