import { GEOCODE_ADDRESS } from '@/src/domain/geo/geocoding';

import { createManagerCallable } from '../shared/callable';
import { geocodeAddresses } from './geocodeAddresses';

export const geocodeAddress = createManagerCallable(GEOCODE_ADDRESS, async ({ address }) => {
  const [result = null] = await geocodeAddresses([address]);
  return result;
});
