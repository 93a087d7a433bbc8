import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { lookUpPostcode } from '@/functions/src/geocoding/postcodeTable';

import { importPostcodes } from '../importPostcodes';
import { countOutcodes } from '../tableDirectory';

const HEADER = 'postcode,lat,lng\n';
const LEEDS_CSV = `${HEADER}LS8 2PQ,53.825,-1.502\n`;
const MANCHESTER_CSV = `${HEADER}M1 1AE,53.483,-2.231\n`;
const LEEDS_POSITION = { lat: 53.825, lng: -1.502 };
const ONS_CSV = [
  'pcd7,pcd8,pcds,dointr,doterm,lat,long',
  '"AB1 0AA","AB1  0AA","AB1 0AA","198001","199606",57.101474,-2.242851',
  '"GY1 1AA","GY1  1AA","GY1 1AA","199501","",99.999999,0.000000',
  '"LS8 2PQ","LS8  2PQ","LS8 2PQ","198001","",53.825,-1.502',
].join('\r\n');

const directory = mkdtempSync(path.join(tmpdir(), 'homeround-import-'));
const sourceDirectory = path.join(directory, 'source');
const tableDirectory = path.join(directory, 'table');

function writeSourceFile(fileName: string, contents: string | Buffer): string {
  const filePath = path.join(sourceDirectory, fileName);
  writeFileSync(filePath, contents);
  return filePath;
}

function importCsv(csv: string) {
  return importPostcodes(writeSourceFile('source.csv', csv), tableDirectory);
}

beforeEach(() => {
  mkdirSync(sourceDirectory, { recursive: true });
});

afterEach(() => rmSync(directory, { recursive: true }));

describe('valid input', () => {
  it.each([
    ['the ONS Postcode Directory', ONS_CSV],
    ['a byte order mark', `\ufeff${LEEDS_CSV}`],
    ['a title row and empty rows', `Postcodes\n\n${LEEDS_CSV},,\n`],
    ['mixed line endings', 'postcode,lat,lng\r\nM1 1AE,53.4,-2.2\nLS8 2PQ,53.825,"-1.502"\r\n'],
    ['semicolons and decimal commas', 'postcode;lat;lng\nLS8 2PQ;53,825;-1,502'],
    ['other column names and order', 'Longitude,Latitude,Post code\n-1.502,53.825, ls82pq '],
  ])('reads %s', async (_description, csv) => {
    await importCsv(csv);

    expect(lookUpPostcode('LS8 2PQ', tableDirectory)).toEqual(LEEDS_POSITION);
  });

  it('skips terminated postcodes and those without coordinates', async () => {
    const rowCounts = await importCsv(ONS_CSV);

    expect(rowCounts).toEqual({ located: 1, terminated: 1, unlocated: 1 });
    expect(countOutcodes(tableDirectory)).toBe(1);
  });

  it('reads the .csv and .csv.gz files of a directory', async () => {
    writeSourceFile('LS.csv.gz', gzipSync(LEEDS_CSV));
    writeSourceFile('M.csv', MANCHESTER_CSV);
    writeSourceFile('NOTICE.txt', 'Licence');

    await importPostcodes(sourceDirectory, tableDirectory);

    expect(readdirSync(tableDirectory)).toEqual(['LS8.csv', 'M1.csv']);
  });

  it('replaces the previous table', async () => {
    await importCsv(LEEDS_CSV);

    await importCsv(MANCHESTER_CSV);

    expect(readdirSync(tableDirectory)).toEqual(['M1.csv']);
  });
});

describe('invalid input', () => {
  it.each([
    ['an empty file', '', 'header row of postcode, lat and lng'],
    ['a missing column', 'postcode,lat\nLS8 2PQ,53.8', 'header row of postcode, lat and lng'],
    ['a header without rows', HEADER, 'no current postcode'],
    ['swapped coordinates', `${HEADER}LS8 2PQ,-1.5,53.8`, 'row 2: lat must be a number from 49'],
    ['an invalid postcode', `${HEADER}Leeds,53.8,-1.5`, 'row 2: "Leeds" is not a valid postcode'],
    ['a truncated row', `${LEEDS_CSV}M1 1AE,53`, 'row 3: expected 3 columns, received 2'],
    ['a conflicting duplicate', `${LEEDS_CSV}LS8 2PQ,54,-1`, 'row 3: LS8 2PQ is already listed'],
  ])('rejects %s', async (_description, csv, expectedMessage) => {
    await expect(importCsv(csv)).rejects.toThrow(expectedMessage);
  });

  it('rejects a truncated gzip file', async () => {
    const filePath = writeSourceFile('LS.csv.gz', gzipSync(LEEDS_CSV).subarray(0, -8));

    await expect(importPostcodes(filePath, tableDirectory)).rejects.toThrow(
      'unexpected end of file',
    );
  });

  it('rejects a directory without CSV files', async () => {
    await expect(importPostcodes(sourceDirectory, tableDirectory)).rejects.toThrow('no .csv');
  });

  it('keeps the previous table', async () => {
    await importCsv(LEEDS_CSV);

    await expect(importCsv(`${MANCHESTER_CSV}invalid,53,-1`)).rejects.toThrow();

    expect(readdirSync(tableDirectory)).toEqual(['LS8.csv']);
  });

  it('creates no table', async () => {
    await expect(importCsv(`${MANCHESTER_CSV}invalid,53,-1`)).rejects.toThrow();

    expect(countOutcodes(tableDirectory)).toBe(0);
  });
});
