import { describe, expect, it } from 'vitest';

import { listCellSchema } from '../cellSchema';
import { createDateCellSchema } from '../dates';
import { getFullName, toNameKey } from '../names';
import { parseDurationMinutes, timeCellSchema } from '../times';
import { weekdaysCellSchema } from '../weekdays';

describe('createDateCellSchema', () => {
  const schema = createDateCellSchema(new Date('2027-01-12'));

  it.each([
    '03/09/2027',
    '3/9/27',
    '3.9.2027',
    '03-09-2027',
    '03-Sep-27',
    '3 Sept 2027',
    'Friday 3rd of September 2027',
    'September 3, 2027',
    '2027-09-03',
    '2027/09/03',
    '20270903',
    '03/09/2027 00:00',
    '2027-09-03T00:00:00',
  ])('reads %s as 3 September', (text) => {
    expect(schema.parse(text)).toBe('2027-09-03');
  });

  it.each(['31/02/2027', '3 September', '200345', '2027', 'soon'])('rejects %s', (text) => {
    expect(schema.safeParse(text).success).toBe(false);
  });

  it('names the cause for an Excel serial number', () => {
    expect(schema.safeParse('46633').error?.message).toContain('saved as a number');
  });
});

describe('timeCellSchema', () => {
  it.each([
    ['09:00', '09:00'],
    ['9:00', '09:00'],
    ['9am', '09:00'],
    ['9 A.M.', '09:00'],
    ['0900', '09:00'],
    ['930', '09:30'],
    ['9.30', '09:30'],
    ['17:30:00', '17:30'],
    ['5.30pm', '17:30'],
    ['5:30:00 PM', '17:30'],
    ['12pm', '12:00'],
    ['12am', '00:00'],
    ['Noon', '12:00'],
    ['24:00', '00:00'],
  ])('reads %s as %s', (text, expected) => {
    expect(timeCellSchema.parse(text)).toBe(expected);
  });

  it.each(['', '5', '9.3', '0.25', '25:00', '9:75', '13pm', 'teatime'])('rejects "%s"', (text) => {
    expect(timeCellSchema.safeParse(text).success).toBe(false);
  });
});

describe('parseDurationMinutes', () => {
  it.each([
    ['45', 45],
    ['45 mins', 45],
    ['00:45', 45],
    ['1 hour', 60],
    ['1.5 hrs', 90],
    ['1h 15m', 75],
  ])('reads %s as %i minutes', (text, expected) => {
    expect(parseDurationMinutes(text)).toBe(expected);
  });

  it.each(['1', '0.5', '0 min', '24 hours', 'long'])('rejects %s', (text) => {
    expect(parseDurationMinutes(text)).toBeUndefined();
  });
});

describe('weekdaysCellSchema', () => {
  it.each([
    ['Every day', [1, 2, 3, 4, 5, 6, 7]],
    ['Weekdays only', [1, 2, 3, 4, 5]],
    ['Mon – Fri', [1, 2, 3, 4, 5]],
    ['Monday to Wednesday', [1, 2, 3]],
    ['Sat-Mon', [1, 6, 7]],
    ['Mon-Wed-Fri', [1, 3, 5]],
    ['M/W/F', [1, 3, 5]],
    ['Tues, Weds & Thurs.', [2, 3, 4]],
    ['Fridays and weekends', [5, 6, 7]],
  ])('reads %s', (text, expected) => {
    expect(weekdaysCellSchema.parse(text)).toEqual(expected);
  });

  it.each(['', 'T', 'S', 'Mon-', 'Daily except Sunday', '1,3,5'])('rejects "%s"', (text) => {
    expect(weekdaysCellSchema.safeParse(text).success).toBe(false);
  });
});

describe('listCellSchema', () => {
  it.each([
    ['Wash, Dress', ['Wash', 'Dress']],
    ['Wash, then dress; Breakfast;', ['Wash, then dress', 'Breakfast']],
    ['- Wash\n- Dress\n- wash', ['Wash', 'Dress']],
    ['Breakfast (toast, tea), Wash', ['Breakfast (toast, tea)', 'Wash']],
  ])('splits %j', (text, expected) => {
    expect(listCellSchema.parse(text)).toEqual(expected);
  });
});

describe('toNameKey', () => {
  it('ignores honorifics, accents, case and word order', () => {
    expect(toNameKey('Mrs Zoë O’Neill')).toBe(toNameKey("O'NEILL, Zoe"));
  });
});

describe('getFullName', () => {
  it.each([
    ['Margaret', 'Ellis', 'Margaret Ellis'],
    ['Margaret Ellis', 'Ellis', 'Margaret Ellis'],
    ['Ellis, Margaret', '', 'Margaret Ellis'],
    ['Owen', 'Owen', 'Owen Owen'],
  ])('combines "%s" and "%s"', (name, surname, expected) => {
    expect(getFullName({ name, surname })).toBe(expected);
  });
});
