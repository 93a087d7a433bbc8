import type { Coordinates } from '../geo/coordinates';
import type { Client } from './client';

/** Returns where directions to `client` lead: the pin, or the address if the pin marks only the town. */
export function getDestination({ address, lat, lng, pinPrecision }: Client): Coordinates | string {
  return pinPrecision === 'town' ? address : { lat, lng };
}
