import { seedDemoCopy } from '@/dev/demo/seedDemoCopy';
import { NEXT_VISIT_ID } from '@/dev/demo/todayVisits';
import { VISITS } from '@/src/domain/visits/visit';
import { CLIENTS } from '@/src/domain/clients/client';

import { expect, test } from '../e2e/support/fixture';
import { captureWhenVisible, waitForClients } from './support/steps';

test('the signed-out screens', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await captureWhenVisible(phone, 'Welcome', 'sign-in');

  await page.getByRole('button', { name: 'How we use your data' }).click();
  await captureWhenVisible(phone, 'In short', 'your-data');
  await page.getByText(/aren’t deleted automatically/).scrollIntoViewIfNeeded();
  await phone.capture('your-data-end');
  await page.getByRole('button', { name: 'Back' }).click();

  await phone.submitSignIn('nobody@example.com');
  await captureWhenVisible(
    phone,
    'Account not enabled – contact your manager',
    'sign-in-not-enabled',
  );

  await phone.setControls({ connection: 'offline' });
  await phone.submitSignIn('nobody@example.com');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await phone.capture('sign-in-unreachable');

  await phone.goToRoute('/no-such-screen');
  await captureWhenVisible(phone, 'Not found', 'not-found');
});

test('unsent and rejected updates', async ({ openPhone }) => {
  const demo = await seedDemoCopy();
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn(demo.staff.amy.email);
  await waitForClients(phone);
  await page.getByRole('button', { name: 'Open visit' }).click();
  await expect(page.getByText('You are at the address')).toBeVisible();

  await phone.setControls({ connection: 'offline' });
  await page.getByRole('button', { name: 'Start visit' }).click();
  await page.getByRole('checkbox', { name: 'Prepare breakfast' }).click();
  await phone.capture('offline-visit');

  await page.getByRole('button', { name: 'Back' }).click();
  await phone.capture('offline-today');

  await page.getByRole('tab', { name: 'Account' }).click();
  await phone.capture('carer');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await phone.capture('sign-out');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await captureWhenVisible(phone, '2 updates not sent yet', 'sign-out-unsent');

  await page.getByRole('button', { name: 'Stay signed in' }).click();
  await phone.goToRoute('/sync');
  await phone.capture('sync-queued');

  await demo.database.getCollection(VISITS).doc(NEXT_VISIT_ID).update({ status: 'cancelled' });
  phone.allowConsoleMessage(/permission-denied|403/);
  await phone.setControls({ connection: 'online' });
  await captureWhenVisible(phone, '2 updates not accepted', 'sync-rejected');
});

test('a visit whose client is not on the phone', async ({ openPhone }) => {
  const demo = await seedDemoCopy();
  await demo.database.getCollection(CLIENTS).doc(demo.clients.harold.id).delete();
  const phone = await openPhone();
  await phone.signIn(demo.staff.amy.email);

  await expect(phone.page.getByText('Details not downloaded yet')).toHaveCount(1);
  await phone.capture('today-missing-client');
});
