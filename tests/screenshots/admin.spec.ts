import { seedDemoCopy } from '@/dev/demo/seedDemoCopy';
import { createAgency } from '@/dev/fixtures/agency';
import { CLIENTS } from '@/src/domain/clients/client';

import { expect, test } from '../e2e/support/fixture';
import { captureWhenVisible, LONG_NAME, pressButton, scrollToTop } from './support/steps';

test('a new agency', async ({ openPhone }) => {
  const agency = await createAgency();
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn(agency.manager.email);
  await page.getByRole('tab', { name: 'Admin' }).click();

  await page.getByRole('button', { name: 'Check your on-call number' }).click();
  await expect(page.getByRole('button', { name: 'Time zone' })).toBeEnabled();
  await phone.capture('settings');
  await page.getByRole('button', { name: 'Save settings' }).click();

  await page.getByRole('button', { name: 'Invite your carers' }).click();
  await page.getByLabel('Full name').fill(LONG_NAME);
  await page.getByLabel('E-mail address').fill(agency.manager.email);
  await page.getByRole('button', { name: 'Create invitation' }).click();
  await captureWhenVisible(phone, 'Priya Shah already has this e-mail address.', 'staff-form');

  await page.getByLabel('E-mail address').fill(`wilhelmina.${agency.manager.email}`);
  await page.getByRole('button', { name: 'Create invitation' }).click();
  await expect(page.getByRole('button', { name: 'Share invitation' })).toBeVisible();
  await phone.capture('staff-invited');

  await page.getByRole('button', { name: 'Back' }).click();
  await captureWhenVisible(phone, '2 of 4', 'checklist');

  await pressButton(phone, 'Clients');
  await captureWhenVisible(phone, 'No clients yet', 'clients-empty');

  await page.getByRole('button', { name: 'Add client' }).click();
  await captureWhenVisible(phone, 'No pin yet', 'client-form-empty');

  await page.getByLabel('Full name').fill('Margaret Ellis');
  await page.getByLabel('Address with postcode').fill('14 Alder Grove');
  await captureWhenVisible(phone, 'No postcode or town found', 'client-form-unknown');

  await page.getByLabel('Address with postcode').fill('14 Alder Grove, Leeds');
  await expect(page.getByText('Only found Leeds, England')).toBeVisible();
  await page.getByRole('button', { name: 'Save client' }).click();
  await phone.capture('client-form-town');

  await page.getByRole('img', { name: 'Pin on the client’s home' }).hover();
  await page.mouse.down();
  await page.mouse.move(120, 380, { steps: 5 });
  await page.mouse.up();
  await captureWhenVisible(phone, 'Pin placed by hand', 'client-form-placed');

  await phone.setControls({ connection: 'offline' });
  await expect(page.getByRole('button', { name: 'Save client' })).toBeDisabled();
  await phone.capture('client-form-offline');
});

test('the clients and staff of a running agency', async ({ openPhone }) => {
  const demo = await seedDemoCopy();
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn(demo.manager.email);
  await page.getByRole('tab', { name: 'Admin' }).click();

  await captureWhenVisible(phone, '1 client needs a map pin', 'menu');

  await pressButton(phone, 'Staff');
  await expect(page.getByRole('button', { name: /^Chloe Bennett/ })).toBeVisible();
  await phone.capture('staff-list');

  await page.getByRole('button', { name: /^Tom Reid/ }).click({ position: { x: 20, y: 20 } });
  await expect(page.getByRole('button', { name: 'Send a message' })).toBeVisible();
  await phone.capture('staff');

  await phone.goToRoute(`/staff/${demo.staff.tom.id}/edit`);
  await captureWhenVisible(phone, 'Save changes', 'staff-edit');
  await page.getByLabel('Full name').fill('Thomas Reid');
  await pressButton(phone, 'Back');
  await captureWhenVisible(phone, 'Discard your changes?', 'discard');
  await pressButton(phone, 'Discard');

  await page.getByRole('button', { name: 'Sign out a lost phone' }).click();
  await phone.capture('staff-lost-phone');
  await page.getByRole('button', { name: 'Go back' }).click();

  await page.getByRole('button', { name: 'Deactivate account' }).click();
  await captureWhenVisible(phone, /future visits will need a carer/, 'staff-deactivate');
  await pressButton(phone, 'Deactivate');
  await expect(page.getByRole('dialog')).toBeHidden();
  await phone.capture('staff-deactivated');

  await phone.goToRoute('/clients');
  await expect(page.getByRole('button', { name: /^Alan Firth/ })).toBeVisible();
  await phone.capture('clients');

  await page.getByRole('searchbox').fill('zed');
  await captureWhenVisible(phone, 'Nobody found', 'clients-no-match');

  await page.getByRole('searchbox').fill('hirst');
  await page.getByRole('button', { name: /^Stanley Hirst/ }).click();
  await expect(page.getByRole('button', { name: 'Place pin' })).toBeVisible();
  await phone.capture('client-needs-pin');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('searchbox').fill('ellis');
  await page.getByRole('button', { name: /^Margaret Ellis/ }).click();
  await expect(page.getByRole('button', { name: 'Plan a visit' })).toBeVisible();
  await phone.capture('client');

  await page.getByRole('button', { name: 'Edit client' }).click();
  await page.getByLabel('Address with postcode').fill('41 Alder Grove, Leeds LS8 2PQ');
  await phone.capture('client-form-address-changed');
  await page.getByRole('button', { name: 'Keep this pin' }).click();
  await scrollToTop(page.getByRole('heading', { name: 'About them' }));
  await phone.capture('client-form-warnings');
  await scrollToTop(page.getByRole('heading', { name: 'Getting in' }));
  await phone.capture('client-form-contacts');

  await demo.database.getCollection(CLIENTS).doc(demo.clients.margaret.id).update({
    address: '14a Alder Grove, Leeds LS8 2PQ',
    revision: 2,
    updatedBy: demo.staff.helen.id,
  });
  // The list and the client's screen, which are beneath the form, show that the edit has arrived.
  await expect(page.getByText('14a Alder Grove', { exact: true })).toHaveCount(2);
  await page.getByRole('button', { name: 'Save client' }).click();
  await phone.capture('client-form-conflict');
  await page.getByRole('button', { name: 'Save mine' }).click();

  await page.getByRole('button', { name: 'Archive client' }).click();
  await captureWhenVisible(phone, /future visits will be cancelled/, 'client-archive');
  await pressButton(phone, 'Archive');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByText(/^Archived\./).scrollIntoViewIfNeeded();
  await phone.capture('client-archived');

  await phone.goToRoute('/clients/unknown');
  await captureWhenVisible(phone, 'This record no longer exists', 'client-missing');
});
