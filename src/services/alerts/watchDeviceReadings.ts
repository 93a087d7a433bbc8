import { noop } from 'es-toolkit/function/noop';

import type { DeviceReadings } from '@/src/domain/alerts/alertRequest';
import { isCurrentFix, toServerPosition } from '@/src/domain/tracking/pingSchedule';
import type { DeviceServices } from '@/src/platform/services';
import type { Unsubscribe } from '@/src/platform/unsubscribe';

import type { SyncStore } from '../sync/syncStore';
import { watchPermittedPosition } from '../tracking/watchPermittedPosition';

export type ReadingServices = Pick<DeviceServices, 'battery' | 'clock' | 'location'>;

/** Reports the battery level and each position as they arrive, while an alert is being prepared. */
export function watchDeviceReadings(
  { battery, clock, location }: ReadingServices,
  syncStore: SyncStore,
  onReading: (reading: Partial<DeviceReadings>) => void,
): Unsubscribe {
  battery.getPercent().then((batteryPercent) => onReading({ batteryPercent }), noop);

  return watchPermittedPosition(location, (fix) => {
    if (fix.isMocked || !isCurrentFix(fix.at, clock.getNow())) return;
    onReading({ position: toServerPosition(fix, syncStore.getState().clockOffsetMs) });
  });
}
