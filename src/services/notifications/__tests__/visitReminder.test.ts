import { describe, expect, it, vi } from 'vitest';

import { buildVisit } from '@/dev/fixtures/builders';

import { createTrackingSimulation } from '../../tracking/__tests__/trackingSimulation';
import { startVisitReminder } from '../visitReminder';

const VISIT = buildVisit({ status: 'in_progress', scheduledStart: new Date('2027-01-12T09:00Z') });

async function createReminderSimulation() {
  const { device, syncStore, setVisits } = await createTrackingSimulation();
  startVisitReminder(device, syncStore);
  const getReminders = () => device.localNotifications.getScheduledNotifications();
  return { syncStore, setVisits, getReminders };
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

  it('schedules nothing after scheduledEnd', async () => {
    const { setVisits, getReminders } = await createReminderSimulation();
    vi.setSystemTime('2027-01-12T10:00Z');

    setVisits([VISIT]);

    expect(getReminders()).toEqual([]);
  });
});
