import { describe, expect, it } from 'vitest';

import { buildClient, buildStaff } from '@/dev/fixtures/builders';
import { buildSeriesDetails } from '@/dev/fixtures/rotaBuilders';
import { buildCsvFile } from '@/dev/fixtures/spreadsheets';
import { getNewRecords } from '@/src/domain/imports/importPreview';
import { formatTemplateCsv, VISIT_TEMPLATE } from '@/src/domain/imports/templates';
import type { SeriesDetails } from '@/src/domain/rota/visitSeries';

import { previewVisits } from '../previewVisits';

type Cells = Partial<Record<keyof typeof VISIT_TEMPLATE, string>>;

const DEFAULT_CELLS: Cells = {
  client: 'Margaret Ellis',
  weekdays: 'Mon-Fri',
  startTime: '10am',
  endTime: '10:45',
  carer: 'Amy Khan',
};

const CONTEXT = {
  today: '2027-01-12',
  storedSeries: [],
  clients: [
    buildClient({ id: 'client', name: 'Margaret Ellis' }),
    buildClient({ id: 'oak-road', name: 'John Smith', address: '2 Oak Road, Leeds LS7 3AB' }),
    buildClient({ id: 'elm-close', name: 'John Smith', address: '9 Elm Close, Leeds LS8 1AA' }),
    buildClient({ name: 'Joan Firth', archived: true }),
    buildClient({ id: 'husband', name: 'Mr J Hirst' }),
    buildClient({ id: 'wife', name: 'Mrs J Hirst' }),
  ],
  staff: [
    buildStaff({ id: 'carer', displayName: 'Amy Khan' }),
    buildStaff({ id: 'tom', displayName: 'Tom Reid', email: 'tom@example.com' }),
    buildStaff({ displayName: 'Tom Reid' }),
    buildStaff({ displayName: 'Liam Brook', active: false }),
  ],
};

function previewRows(rows: Cells[], storedSeries: SeriesDetails[] = []) {
  const lines = rows.map((row) => {
    const cells: Partial<Record<string, string>> = { ...DEFAULT_CELLS, ...row };
    return Object.keys(VISIT_TEMPLATE)
      .map((key) => cells[key])
      .join(',');
  });
  const file = buildCsvFile([formatTemplateCsv('visits').trim(), ...lines]);
  return previewVisits(file, { ...CONTEXT, storedSeries });
}

describe('previewVisits', () => {
  it('reads every column of the template', async () => {
    const preview = await previewRows([
      {
        client: 'john smith',
        clientAddress: 'ls81aa',
        secondCarer: 'Tom@example.com',
        tasks: 'Wash; Breakfast',
        intervalWeeks: 'Fortnightly',
        startDate: '1/2/27',
        endDate: '1 March 2027',
      },
    ]);

    expect(getNewRecords(preview)[0]).toMatchObject({
      secondCarerId: 'tom',
      details: {
        clientId: 'elm-close',
        carerId: 'carer',
        weekdays: [1, 2, 3, 4, 5],
        startTime: '10:00',
        endTime: '10:45',
        tasks: [{ title: 'Wash' }, { title: 'Breakfast' }],
        intervalWeeks: 2,
        startDate: '2027-02-01',
        endDate: '2027-03-01',
      },
    });
  });

  it('defaults to an unassigned weekly series from today', async () => {
    const preview = await previewRows([{ carer: '' }]);

    expect(getNewRecords(preview)[0]?.details).toMatchObject({
      carerId: null,
      intervalWeeks: 1,
      startDate: CONTEXT.today,
      endDate: null,
    });
  });

  it('selects one of a couple by honorific', async () => {
    const preview = await previewRows([{ client: 'Mrs J Hirst' }]);

    expect(getNewRecords(preview)[0]?.details).toMatchObject({ clientId: 'wife' });
  });

  it('computes endTime from a duration', async () => {
    const file = buildCsvFile([
      'Service user,Day,Time,Length (mins)',
      'Margaret Ellis,Mon,23:30,45',
    ]);

    const preview = await previewVisits(file, CONTEXT);

    expect(getNewRecords(preview)[0]?.details).toMatchObject({ endTime: '00:15' });
  });

  it.each<[Cells, string]>([
    [{ client: 'Peggy Ellis' }, 'No client has this name'],
    [{ client: 'John Smith' }, '2 clients have this name'],
    [{ client: 'Joan Firth' }, 'This client is archived'],
    [{ carer: 'Amy' }, 'Nobody on your staff has this name'],
    [{ carer: 'Tom Reid' }, 'More than one carer has this name'],
    [{ carer: 'Liam Brook' }, 'This carer is deactivated'],
    [{ secondCarer: 'Amy Khan' }, 'Name two different carers'],
    [{ endTime: '' }, 'Enter a time'],
    [{ endTime: '10:00' }, 'The end must differ from the start'],
    [{ intervalWeeks: 'Fortnightly' }, 'needs a first day'],
    [{ startDate: '2/2/27', endDate: '1/2/27' }, 'The last day can’t be before the first'],
  ])('rejects %j', async (cells, expected) => {
    const { rows } = await previewRows([cells]);

    expect(rows[0]).toHaveProperty('errors.0.message', expect.stringContaining(expected));
  });

  it.each<[Cells, string]>([
    [{ startTime: '4:30', endTime: '5:00' }, 'For the afternoon, add “pm”'],
    [{ startTime: '12:30', endTime: '1:00' }, 'Runs overnight'],
    [{ clientAddress: 'LS21 1AA' }, 'Check it’s the same person'],
  ])('warns about %j', async (cells, expected) => {
    const { rows } = await previewRows([cells]);

    expect(rows[0]).toHaveProperty('warnings', [expect.stringContaining(expected)]);
  });

  it('skips a series that has ended', async () => {
    const { rows } = await previewRows([{ endDate: '31/12/2026' }]);

    expect(rows[0]).toMatchObject({ reason: 'Ended on 31 Dec 2026' });
  });

  it.each<[string, Partial<SeriesDetails>, string]>([
    ['the same visit', {}, 'skipped'],
    ['the visit with another carer', { carerId: 'tom' }, 'skipped'],
    ['an overlapping visit with the same carer', { startTime: '10:15' }, 'skipped'],
    ['the visit on some of the days', { weekdays: [1, 2] }, 'invalid'],
    ['the visit on other days', { weekdays: [6, 7] }, 'new'],
    ['an adjacent visit', { startTime: '09:30', endTime: '10:00' }, 'new'],
    ['a series that has ended', { endDate: '2027-01-11' }, 'new'],
  ])('compares a row with a rota that has %s', async (_description, overrides, expected) => {
    const { rows } = await previewRows([{}], [buildSeriesDetails(overrides)]);

    expect(rows[0]?.status).toBe(expected);
  });

  it('skips a row whose series was moved after it was imported', async () => {
    const movedSeries = getNewRecords(await previewRows([{}])).map(({ details }) =>
      buildSeriesDetails({ id: details.id, startTime: '14:00', endTime: '14:45' }),
    );

    const { rows } = await previewRows([{}], movedSeries);

    expect(rows[0]?.status).toBe('skipped');
  });

  it('skips the visit of an earlier row', async () => {
    const { rows } = await previewRows([{}, { weekdays: 'Tue' }]);

    expect(rows[1]).toMatchObject({ reason: 'Row 2 already has this client’s 10:00 visit' });
  });

  it('rejects the visit of an earlier row with another carer', async () => {
    const { rows } = await previewRows([{}, { carer: 'tom@example.com' }]);

    expect(rows[1]).toHaveProperty('errors.0.message', expect.stringContaining('“Second carer”'));
  });

  it('accepts two fortnightly series in alternate weeks', async () => {
    const preview = await previewRows([
      { intervalWeeks: 'Fortnightly', startDate: '18/1/27' },
      { intervalWeeks: 'Fortnightly', startDate: '25/1/27', carer: 'tom@example.com' },
    ]);

    expect(getNewRecords(preview)).toHaveLength(2);
  });
});
