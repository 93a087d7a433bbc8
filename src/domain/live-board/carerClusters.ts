import { compact } from 'es-toolkit/array/compact';
import { partition } from 'es-toolkit/array/partition';

import { clusterByDistance, type Cluster } from '../geo/clusterByDistance';
import { getDistanceMeters, type Coordinates } from '../geo/coordinates';
import { fitRegion, type MapRegion } from '../geo/mapRegion';
import type { ActiveCarer } from './activeCarers';

const MIN_SPAN_METERS = 500;
/** Carers this close still share a pin in a region of `MIN_SPAN_METERS`. */
const MIN_SEPARATION_METERS = 100;

export type CarerCluster = Cluster<ActiveCarer & Coordinates>;

/** Clusters the `carers` that have a position. A carer with an SOS is never hidden in a cluster. */
export function clusterCarers(
  carers: readonly ActiveCarer[],
  radiusMeters: number,
): CarerCluster[] {
  const locatedCarers = carers.flatMap((carer) =>
    carer.position ? [{ ...carer, lat: carer.position.lat, lng: carer.position.lng }] : [],
  );
  const [sosCarers, otherCarers] = partition(locatedCarers, (carer) => carer.status === 'sos');
  return [
    ...clusterByDistance(otherCarers, radiusMeters),
    ...sosCarers.map((carer): CarerCluster => [carer]),
  ];
}

/** Returns whether zooming to `cluster` would split it. */
export function isSeparable(cluster: CarerCluster): boolean {
  return cluster.some((carer) => getDistanceMeters(carer, cluster[0]) > MIN_SEPARATION_METERS);
}

/** Returns a region that shows all `carers`, or null if none has a position. */
export function fitRegionToCarers(carers: readonly ActiveCarer[]): MapRegion | null {
  const [position, ...otherPositions] = compact(carers.map((carer) => carer.position));
  return position ? fitRegion([position, ...otherPositions], MIN_SPAN_METERS) : null;
}
