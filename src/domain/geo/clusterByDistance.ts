import { METERS_PER_DEGREE, toRadians, type Coordinates } from './coordinates';

/** The first item is the cluster's position. */
export type Cluster<Item> = [Item, ...Item[]];

interface GridEntry<Item> {
  x: number;
  y: number;
  cluster: Cluster<Item>;
}

const NEIGHBOUR_OFFSETS = [0, -1, 1];

/**
 * Adds each of `items` to a cluster whose first item is within `radiusMeters`, or starts a new one.
 * Clusters are therefore at least `radiusMeters` apart. A grid keeps the cost linear.
 */
export function clusterByDistance<Item extends Coordinates>(
  items: readonly Item[],
  radiusMeters: number,
): Cluster<Item>[] {
  const cellsPerLatDegree = METERS_PER_DEGREE / radiusMeters;
  const cellsPerLngDegree = cellsPerLatDegree * Math.cos(toRadians(items[0]?.lat ?? 0));
  const grid = new Map<string, GridEntry<Item>[]>();

  for (const item of items) {
    const x = item.lng * cellsPerLngDegree;
    const y = item.lat * cellsPerLatDegree;
    const nearbyCluster = findNearbyCluster(grid, x, y);
    if (nearbyCluster) {
      nearbyCluster.push(item);
    } else {
      const cellKey = getCellKey(x, y);
      grid.set(cellKey, [...(grid.get(cellKey) ?? []), { x, y, cluster: [item] }]);
    }
  }
  return [...grid.values()].flat().map((entry) => entry.cluster);
}

/** `x` and `y` are in cells, and a cell is as wide as the radius. */
function findNearbyCluster<Item>(
  grid: ReadonlyMap<string, GridEntry<Item>[]>,
  x: number,
  y: number,
): Cluster<Item> | undefined {
  for (const xOffset of NEIGHBOUR_OFFSETS) {
    for (const yOffset of NEIGHBOUR_OFFSETS) {
      const nearbyEntry = grid
        .get(getCellKey(x + xOffset, y + yOffset))
        ?.find((entry) => Math.hypot(entry.x - x, entry.y - y) < 1);
      if (nearbyEntry) return nearbyEntry.cluster;
    }
  }
  return undefined;
}

function getCellKey(x: number, y: number): string {
  return `${Math.floor(x)},${Math.floor(y)}`;
}
