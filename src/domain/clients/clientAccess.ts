import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import { sortBy } from 'es-toolkit/array/sortBy';
import * as z from 'zod';

import { defineSubcollection } from '../schema/collection';
import { idSchema, instantSchema } from '../schema/fields';
import { STAFF } from '../staff/staff';
import type { TimeRange } from '../time/zonedTime';
import type { Visit } from '../visits/visit';

export const ACCESS_DAYS_BACK = 7;
export const ACCESS_DAYS_AHEAD = 14;

/** Lets one carer read one client between `validFrom` and `validUntil`. `id` is the client's id. */
export const clientAccessSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  staffId: idSchema,
  validFrom: instantSchema,
  validUntil: instantSchema,
  /** Whether a visit may grant access again after a gap. Release 1.0.0 did not store it. */
  hasLaterInterval: z.boolean().default(true),
});
export type ClientAccess = z.infer<typeof clientAccessSchema>;

export const CLIENT_ACCESS = defineSubcollection(STAFF, 'clientAccess', clientAccessSchema);

type Validity = Pick<ClientAccess, 'validFrom' | 'validUntil'>;
export type AccessInterval = Validity & Pick<ClientAccess, 'hasLaterInterval'>;

/** Returns the range of `scheduledStart` that a carer may read. As in the rules, a day is 24 hours. */
export function getAccessWindow(now: Date): TimeRange {
  return {
    start: subHours(now, ACCESS_DAYS_BACK * 24),
    end: addHours(now, ACCESS_DAYS_AHEAD * 24),
  };
}

/**
 * Returns the current or next continuous interval that one carer's `visits` to one client grant.
 * `grantedInterval` stands for other visits of theirs, which then need not be passed.
 */
export function getAccessInterval(
  visits: readonly Pick<Visit, 'status' | 'scheduledStart'>[],
  now: Date,
  grantedInterval?: Validity,
): AccessInterval | null {
  const intervals = visits
    .filter((visit) => visit.status !== 'cancelled')
    .map((visit) => ({
      validFrom: subHours(visit.scheduledStart, ACCESS_DAYS_AHEAD * 24),
      validUntil: addHours(visit.scheduledStart, ACCESS_DAYS_BACK * 24),
    }));
  if (grantedInterval) intervals.push(grantedInterval);

  const unexpiredIntervals = intervals.filter((interval) => interval.validUntil > now);
  const [first, ...later] = sortBy(unexpiredIntervals, ['validFrom']);
  if (!first) return null;

  let { validUntil } = first;
  for (const interval of later) {
    if (interval.validFrom > validUntil) break;
    if (interval.validUntil > validUntil) validUntil = interval.validUntil;
  }
  const hasLaterInterval = later.some((interval) => interval.validFrom > validUntil);
  return { validFrom: first.validFrom, validUntil, hasLaterInterval };
}

export function isAccessValid(access: Validity, now: Date): boolean {
  return access.validFrom <= now && now < access.validUntil;
}
