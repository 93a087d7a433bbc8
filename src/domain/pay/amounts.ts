import * as z from 'zod';

import { METERS_PER_MILE, type TravelMode } from '../geo/travel';
import { roundPence } from './money';
import type { ChargeBasis, PayRate } from './rates';
import type { Quantities, TimesheetEntry } from './timesheetEntry';

const MINUTES_PER_HOUR = 60;
const MILLIMETERS_PER_MILE = Math.round(METERS_PER_MILE * 1000);

/** The rates that applied to one entry, and its amounts. */
export const entryPaySchema = z.object({
  carePencePerHour: z.int(),
  travelPencePerHour: z.int(),
  pencePerMile: z.int(),
  /** The part of `totalPence` that pays for time. The remainder is mileage. */
  wagesPence: z.int(),
  totalPence: z.int(),
});

export function calculatePay(
  {
    workedMinutes,
    travelMinutes,
    travelMeters,
    travelMode,
  }: Quantities & { travelMode: TravelMode },
  { carePencePerHour, travelPencePerHour, carPencePerMile, bicyclePencePerMile }: PayRate,
): z.infer<typeof entryPaySchema> {
  const pencePerMile = { car: carPencePerMile, bicycle: bicyclePencePerMile, walking: 0 }[
    travelMode
  ];
  const wagesNumerator = workedMinutes * carePencePerHour + travelMinutes * travelPencePerHour;
  const mileageNumerator = travelMeters * 1000 * pencePerMile;
  // One division of integers, so floating-point error cannot move an exact half penny.
  const exactTotalPence =
    (wagesNumerator * MILLIMETERS_PER_MILE + mileageNumerator * MINUTES_PER_HOUR) /
    (MINUTES_PER_HOUR * MILLIMETERS_PER_MILE);
  return {
    carePencePerHour,
    travelPencePerHour,
    pencePerMile,
    wagesPence: roundPence(wagesNumerator / MINUTES_PER_HOUR),
    totalPence: roundPence(exactTotalPence),
  };
}

export function getChargedMinutes(
  { plannedMinutes, workedMinutes }: Pick<TimesheetEntry, 'plannedMinutes' | 'workedMinutes'>,
  basis: ChargeBasis,
): number {
  return basis === 'planned' ? plannedMinutes : workedMinutes;
}

export function calculateChargePence(minutes: number, pencePerHour: number): number {
  return roundPence((minutes * pencePerHour) / MINUTES_PER_HOUR);
}
