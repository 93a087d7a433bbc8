import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useServices } from '@/src/context/ServicesContext';
import type { LocationPermission, PositionFix } from '@/src/domain/geo/positionFix';

import { useLocationPermission } from './useLocationPermission';

interface PositionState {
  /** Null until the first check finishes. */
  permission: LocationPermission | null;
  fix: PositionFix | null;
}

/** Watches the position while the screen has focus. It never prompts, and it sends nothing. */
export function usePosition(): PositionState {
  const { location } = useServices();
  const { permission } = useLocationPermission();
  const [fix, setFix] = useState<PositionFix | null>(null);
  const isGranted = permission === 'granted';

  useFocusEffect(
    useCallback(
      () => (isGranted ? location.watchPosition(setFix) : undefined),
      [isGranted, location],
    ),
  );

  return { permission, fix: isGranted ? fix : null };
}
