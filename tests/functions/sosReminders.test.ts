import { addSeconds, startOfMinute } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { createAgency, type Agency } from '@/dev/fixtures/agency';
import { addAlert, readNotificationsForRoute } from '@/dev/fixtures/safetyRecords';
import { runOrganisationChecks } from '@/functions/src/scheduled/runOrganisationChecks';
import type { Alert } from '@/src/domain/alerts/alert';

describe('SOS reminders', () => {
  const createdAt = startOfMinute(new Date());

  /** Runs the checks at each of `elapsedSeconds`, and returns the number of the manager's reminders. */
  async function countReminders(agency: Agency, alert: Alert, elapsedSeconds: number[]) {
    for (const seconds of elapsedSeconds) {
      await runOrganisationChecks(agency.getContext(addSeconds(createdAt, seconds)));
    }
    const notifications = await readNotificationsForRoute(
      agency,
      agency.manager.id,
      `/alerts/${alert.id}`,
    );
    return notifications.filter(({ title }) => title === 'An SOS is still waiting').length;
  }

  it('notifies again each minute', async () => {
    const agency = await createAgency();
    const alert = await addAlert(agency, { category: 'sos', createdAt });

    expect(await countReminders(agency, alert, [5, 65, 125])).toBe(2);
  });

  it('notifies once for a repeated run', async () => {
    const agency = await createAgency();
    const alert = await addAlert(agency, { category: 'sos', createdAt });

    expect(await countReminders(agency, alert, [61, 70])).toBe(1);
  });

  it.each<Partial<Alert>>([{ status: 'acknowledged' }, { category: 'fall' }])(
    'sends none for an alert with %o',
    async (overrides) => {
      const agency = await createAgency();
      const alert = await addAlert(agency, { category: 'sos', createdAt, ...overrides });

      expect(await countReminders(agency, alert, [65])).toBe(0);
    },
  );

  it('sends none to the manager who raised the SOS', async () => {
    const agency = await createAgency();
    const alert = await addAlert(agency, {
      category: 'sos',
      createdAt,
      raisedBy: agency.manager.id,
    });

    expect(await countReminders(agency, alert, [65])).toBe(0);
  });
});
