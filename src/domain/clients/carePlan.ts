import { subDays } from 'date-fns/subDays';
import * as z from 'zod';

import { defineCallable } from '../schema/callable';
import { defineSubcollection } from '../schema/collection';
import { createRequiredTextSchema, idSchema, instantSchema } from '../schema/fields';
import { formatDateWithYear } from '../time/format';
import { toLocalDate } from '../time/zonedTime';
import type { Visit } from '../visits/visit';
import { CLIENTS } from './client';

const MAX_CARE_PLAN_LENGTH = 20_000;
const RECENT_UPDATE_DAYS = 30;

/** One immutable version of a client's care plan. */
export const carePlanSchema = z.object({
  id: z.string(),
  clientId: idSchema,
  body: z.string(),
  version: z.int().positive(),
  updatedAt: instantSchema,
  updatedBy: idSchema,
});
export type CarePlan = z.infer<typeof carePlanSchema>;

export const CARE_PLANS = defineSubcollection(CLIENTS, 'carePlans', carePlanSchema);

export const carePlanDraftSchema = z.object({
  body: z.string(),
  /** The latest version that the writer has seen, or 0 if the client had no plan. */
  baseVersion: z.int().nonnegative(),
});

/** Adds a version, unless `body` equals the latest one. Refuses an outdated `baseVersion`. */
export const SAVE_CARE_PLAN = defineCallable({
  name: 'saveCarePlan',
  inputSchema: carePlanDraftSchema.extend({
    clientId: idSchema,
    body: createRequiredTextSchema(MAX_CARE_PLAN_LENGTH, 'Write the care plan first'),
  }),
  outputSchema: carePlanSchema.pick({ version: true }),
});

/** The id includes `clientId` because the phone caches the plans of all clients in one table. */
export function getCarePlanId(clientId: string, version: number): string {
  return `${clientId}-v${version}`;
}

export interface CarePlanUpdate {
  /** The words that follow "Updated": "since your last visit" or "on 10 Jan 2027". */
  period: string;
  /** False for an edit that is older than `RECENT_UPDATE_DAYS`. */
  isRecent: boolean;
}

/**
 * Returns null if the carer has visited since the last edit. `carerVisits` covers only the last 7
 * days, so without a completed visit in it every edit is reported, with its date.
 */
export function describeCarePlanUpdate(
  { clientId, version, updatedAt }: CarePlan,
  carerVisits: readonly Visit[],
  now: Date,
  timeZone: string,
): CarePlanUpdate | null {
  const completedVisits = carerVisits.filter(
    (visit) => visit.clientId === clientId && visit.status === 'completed',
  );
  if (completedVisits.length === 0) {
    if (version === 1) return null;
    return {
      period: `on ${formatDateWithYear(toLocalDate(updatedAt, timeZone))}`,
      isRecent: updatedAt >= subDays(now, RECENT_UPDATE_DAYS),
    };
  }
  const hasVisitedSince = completedVisits.some(
    ({ arrivedAt }) => arrivedAt !== null && arrivedAt >= updatedAt,
  );
  return hasVisitedSince ? null : { period: 'since your last visit', isRecent: true };
}
