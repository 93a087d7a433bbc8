import { subMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { buildClient } from '@/dev/fixtures/builders';
import { buildLatestPosition } from '@/dev/fixtures/safetyBuilders';

import { offsetCoordinates } from '../../geo/coordinates';
import { formatLocation, formatPhoneStatus } from '../formatPosition';

const NOW = new Date('2027-01-12T10:00Z');

describe('formatLocation', () => {
  it.each([
    [80, '14 Alder Grove, Leeds LS8\u00A02PQ'],
    [420, '420 m from 14 Alder Grove'],
    [3200, '2.0 mi from 14 Alder Grove'],
  ])('describes a position %i m from the client as "%s"', (meters, expected) => {
    const client = buildClient();

    expect(formatLocation(offsetCoordinates(client, meters), client)).toBe(expected);
  });

  it('returns coordinates when there is no client', () => {
    expect(formatLocation({ lat: 53.8, lng: -1.5 }, undefined)).toBe('53.80000, -1.50000');
  });
});

describe('formatPhoneStatus', () => {
  it('states the age of the position and the battery level', () => {
    const position = buildLatestPosition({ at: subMinutes(NOW, 14) });

    expect(formatPhoneStatus(position, 18, NOW, 'Europe/London')).toBe(
      'Position 14 min old · battery\u00A018%',
    );
  });

  it('states the time of a position that is an hour old', () => {
    const position = buildLatestPosition({ at: subMinutes(NOW, 60) });

    expect(formatPhoneStatus(position, null, NOW, 'Europe/London')).toBe('Position: Today 09:00');
  });

  it('includes a battery level of 0', () => {
    expect(formatPhoneStatus(null, 0, NOW, 'Europe/London')).toBe(
      'No position sent · battery\u00A00%',
    );
  });
});
