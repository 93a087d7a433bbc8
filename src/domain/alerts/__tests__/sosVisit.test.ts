import { addMinutes } from 'date-fns';
import { keyBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { buildClient, buildVisit } from '@/dev/fixtures/builders';
import { buildAlert } from '@/dev/fixtures/safetyBuilders';

import { offsetCoordinates } from '../../geo/coordinates';
import { findSosVisit } from '../sosVisit';

const CLIENT = buildClient();
const ALERT_TIME = new Date('2027-01-12T10:00Z');
const NOW = addMinutes(ALERT_TIME, 10);
/** Planned for 45 minutes. */
const VISIT = buildVisit({ clientId: CLIENT.id, scheduledStart: ALERT_TIME });
const CANNOT_START = buildAlert({
  category: 'cannot_start',
  cannotStartReason: 'no_gps',
  visitId: VISIT.id,
  createdAt: ALERT_TIME,
});
const DISTANT_POSITION = { ...offsetCoordinates(CLIENT, 420), accuracyM: 8, at: NOW };

function buildRecords({ alerts = [CANNOT_START], visits = [VISIT] } = {}) {
  return {
    alerts: keyBy(alerts, ({ id }) => id),
    clients: { [CLIENT.id]: CLIENT },
    visits: keyBy(visits, ({ id }) => id),
  };
}

describe('findSosVisit after a cannot_start alert', () => {
  it('prefers a visit in progress', () => {
    const startedVisit = buildVisit({ id: 'started', status: 'in_progress' });
    const records = buildRecords({ visits: [VISIT, startedVisit] });

    expect(findSosVisit(records, null, NOW)).toBe(startedVisit);
  });

  it('returns the visit for its planned length', () => {
    expect(findSosVisit(buildRecords(), null, addMinutes(ALERT_TIME, 45))).toBe(VISIT);
  });

  it('returns nothing after the planned length', () => {
    expect(findSosVisit(buildRecords(), null, addMinutes(ALERT_TIME, 46))).toBeUndefined();
  });

  it('returns a missed visit at which the carer arrived after scheduledEnd', () => {
    const scheduledStart = addMinutes(ALERT_TIME, -60);
    const missedVisit = buildVisit({ id: VISIT.id, status: 'missed', scheduledStart });

    expect(findSosVisit(buildRecords({ visits: [missedVisit] }), null, NOW)).toBe(missedVisit);
  });

  it('returns nothing if the alert was over 30 minutes before scheduledStart', () => {
    const visits = [buildVisit({ id: VISIT.id, scheduledStart: addMinutes(ALERT_TIME, 31) })];

    expect(findSosVisit(buildRecords({ visits }), null, NOW)).toBeUndefined();
  });

  it.each(['completed', 'cancelled'] as const)('returns nothing if the visit is %s', (status) => {
    const visits = [{ ...VISIT, status }];

    expect(findSosVisit(buildRecords({ visits }), null, NOW)).toBeUndefined();
  });

  it('returns nothing after a later visit was started', () => {
    const visits = [VISIT, buildVisit({ id: 'later', status: 'completed', arrivedAt: NOW })];

    expect(findSosVisit(buildRecords({ visits }), null, NOW)).toBeUndefined();
  });

  it('returns nothing after a no_answer alert', () => {
    const noAnswer = buildAlert({ category: 'no_answer', visitId: VISIT.id, createdAt: NOW });
    const records = buildRecords({ alerts: [CANNOT_START, noAnswer] });

    expect(findSosVisit(records, null, NOW)).toBeUndefined();
  });

  it('returns nothing if position is outside the geofence', () => {
    expect(findSosVisit(buildRecords(), DISTANT_POSITION, NOW)).toBeUndefined();
  });

  it('ignores a position that is older than the alert', () => {
    const position = { ...DISTANT_POSITION, at: addMinutes(ALERT_TIME, -5) };

    expect(findSosVisit(buildRecords(), position, NOW)).toBe(VISIT);
  });

  it('ignores a position whose accuracyM overlaps the geofence', () => {
    expect(findSosVisit(buildRecords(), { ...DISTANT_POSITION, accuracyM: 300 }, NOW)).toBe(VISIT);
  });

  it('measures from the position of a pin_wrong alert', () => {
    const position = { ...DISTANT_POSITION, at: ALERT_TIME };
    const alerts = [buildAlert({ ...CANNOT_START, cannotStartReason: 'pin_wrong', position })];

    expect(findSosVisit(buildRecords({ alerts }), DISTANT_POSITION, NOW)).toBe(VISIT);
  });
});
