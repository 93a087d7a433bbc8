import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useServices } from '@/src/context/ServicesContext';
import type { LocationPermission } from '@/src/domain/geo/positionFix';

interface LocationPermissionState {
  /** Null until the first check finishes. */
  permission: LocationPermission | null;
  requestPermission: () => Promise<void>;
}

/** Checks again when the screen gains focus and when the user returns from the system settings. */
export function useLocationPermission(): LocationPermissionState {
  const { location, appLifecycle } = useServices();
  const [permission, setPermission] = useState<LocationPermission | null>(null);

  useFocusEffect(
    useCallback(() => {
      const checkPermission = () => void location.getPermission().then(setPermission);
      checkPermission();
      return appLifecycle.subscribe(checkPermission);
    }, [appLifecycle, location]),
  );

  async function requestPermission(): Promise<void> {
    setPermission(await location.requestPermission());
  }

  return { permission, requestPermission };
}
