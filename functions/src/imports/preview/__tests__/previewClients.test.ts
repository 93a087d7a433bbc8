import { describe, expect, it } from 'vitest';

import { buildClient } from '@/dev/fixtures/builders';
import { buildCsvFile } from '@/dev/fixtures/spreadsheets';
import type { GeocodeResult } from '@/src/domain/geo/geocoding';
import { formatTemplateCsv } from '@/src/domain/imports/templates';

import { previewClients } from '../previewClients';

const MARGARET = buildClient({
  name: 'Margaret Ellis',
  address: '14 Alder Grove, Leeds LS8 2PQ',
  dateOfBirth: '1939-03-25',
});
const LEEDS: GeocodeResult = { lat: 53.8, lng: -1.55, precision: 'town', matchedText: 'Leeds' };

async function previewLastLine(...lines: string[]) {
  const { rows } = await previewClients(buildCsvFile(lines), {
    storedClients: [MARGARET],
    today: '2027-01-12',
    geocodeAddresses: async (addresses) =>
      addresses.map((address) => (address.includes('Leeds') ? LEEDS : null)),
  });
  return rows.at(-1);
}

function previewCell(heading: string, text: string) {
  return previewLastLine(`Name;Address;${heading}`, `Joan Firth;2 Oak Road, Leeds;${text}`);
}

describe('previewClients', () => {
  it.each(['2 Oak Road, Leeds;ls73ab', '2 Oak Road, Leeds ls7  3ab;'])(
    'locates "%s" and stores its postcode in the standard form',
    async (cells) => {
      const row = await previewLastLine('Name;Address;Postcode', `Joan Firth;${cells}`);

      expect(row).toMatchObject({ record: { details: { address: '2 Oak Road, Leeds LS7 3AB' } } });
    },
  );

  it('reads every column of the template', async () => {
    const row = await previewLastLine(
      formatTemplateCsv('clients'),
      'Joan Firth,"2 Oak Road, Leeds",ls7 3ab,1134960123,Jo,4/3/1940,Latex,Y,Yes,Dog,Side door,0412,Ian Firth,7700900123,Dr Rao,0113 496 0999',
    );

    expect(row).toMatchObject({
      record: {
        details: {
          name: 'Joan Firth',
          address: '2 Oak Road, Leeds LS7 3AB',
          phone: '0113 496 0123',
          preferredName: 'Jo',
          dateOfBirth: '1940-03-04',
          accessNotes: 'Side door',
          keySafeCode: '0412',
          pinPrecision: 'town',
          warnings: [
            { kind: 'allergy', detail: 'Latex' },
            { kind: 'falls_risk' },
            { kind: 'dnacpr' },
            { kind: 'other', detail: 'Dog' },
          ],
          contacts: [
            { kind: 'next_of_kin', name: 'Ian Firth', phone: '07700 900123' },
            { kind: 'gp', name: 'Dr Rao', phone: '0113 496 0999' },
          ],
        },
      },
    });
  });

  it('joins a name and an address that are split over columns', async () => {
    const row = await previewLastLine(
      'Surname,Forename,Post Code,Address 1,Address 2,City',
      'Firth,Joan,LS7 3AB,Flat 1,2 Oak Road,Leeds',
    );

    expect(row).toMatchObject({
      record: { details: { name: 'Joan Firth', address: 'Flat 1, 2 Oak Road, Leeds LS7 3AB' } },
    });
  });

  it('puts a two-digit year of birth in the past', async () => {
    const row = await previewCell('D.O.B.', '4/3/28');

    expect(row).toHaveProperty('record.details.dateOfBirth', '1928-03-04');
  });

  it.each(['None', 'NKDA', 'No known allergies'])('reads "%s" as no allergy', async (text) => {
    expect(await previewCell('Allergies', text)).toHaveProperty('record.details.warnings', []);
  });

  it.each([
    ['DOB', '4/3/2040', 'The date of birth can’t be in the future'],
    ['Allergies', 'Yes', 'Enter what they are allergic to'],
    ['DNACPR', 'Ask family', 'Enter Yes or No'],
  ])('rejects the %s "%s"', async (heading, text, message) => {
    expect(await previewCell(heading, text)).toMatchObject({ errors: [{ text, message }] });
  });

  it.each([
    ['Key safe', '412', 'The key-safe code may have lost a leading zero'],
    ['GP', 'Dr Rao', 'The GP has no phone, so is left out'],
  ])('warns about the %s "%s"', async (heading, text, warning) => {
    expect(await previewCell(heading, text)).toMatchObject({ warnings: [warning] });
  });

  it('refuses a file that has a month-first date', async () => {
    await expect(previewCell('DOB', '03/25/1939')).rejects.toThrow('row 2 has the month first');
  });

  it('rejects an address that cannot be located', async () => {
    const row = await previewLastLine('Name,Address', 'Joan Firth,2 Oak Road');

    expect(row).toMatchObject({ errors: [{ column: 'Column B · Address' }] });
  });

  it.each([
    ['postcode', 'Mrs Margaret Ellis;14 Alder Gr, Roundhay, Leeds ls82pq;'],
    ['first address line', 'ELLIS, Margaret;14 Alder Grove, Leeds;'],
    ['date of birth', 'Margaret Ellis;9 Elm Close, Leeds;25/03/1939'],
  ])('skips a stored client with the same name and %s', async (_description, line) => {
    expect(await previewLastLine('Name;Address;DOB', line)).toMatchObject({ status: 'skipped' });
  });

  it.each([
    ['address', 'Margaret Ellis;9 Elm Close, Leeds;'],
    ['date of birth', 'Margaret Ellis;14 Alder Grove, Leeds;1/6/1962'],
  ])('warns about a stored name with another %s', async (_description, line) => {
    const row = await previewLastLine('Name;Address;DOB', line);

    expect(row).toHaveProperty('warnings', [expect.stringContaining('Another client')]);
  });

  it('adds both of a couple whose names differ only by honorific', async () => {
    const row = await previewLastLine(
      'Name;Address',
      'Mr J Hirst;2 Oak Road, Leeds',
      'Mrs J Hirst;2 Oak Road, Leeds',
    );

    expect(row).toMatchObject({ status: 'new' });
  });

  it('skips the client of an earlier row', async () => {
    const line = 'Joan Firth;2 Oak Road, Leeds';

    const row = await previewLastLine('Name;Address', line, line);

    expect(row).toMatchObject({ reason: 'Same client as row 2' });
  });
});
