import { useState } from 'react';

import type { Client } from '@/src/domain/clients/client';
import { getPinState, type ConfirmedPin, type PinState } from '@/src/domain/clients/pinState';
import type { Coordinates } from '@/src/domain/geo/coordinates';

import { useAddressLookup } from './useAddressLookup';

export interface PinEditor extends PinState {
  /** Whether the manager has placed or discarded a pin in this form. */
  isEdited: boolean;
  /** Confirms `position` as the front door of the current address. */
  placePin: (position: Coordinates) => void;
  /** Discards the confirmed pin, so that the pin follows the address again. */
  discardPin: () => void;
  /** Returns to the pin that the form was opened with. */
  resetPin: () => void;
  retryLookup: () => unknown;
}

export function useClientPin(address: string, client: Client | null): PinEditor {
  // A stored town-level pin is not confirmed, so its address is looked up again.
  const [initialPin] = useState(client?.pinPrecision === 'town' ? null : client);
  const [confirmedPin, setConfirmedPin] = useState<ConfirmedPin | null>(initialPin);
  const lookup = useAddressLookup(address);

  return {
    ...getPinState(address, confirmedPin, lookup),
    isEdited: confirmedPin !== initialPin,
    placePin: ({ lat, lng }) => setConfirmedPin({ address, lat, lng, pinPrecision: 'manual' }),
    discardPin: () => setConfirmedPin(null),
    resetPin: () => setConfirmedPin(initialPin),
    retryLookup: lookup.retry,
  };
}
