import { minBy } from 'es-toolkit';

import { getDistanceMeters } from '@/src/domain/geo/coordinates';

import { findLocalityNames } from './localityNames';
import { normaliseName, type Town, type TownIndex } from './townIndex';

/** A postal county can be next to the administrative one: "Richmond, Surrey" is in Greater London. */
const MAX_COUNTY_DISTANCE_METERS = 40_000;

function isCountyNamesake(town: Town): boolean {
  return `${normaliseName(town.county)} `.startsWith(`${normaliseName(town.name)} `);
}

/** Returns the one of `towns` that is in or nearest to the county of `countyTowns`, if any is near. */
function selectTownByCounty(towns: Town[], countyTowns: Town[]): Town | null {
  const distances = towns.map((town) => ({
    town,
    meters: Math.min(...countyTowns.map((countyTown) => getDistanceMeters(town, countyTown))),
  }));
  const nearest = minBy(distances, ({ meters }) => meters);
  return nearest && nearest.meters <= MAX_COUNTY_DISTANCE_METERS ? nearest.town : null;
}

/**
 * Returns the last town that `address` names. Of several towns with that name, it selects by the
 * county that follows, or else the one after which a council area is named, or else returns null.
 */
export function findTown(address: string, index: TownIndex): Town | null {
  const names = findLocalityNames(address, index);
  const townName = names.findLast((name) => index.townsByName.has(name));
  if (townName === undefined) return null;

  const towns = index.townsByName.get(townName) ?? [];
  const countyTowns = names
    .slice(names.lastIndexOf(townName) + 1)
    .flatMap((name) => index.townsByCounty.get(name) ?? []);
  if (countyTowns.length > 0) return selectTownByCounty(towns, countyTowns);

  return (towns.length === 1 ? towns[0] : towns.find(isCountyNamesake)) ?? null;
}

/** Returns text that distinguishes `town` from its namesakes: "Newport, Essex" or "Newport, Wales". */
export function formatTown(town: Town): string {
  return `${town.name}, ${isCountyNamesake(town) ? town.nation : town.county}`;
}
