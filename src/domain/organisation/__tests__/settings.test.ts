import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { DEFAULT_DRIVING_SPEED_KMH } from '../organisation';
import { settingsFormSchema, toMph } from '../settings';

const DETAILS = { name: 'Oakwood', timeZone: 'Europe/London', onCallPhone: '0113 496 0100' };

function parseSpeedKmh(speedMph: number): number {
  return settingsFormSchema.parse({ ...DETAILS, drivingSpeedMph: String(speedMph) })
    .drivingSpeedKmh;
}

it('stores the default speed again when the form is saved unchanged', () => {
  const speedKmh = parseSpeedKmh(toMph(DEFAULT_DRIVING_SPEED_KMH));

  expect(speedKmh).toBe(DEFAULT_DRIVING_SPEED_KMH);
});

it('displays every allowed speed as it was typed', () => {
  const typedSpeeds = range(5, 61);

  const displayedSpeeds = typedSpeeds.map(parseSpeedKmh).map(toMph);

  expect(displayedSpeeds).toEqual(typedSpeeds);
});

it.each(['', '4', '61', '22.5'])('refuses a speed of "%s"', (drivingSpeedMph) => {
  const { error } = settingsFormSchema.safeParse({ ...DETAILS, drivingSpeedMph });

  expect(error?.issues[0]?.message).toBe('Enter a whole number from 5 to 60 mph');
});
