import type { Client } from '@/src/domain/clients/client';
import { isDatePaused } from '@/src/domain/clients/clientPause';
import { formatPauseDates } from '@/src/domain/rota/formatSeries';
import type { LocalDate } from '@/src/domain/schema/fields';
import type { VisitSchedule } from '@/src/domain/visits/visit';

import { createRefusal } from '../shared/refusal';

export function assertEndsInFuture({ scheduledEnd }: VisitSchedule, now: Date): void {
  if (scheduledEnd <= now) {
    throw createRefusal(
      'failed-precondition',
      `scheduledEnd ${scheduledEnd.toISOString()} is in the past`,
      {
        userMessage: 'That time has already passed. Choose a later one.',
        field: 'endTime',
      },
    );
  }
}

export function assertNotPaused({ id, name, pause }: Client, date: LocalDate): void {
  if (pause && isDatePaused(pause, date)) {
    throw createRefusal('failed-precondition', `Client ${id} is paused on ${date}`, {
      userMessage: `Visits to ${name} are paused ${formatPauseDates(pause)}.`,
      field: 'date',
    });
  }
}

/** Throws if one carer would have both visits of a pair. */
export function assertDistinctCarers(carerId: string | null, otherCarerId: string | null): void {
  if (carerId !== null && carerId === otherCarerId) {
    throw createRefusal('failed-precondition', `Staff ${carerId} already has the paired visit`, {
      userMessage: 'This visit needs two different carers. Choose someone else.',
      field: 'carerId',
    });
  }
}
