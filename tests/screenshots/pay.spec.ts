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
import { captureRoutes, captureWhenVisible, LONG_NAME, pressButton } from './support/steps';

test('timesheets', async ({ openPhone }) => {
  const demo = await seedDemoCopy();
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn(demo.manager.email);
  await phone.goToRoute('/timesheets');
  await captureWhenVisible(phone, '3 visits need checking first', 'timesheets');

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
  await captureWhenVisible(phone, 'Estimated travel', 'visit');
});

test('review', async ({ openPhone }) => {
  const demo = await seedDemoCopy();
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn(demo.manager.email);
  await phone.goToRoute('/timesheets/review');
  await captureWhenVisible(phone, /^Visiting Edith/, 'review');

  await page.getByRole('button', { name: 'Add pay' }).click();
  await page.getByRole('button', { name: 'Save adjustment' }).click();
  await captureWhenVisible(phone, 'Give a reason', 'adjustment');
});

test('payroll export', async ({ openPhone }) => {
  const demo = await seedDemoCopy();
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn(demo.manager.email);
  await phone.goToRoute('/timesheets');
  await page.getByRole('button', { name: 'Export for payroll' }).click();
  await captureWhenVisible(phone, /lines ready/, 'export-sheet');

  const request = { kind: 'payroll', id: randomUUID(), period: getWeekPeriod(demo.today) } as const;
  const pendingCount = await countPendingEntries(demo.database, request);
  await startExport(demo.getContext(), request, Math.ceil(pendingCount / 2));
  await phone.goToRoute('/timesheets/exports');
  await captureWhenVisible(phone, 'Unfinished', 'exports');

  const captureCompletion = Promise.withResolvers<undefined>();
  await page.route('**/continuePayExport', (route) =>
    captureCompletion.promise.then(() => route.continue()),
  );
  await page.getByText('Unfinished').click();
  await expect(page.getByRole('progressbar', { name: 'Exporting' })).toBeVisible();
  await phone.capture('export-progress');
  captureCompletion.resolve(undefined);
  await captureWhenVisible(phone, 'Ready to share', 'export');

  await phone.goToRoute('/timesheets/rates');
  await captureWhenVisible(phone, '£13.50', 'rates');
  await page.getByText('£13.50').click();
  await captureWhenVisible(phone, 'Change this rate', 'rate-form');
});

test('invoicing', async ({ openPhone }) => {
  const demo = await seedDemoCopy();
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn(demo.manager.email);
  await phone.goToRoute('/invoicing');
  await captureWhenVisible(phone, /visits invoiced/, 'invoicing');

  await page.getByRole('button', { name: 'Export for Xero' }).click();
  await captureWhenVisible(phone, /lines ready/, 'invoice-form');
  await page.getByRole('button', { name: 'Create invoices' }).click();
  await captureWhenVisible(phone, 'Ready to share', 'invoice-export');

  await phone.goToRoute('/invoicing/exports');
  await captureWhenVisible(phone, '· You', 'invoice-exports');

  await phone.goToRoute('/invoicing/rates');
  await captureWhenVisible(phone, 'Actual time', 'charges');
  await page.getByRole('button', { name: 'Add a charge' }).click();
  await captureWhenVisible(phone, 'Charge on', 'charge-form');
});

test('a new agency', async ({ openPhone }) => {
  const agency = await createAgency();
  const phone = await openPhone();
  await phone.signIn(agency.manager.email);
  await captureRoutes(phone, [
    ['/timesheets', 'No hours on these dates', 'empty-timesheets'],
    ['/timesheets/review', 'Nothing left to check', 'empty-review'],
    ['/timesheets/rates', 'No pay rates yet', 'empty-rates'],
    ['/timesheets/exports', 'No exports yet', 'empty-exports'],
    ['/invoicing', 'No visits on these dates', 'empty-invoicing'],
    ['/invoicing/rates', /^No charges/, 'empty-charges'],
    ['/invoicing/exports', 'No exports yet', 'empty-invoice-exports'],
    ['/invoicing/exports/new', 'Nothing new to export', 'empty-invoice-form'],
    ['/my-hours', 'No hours on these dates', 'empty-my-hours'],
  ]);

  await phone.goToRoute('/timesheets');
  await pressButton(phone, 'Export for payroll');
  await captureWhenVisible(phone, 'Nothing new to export', 'empty-export-sheet');
});

test('a visit without a charge or a pay rate', async ({ openPhone }) => {
  const agency = await createAgency();
  const carer = await agency.addStaff();
  const client = await agency.addClient({ name: LONG_NAME });
  const date = toLocalDate(new Date(), agency.organisation.timeZone);
  await writeEntities(agency.database.getCollection(TIMESHEET_LINES), [
    buildLine({ staffId: carer.id, clientId: client.id, date }),
  ]);
  const phone = await openPhone();
  await phone.signIn(agency.manager.email);

  await phone.goToRoute('/invoicing');
  await captureWhenVisible(phone, 'No charge set', 'invoicing-no-charge');
  await pressButton(phone, 'Export for Xero');
  await captureWhenVisible(phone, /^No standard charge/, 'invoice-form-no-charge');

  await phone.goToRoute('/timesheets');
  await pressButton(phone, 'Export for payroll');
  await captureWhenVisible(phone, /^No standard pay rate/, 'export-sheet-no-rate');
  await pressButton(phone, 'Set one');
  await captureWhenVisible(phone, 'Care per hour', 'rate-form-new');

  await phone.page.getByLabel('Care per hour').fill('12.50');
  await phone.page.getByLabel('Travel per hour').fill('12.50');
  await pressButton(phone, 'Save rate');
  await captureWhenVisible(phone, 'Create export', 'export-sheet-rate-set');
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
  await captureWhenVisible(phone, 'This needs a connection', 'my-hours-offline');
});
