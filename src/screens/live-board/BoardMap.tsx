import { isEqual } from 'es-toolkit/predicate/isEqual';
import { router } from 'expo-router';

import { MapCard } from '@/src/components/live/MapCard';
import { IconButton } from '@/src/components/shared/IconButton';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import type { ActiveCarer } from '@/src/domain/live-board/activeCarers';
import { fitRegionToCarers } from '@/src/domain/live-board/carerClusters';
import { useStableValue } from '@/src/hooks/useStableValue';

import { CarerMap } from './CarerMap';

export const BOARD_MAP_HEIGHT = 210;

interface BoardMapProps {
  carers: readonly ActiveCarer[];
  now: Date;
  onSelect: (staffIds: string[]) => void;
}

/** A fixed map that always shows every carer who is sharing a position. */
export function BoardMap({ carers, now, onSelect }: BoardMapProps) {
  const region = useStableValue(fitRegionToCarers(carers), isEqual);
  if (!region) {
    return (
      <InlineMessage
        icon="map-location-dot"
        message="The map appears when a carer on shift shares their position."
      />
    );
  }
  return (
    <MapCard
      height={BOARD_MAP_HEIGHT}
      action={
        <IconButton
          icon="expand"
          label="Full-screen map"
          onPress={() => router.push('/live-map')}
        />
      }
    >
      <CarerMap
        isCameraLocked
        carers={carers}
        now={now}
        region={region}
        onSelect={(cluster) => onSelect(cluster.map((carer) => carer.staffId))}
      />
    </MapCard>
  );
}
