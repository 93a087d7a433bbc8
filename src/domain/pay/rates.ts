import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import * as z from 'zod';

import { defineCollection, type CollectionDefinition } from '../schema/collection';
import { idSchema, localDateSchema, type LocalDate } from '../schema/fields';
import { addLocalDays } from '../time/zonedTime';
import { mileagePenceSchema, ratePenceSchema } from './money';
import type { ExportKind } from './payExport';
import type { Period } from './period';

/** The most rates of each kind that an organisation can hold. An export reads all of them. */
export const MAX_RATE_COUNT = 5000;

const rateKeySchema = z.object({
  /** The carer of a pay rate or the client of a charge rate. Null for the default. */
  personId: idSchema.nullable(),
  effectiveFrom: localDateSchema,
});
export type RateKey = z.infer<typeof rateKeySchema>;
export type Rate = RateKey & { id: string };

export const payRateInputSchema = rateKeySchema.extend({
  carePencePerHour: ratePenceSchema,
  travelPencePerHour: ratePenceSchema,
  carPencePerMile: mileagePenceSchema,
  bicyclePencePerMile: mileagePenceSchema,
});
const payRateSchema = payRateInputSchema.extend({ id: idSchema });
export type PayRate = z.infer<typeof payRateSchema>;

export const PAY_RATES = defineCollection('payRates', payRateSchema);

export const chargeBasisSchema = z.enum(['planned', 'actual']);
export type ChargeBasis = z.infer<typeof chargeBasisSchema>;

export const CHARGE_BASIS_LABELS: Record<ChargeBasis, string> = {
  planned: 'Planned time',
  actual: 'Actual time',
};

export const chargeRateInputSchema = rateKeySchema.extend({
  pencePerHour: ratePenceSchema,
  basis: chargeBasisSchema,
});
const chargeRateSchema = chargeRateInputSchema.extend({ id: idSchema });
export type ChargeRate = z.infer<typeof chargeRateSchema>;

export const CHARGE_RATES = defineCollection('chargeRates', chargeRateSchema);

/** The rates that each kind of export applies. */
export const RATE_COLLECTIONS: Record<ExportKind, CollectionDefinition<Rate>> = {
  payroll: PAY_RATES,
  invoice: CHARGE_RATES,
};

/** One id per person and date, so saving both again replaces the rate. */
export function getRateId({ personId, effectiveFrom }: RateKey): string {
  return `${effectiveFrom}_${personId ?? 'default'}`;
}

/** Returns the person's own latest rate in effect on `date`, or else the latest default. */
export function findRate<Entity extends RateKey>(
  rates: readonly Entity[],
  personId: string | null,
  date: LocalDate,
): Entity | undefined {
  const findLatestRate = (ownerId: string | null) =>
    sortBy(
      rates.filter((rate) => rate.personId === ownerId && rate.effectiveFrom <= date),
      ['effectiveFrom'],
    ).pop();
  return findLatestRate(personId) ?? findLatestRate(null);
}

/** Splits `period` at each date on which the rate of `personId` changes. */
export function splitPeriodByRate<Entity extends RateKey>(
  rates: readonly Entity[],
  personId: string,
  period: Period,
): { period: Period; rate: Entity | undefined }[] {
  const changeDates = uniq(rates.map((rate) => rate.effectiveFrom))
    .filter((date) => date > period.startDate && date <= period.endDate)
    .filter((date) => findRate(rates, personId, date)?.effectiveFrom === date)
    .sort();
  return [period.startDate, ...changeDates].map((startDate, index) => {
    const nextStartDate = changeDates[index];
    const endDate = nextStartDate ? addLocalDays(nextStartDate, -1) : period.endDate;
    return { period: { startDate, endDate }, rate: findRate(rates, personId, startDate) };
  });
}

export type RateStatus = 'upcoming' | 'current' | 'replaced';

export function getRateStatus(rate: Rate, rates: readonly Rate[], today: LocalDate): RateStatus {
  if (rate.effectiveFrom > today) return 'upcoming';
  return findRate(rates, rate.personId, today)?.id === rate.id ? 'current' : 'replaced';
}
