import { describe, expect, it } from 'vitest';

import { buildVisit } from '@/dev/fixtures/builders';

import { formatPunctuality, formatTimingCaveat } from '../formatAttendance';

const scheduledStart = new Date('2027-01-12T10:00Z');
const visit = buildVisit({ status: 'completed', scheduledStart });

describe('formatPunctuality', () => {
  it.each([
    ['09:56:30', '4 min early'],
    ['10:00:59', 'Arrived on time'],
    ['10:20:30', '20 min late'],
  ])('describes an arrival at %s for 10:00 as "%s"', (time, expected) => {
    expect(formatPunctuality(scheduledStart, new Date(`2027-01-12T${time}Z`))).toBe(expected);
  });
});

describe('formatTimingCaveat', () => {
  it('returns null for times that reached the server at once', () => {
    expect(formatTimingCaveat(visit)).toBeNull();
  });

  it('reports a start that synced late', () => {
    const caveat = formatTimingCaveat({
      ...visit,
      arrivalReceivedAt: new Date('2027-01-12T11:10Z'),
    });

    expect(caveat).toBe('Recorded without signal, and received 1\u00A0h\u00A010\u00A0min later.');
  });

  it('reports a device clock that was ahead of the server', () => {
    const caveat = formatTimingCaveat({ ...visit, departureClockOffsetMs: -20 * 60_000 });

    expect(caveat).toBe('These times come from a phone whose clock was 20\u00A0min fast.');
  });
});
