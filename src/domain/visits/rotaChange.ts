import { addHours } from 'date-fns/addHours';
import { isEqual } from 'date-fns/isEqual';
import * as z from 'zod';

import { idSchema, instantSchema } from '../schema/fields';
import type { Visit } from './visit';

export const NOTICE_PERIOD_HOURS = 48;

/** A write to one visit. `before` is null for a creation and `after` is null for a deletion. */
export interface VisitChange {
  before: Visit | null;
  after: Visit | null;
}

/** A change to one carer's rota. It names no client, because the carer may have lost access. */
export const rotaChangeSchema = z.object({
  kind: z.enum(['added', 'moved', 'cancelled', 'removed']),
  carerId: idSchema,
  visitId: idSchema,
  scheduledStart: instantSchema,
  previousScheduledStart: instantSchema.nullable(),
});
export type RotaChange = z.infer<typeof rotaChangeSchema>;

/** Returns what carers must be told about `change`: only its effects on the next 48 hours. */
export function getRotaChanges({ before, after }: VisitChange, now: Date): RotaChange[] {
  const previous = toAssignedVisit(before);
  const next = toAssignedVisit(after);
  const isImminent = (visit: Visit) =>
    visit.scheduledEnd > now && visit.scheduledStart <= addHours(now, NOTICE_PERIOD_HOURS);

  if (previous && previous.carerId === next?.carerId) {
    const hasMoved =
      !isEqual(previous.scheduledStart, next.scheduledStart) ||
      !isEqual(previous.scheduledEnd, next.scheduledEnd);
    if (!hasMoved || !(isImminent(previous) || isImminent(next))) return [];
    return [{ ...toRotaChange('moved', next), previousScheduledStart: previous.scheduledStart }];
  }

  const rotaChanges: RotaChange[] = [];
  if (previous && isImminent(previous)) {
    const isCancelled = !after || after.status === 'cancelled';
    rotaChanges.push(toRotaChange(isCancelled ? 'cancelled' : 'removed', previous));
  }
  if (next && isImminent(next)) rotaChanges.push(toRotaChange('added', next));
  return rotaChanges;
}

type AssignedVisit = Visit & { carerId: string };

function toAssignedVisit(visit: Visit | null): AssignedVisit | null {
  if (!visit?.carerId || visit.status === 'cancelled') return null;
  return { ...visit, carerId: visit.carerId };
}

function toRotaChange(kind: RotaChange['kind'], visit: AssignedVisit): RotaChange {
  return {
    kind,
    carerId: visit.carerId,
    visitId: visit.id,
    scheduledStart: visit.scheduledStart,
    previousScheduledStart: null,
  };
}
