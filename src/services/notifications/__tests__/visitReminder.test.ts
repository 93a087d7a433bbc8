import { describe, expect, it, vi } from 'vitest';

import { buildVisit } from '@/dev/fixtures/builders';
import { buildAlert } from '@/dev/fixtures/safetyBuilders';
import type { Alert } from '@/src/domain/alerts/alert';

import { updateRecords } from '../../sync/syncStore';
import { createTrackingSimulation } from '../../tracking/__tests__/trackingSimulation';
import { startVisitReminder } from '../visitReminder';

const VISIT = buildVisit({ status: 'in_progress', scheduledStart: new Date('2027-01-12T09:00Z') });
const SOS = buildAlert({ category: 'sos' });

async function createReminderSimulation() {
  const { device, shift, syncStore, setVisits } = await createTrackingSimulation();
  startVisitReminder(device, syncStore, shift);
  const getReminders = () => device.localNotifications.getScheduledNotifications();

  /** Caches `SOS` with `changes`, and then starts the shift, in the order of `SosController`. */
  function setSos(changes: Partial<Alert>): void {
    const alerts = { [SOS.id]: { ...SOS, ...changes } };
    updateRecords(syncStore, { serverRecords: { ...syncStore.getState().serverRecords, alerts } });
    shift.startShift();
  }

  return { syncStore, setVisits, setSos, getReminders };
}

describe('startVisitReminder', () => {
  it('schedules a reminder at scheduledEnd when a visit starts', async () => {
    const { setVisits, getReminders } = await createReminderSimulation();

    setVisits([VISIT]);

    expect(getReminders()).toMatchObject([
      { route: `/visits/${VISIT.id}`, showAt: VISIT.scheduledEnd },
    ]);
  });

  it('allows for a device clock that is 10 minutes fast', async () => {
    const { syncStore, setVisits, getReminders } = await createReminderSimulation();
    setVisits([VISIT]);

    syncStore.setState({ clockOffsetMs: -600_000 });

    expect(getReminders()).toMatchObject([{ showAt: new Date('2027-01-12T09:55Z') }]);
  });

  it('cancels the reminder when the visit ends', async () => {
    const { setVisits, getReminders } = await createReminderSimulation();
    setVisits([VISIT]);

    setVisits([{ ...VISIT, status: 'completed' }]);

    expect(getReminders()).toEqual([]);
  });

  it('cancels the reminder when an SOS is raised', async () => {
    const { setVisits, setSos, getReminders } = await createReminderSimulation();
    setVisits([VISIT]);

    setSos({ status: 'open' });

    expect(getReminders()).toEqual([]);
  });

  it('schedules the reminder again when the SOS is resolved', async () => {
    const { setVisits, setSos, getReminders } = await createReminderSimulation();
    setVisits([VISIT]);
    setSos({ status: 'open' });

    setSos({ status: 'resolved' });

    expect(getReminders()).toHaveLength(1);
  });

  it('ignores an unresolved SOS that was acknowledged before this shift', async () => {
    const { setVisits, setSos, getReminders } = await createReminderSimulation();
    setVisits([VISIT]);

    setSos({ status: 'acknowledged', ackAt: new Date('2027-01-11T09:00Z') });

    expect(getReminders()).toHaveLength(1);
  });

  it('schedules nothing after scheduledEnd', async () => {
    const { setVisits, getReminders } = await createReminderSimulation();
    vi.setSystemTime('2027-01-12T10:00Z');

    setVisits([VISIT]);

    expect(getReminders()).toEqual([]);
  });
});
