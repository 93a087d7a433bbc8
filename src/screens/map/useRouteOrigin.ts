import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { noop } from 'es-toolkit/function/noop';
import { useEffect, useState } from 'react';

import { useServices } from '@/src/context/ServicesContext';
import { useSession } from '@/src/context/SessionContext';
import type { LocationPermission, Position } from '@/src/domain/geo/positionFix';
import { useNow } from '@/src/hooks/useNow';
import { usePosition } from '@/src/hooks/usePosition';
import { useIsOnline } from '@/src/hooks/useSyncState';
import {
  readLastKnownPosition,
  saveLastKnownPosition,
} from '@/src/services/storage/lastKnownPosition';

const MAX_CURRENT_AGE_SECONDS = 120;

export interface RouteOrigin {
  permission: LocationPermission | null;
  position: Position | null;
  /** False if `position` is only the last known one. */
  isCurrent: boolean;
}

/** Returns where the route starts: the carer's position or, offline, the last one the map had. */
export function useRouteOrigin(): RouteOrigin {
  const { clock } = useServices();
  const { storage } = useSession();
  const { permission, fix } = usePosition();
  const isOnline = useIsOnline();
  const now = useNow();
  const [storedPosition, setStoredPosition] = useState<Position | null>(null);

  // The map works without the stored position, so storage errors are ignored.
  useEffect(() => {
    if (fix) saveLastKnownPosition(storage, fix).catch(noop);
    else readLastKnownPosition(storage, clock.getNow()).then(setStoredPosition, noop);
  }, [clock, fix, storage]);

  return {
    permission,
    position: fix ?? (isOnline ? null : storedPosition),
    isCurrent: fix !== null && differenceInSeconds(now, fix.at) <= MAX_CURRENT_AGE_SECONDS,
  };
}
