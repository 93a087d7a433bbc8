import type { Coordinates } from '../geo/coordinates';
import type { GeocodeResult } from '../geo/geocoding';
import { normaliseText } from '../text/search';
import type { ClientPin } from './clientDetails';
import { normalisePostcode } from './formatClient';

export const PIN_REQUIRED_MESSAGE = 'Place the pin on their front door before you save.';

/** A pin, and the address for which it was saved or placed. */
export interface ConfirmedPin extends ClientPin {
  address: string;
}

export interface AddressLookup {
  status: 'pending' | 'failed' | 'complete';
  /** While `status` is `pending`, this is the result for the previous address. */
  result: GeocodeResult | null;
}

export type PinStatus =
  | 'no_address'
  | 'searching'
  | 'lookup_failed'
  | 'not_found'
  | 'address_changed'
  | ClientPin['pinPrecision'];

export interface PinState {
  status: PinStatus;
  /** The position of the marker on the map. */
  position: Coordinates | null;
  /** The pin to save. It is null until the position is known to belong to the address. */
  pin: ClientPin | null;
  /** The postcode or town at `position`, if it came from the lookup. */
  matchedText?: string;
}

/** Ignores case, accents, punctuation and the spacing of the postcode. */
export function isSameAddress(left: string, right: string): boolean {
  return normaliseText(normalisePostcode(left)) === normaliseText(normalisePostcode(right));
}

/** Decides which pin the client form shows for `address`, and whether it may be saved. */
export function getPinState(
  address: string,
  confirmedPin: ConfirmedPin | null,
  lookup: AddressLookup,
): PinState {
  if (confirmedPin && isSameAddress(confirmedPin.address, address)) {
    return toPinState(confirmedPin, confirmedPin.pinPrecision);
  }
  // Only the manager knows whether the edit is a correction or a move to another home.
  if (confirmedPin?.pinPrecision === 'manual') {
    return { status: 'address_changed', position: confirmedPin, pin: null };
  }

  const { status, result } = lookup;
  if (address.trim() === '') return { status: 'no_address', position: null, pin: null };
  if (status === 'pending') return { status: 'searching', position: result, pin: null };
  if (status === 'failed') return { status: 'lookup_failed', position: null, pin: null };
  if (!result) return { status: 'not_found', position: null, pin: null };
  return { ...toPinState(result, result.precision), matchedText: result.matchedText };
}

/** Returns the reason why the form cannot be saved. An empty address has its own field error. */
export function getPinError(status: PinStatus): string | null {
  switch (status) {
    case 'no_address':
    case 'postcode':
    case 'manual':
      return null;
    case 'searching':
      return 'Still finding the address. Check the pin, then save.';
    case 'address_changed':
      return 'The address has changed. Keep or move the pin before you save.';
    case 'lookup_failed':
    case 'not_found':
    case 'town':
      return PIN_REQUIRED_MESSAGE;
  }
}

function toPinState({ lat, lng }: Coordinates, pinPrecision: ClientPin['pinPrecision']): PinState {
  const pin = pinPrecision === 'town' ? null : { lat, lng, pinPrecision };
  return { status: pinPrecision, position: { lat, lng }, pin };
}
