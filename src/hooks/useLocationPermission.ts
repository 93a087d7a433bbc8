import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useServices } from '@/src/context/ServicesContext';
import type { LocationPermission } from '@/src/domain/geo/positionFix';
import { combineSubscriptions } from '@/src/services/combineSubscriptions';

interface LocationPermissionState {
  /** Null until the first check finishes. */
  permission: LocationPermission | null;
  requestPermission: () => Promise<void>;
}

/** Checks again when the screen gains focus, and on return from the system or quick settings. */
export function useLocationPermission(): LocationPermissionState {
  const { location, appLifecycle } = useServices();
  const [permission, setPermission] = useState<LocationPermission | null>(null);

  useFocusEffect(
    useCallback(() => {
      const checkPermission = () => void location.getPermission().then(setPermission);
      checkPermission();
      return combineSubscriptions(
        appLifecycle.subscribe(checkPermission),
        appLifecycle.subscribeToFocus(checkPermission),
      );
    }, [appLifecycle, location]),
  );

  async function requestPermission(): Promise<void> {
    setPermission(await location.requestPermission());
  }

  return { permission, requestPermission };
}
