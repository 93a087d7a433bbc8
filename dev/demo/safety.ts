import { addHours, addMinutes, subMinutes } from 'date-fns';

import { getEntities } from '@/functions/src/shared/snapshots';
import { ALERTS, type Alert } from '@/src/domain/alerts/alert';
import { createServerAlert } from '@/src/domain/alerts/serverAlert';
import { offsetCoordinates } from '@/src/domain/geo/coordinates';
import { addLocalDays, toInstant } from '@/src/domain/time/zonedTime';
import { LATEST_POSITIONS, type LatestPosition } from '@/src/domain/tracking/locationPing';
import { VISITS, type Visit } from '@/src/domain/visits/visit';

import { writeEntities } from '../fixtures/agency';
import { buildAlert, buildLatestPosition } from '../fixtures/safetyBuilders';
import type { DemoAgency } from './demoAgency';

const WRONG_PIN_METERS = 260;
const POSITION_REFRESH_INTERVAL_MS = 120_000;

const POSITIONS = [
  { carer: 'tom', client: 'peter', northMeters: 12, ageMinutes: 14, batteryPercent: 18 },
  { carer: 'grace', client: 'alan', northMeters: 8, ageMinutes: 0, batteryPercent: 72 },
  { carer: 'liam', client: 'rita', northMeters: 15, ageMinutes: 2, batteryPercent: 55 },
  { carer: 'sara', client: 'ivy', northMeters: 6, ageMinutes: 1, batteryPercent: 91 },
  {
    carer: 'dan',
    client: 'farida',
    northMeters: WRONG_PIN_METERS,
    ageMinutes: 1,
    batteryPercent: 47,
  },
] as const;

const PAST_ALERTS = [
  {
    carer: 'liam',
    client: 'harold',
    daysAgo: 1,
    time: '19:20',
    category: 'medication',
    description: 'Only two days of metformin left in the blister pack.',
    resolutionNote: 'The pharmacy will deliver a new pack in the morning.',
  },
  {
    carer: 'sara',
    client: 'dennis',
    daysAgo: 3,
    time: '09:32',
    category: 'no_answer',
    description: 'Knocked and rang twice. The curtains are closed.',
    resolutionNote: 'Rang Dennis. He had his hearing aids out and has let Sara in.',
  },
  {
    carer: 'grace',
    client: 'alan',
    daysAgo: 9,
    time: '18:40',
    category: 'sos',
    description: '',
    resolutionNote: 'A visitor became aggressive and then left. Grace and Alan are safe.',
  },
] as const;

/** Seeds positions (one stale) and alerts. No SOS is open, because it would notify every minute. */
export async function seedSafety(demo: DemoAgency): Promise<void> {
  const { database } = demo;
  const visits = getEntities(
    await database
      .getCollection(VISITS)
      .where('status', 'in', ['in_progress', 'late', 'missed'])
      .get(),
  );
  await writeEntities(database.getCollection(LATEST_POSITIONS), buildPositions(demo));
  await writeEntities(database.getCollection(ALERTS), [
    ...visits.flatMap((visit) => buildUnresolvedAlert(demo, visit) ?? []),
    ...buildPastAlerts(demo),
  ]);
}

/** Keeps the seeded positions current, except Tom's, which is stale, and Dan's, which his login writes. */
export function startPositionRefresh(demo: DemoAgency): void {
  const excludedStaffIds = [demo.staff.tom.id, demo.staff.dan.id];
  setInterval(() => {
    const positions = buildPositions({ ...demo, now: new Date() }).filter(
      ({ staffId }) => !excludedStaffIds.includes(staffId),
    );
    writeEntities(demo.database.getCollection(LATEST_POSITIONS), positions).catch(
      (error: unknown) => console.warn(`Writing the demo positions failed: ${String(error)}`),
    );
  }, POSITION_REFRESH_INTERVAL_MS);
}

function buildPositions({ staff, clients, now }: DemoAgency): LatestPosition[] {
  return POSITIONS.map(({ carer, client, northMeters, ageMinutes, batteryPercent }) =>
    buildLatestPosition({
      ...offsetCoordinates(clients[client], northMeters),
      staffId: staff[carer].id,
      at: subMinutes(now, ageMinutes),
      shiftEndsAt: addHours(now, 8),
      batteryPercent,
    }),
  );
}

function buildUnresolvedAlert(
  { organisation, staff, clients, now }: DemoAgency,
  visit: Visit,
): Alert | null {
  const subject = { visitId: visit.id, clientId: visit.clientId, raisedBy: visit.carerId };

  if (visit.status === 'missed') {
    return {
      ...createServerAlert('visit_missed', visit, visit.scheduledEnd, organisation.timeZone),
      status: 'acknowledged',
      ackBy: staff.helen.id,
      ackAt: addMinutes(visit.scheduledEnd, 3),
    };
  }
  if (visit.status === 'late') {
    const createdAt = subMinutes(now, 7);
    return buildAlert({
      ...subject,
      createdAt,
      category: 'cannot_start',
      cannotStartReason: 'pin_wrong',
      description: 'I’m at her front door, at the far end of the avenue.',
      position: {
        ...offsetCoordinates(clients.farida, WRONG_PIN_METERS),
        accuracyM: 9,
        at: createdAt,
      },
      batteryPercent: 48,
    });
  }
  if (visit.carerId !== staff.grace.id) return null;

  const createdAt = subMinutes(now, 4);
  return buildAlert({
    ...subject,
    createdAt,
    category: 'fall',
    description: 'Slipped getting out of his chair. Awake and talking, sore left wrist.',
    position: { ...offsetCoordinates(clients.alan, 8), accuracyM: 14, at: createdAt },
    batteryPercent: 73,
  });
}

function buildPastAlerts({ staff, clients, today, organisation }: DemoAgency): Alert[] {
  return PAST_ALERTS.map(({ carer, client, daysAgo, time, ...content }) => {
    const createdAt = toInstant(addLocalDays(today, -daysAgo), time, organisation.timeZone);
    return buildAlert({
      ...content,
      createdAt,
      raisedBy: staff[carer].id,
      clientId: clients[client].id,
      position: { ...offsetCoordinates(clients[client], 10), accuracyM: 12, at: createdAt },
      batteryPercent: 60,
      status: 'resolved',
      ackBy: staff.priya.id,
      ackAt: addMinutes(createdAt, 1),
      resolvedBy: staff.priya.id,
      resolvedAt: addMinutes(createdAt, 12),
    });
  });
}
