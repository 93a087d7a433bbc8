import { noop } from 'es-toolkit';

import { createAgency } from '@/dev/fixtures/agency';

import { expect, test } from '../e2e/support/fixture';
import { captureRoutes, captureWhenVisible } from './support/steps';

/** One route for each layout that surrounds a `QueryPlaceholder`, and for each of its skeletons. */
const SERVER_DATA_ROUTES = {
  rota: '/rota?date=2030-01-01',
  clients: '/clients',
  'care-plan': '/clients/uncached/care-plan',
  'visit-records': '/visit-records',
  timesheets: '/timesheets',
};

test('empty lists', async ({ openPhone }) => {
  const agency = await createAgency();
  const phone = await openPhone();
  await phone.signIn(agency.manager.email);

  await captureRoutes(phone, [
    ['/account', 'Sign out', 'manager-account'],
    ['/sync', 'Refresh', 'empty-sync'],
    ['/conversations/new', 'Nobody to write to yet', 'empty-recipients'],
    ['/privacy/erase', 'No archived clients', 'empty-erase-clients'],
    ['/audit-log', 'No changes yet', 'empty-audit-log'],
  ]);
});

test('pending requests', async ({ openPhone }) => {
  const agency = await createAgency();
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn(agency.manager.email);
  await expect(page.getByText('No visits planned yet')).toBeVisible();
  phone.allowConsoleMessage(/transport errored|Could not reach Cloud Firestore/);
  await page.route(/Listen\/channel|:runAggregationQuery/, noop);

  for (const [name, route] of Object.entries(SERVER_DATA_ROUTES)) {
    await phone.goToRoute(route);
    await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
    await phone.capture(`loading-${name}`);
  }
});

test('a failed request', async ({ openPhone }) => {
  const agency = await createAgency();
  const phone = await openPhone();
  await phone.signIn(agency.manager.email);
  phone.allowConsoleMessage(/403|permission-denied/);
  await phone.page.route(/:runAggregationQuery/, (route) =>
    route.fulfill({
      status: 403,
      json: { error: { status: 'PERMISSION_DENIED', message: 'Denied' } },
    }),
  );

  await phone.goToRoute('/timesheets');
  await captureWhenVisible(phone, 'We couldn’t load this', 'error');
});

test('no connection', async ({ openPhone }) => {
  const agency = await createAgency();
  const phone = await openPhone();
  await phone.signIn(agency.manager.email);
  await expect(phone.page.getByText('No visits planned yet')).toBeVisible();
  await phone.setControls({ connection: 'offline' });

  await captureWhenVisible(phone, /^Offline/, 'offline-live');
  for (const [name, route] of Object.entries(SERVER_DATA_ROUTES)) {
    await phone.goToRoute(route);
    await captureWhenVisible(phone, 'This needs a connection', `offline-${name}`);
  }
});
