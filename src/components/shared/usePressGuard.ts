import { delay } from 'es-toolkit/promise/delay';
import { useRef, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** A press handler. If it returns a promise, the control stays locked until the promise settles. */
export type PressHandler = () => unknown;

/** Wraps `onPress` so that it ignores a double tap, and any press while its promise is pending. */
export function usePressGuard(onPress: PressHandler) {
  // The ref also rejects a second press that arrives before React commits `isLocked`.
  const isLockedRef = useRef(false);
  const [isLocked, setIsLocked] = useState(false);
  const [isPending, setIsPending] = useState(false);

  async function runHandler() {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setIsLocked(true);
    const doubleTapInterval = delay(DOUBLE_TAP_INTERVAL_MS);
    try {
      const result = onPress();
      setIsPending(result instanceof Promise);
      await result;
    } finally {
      setIsPending(false);
      await doubleTapInterval;
      isLockedRef.current = false;
      setIsLocked(false);
    }
  }

  return { handlePress: () => void runHandler(), isLocked, isPending };
}
