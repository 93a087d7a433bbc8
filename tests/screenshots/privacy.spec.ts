import type { Page } from '@playwright/test';

import { seedDemoCopy } from '@/dev/demo/seedDemoCopy';
import { createVisitScenario } from '@/dev/fixtures/visitScenario';
import { CLIENTS } from '@/src/domain/clients/client';

import { expect, test } from '../e2e/support/fixture';
import { captureRoutes, captureWhenVisible, pressButton } from './support/steps';

function pressSystemButton(page: Page, name: string): Promise<void> {
  return page.getByTestId('system-dialog').getByRole('button', { name }).click();
}

test('the lock', async ({ openPhone }) => {
  const { carer } = await createVisitScenario({ status: 'in_progress' });
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn(carer.email);
  await page.getByRole('button', { name: 'Raise alert' }).click();
  await expect(page.getByText('What happened?')).toBeVisible();
  await phone.simulateBackground(6);
  await pressSystemButton(page, 'Cancel');
  await phone.capture('lock');

  await page.getByRole('button', { name: 'Unlock' }).click();
  await pressSystemButton(page, 'Use a wrong passcode');
  await phone.capture('lock-failed');

  await phone.setControls({ hasPasscode: false });
  await captureWhenVisible(phone, 'This phone needs a passcode', 'lock-no-passcode');

  await phone.setControls({ hasPasscode: true });
  await pressSystemButton(page, 'Cancel');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await captureWhenVisible(phone, /Unlock to sign out/, 'lock-sign-out-refused');

  await pressButton(phone, 'SOS');
  await expect(page.getByRole('button', { name: 'Call 999' })).toBeVisible();
  await phone.capture('lock-sos');
});

test('rendering errors', async ({ openPhone }) => {
  const { carer } = await createVisitScenario();
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn(carer.email);
  await expect(page.getByRole('button', { name: 'Open visit' })).toBeVisible();
  await page.getByRole('tab', { name: 'Account' }).click();
  phone.allowConsoleMessage(/TypeError|The above error/);
  // The development build draws its own report over a caught error.
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });

  // Account and the lock screen both throw without a display name.
  await page.evaluate(() => {
    const state = window.preview.sessionManager.store.getState();
    if (state.status !== 'signedIn') return;
    const profile = structuredClone(state.session.sync.store.getState().profile);
    Reflect.deleteProperty(profile.staff, 'displayName');
    state.session.sync.store.setState({ profile });
  });
  await expect(page.getByRole('heading', { name: 'This screen stopped working' })).toBeVisible();
  await phone.capture('error-screen');

  await phone.simulateBackground(6);
  await captureWhenVisible(phone, 'Homeround stopped working', 'error-root');
});

test('export, erasure and the audit log', async ({ openPhone }) => {
  const demo = await seedDemoCopy();
  const uninvoicedClient = demo.clients.rita;
  await demo.database.getCollection(CLIENTS).doc(uninvoicedClient.id).update({ archived: true });
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn(demo.manager.email);
  await page.getByRole('tab', { name: 'Admin' }).click();
  await page.getByRole('button', { name: 'Privacy' }).click();
  await captureWhenVisible(phone, 'Answer a request', 'menu');

  await page.getByRole('button', { name: /Export a client/ }).click();
  await expect(page.getByRole('button', { name: /Margaret Ellis/ })).toBeVisible();
  await phone.capture('export-clients');
  await page.getByRole('button', { name: /Margaret Ellis/ }).click();
  await expect(page.getByRole('heading', { name: 'Left out' })).toBeVisible();
  await phone.capture('export');

  phone.allowConsoleMessage(/ERR_FAILED/);
  await page.route('**/readDataExportPage', (route) =>
    route.request().postData()?.includes('"visits"') ? route.abort() : route.continue(),
  );
  await page.getByRole('button', { name: 'Prepare export' }).click();
  await expect(page.getByRole('button', { name: 'Carry on' })).toBeVisible();
  await phone.capture('export-interrupted');
  await page.unroute('**/readDataExportPage');
  await page.getByRole('button', { name: 'Carry on' }).click();
  await captureWhenVisible(phone, 'Ready to share', 'export-ready');

  await captureRoutes(phone, [
    ['/privacy/staff', 'Chloe Bennett', 'export-staff-list'],
    [`/privacy/staff/${demo.staff.amy.id}`, 'Prepare export', 'export-staff'],
  ]);

  await phone.goToRoute(`/privacy/erase/${uninvoicedClient.id}`);
  await captureWhenVisible(phone, /invoiced yet/, 'erase-uninvoiced');

  await phone.goToRoute('/privacy/erase');
  await expect(page.getByRole('button', { name: /Winifred Shaw/ })).toBeVisible();
  await phone.capture('erase-clients');
  await page.getByRole('button', { name: /Winifred Shaw/ }).click();
  await page.getByRole('textbox', { name: 'Client’s full name' }).fill('Winifred Shaw');
  await phone.capture('erase');

  // The server handles the request, and its reply is lost.
  await page.route('**/eraseClient', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await page.getByRole('button', { name: 'Erase for good' }).click();
  await expect(page.getByRole('button', { name: 'Carry on' })).toBeVisible();
  await phone.capture('erase-interrupted');
  await page.unroute('**/eraseClient');
  await page.getByRole('button', { name: 'Carry on' }).click();
  await captureWhenVisible(phone, 'Client erased', 'erase-done');

  await phone.goToRoute('/audit-log');
  await captureWhenVisible(phone, 'Edited a client', 'audit-log');
  await phone.goToRoute(
    `/audit-log?category=settings&date=${demo.today}&actorId=${demo.manager.id}&clientId=${demo.clients.margaret.id}`,
  );
  await captureWhenVisible(phone, 'No changes match', 'audit-log-no-match');
});
