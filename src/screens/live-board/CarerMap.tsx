import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { AdaptiveMap } from '@/src/components/map/AdaptiveMap';
import { CarerPin, ClusterPin } from '@/src/components/map/pins';
import { getMetersPerPoint } from '@/src/components/map/projection';
import { Column } from '@/src/design-system/layout';
import { sizes } from '@/src/design-system/tokens';
import { formatCarerStatus, type ActiveCarer } from '@/src/domain/live-board/activeCarers';
import { clusterCarers, type CarerCluster } from '@/src/domain/live-board/carerClusters';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import type { MapMarker, MapViewProps } from '@/src/platform/mapView';

import { CARER_STATUS_TONES } from './carerStatusTones';

/** The size assumed until the first layout event. */
const INITIAL_SIZE = { width: 354, height: 210 };

interface CarerMapProps extends Pick<MapViewProps, 'region' | 'isCameraLocked'> {
  /** Most urgent first, so that a cluster takes the colour of its most urgent carer. */
  carers: readonly ActiveCarer[];
  now: Date;
  onSelect: (cluster: CarerCluster) => void;
}

export function CarerMap({ carers, now, region, isCameraLocked, onSelect }: CarerMapProps) {
  const getStaffName = useGetStaffName();
  const [size, setSize] = useState(INITIAL_SIZE);
  const [camera, setCamera] = useState({ requestedRegion: region, visibleRegion: region });
  const visibleRegion = camera.requestedRegion === region ? camera.visibleRegion : region;
  const radiusMeters = sizes.touchTarget * getMetersPerPoint({ ...size, region: visibleRegion });

  function toMarker(cluster: CarerCluster): MapMarker {
    const [carer] = cluster;
    const name = getStaffName(carer.staffId);
    const tone = CARER_STATUS_TONES[carer.status];
    const marker = {
      id: [carer.staffId, name, carer.status, cluster.length].join(),
      position: carer,
      onPress: () => onSelect(cluster),
    };
    if (cluster.length === 1) {
      const accessibilityLabel = `Map pin: ${name}, ${formatCarerStatus(carer, now)}`;
      return { ...marker, accessibilityLabel, icon: <CarerPin name={name} tone={tone} /> };
    }
    return {
      ...marker,
      accessibilityLabel: `Map pin: ${cluster.length} carers`,
      icon: (
        <ClusterPin count={cluster.length} tone={carer.status === 'stale' ? tone : undefined} />
      ),
    };
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return (
    <Column flex={1} onLayout={handleLayout}>
      <AdaptiveMap
        region={region}
        isCameraLocked={isCameraLocked}
        markers={clusterCarers(carers, radiusMeters).map(toMarker)}
        onRegionChange={(nextRegion) =>
          setCamera({ requestedRegion: region, visibleRegion: nextRegion })
        }
      />
    </Column>
  );
}
