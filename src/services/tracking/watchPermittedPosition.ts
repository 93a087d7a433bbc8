import { noop } from 'es-toolkit/function/noop';

import type { LocationPermission, PositionFix } from '@/src/domain/geo/positionFix';
import type { LocationProvider } from '@/src/platform/location';
import type { Unsubscribe } from '@/src/platform/unsubscribe';

/** An approximate position cannot start a visit, but it still helps to find a carer. */
export function allowsPosition(permission: LocationPermission): boolean {
  return permission === 'granted' || permission === 'approximate';
}

/** Watches the position if the permission already allows it. It never prompts. */
export function watchPermittedPosition(
  location: LocationProvider,
  listener: (fix: PositionFix) => void,
): Unsubscribe {
  let isStopped = false;
  let stopWatch: Unsubscribe | undefined;

  location.getPermission().then((permission) => {
    if (!isStopped && allowsPosition(permission)) stopWatch = location.watchPosition(listener);
  }, noop);

  return () => {
    isStopped = true;
    stopWatch?.();
  };
}
