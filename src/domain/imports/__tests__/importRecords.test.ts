import { range, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { buildSeriesDetails } from '@/dev/fixtures/rotaBuilders';

import type { SeriesDetails } from '../../rota/visitSeries';
import { selectRows, type ImportRecord, type NewRow } from '../importPreview';
import { countWeeklyVisits, RECORDS_PER_CHUNK, splitIntoChunks } from '../importRecords';

function buildRecord(overrides: Partial<SeriesDetails> = {}): ImportRecord<'visits'> {
  return { kind: 'visits', details: buildSeriesDetails(overrides), secondCarerId: null };
}

function buildRow(rowNumber: number, warnings: string[]): NewRow {
  return { status: 'new', rowNumber, warnings, title: '', summary: '', record: buildRecord() };
}

describe('splitIntoChunks', () => {
  it('keeps the visits of each carer together', () => {
    const [amyRecord, tomRecord] = [
      buildRecord({ carerId: 'amy' }),
      buildRecord({ carerId: 'tom' }),
    ];
    const records = range(RECORDS_PER_CHUNK).flatMap(() => [amyRecord, tomRecord]);

    const chunks = splitIntoChunks(records);

    expect(chunks.map(uniq)).toEqual([[amyRecord], [tomRecord]]);
  });
});

describe('countWeeklyVisits', () => {
  it('counts a fortnightly visit as half', () => {
    expect(countWeeklyVisits([buildRecord({ weekdays: [1, 4], intervalWeeks: 2 })])).toBe(1);
  });

  it('counts a visit with a second carer twice', () => {
    expect(countWeeklyVisits([{ ...buildRecord(), secondCarerId: 'tom' }])).toBe(14);
  });
});

describe('selectRows', () => {
  it('lists the rows that have a warning first', () => {
    const preview = { notices: [], rows: [buildRow(2, []), buildRow(3, ['Runs overnight'])] };

    const rows = selectRows(preview, 'new');

    expect(rows.map((row) => row.rowNumber)).toEqual([3, 2]);
  });
});
