import { compact } from 'es-toolkit/array/compact';
import * as z from 'zod';

import { defineCollection } from '../schema/collection';
import { defaultToNull, idSchema, instantSchema, localDateSchema } from '../schema/fields';
import { isClockWrong } from '../sync/clockOffset';
import { rejectionReasonSchema } from '../sync/rejection';
import { toLocalDate } from '../time/zonedTime';
import { getPlannedMinutes, getRoundedMinutes, type Visit } from '../visits/visit';
import type { TimesheetLine } from './timesheetLine';

const lineFlagSchema = z.enum([
  'too_short',
  'too_long',
  'attendance_recorded',
  'closed',
  'wrong_clock',
  'completed_twice',
]);
export type LineFlag = z.infer<typeof lineFlagSchema>;

export const reviewKeySchema = z.object({
  kind: z.enum(['line', 'rejection', 'in_progress']),
  visitId: idSchema,
  staffId: idSchema,
});
export type ReviewKey = z.infer<typeof reviewKeySchema>;

/**
 * A visit that a manager should check before an export. An `in_progress` review is derived from its
 * visit, and is stored only from when it is accepted until the visit ends.
 */
const timesheetReviewSchema = reviewKeySchema.extend({
  id: z.string(),
  clientId: idSchema.nullable(),
  date: localDateSchema,
  plannedMinutes: z.int(),
  arrivedAt: instantSchema.nullable(),
  departedAt: instantSchema.nullable(),
  flags: z.array(lineFlagSchema).default([]),
  rejectionReason: defaultToNull(rejectionReasonSchema),
  status: z.enum(['open', 'accepted', 'adjusted']).default('open'),
});
export type TimesheetReview = z.infer<typeof timesheetReviewSchema>;

export const TIMESHEET_REVIEWS = defineCollection('timesheetReviews', timesheetReviewSchema);

export function getReviewId({ kind, visitId, staffId }: ReviewKey): string {
  return `${kind}-${visitId}-${staffId}`;
}

export function createReview(
  fields: Omit<z.input<typeof timesheetReviewSchema>, 'id'>,
): TimesheetReview {
  return timesheetReviewSchema.parse({ ...fields, id: getReviewId(fields) });
}

/** `isCompletedTwice` is true if the visit's original or rebooking already has a line. */
export function getLineFlags(
  visit: Visit,
  { workedMinutes, plannedMinutes }: TimesheetLine,
  isCompletedTwice = false,
): LineFlag[] {
  const hasWrongClock =
    isDeviceTimeWrong(visit.arrivedAt, visit.arrivalReceivedAt, visit.arrivalClockOffsetMs) ||
    isDeviceTimeWrong(visit.departedAt, visit.departureReceivedAt, visit.departureClockOffsetMs);
  return compact([
    workedMinutes < plannedMinutes / 2 && 'too_short',
    workedMinutes > plannedMinutes * 2 && 'too_long',
    visit.managerEntry?.kind,
    hasWrongClock && 'wrong_clock',
    isCompletedTwice && 'completed_twice',
  ] as const);
}

/** A `deviceTime` long before `receivedAt` is normal: the phone was offline. One after it is not. */
function isDeviceTimeWrong(
  deviceTime: Date | null,
  receivedAt: Date | null,
  clockOffsetMs: number | null,
): boolean {
  if (!deviceTime || !receivedAt) return false;
  const leadMs = Math.max(0, deviceTime.getTime() - receivedAt.getTime());
  return isClockWrong(clockOffsetMs ?? 0) || isClockWrong(leadMs);
}

/** Returns undefined if `visit` is not in progress. */
export function createInProgressReview(
  visit: Visit,
  timeZone: string,
): TimesheetReview | undefined {
  const { status, carerId, arrivedAt } = visit;
  if (status !== 'in_progress' || !carerId || !arrivedAt) return undefined;
  return createReview({
    kind: 'in_progress',
    visitId: visit.id,
    staffId: carerId,
    clientId: visit.clientId,
    date: toLocalDate(arrivedAt, timeZone),
    plannedMinutes: getPlannedMinutes(visit),
    arrivedAt,
    departedAt: null,
  });
}

/** Returns null unless both the arrival and the departure are known. */
export function getRecordedMinutes({ arrivedAt, departedAt }: TimesheetReview): number | null {
  return arrivedAt && departedAt ? getRoundedMinutes(arrivedAt, departedAt) : null;
}

/**
 * Returns the signed change of care time that the adjustment form starts with. `hasLine` is true if
 * the carer has a line for the visit, in which case a rejected update suggests no further pay.
 */
export function getSuggestedMinutes(review: TimesheetReview, hasLine: boolean): number {
  const { kind, flags, plannedMinutes } = review;
  const recordedMinutes = getRecordedMinutes(review) ?? 0;
  if (kind === 'rejection') return hasLine ? 0 : recordedMinutes;
  if (flags.includes('completed_twice')) return -recordedMinutes;
  return flags.includes('too_short') || flags.includes('too_long')
    ? plannedMinutes - recordedMinutes
    : 0;
}

/** Returns true if a visit in progress has lasted longer than planned at `now`. */
export function isOverrunning({ arrivedAt, plannedMinutes }: TimesheetReview, now: Date): boolean {
  return arrivedAt !== null && getRoundedMinutes(arrivedAt, now) > plannedMinutes;
}
