import { describe, expect, it } from 'vitest';

import { createAgency, writeEntities } from '@/dev/fixtures/agency';
import { buildAlert } from '@/dev/fixtures/safetyBuilders';
import { notifyManagersOfAlert } from '@/functions/src/alerts/notifyManagersOfAlert';
import { ALERTS } from '@/src/domain/alerts/alert';

import { readNotifications } from './support/readRecords';

describe('onAlertCreated', () => {
  it('notifies a manager of an SOS with the name of the carer and the route of the alert', async () => {
    const agency = await createAgency();
    const carer = await agency.addStaff();
    const alert = buildAlert({ category: 'sos', raisedBy: carer.id });

    await writeEntities(agency.database.getCollection(ALERTS), [alert]);

    await expect
      .poll(() => readNotifications(agency, agency.manager.id))
      .toMatchObject([
        { kind: 'sos', title: 'SOS: Amy Khan needs help', route: `/alerts/${alert.id}` },
      ]);
  });
});

describe('notifyManagersOfAlert', () => {
  it.each([
    { role: 'manager', active: true, expectedCount: 1 },
    { role: 'manager', active: false, expectedCount: 0 },
    { role: 'carer', active: true, expectedCount: 0 },
  ] as const)(
    'writes $expectedCount for a $role with active $active',
    async ({ role, active, expectedCount }) => {
      const agency = await createAgency();
      const staff = await agency.addStaff({ role, active });

      await notifyManagersOfAlert(agency.database, buildAlert());

      expect(await readNotifications(agency, staff.id)).toHaveLength(expectedCount);
    },
  );

  it('does not notify the manager who raised the alert', async () => {
    const agency = await createAgency();

    await notifyManagersOfAlert(agency.database, buildAlert({ raisedBy: agency.manager.id }));

    expect(await readNotifications(agency, agency.manager.id)).toEqual([]);
  });

  it('ignores an alert that is created already resolved', async () => {
    const agency = await createAgency();

    await notifyManagersOfAlert(agency.database, buildAlert({ status: 'resolved' }));

    expect(await readNotifications(agency, agency.manager.id)).toEqual([]);
  });

  it('notifies once when the trigger is repeated', async () => {
    const agency = await createAgency();
    const alert = buildAlert();
    await notifyManagersOfAlert(agency.database, alert);
    const [firstNotification] = await readNotifications(agency, agency.manager.id);

    await notifyManagersOfAlert(agency.database, alert);

    expect(await readNotifications(agency, agency.manager.id)).toStrictEqual([firstNotification]);
  });
});
