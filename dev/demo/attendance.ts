import { addMinutes } from 'date-fns';

import type { Client } from '@/src/domain/clients/client';
import { offsetCoordinates } from '@/src/domain/geo/coordinates';
import type { Visit } from '@/src/domain/visits/visit';

type VisitPlan = Pick<Visit, 'scheduledStart' | 'scheduledEnd' | 'tasks'>;

/** Returns the fields of an arrival. `variation` is any integer; it varies the minutes and metres. */
export function buildArrival(plan: VisitPlan, client: Client, variation: number) {
  const position = offsetCoordinates(client, 5 + (variation % 20), variation % 11);
  return {
    status: 'in_progress',
    arrivedAt: addMinutes(plan.scheduledStart, (variation % 6) - 1),
    arriveLat: position.lat,
    arriveLng: position.lng,
  } satisfies Partial<Visit>;
}

/** Returns the fields of a visit that was completed with every task done. */
export function buildCompletion(
  plan: VisitPlan,
  client: Client,
  variation: number,
): Partial<Visit> {
  const arrival = buildArrival(plan, client, variation);
  const taskResults = plan.tasks.map((task, index) => {
    const markedAt = addMinutes(arrival.arrivedAt, 6 * (index + 1));
    return [task.id, { done: true, reasonNotDone: null, markedAt, receivedAt: markedAt }] as const;
  });
  return {
    ...arrival,
    status: 'completed',
    departedAt: addMinutes(plan.scheduledEnd, (variation % 7) - 2),
    taskResults: Object.fromEntries(taskResults),
  };
}
