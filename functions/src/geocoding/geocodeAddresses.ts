import { once } from 'es-toolkit';

import type { GeocodeResult } from '@/src/domain/geo/geocoding';

import { findTown, formatTown } from './findTown';
import { endsWithLocalityName } from './localityNames';
import { findPostcodeCandidates, type PostcodeCandidate } from './postcodeCandidates';
import { POSTCODE_TABLE_DIRECTORY, lookUpPostcode } from './postcodeTable';
import { loadTownIndex, type TownIndex } from './townIndex';

interface GeocodingData {
  tableDirectory: string;
  getTownIndex: () => Promise<TownIndex>;
}

/** "LondonE1 6AN" is E1 6AN after "London", or NE1 6AN after "Londo". Only one follows a town. */
async function preferCandidatesAfterTown(
  candidates: PostcodeCandidate[],
  { getTownIndex }: GeocodingData,
): Promise<PostcodeCandidate[]> {
  if (candidates.length <= 1) return candidates;

  const townIndex = await getTownIndex();
  const preferred = candidates.filter(({ textBefore }) =>
    endsWithLocalityName(textBefore, townIndex),
  );
  return preferred.length > 0 ? preferred : candidates;
}

/** Returns null unless exactly one of the postcodes that `address` might contain is in the table. */
async function geocodeByPostcode(
  address: string,
  data: GeocodingData,
): Promise<GeocodeResult | null> {
  const candidates = await preferCandidatesAfterTown(findPostcodeCandidates(address), data);
  const [result, ...otherResults] = candidates.flatMap(({ postcode }): GeocodeResult[] => {
    const position = lookUpPostcode(postcode, data.tableDirectory);
    return position ? [{ ...position, precision: 'postcode', matchedText: postcode }] : [];
  });
  return result && otherResults.length === 0 ? result : null;
}

async function geocodeByTown(
  address: string,
  { getTownIndex }: GeocodingData,
): Promise<GeocodeResult | null> {
  const townIndex = await getTownIndex();
  const textsWithoutPostcode = findPostcodeCandidates(address).map(
    ({ textBefore, textAfter }) => `${textBefore},${textAfter}`,
  );

  for (const text of [...textsWithoutPostcode, address]) {
    const town = findTown(text, townIndex);
    if (town) {
      return { lat: town.lat, lng: town.lng, precision: 'town', matchedText: formatTown(town) };
    }
  }
  return null;
}

/**
 * Returns one result per address, in order: its postcode's position, or else its town's, or else
 * null. Pass a whole batch in one call, because each call builds the town index at most once.
 */
export function geocodeAddresses(
  addresses: readonly string[],
  tableDirectory = POSTCODE_TABLE_DIRECTORY,
): Promise<(GeocodeResult | null)[]> {
  const data = { tableDirectory, getTownIndex: once(loadTownIndex) };
  return Promise.all(
    addresses.map(
      async (address) => (await geocodeByPostcode(address, data)) ?? geocodeByTown(address, data),
    ),
  );
}
