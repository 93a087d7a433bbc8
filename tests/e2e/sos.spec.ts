import { createVisitScenario } from '@/dev/fixtures/visitScenario';

import { expect, test } from './support/fixture';

test('an SOS raised offline is delivered, acknowledged and shown as acknowledged', async ({
  openPhone,
}) => {
  const { agency, carer } = await createVisitScenario({ status: 'in_progress' });
  const [carerPhone, managerPhone] = await Promise.all([openPhone(), openPhone()]);
  await Promise.all([carerPhone.signIn(carer.email), managerPhone.signIn(agency.manager.email)]);
  await managerPhone.page.getByRole('tab', { name: /^Alerts/ }).click();
  await carerPhone.page.getByRole('tab', { name: 'Diary' }).click();
  await carerPhone.page.getByRole('button', { name: /^Current visit: Margaret Ellis/ }).click();

  await test.step('the carer raises an SOS with no signal', async () => {
    await carerPhone.setControls({ connection: 'offline' });
    await carerPhone.page.getByRole('button', { name: 'SOS', exact: true }).click();

    await expect(carerPhone.page.getByText('No one has seen this yet')).toBeVisible();
    await expect(carerPhone.page.getByText(/^Trying again in \d+ s$/)).toBeVisible();
  });

  await test.step('the manager is notified once the signal returns', async () => {
    await carerPhone.setControls({ connection: 'online' });

    await expect(managerPhone.page.getByText('SOS: Amy Khan needs help')).toBeVisible();
  });

  await test.step('the carer sees who acknowledged it', async () => {
    await managerPhone.page.getByRole('button', { name: 'Acknowledge' }).click();

    await expect(carerPhone.page.getByText('Priya Shah has seen this')).toBeVisible();
  });
});
