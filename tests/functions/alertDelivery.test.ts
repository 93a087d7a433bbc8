import { describe, expect, it } from 'vitest';

import { createAgency, writeEntities, type Agency } from '@/dev/fixtures/agency';
import { buildAlert } from '@/dev/fixtures/safetyBuilders';
import { notifyManagersOfAlert } from '@/functions/src/alert-delivery/notifyManagersOfAlert';
import { getEntities } from '@/functions/src/shared/snapshots';
import { ALERTS } from '@/src/domain/alerts/alert';
import { NOTIFICATIONS } from '@/src/domain/notifications/notification';
import type { Staff } from '@/src/domain/staff/staff';

async function readNotifications({ database }: Agency, staff: Staff) {
  return getEntities(await database.getSubcollection(NOTIFICATIONS, staff.id).get());
}

describe('onAlertCreated', () => {
  it('notifies a manager of an SOS with the name of the carer and the route of the alert', async () => {
    const agency = await createAgency();
    const carer = await agency.addStaff();
    const alert = buildAlert({ category: 'sos', raisedBy: carer.id });

    await writeEntities(agency.database.getCollection(ALERTS), [alert]);

    await expect
      .poll(() => readNotifications(agency, agency.manager))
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

      expect(await readNotifications(agency, staff)).toHaveLength(expectedCount);
    },
  );

  it('does not notify the manager who raised the alert', async () => {
    const agency = await createAgency();

    await notifyManagersOfAlert(agency.database, buildAlert({ raisedBy: agency.manager.id }));

    expect(await readNotifications(agency, agency.manager)).toEqual([]);
  });

  it('ignores an alert that is created already resolved', async () => {
    const agency = await createAgency();

    await notifyManagersOfAlert(agency.database, buildAlert({ status: 'resolved' }));

    expect(await readNotifications(agency, agency.manager)).toEqual([]);
  });

  it('notifies once when the trigger is repeated', async () => {
    const agency = await createAgency();
    const alert = buildAlert();
    await notifyManagersOfAlert(agency.database, alert);
    const [firstNotification] = await readNotifications(agency, agency.manager);

    await notifyManagersOfAlert(agency.database, alert);

    expect(await readNotifications(agency, agency.manager)).toStrictEqual([firstNotification]);
  });
});
