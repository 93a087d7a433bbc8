import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { max } from 'date-fns/max';
import { compact } from 'es-toolkit/array/compact';
import { union } from 'es-toolkit/array/union';

import { formatAge, formatDuration } from '../time/format';
import type { LatestPosition } from '../tracking/locationPing';
import type { Visit } from '../visits/visit';

const STALE_THRESHOLD_MINUTES = 10;

/** A staff member who is on shift or in a visit. */
export interface ActiveCarer {
  staffId: string;
  /** Null until the first ping of the shift. */
  position: LatestPosition | null;
  visit: Visit | undefined;
  /** The last ping or the start of `visit`, whichever is later. */
  lastSeenAt: Date;
  status: 'sos' | 'stale' | 'current';
}

const STATUS_RANKS: Record<ActiveCarer['status'], number> = { sos: 0, stale: 1, current: 2 };

interface CarerActivity {
  positions: readonly LatestPosition[];
  visitsInProgress: readonly Visit[];
  /** The staff members with an unresolved SOS. */
  sosStaffIds: readonly string[];
}

/** Returns `position` while its shift lasts, and null afterwards. */
export function getVisiblePosition(
  position: LatestPosition | null | undefined,
  now: Date,
): LatestPosition | null {
  return position && now < position.shiftEndsAt ? position : null;
}

function isStale(lastSeenAt: Date, now: Date): boolean {
  return differenceInMinutes(now, lastSeenAt) >= STALE_THRESHOLD_MINUTES;
}

/** Returns the active carers: those with an SOS, then the stale, then the rest by arrival time. */
export function getActiveCarers(
  { positions, visitsInProgress, sosStaffIds }: CarerActivity,
  now: Date,
): ActiveCarer[] {
  const positionsByStaffId = new Map(positions.map((position) => [position.staffId, position]));
  const visitsByStaffId = new Map(visitsInProgress.map((visit) => [visit.carerId, visit]));
  const staffIds = compact(union([...visitsByStaffId.keys()], [...positionsByStaffId.keys()]));

  const carers = staffIds.flatMap((staffId): ActiveCarer[] => {
    const latestPosition = positionsByStaffId.get(staffId);
    const position = getVisiblePosition(latestPosition, now);
    const visit = visitsByStaffId.get(staffId);
    if (!position && !visit) return [];

    const lastSeenAt = max(compact([latestPosition?.at, visit?.arrivedAt]));
    const pingStatus = isStale(lastSeenAt, now) ? 'stale' : 'current';
    const status = sosStaffIds.includes(staffId) ? 'sos' : pingStatus;
    return [{ staffId, position, visit, lastSeenAt, status }];
  });

  return sortByUrgency(carers);
}

/** Computes each sort key once, whereas `sortBy` computes it in every comparison. */
function sortByUrgency(carers: readonly ActiveCarer[]): ActiveCarer[] {
  return carers
    .map((carer) => ({
      carer,
      statusRank: STATUS_RANKS[carer.status],
      arrivalMs: carer.visit?.arrivedAt?.getTime() ?? Number.MAX_SAFE_INTEGER,
    }))
    .sort((left, right) => left.statusRank - right.statusRank || left.arrivalMs - right.arrivalMs)
    .map(({ carer }) => carer);
}

/** "SOS", "Stale · 14 min" or "2 min ago". */
export function formatCarerStatus({ status, lastSeenAt }: ActiveCarer, now: Date): string {
  switch (status) {
    case 'sos':
      return 'SOS';
    case 'stale':
      return `Stale · ${formatDuration(differenceInMinutes(now, lastSeenAt))}`;
    case 'current':
      return formatAge(lastSeenAt, now);
  }
}
