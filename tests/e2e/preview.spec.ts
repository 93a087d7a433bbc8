import { createVisitScenario } from '@/dev/fixtures/visitScenario';

import { expect, test } from './support/fixture';

test('a reload keeps the session', async ({ openPhone }) => {
  const { carer } = await createVisitScenario();
  const phone = await openPhone();
  await phone.signIn(carer.email);

  await phone.page.reload();
  await phone.page.getByTestId('system-dialog').getByRole('button', { name: 'Confirm' }).click();

  await expect(phone.page.getByRole('button', { name: 'Open visit' })).toBeVisible();
});

test('a second tab is signed out', async ({ openPhone }) => {
  const { carer } = await createVisitScenario();
  const phone = await openPhone();
  await phone.signIn(carer.email);

  const secondPage = await phone.page.context().newPage();
  await secondPage.goto('/');

  await expect(secondPage.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('the control panel moves the phone away from the client of the open visit', async ({
  openPhone,
}) => {
  const { carer } = await createVisitScenario();
  const phone = await openPhone();
  await phone.signIn(carer.email);
  await phone.page.getByRole('button', { name: 'Open visit' }).click();

  await phone.page.getByRole('button', { name: 'Phone controls' }).click();
  await phone.page.getByRole('radio', { name: '420 m away' }).click();

  await expect(phone.page.getByText('You are 420 m away (limit 150 m)')).toBeVisible();
});
