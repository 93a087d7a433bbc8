import { afterEach, describe, expect, it, vi } from 'vitest';

import { buildVisit } from '@/dev/fixtures/builders';
import { buildAvailability } from '@/dev/fixtures/rotaBuilders';

import { toTimeRange } from '../../time/zonedTime';
import type { Visit } from '../../visits/visit';
import { buildDiaryWeek } from '../diaryWeek';
import { formatDaySummary, formatWeekRange } from '../formatDiary';

const TIME_ZONE = 'Europe/London';

function buildLocalVisit(
  date: string,
  startTime: string,
  endTime: string,
  overrides: Partial<Visit> = {},
) {
  const { start, end } = toTimeRange(date, startTime, endTime, TIME_ZONE);
  return buildVisit({ scheduledStart: start, scheduledEnd: end, ...overrides });
}

function buildWeek(date: string, visits: Visit[] = [], today = date) {
  return buildDiaryWeek(date, { visits, entries: [], today, timeZone: TIME_ZONE });
}

function getListedDates(date: string, visit: Visit): string[] {
  return buildWeek(date, [visit])
    .days.filter((day) => day.visits.length > 0)
    .map((day) => day.date);
}

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('buildDiaryWeek', () => {
  it('runs from Monday to Sunday across the end of the year', () => {
    const { days } = buildWeek('2027-01-01');

    expect(days.map((day) => day.date)).toEqual([
      '2026-12-28',
      '2026-12-29',
      '2026-12-30',
      '2026-12-31',
      '2027-01-01',
      '2027-01-02',
      '2027-01-03',
    ]);
  });

  it('totals only the visits of the week', () => {
    const visits = [
      buildLocalVisit('2027-01-11', '08:00', '08:30'),
      buildLocalVisit('2027-01-17', '10:00', '10:45'),
      buildLocalVisit('2027-01-18', '00:00', '01:00'),
    ];

    const week = buildWeek('2027-01-13', visits);

    expect(week).toMatchObject({ visitCount: 2, plannedMinutes: 75 });
  });

  it('lists a cancelled visit without counting it', () => {
    const visit = buildLocalVisit('2027-01-11', '08:00', '08:30', { status: 'cancelled' });

    const [monday] = buildWeek('2027-01-11', [visit]).days;

    expect(monday).toMatchObject({ visits: [visit], visitCount: 0, plannedMinutes: 0 });
  });

  it('orders the visits of a day by start', () => {
    const visits = [
      buildLocalVisit('2027-01-11', '14:00', '14:30'),
      buildLocalVisit('2027-01-11', '08:00', '08:30'),
    ];

    const [monday] = buildWeek('2027-01-11', visits).days;

    expect(monday?.visits).toEqual([visits[1], visits[0]]);
  });

  it('orders the availability of a day by start', () => {
    const entries = ['15:00', '07:00'].map((start) =>
      buildAvailability({ staffId: 'amy', date: '2027-01-11', kind: 'available', start }),
    );

    const { days } = buildDiaryWeek('2027-01-11', {
      visits: [],
      entries,
      today: '2027-01-11',
      timeZone: TIME_ZONE,
    });

    expect(days[0]?.entries.map((entry) => entry.start)).toEqual(['07:00', '15:00']);
  });

  it('lists an overnight visit on both of its days', () => {
    const visit = buildLocalVisit('2026-12-31', '22:00', '07:00');

    expect(getListedDates('2026-12-31', visit)).toEqual(['2026-12-31', '2027-01-01']);
  });

  it('counts an overnight visit once, on the day that it starts', () => {
    const { days } = buildWeek('2027-01-11', [buildLocalVisit('2027-01-11', '22:00', '07:00')]);

    expect(days.map((day) => day.plannedMinutes)).toEqual([540, 0, 0, 0, 0, 0, 0]);
  });

  it('lists a visit that ends at midnight on one day', () => {
    const visit = buildLocalVisit('2027-01-11', '23:00', '00:00');

    expect(getListedDates('2027-01-11', visit)).toEqual(['2027-01-11']);
  });

  it.each([
    { change: 'forward', saturday: '2027-03-27', expectedHours: 8 },
    { change: 'back', saturday: '2027-10-30', expectedHours: 10 },
  ])(
    'counts $expectedHours hours for 22:00–07:00 when the clocks go $change',
    ({ saturday, expectedHours }) => {
      const week = buildWeek(saturday, [buildLocalVisit(saturday, '22:00', '07:00')]);

      expect(week.plannedMinutes).toBe(expectedHours * 60);
    },
  );

  it('excludes 00:15 on the Monday after the 23-hour Sunday', () => {
    const visit = buildLocalVisit('2027-03-29', '00:15', '00:45');

    expect(getListedDates('2027-03-28', visit)).toEqual([]);
  });

  it('includes 23:15 on the 25-hour Sunday', () => {
    const visit = buildLocalVisit('2027-10-31', '23:15', '23:45');

    expect(getListedDates('2027-10-31', visit)).toEqual(['2027-10-31']);
  });

  it.each([
    { deviceTimeZone: 'Pacific/Auckland', start: '2027-01-17T23:00Z' },
    { deviceTimeZone: 'America/Los_Angeles', start: '2027-01-17T00:15Z' },
  ])('uses the organisation’s day on a device in $deviceTimeZone', ({ deviceTimeZone, start }) => {
    vi.stubEnv('TZ', deviceTimeZone);
    const visit = buildVisit({ scheduledStart: new Date(start) });

    const dates = getListedDates('2027-01-17', visit);

    expect(visit.scheduledStart.getDate()).not.toBe(17);
    expect(dates).toEqual(['2027-01-17']);
  });
});

describe('formatDaySummary', () => {
  it.each([
    { date: '2027-01-06', expected: 'Earlier visits no longer shown' },
    { date: '2027-01-07', expected: 'No visits' },
    { date: '2027-01-26', expected: 'No visits' },
    { date: '2027-01-27', expected: 'Visits appear Thu 14 Jan' },
  ])('returns "$expected" for $date when today is 13 January', ({ date, expected }) => {
    const days = buildWeek(date, [], '2027-01-13').days.filter((day) => day.date === date);

    expect(days.map(formatDaySummary)).toEqual([expected]);
  });

  it('returns the totals of a day with visits', () => {
    const { days } = buildWeek('2027-01-11', [buildLocalVisit('2027-01-11', '08:00', '09:15')]);

    expect(days.map(formatDaySummary)[0]).toMatch(/^1\svisit · 1\sh\s15\smin$/);
  });
});

describe('formatWeekRange', () => {
  it.each([
    { date: '2027-01-13', expected: '11–17 Jan' },
    { date: '2027-03-31', expected: '29 Mar–4 Apr' },
    { date: '2027-12-31', expected: '27 Dec–2 Jan' },
    { date: '2028-01-03', expected: '3–9 Jan 2028' },
  ])('returns "$expected" for $date', ({ date, expected }) => {
    expect(formatWeekRange(date, '2027-01-13')).toBe(expected);
  });
});
