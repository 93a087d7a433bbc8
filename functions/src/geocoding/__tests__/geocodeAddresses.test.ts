import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { geocodeAddresses } from '../geocodeAddresses';
import { formatTableLine, getOutcodeFilePath } from '../postcodeTable';
import { loadTownIndex } from '../townIndex';

const POSITION = { lat: 53.825, lng: -1.502 };
const POSTCODES = [
  'LS8 2PQ',
  'S8 9XX',
  'M1 1AE',
  'RM1 1AE',
  'E1 6AN',
  'NE1 6AN',
  'SW1A 0AA',
  'B1 1ST',
  'N1 2ND',
];
/** Without the bundler, the first load parses the towns of every country. */
const TOWN_LOAD_TIMEOUT_MS = 120_000;

const tableDirectory = mkdtempSync(path.join(tmpdir(), 'homeround-table-'));

async function geocodeAddress(address: string) {
  const [result] = await geocodeAddresses([address], tableDirectory);
  return result;
}

beforeAll(async () => {
  for (const postcode of POSTCODES) {
    const filePath = getOutcodeFilePath(tableDirectory, postcode.replace(/ .*/, ''));
    writeFileSync(filePath, formatTableLine(postcode, POSITION));
  }
  await loadTownIndex();
}, TOWN_LOAD_TIMEOUT_MS);

afterAll(() => rmSync(tableDirectory, { recursive: true }));

describe('by postcode', () => {
  it.each([
    '14 Alder Grove, Leeds LS8 2PQ',
    'ls82pq',
    'LS8  2PQ',
    'LS8\u00a02PQ',
    'Leeds,LS8 2PQ,UK',
    '14 Alder Grove\nLeeds\nLS8 2PQ',
    'LeedsLS82PQ',
    'LS8 2PQLeeds',
    'Leeds LS8-2PQ',
    'Leeds LS 8 2 PQ.',
  ])('finds the postcode in %j', async (address) => {
    expect(await geocodeAddress(address)).toEqual({
      ...POSITION,
      precision: 'postcode',
      matchedText: 'LS8 2PQ',
    });
  });

  it('reads the letter O as zero', async () => {
    expect(await geocodeAddress('London SW1A OAA')).toMatchObject({ matchedText: 'SW1A 0AA' });
  });

  it.each([
    ['ManchesterM1 1AE', 'M1 1AE'],
    ['londone16an', 'E1 6AN'],
    ['NewcastleNE1 6AN', 'NE1 6AN'],
  ])('splits %s after the town', async (address, matchedText) => {
    expect(await geocodeAddress(address)).toMatchObject({ matchedText });
  });

  it.each(['Flat N1 2nd floor, Leeds', "Flat B 11 St John's Road, Leeds", 'LeedsLS8 9XX'])(
    'finds no false postcode in "%s"',
    async (address) => {
      expect(await geocodeAddress(address)).toMatchObject({ matchedText: 'Leeds, England' });
    },
  );

  it('returns null for two equally plausible postcodes', async () => {
    expect(await geocodeAddress('LS8 2PQ or M1 1AE')).toBeNull();
  });
});

describe('by town', () => {
  it('returns the position of the town if there is no table', async () => {
    const [result] = await geocodeAddresses(
      ['Leeds LS8 2PQ'],
      path.join(tableDirectory, 'missing'),
    );

    expect(result?.precision).toBe('town');
    expect(result?.lat).toBeCloseTo(53.8, 1);
    expect(result?.lng).toBeCloseTo(-1.55, 1);
  });

  it.each([
    ['London Road, Leeds', 'Leeds, England'],
    ['12 london road leeds west yorkshire uk', 'Leeds, England'],
    ['York House, Oakwood, Leeds LS8', 'Leeds, England'],
    ['ManchesterM99 9ZZ', 'Manchester, England'],
    ['Bolton, Greater Manchester', 'Bolton, England'],
    ['Consett, Co. Durham', 'Consett, County Durham'],
    ['Cardiff, Wales', 'Cardiff, Wales'],
    ['High Street, Street', 'Street, Somerset'],
    ['kings lynn', "King's Lynn, Norfolk"],
    ['Stoke on Trent', 'Stoke-on-Trent, England'],
    ['Hull', 'Kingston upon Hull, England'],
  ])('reads "%s" as %s', async (address, matchedText) => {
    expect(await geocodeAddress(address)).toMatchObject({ precision: 'town', matchedText });
  });

  it.each([
    ['Newport, Isle of Wight', 'Newport, Isle of Wight'],
    ['Newport Shropshire', 'Newport, Telford and Wrekin'],
    ['Richmond, Surrey', 'Richmond, Greater London'],
    ['Newport', 'Newport, Wales'],
  ])('names the town that it selects for "%s"', async (address, matchedText) => {
    expect(await geocodeAddress(address)).toMatchObject({ matchedText });
  });

  it.each([
    ['a street named after a town', '12 London Road'],
    ['a street type that is also a town', '14 Alder Grove'],
    ['an ambiguous town', 'Richmond'],
    ['a town far from the stated county', 'Leeds, Kent'],
    ['an unknown town', '1 Nowhere Lane, Atlantis'],
    ['an empty address', ''],
  ])('returns null for %s', async (_description, address) => {
    expect(await geocodeAddress(address)).toBeNull();
  });
});

it('returns the results of a batch in order', async () => {
  const results = await geocodeAddresses(['York', 'Atlantis', 'ls82pq'], tableDirectory);

  expect(results.map((result) => result?.precision)).toEqual(['town', undefined, 'postcode']);
});
