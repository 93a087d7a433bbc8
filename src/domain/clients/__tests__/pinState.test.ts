import { describe, expect, it } from 'vitest';

import type { GeocodeResult } from '../../geo/geocoding';
import {
  getPinError,
  getPinState,
  isSameAddress,
  type AddressLookup,
  type ConfirmedPin,
} from '../pinState';

const ADDRESS = '14 Alder Grove, Leeds LS8 2PQ';
const NEW_ADDRESS = '3 Larch Close, Leeds LS8 1AP';
const POSTCODE_RESULT: GeocodeResult = {
  lat: 53.8,
  lng: -1.5,
  precision: 'postcode',
  matchedText: 'LS8 2PQ',
};
const POSTCODE_LOOKUP: AddressLookup = { status: 'complete', result: POSTCODE_RESULT };
const MANUAL_PIN: ConfirmedPin = { address: ADDRESS, lat: 53.9, lng: -1.6, pinPrecision: 'manual' };

it('accepts the position of a postcode', () => {
  const { pin } = getPinState(ADDRESS, null, POSTCODE_LOOKUP);

  expect(pin).toEqual({ lat: 53.8, lng: -1.5, pinPrecision: 'postcode' });
});

it('shows the position of a town without accepting it', () => {
  const state = getPinState(ADDRESS, null, {
    status: 'complete',
    result: { ...POSTCODE_RESULT, precision: 'town' },
  });

  expect(state).toMatchObject({ status: 'town', position: { lat: 53.8, lng: -1.5 }, pin: null });
});

it.each<[string, AddressLookup]>([
  ['not_found', { status: 'complete', result: null }],
  ['lookup_failed', { status: 'failed', result: POSTCODE_RESULT }],
  ['searching', { status: 'pending', result: POSTCODE_RESULT }],
])('accepts no pin while the status is %s', (status, lookup) => {
  const state = getPinState(NEW_ADDRESS, null, lookup);

  expect(state).toMatchObject({ status, pin: null });
});

it('prefers a manual pin to the postcode', () => {
  const { pin } = getPinState(ADDRESS, MANUAL_PIN, POSTCODE_LOOKUP);

  expect(pin).toEqual({ lat: 53.9, lng: -1.6, pinPrecision: 'manual' });
});

it('keeps a manual pin when only case and punctuation change', () => {
  const { status } = getPinState('14 alder grove leeds, ls8 2pq', MANUAL_PIN, POSTCODE_LOOKUP);

  expect(status).toBe('manual');
});

it('requires a decision about a manual pin when the address changes', () => {
  const state = getPinState(NEW_ADDRESS, MANUAL_PIN, POSTCODE_LOOKUP);

  expect(state).toMatchObject({ status: 'address_changed', pin: null });
});

it('moves a postcode pin with the address', () => {
  const { pin } = getPinState(
    NEW_ADDRESS,
    { ...MANUAL_PIN, pinPrecision: 'postcode' },
    POSTCODE_LOOKUP,
  );

  expect(pin).toMatchObject({ lat: 53.8, lng: -1.5 });
});

it.each(['searching', 'lookup_failed', 'not_found', 'town', 'address_changed'] as const)(
  'explains why the form cannot be saved while the status is %s',
  (status) => {
    expect(getPinError(status)).toContain('pin');
  },
);

describe('isSameAddress', () => {
  it('ignores the spacing of the postcode', () => {
    expect(isSameAddress('1 Mill Lane, ls82pq', '1 Mill Lane, LS8 2PQ')).toBe(true);
  });
});
