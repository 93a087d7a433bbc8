import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { buildAvailability } from '@/dev/fixtures/rotaBuilders';

import { ALL_DAY, MAX_AVAILABILITY_ENTRIES, type Availability } from '../availability';
import {
  createAvailabilityFormSchema,
  findLaterRepeats,
  getDefaultFormValues,
  type AvailabilityFormValues,
} from '../availabilityForm';

const TODAY = '2027-01-12';

function buildEntry(overrides: Partial<Availability> = {}): Availability {
  return buildAvailability({ staffId: 'amy', date: TODAY, kind: 'available', ...overrides });
}

/** Parses a form for 09:00–17:00 today, with `overrides`. */
function parseForm(overrides: Partial<AvailabilityFormValues>, savedEntries: Availability[] = []) {
  const schema = createAvailabilityFormSchema({
    id: 'entry',
    staffId: 'amy',
    today: TODAY,
    savedEntries,
  });
  const { data, error } = schema.safeParse({ ...getDefaultFormValues(TODAY), ...overrides });
  return {
    entries: data,
    errors: error?.issues.map(({ path, message }) => `${path.join()}: ${message}`),
  };
}

describe('createAvailabilityFormSchema', () => {
  it('outputs one entry for a form that does not repeat', () => {
    const { entries } = parseForm({ end: '13:00' });

    expect(entries).toEqual([buildEntry({ id: 'entry', start: '09:00', end: '13:00' })]);
  });

  it('ignores the times of an all-day entry', () => {
    const { entries } = parseForm({ isAllDay: true, start: '14:00', end: '09:00' });

    expect(entries).toMatchObject([ALL_DAY]);
  });

  it('takes an end of 00:00 as the end of the day', () => {
    const { entries } = parseForm({ start: '22:00', end: '00:00' });

    expect(entries).toMatchObject([{ start: '22:00', end: ALL_DAY.end }]);
  });

  it.each([
    { boundary: 'the spring clock change', dates: ['2027-03-21', '2027-03-28', '2027-04-04'] },
    { boundary: 'the autumn clock change', dates: ['2027-10-24', '2027-10-31', '2027-11-07'] },
    { boundary: 'the end of the year', dates: ['2027-12-24', '2027-12-31', '2028-01-07'] },
  ])('repeats at the same local time across $boundary', ({ dates }) => {
    const { entries } = parseForm({ date: dates[0], repeatUntil: dates[2] });

    expect(entries).toMatchObject(dates.map((date) => ({ date, start: '09:00' })));
  });

  it('outputs 13 distinct entries for the longest repeat', () => {
    const { entries = [] } = parseForm({ repeatUntil: '2027-04-06' });

    expect(new Set(entries.map((entry) => entry.id)).size).toBe(13);
  });

  it.each([
    { values: { date: '2027-01-11' }, expected: 'date: This date has passed' },
    { values: { date: '2028-01-13' }, expected: 'date: Choose a date in the next 12 months' },
    { values: { end: '08:00' }, expected: 'end: The end must be after the start' },
    { values: { end: '09:00' }, expected: 'end: The end must be after the start' },
    { values: { repeatUntil: '2027-01-18' }, expected: 'repeatUntil: Repeat for 1 to 12 weeks' },
    { values: { repeatUntil: '2027-04-07' }, expected: 'from 19 Jan 2027 to 6 Apr 2027' },
  ])('rejects $values', ({ values, expected }) => {
    expect(parseForm(values).errors).toEqual([expect.stringContaining(expected)]);
  });

  it('names the entry that the form overlaps', () => {
    const { errors } = parseForm({}, [buildEntry({ start: '16:00', end: '18:00' })]);

    expect(errors).toEqual([
      'date: This overlaps “Available 16:00–18:00” on Tuesday 12 January. Change that entry first',
    ]);
  });

  it('reports an overlap in a later week on repeatUntil', () => {
    const absence = buildEntry({ date: '2027-01-19', kind: 'unavailable', markedBy: 'priya' });

    const { errors } = parseForm({ repeatUntil: '2027-01-26' }, [absence]);

    expect(errors).toEqual(['repeatUntil: This overlaps “Absent all day” on Tuesday 19 January']);
  });

  it('accepts an entry that ends when another starts', () => {
    expect(parseForm({}, [buildEntry({ start: '17:00', end: '18:00' })]).entries).toHaveLength(1);
  });

  it('accepts an edit that overlaps only its own saved version', () => {
    expect(parseForm({}, [buildEntry({ id: 'entry' })]).entries).toHaveLength(1);
  });

  it('rejects an entry that the cache could not hold', () => {
    const savedEntries = range(MAX_AVAILABILITY_ENTRIES).map(() =>
      buildEntry({ date: '2027-02-01' }),
    );

    expect(parseForm({}, savedEntries).errors).toEqual([
      expect.stringContaining('up to 500 entries'),
    ]);
  });
});

describe('findLaterRepeats', () => {
  it('returns only the later entries of the same repeat', () => {
    const entry = buildEntry({ id: 'entry_1', date: '2027-01-19' });
    const laterRepeat = buildEntry({ id: 'entry_2', date: '2027-01-26' });
    const otherEntries = [buildEntry({ id: 'entry' }), buildEntry({ date: '2027-02-02' })];

    expect(findLaterRepeats(entry, [entry, laterRepeat, ...otherEntries])).toEqual([laterRepeat]);
  });
});
