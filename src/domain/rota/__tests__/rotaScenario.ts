import { keyBy } from 'es-toolkit';

import { buildClient, buildOrganisation, buildStaff, buildVisit } from '@/dev/fixtures/builders';
import { buildAvailability } from '@/dev/fixtures/rotaBuilders';

import { ALL_DAY, type Availability } from '../../availability/availability';
import { offsetCoordinates } from '../../geo/coordinates';
import type { Visit } from '../../visits/visit';
import { buildRotaDay, type RotaDay, type RotaRecords } from '../rotaDay';
import { getPlannedSchedule } from '../visitDetails';

const DATE = '2027-01-13';
const ORGANISATION = buildOrganisation();
const HOME = buildClient({ id: 'home', name: 'Joan Whitfield' });
/** 13 minutes by car from `HOME`. */
const DISTANT = buildClient({
  id: 'distant',
  name: 'Alan Firth',
  ...offsetCoordinates(HOME, 5000),
});

export function planVisit(
  carerId: string | null,
  startTime: string,
  endTime: string,
  overrides: Partial<Visit> = {},
): Visit {
  const schedule = getPlannedSchedule(DATE, { startTime, endTime }, ORGANISATION.timeZone);
  return buildVisit({ carerId, clientId: HOME.id, ...schedule, ...overrides });
}

export function buildAvailabilityEntry(
  staffId: string,
  kind: Availability['kind'],
  start = ALL_DAY.start,
  end = ALL_DAY.end,
): Availability {
  return buildAvailability({ staffId, kind, date: DATE, start, end });
}

/** Builds the rota of Amy, Dan and Tom, by default as seen on the day before. */
export function buildTestRota(
  overrides: Partial<RotaRecords>,
  now = new Date('2027-01-12T12:00Z'),
): RotaDay {
  const records = {
    date: DATE,
    organisation: ORGANISATION,
    staff: ['amy', 'dan', 'tom'].map((id) => buildStaff({ id })),
    visits: [],
    availability: [],
    clientsById: keyBy([HOME, DISTANT], (client) => client.id),
  };
  return buildRotaDay({ ...records, ...overrides }, now);
}
