import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { buildCsvFile, buildWorkbookFile } from '@/dev/fixtures/spreadsheets';
import { MAX_FILE_BYTES, MAX_ROW_COUNT } from '@/src/domain/imports/importFile';
import { getRefusalDetails } from '@/src/services/firestore/errors';

import { defineColumns } from '../header';
import type { SpreadsheetFile } from '../readSheets';
import { readTable } from '../readTable';

const COLUMNS = defineColumns({
  name: { heading: 'Full name', aliases: ['Client'], isRequired: true },
  phone: { heading: 'Phone', aliases: [] },
  start: { heading: 'Start', aliases: [] },
});

async function readCells(file: SpreadsheetFile) {
  return (await readTable(file, COLUMNS)).rows.map((row) => row.cells);
}

function readRefusalMessage(file: SpreadsheetFile) {
  return readTable(file, COLUMNS).catch((error: unknown) => getRefusalDetails(error)?.userMessage);
}

function buildNameList(rowCount: number): SpreadsheetFile {
  return buildCsvFile(['Full name', ...range(rowCount).map((index) => `Client ${index}`)]);
}

describe('readTable', () => {
  it.each([
    ['semicolons', ['Full name;Phone', 'Zoë Lee;0113']],
    ['tabs', ['Full name\tPhone', 'Zoë Lee\t0113']],
    ['a byte order mark', ['\uFEFFFull name,Phone', 'Zoë Lee,0113']],
    ['a title row', ['Clients, Leeds, 2027', 'Full name;Phone', 'Zoë Lee;0113']],
    ['empty rows', ['', 'Full name,Phone', ',', 'Zoë Lee,0113', ' ', '']],
    ['a repeated header', ['Full name,Phone', 'Zoë Lee,0113', 'Full name,Phone']],
    ['other headings in another order', ['TEL. NO.,Client No.,client', '0113,7,Zoë Lee']],
    ['stray spaces', [' Full name , Phone', ' Zoë\u00A0 Lee ,0113 ']],
    ['a decomposed accent', ['Full name,Phone', 'Zoe\u0308 Lee,0113']],
    ['a protected leading zero', ['Full name,Phone', 'Zoë Lee,="0113"']],
    ['a placeholder for no value', ['Full name,Phone,Start', 'Zoë Lee,0113,N/A']],
  ])('reads a CSV file with %s', async (_description, lines) => {
    const cells = await readCells(buildCsvFile(lines));

    expect(cells).toEqual([{ name: 'Zoë Lee', phone: '0113', start: '' }]);
  });

  it('numbers rows as a spreadsheet program does', async () => {
    const file = buildCsvFile(['Our clients', 'Full name', '"Ann\nLee"', '', 'Zoë Lee']);

    const { rows } = await readTable(file, COLUMNS);

    expect(rows.map((row) => row.rowNumber)).toEqual([3, 5]);
  });

  it('reports a filled column that it does not read', async () => {
    const file = buildCsvFile(['Full name,NHS number,Notes', 'Zoë Lee,123,']);

    const { notices } = await readTable(file, COLUMNS);

    expect(notices).toEqual([expect.stringContaining('Left out: “NHS number”.')]);
  });

  it.each([
    [{ serial: 14329, format: 'date' }, '1939-03-25'],
    [{ serial: 0.34722222222222, format: 'time' }, '08:20'],
    [{ serial: 0, format: 'time' }, '00:00'],
    [7700900123, '7700900123'],
  ] as const)('reads the Excel cell %j as %s', async (cell, expected) => {
    const file = buildWorkbookFile({
      Clients: [
        ['Full name', 'Start'],
        ['Zoë Lee', cell],
      ],
    });

    expect(await readCells(file)).toMatchObject([{ start: expected }]);
  });

  it('selects the worksheet that has the headings', async () => {
    const file = buildWorkbookFile({ Notes: [['Read me']], Clients: [['Full name'], ['Zoë Lee']] });

    const { notices } = await readTable(file, COLUMNS);

    expect(notices).toEqual(['Only the sheet “Clients” was read.']);
  });

  it('accepts MAX_ROW_COUNT rows', async () => {
    expect(await readCells(buildNameList(MAX_ROW_COUNT))).toHaveLength(MAX_ROW_COUNT);
  });

  it.each([
    ['is over 5 MB', { name: 'large.csv', bytes: new Uint8Array(MAX_FILE_BYTES + 1) }],
    ['has 5,001 rows', buildNameList(MAX_ROW_COUNT + 1)],
    ['is empty', buildCsvFile([])],
    ['has headings but nothing under them', buildNameList(0)],
    ['isn’t saved as UTF-8', { name: 'a.csv', bytes: Buffer.from('Full name\nZoë Lee', 'latin1') }],
    ['can’t be opened', { ...buildNameList(1), name: 'legacy.xls' }],
    ['is headed “Full name”', buildCsvFile(['Person,Phone', 'Zoë Lee,0113'])],
    ['B and C are both headed “Phone”', buildCsvFile(['Full name,Phone,Phone', 'Zoë Lee,1,2'])],
    ['Row 2 has a stray quotation mark', buildCsvFile(['Full name', '"Zoë Lee', 'Ann Lee'])],
  ])('refuses a file with the cause "%s"', async (expected, file) => {
    expect(await readRefusalMessage(file)).toContain(expected);
  });
});
