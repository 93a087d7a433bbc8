import { expect, it } from 'vitest';

import { createAgency } from '@/dev/fixtures/agency';
import { GEOCODE_ADDRESS, MAX_ADDRESS_LENGTH } from '@/src/domain/geo/geocoding';

import { signInForFile } from './support/signIn';

const agency = await createAgency();
const manager = await signInForFile(agency.manager);

it('locates an address with or without an imported postcode table', async () => {
  const result = await manager.callFunction(GEOCODE_ADDRESS, {
    address: '14 Alder Grove, Leeds ls82pq',
  });

  expect(result?.matchedText).toBeOneOf(['LS8 2PQ', 'Leeds, England']);
  expect(result?.lat).toBeCloseTo(53.8, 1);
});

it('returns the town for an address without a postcode', async () => {
  const result = await manager.callFunction(GEOCODE_ADDRESS, { address: 'London Road, Leeds' });

  expect(result).toMatchObject({ precision: 'town', matchedText: 'Leeds, England' });
});

it('returns null for an unknown address', async () => {
  const result = await manager.callFunction(GEOCODE_ADDRESS, {
    address: '1 Nowhere Lane, Atlantis',
  });

  expect(result).toBeNull();
});

it.each([
  ['a blank', ' ', 'Enter an address'],
  ['an oversized', 'a'.repeat(MAX_ADDRESS_LENGTH + 1), 'Use 300 characters or fewer'],
])('refuses %s address', async (_description, address, userMessage) => {
  await expect(manager.callFunction(GEOCODE_ADDRESS, { address })).rejects.toMatchObject({
    code: 'functions/invalid-argument',
    details: { field: 'address', userMessage },
  });
});
