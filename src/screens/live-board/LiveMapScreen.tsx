import { useState } from 'react';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { SosBanner } from '@/src/components/live/SosBanner';
import { MapScaffold } from '@/src/components/map/MapScaffold';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { IconButton } from '@/src/components/shared/IconButton';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { Screen } from '@/src/components/shared/Screen';
import { SectionHeader } from '@/src/components/shared/SectionHeader';
import { SyncNotice } from '@/src/components/sync/SyncNotice';
import type { Alert } from '@/src/domain/alerts/alert';
import type { MapRegion } from '@/src/domain/geo/mapRegion';
import type { ActiveCarer } from '@/src/domain/live-board/activeCarers';
import {
  fitRegionToCarers,
  isSeparable,
  type CarerCluster,
} from '@/src/domain/live-board/carerClusters';
import { formatCount } from '@/src/domain/text/format';
import { useKeepAwakeWhileFocused } from '@/src/hooks/useKeepAwakeWhileFocused';
import { useNow } from '@/src/hooks/useNow';
import { useIsOnline } from '@/src/hooks/useSyncState';

import { CarerListItem } from './CarerListItem';
import { CarerMap } from './CarerMap';
import { SelectedCarersSheet } from './SelectedCarersSheet';
import { useActiveCarers } from './useActiveCarers';
import { useCarerSelection } from './useCarerSelection';

/** "See all" lists the rest, so the panel leaves room for the map. */
const MAX_LISTED_CARER_COUNT = 3;

export function LiveMapScreen() {
  const now = useNow();
  const { carers, sosAlerts, queries } = useActiveCarers(now);
  const overviewRegion = carers && fitRegionToCarers(carers);
  useKeepAwakeWhileFocused();

  if (overviewRegion) {
    return (
      <FullScreenMap
        carers={carers}
        sosAlerts={sosAlerts}
        overviewRegion={overviewRegion}
        now={now}
      />
    );
  }
  return (
    <Screen title="Live map">
      <SosBanner sosAlerts={sosAlerts} now={now} />
      {carers ? (
        <EmptyState
          icon="map-location-dot"
          title="Nobody is on the map"
          message="Carers share their position only during a shift or a visit."
        />
      ) : (
        <QueryPlaceholder queries={queries} />
      )}
    </Screen>
  );
}

interface FullScreenMapProps {
  carers: readonly ActiveCarer[];
  sosAlerts: readonly Alert[];
  overviewRegion: MapRegion;
  now: Date;
}

function FullScreenMap({ carers, sosAlerts, overviewRegion, now }: FullScreenMapProps) {
  const isOnline = useIsOnline();
  const [region, setRegion] = useState(overviewRegion);
  const { selectedCarers, selectCarers } = useCarerSelection(carers);
  const flaggedCarers = carers.filter((carer) => carer.status !== 'current');

  function openCluster(cluster: CarerCluster): void {
    if (isSeparable(cluster)) setRegion(fitRegionToCarers(cluster) ?? overviewRegion);
    else selectCarers(cluster.map((carer) => carer.staffId));
  }

  return (
    <MapScaffold
      map={<CarerMap carers={carers} now={now} region={region} onSelect={openCluster} />}
      headerActions={
        // The camera moves only when the identity of `region` changes.
        <IconButton
          icon="users-viewfinder"
          label="Show everyone"
          onPress={() => setRegion({ ...overviewRegion })}
        />
      }
    >
      <SosBanner sosAlerts={sosAlerts} now={now} />
      <SyncNotice />
      <SectionHeader
        title={`${formatCount(carers.length, 'carer')} on shift`}
        action={{
          label: 'See all',
          onPress: () => selectCarers(carers.map((carer) => carer.staffId)),
        }}
      />
      {flaggedCarers.slice(0, MAX_LISTED_CARER_COUNT).map((carer) => (
        <CarerListItem
          key={carer.staffId}
          isCompact
          carer={carer}
          now={now}
          onPress={() => selectCarers([carer.staffId])}
        />
      ))}
      {isOnline && flaggedCarers.length === 0 && (
        <InlineMessage tone="success" message="Every position is up to date." />
      )}
      <SelectedCarersSheet
        carers={selectedCarers}
        sosAlerts={sosAlerts}
        now={now}
        onSelect={selectCarers}
      />
    </MapScaffold>
  );
}
