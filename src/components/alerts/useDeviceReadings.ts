import { useEffect, useState } from 'react';

import { useServices } from '@/src/context/ServicesContext';
import { useSession } from '@/src/context/SessionContext';
import type { DeviceReadings } from '@/src/domain/alerts/alertRequest';
import { watchDeviceReadings } from '@/src/services/alerts/watchDeviceReadings';

/** Returns the latest position and battery level, so that sending an alert waits for neither. */
export function useDeviceReadings(): DeviceReadings {
  const services = useServices();
  const { sync, tracker } = useSession();
  const [readings, setReadings] = useState<DeviceReadings>({
    position: tracker.store.getState().lastPosition,
    batteryPercent: null,
  });

  useEffect(
    () =>
      watchDeviceReadings(services, sync.store, (reading) => {
        setReadings((previous) => ({ ...previous, ...reading }));
      }),
    [services, sync],
  );

  return readings;
}
