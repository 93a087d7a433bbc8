import { noop } from 'es-toolkit/function/noop';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '@/src/context/ServicesContext';

/** Stops the display from sleeping, which would suspend the app. */
export function useKeepAwakeWhileFocused(): void {
  const { display } = useServices();
  useFocusEffect(
    useCallback(() => {
      // Android rejects either call once its activity is gone, when there is no window to affect.
      display.setKeepAwake(true).catch(noop);
      return () => void display.setKeepAwake(false).catch(noop);
    }, [display]),
  );
}
