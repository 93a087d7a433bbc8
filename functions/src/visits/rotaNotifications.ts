import { randomUUID } from 'node:crypto';

import { groupBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { formatInTimeZone } from '@/src/domain/time/zonedTime';
import { getRotaChanges, type RotaChange, type VisitChange } from '@/src/domain/visits/rotaChange';

import { writeNotification } from '../notifications/notify';
import type { OrgContext } from '../shared/context';

/** Sends each affected carer one notification that lists their part of `changes`. */
export function writeRotaNotifications(
  transaction: Transaction,
  { database, organisation, now }: OrgContext,
  changes: readonly VisitChange[],
): void {
  const allRotaChanges = changes.flatMap((change) => getRotaChanges(change, now));
  const changesByCarer = groupBy(allRotaChanges, (change) => change.carerId);

  for (const [carerId, rotaChanges] of Object.entries(changesByCarer)) {
    const [firstChange] = rotaChanges;
    writeNotification(transaction, database, carerId, {
      id: randomUUID(),
      kind: 'rota_change',
      title: 'Your rota has changed',
      body:
        firstChange && rotaChanges.length === 1
          ? formatRotaChange(firstChange, organisation.timeZone)
          : `${rotaChanges.length} visits in the next two days have changed.`,
      route: '/today',
      rotaChanges,
    });
  }
}

function formatRotaChange({ kind, scheduledStart }: RotaChange, timeZone: string): string {
  const time = formatInTimeZone(scheduledStart, timeZone, "EEE d MMM 'at' HH:mm");
  switch (kind) {
    case 'added':
      return `You have a new visit on ${time}.`;
    case 'moved':
      return `A visit has new times. It starts on ${time}.`;
    case 'cancelled':
      return `Your visit on ${time} was cancelled.`;
    case 'removed':
      return `The visit on ${time} is no longer yours.`;
  }
}
