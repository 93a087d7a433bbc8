import { randomUUID } from 'node:crypto';

import { seedDemoCopy } from '@/dev/demo/seedDemoCopy';
import { createAgency, writeEntities } from '@/dev/fixtures/agency';
import { buildLine } from '@/dev/fixtures/payBuilders';
import { countPendingEntries } from '@/functions/src/pay/pendingEntries';
import { startExport } from '@/functions/src/pay/writeExport';
import { getWeekPeriod } from '@/src/domain/pay/period';
import { TIMESHEET_LINES } from '@/src/domain/pay/timesheetLine';
import { toLocalDate } from '@/src/domain/time/zonedTime';

import { expect, test } from '../e2e/support/fixture';

test('timesheets', async ({ openPhone }) => {
  const demo = await seedDemoCopy();
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn(demo.manager.email);
  await phone.goToRoute('/timesheets');
  await expect(page.getByText('3 visits need checking first')).toBeVisible();
  await phone.capture('timesheets');

  await page.getByRole('button', { name: 'Change dates' }).click();
  await page.getByRole('radio', { name: 'Dates' }).click();
  await phone.capture('period-dates');
  await page.getByRole('radio', { name: 'Month', exact: true }).click();
  await phone.capture('period-month');
  await page.getByText('This month').click();
  await expect(page.getByText('Amy Khan').last()).toBeVisible();
  await phone.capture('timesheets-month');

  await phone.goToRoute(`/timesheets/carers/${demo.staff.amy.id}`);
  const firstVisit = page.getByRole('button', { name: /Edith/ }).first();
  await expect(firstVisit).toBeVisible();
  await phone.capture('carer');
  await firstVisit.click();
  await expect(page.getByText('Estimated travel')).toBeVisible();
  await phone.capture('visit');
});

test('review', async ({ openPhone }) => {
  const demo = await seedDemoCopy();
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn(demo.manager.email);
  await phone.goToRoute('/timesheets/review');
  await expect(page.getByText(/^Visiting Edith/)).toBeVisible();
  await phone.capture('review');

  await page.getByRole('button', { name: 'Add pay' }).click();
  await page.getByRole('button', { name: 'Save adjustment' }).click();
  await expect(page.getByText('Give a reason')).toBeVisible();
  await phone.capture('adjustment');
});

test('payroll export', async ({ openPhone }) => {
  const demo = await seedDemoCopy();
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn(demo.manager.email);
  await phone.goToRoute('/timesheets');
  await page.getByRole('button', { name: 'Export for payroll' }).click();
  await expect(page.getByText(/lines ready/)).toBeVisible();
  await phone.capture('export-sheet');

  const request = { kind: 'payroll', id: randomUUID(), period: getWeekPeriod(demo.today) } as const;
  const pendingCount = await countPendingEntries(demo.database, request);
  await startExport(demo.getContext(), request, Math.ceil(pendingCount / 2));
  await phone.goToRoute('/timesheets/exports');
  await expect(page.getByText('Unfinished')).toBeVisible();
  await phone.capture('exports');

  const capture = Promise.withResolvers<undefined>();
  await page.route('**/continuePayExport', (route) => capture.promise.then(() => route.continue()));
  await page.getByText('Unfinished').click();
  await expect(page.getByRole('progressbar', { name: 'Exporting' })).toBeVisible();
  await phone.capture('export-progress');
  capture.resolve(undefined);
  await expect(page.getByText('Ready to share')).toBeVisible();
  await phone.capture('export');

  await phone.goToRoute('/timesheets/rates');
  await expect(page.getByText('£13.50')).toBeVisible();
  await phone.capture('rates');
  await page.getByText('£13.50').click();
  await expect(page.getByText('Change this rate')).toBeVisible();
  await phone.capture('rate-form');
});

test('invoicing', async ({ openPhone }) => {
  const demo = await seedDemoCopy();
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn(demo.manager.email);
  await phone.goToRoute('/invoicing');
  await expect(page.getByText(/visits invoiced/)).toBeVisible();
  await phone.capture('invoicing');

  await page.getByRole('button', { name: 'Export for Xero' }).click();
  await expect(page.getByText(/lines ready/)).toBeVisible();
  await phone.capture('invoice-form');
  await page.getByRole('button', { name: 'Create invoices' }).click();
  await expect(page.getByText('Ready to share')).toBeVisible();
  await phone.capture('invoice-export');

  await phone.goToRoute('/invoicing/rates');
  await expect(page.getByText('Actual time')).toBeVisible();
  await phone.capture('charges');
  await page.getByRole('button', { name: 'Add a charge' }).click();
  await expect(page.getByText('Charge on')).toBeVisible();
  await phone.capture('charge-form');
});

test('a new agency', async ({ openPhone }) => {
  const agency = await createAgency();
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn(agency.manager.email);
  const emptyScreens = [
    ['/timesheets', 'No hours on these dates', 'empty-timesheets'],
    ['/timesheets/review', 'Nothing left to check', 'empty-review'],
    ['/timesheets/rates', 'No pay rates yet', 'empty-rates'],
    ['/timesheets/exports', 'No exports yet', 'empty-exports'],
  ] as const;
  for (const [route, text, name] of emptyScreens) {
    await phone.goToRoute(route);
    await expect(page.getByText(text)).toBeVisible();
    await phone.capture(name);
  }

  const client = await agency.addClient({ name: 'Wilhelmina Featherstonehaugh-Cholmondeley' });
  const date = toLocalDate(new Date(), agency.organisation.timeZone);
  await writeEntities(agency.database.getCollection(TIMESHEET_LINES), [
    buildLine({ clientId: client.id, date }),
  ]);
  await phone.goToRoute('/invoicing');
  await expect(page.getByText('No charge set')).toBeVisible();
  await phone.capture('invoicing-no-charge');
});

test('my hours', async ({ openPhone }) => {
  const demo = await seedDemoCopy();
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn(demo.staff.amy.email);
  await phone.goToRoute('/my-hours');
  await expect(page.getByText('Adjustments')).toBeVisible();
  await expect(page.getByText('Edith Barnes').last()).toBeVisible();
  await phone.capture('my-hours');

  await phone.setControls({ connection: 'offline' });
  await page.getByRole('button', { name: 'Previous week' }).click();
  await expect(page.getByText('This needs a connection')).toBeVisible();
  await phone.capture('my-hours-offline');
});
