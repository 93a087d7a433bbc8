import { useServices } from '@/src/context/ServicesContext';
import { useIsOnline } from '@/src/hooks/useSyncState';
import type { MapViewProps } from '@/src/platform/mapView';

import { DrawnMap } from './DrawnMap';

/** The street map or, because its tiles need a connection, the drawn map while offline. */
export function AdaptiveMap(props: MapViewProps) {
  const { MapView } = useServices().components;
  return useIsOnline() ? <MapView {...props} /> : <DrawnMap {...props} />;
}
