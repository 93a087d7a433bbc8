import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '@/src/context/ServicesContext';
import type { AddressLookup } from '@/src/domain/clients/pinState';
import { GEOCODE_ADDRESS } from '@/src/domain/geo/geocoding';
import { useDebouncedValue } from '@/src/hooks/useDebouncedValue';
import { useIsOnline } from '@/src/hooks/useSyncState';
import { callFunction } from '@/src/services/firestore/callFunction';

const LOOKUP_DELAY_MS = 400;

/** Geocodes `address` each time the user stops typing. */
export function useAddressLookup(address: string): AddressLookup & { retry: () => unknown } {
  const { functions } = useServices();
  const isOnline = useIsOnline();
  const debouncedAddress = useDebouncedValue(address, LOOKUP_DELAY_MS);
  const input = GEOCODE_ADDRESS.inputSchema.safeParse({ address: debouncedAddress }).data;

  const { data, isError, isPlaceholderData, refetch } = useQuery({
    queryKey: [GEOCODE_ADDRESS.name, input],
    queryFn: input ? () => callFunction(functions, GEOCODE_ADDRESS, input) : skipToken,
    enabled: isOnline,
    // The server's data is bundled, so a result never needs fetching again.
    staleTime: 'static',
    placeholderData: keepPreviousData,
  });

  function getStatus(): AddressLookup['status'] {
    if (address !== debouncedAddress) return 'pending';
    if (!input || (data !== undefined && !isPlaceholderData)) return 'complete';
    return isError || !isOnline ? 'failed' : 'pending';
  }

  return { status: getStatus(), result: input && data ? data : null, retry: () => refetch() };
}
