import type { Page } from '@playwright/test';

import { createVisitScenario } from '@/dev/fixtures/visitScenario';

import { expect, test } from './support/fixture';

async function startAndEndVisit(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Start visit', exact: true }).click();
  await page.getByRole('button', { name: 'End visit' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'End visit' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a visit completed without internet reaches the server only after reconnection', async ({
  openPhone,
}) => {
  const { agency, carer, visit } = await createVisitScenario();
  const readServerStatus = async () => (await agency.readVisit(visit.id)).status;
  const phone = await openPhone();
  await phone.signIn(carer.email);
  await phone.page.getByRole('button', { name: 'Open visit' }).click();
  await expect(phone.page.getByRole('button', { name: 'Start visit', exact: true })).toBeEnabled();

  await phone.setControls({ connection: 'unreachable' });
  await startAndEndVisit(phone.page);
  const statusBeforeReconnection = await readServerStatus();
  await phone.setControls({ connection: 'online' });

  expect(statusBeforeReconnection).toBe('scheduled');
  await expect.poll(readServerStatus, { timeout: 90_000 }).toBe('completed');
});
