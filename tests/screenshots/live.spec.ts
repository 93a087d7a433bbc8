import { subHours, subMinutes } from 'date-fns';

import type { DemoAgency } from '@/dev/demo/demoAgency';
import { seedDemoCopy } from '@/dev/demo/seedDemoCopy';
import { createAgency } from '@/dev/fixtures/agency';
import { addAlert, addLatestPosition, addRejectedEnd } from '@/dev/fixtures/safetyRecords';
import { offsetCoordinates } from '@/src/domain/geo/coordinates';

import { expect, test } from '../e2e/support/fixture';
import {
  captureRoutes,
  captureWhenVisible,
  LONG_NAME,
  pressButton,
  scrollToTop,
} from './support/steps';

function addSos(demo: DemoAgency) {
  const createdAt = subMinutes(new Date(), 1);
  return addAlert(demo, {
    category: 'sos',
    raisedBy: demo.staff.liam.id,
    clientId: demo.clients.rita.id,
    position: { ...offsetCoordinates(demo.clients.rita, 90), accuracyM: 11, at: createdAt },
    batteryPercent: 54,
    createdAt,
  });
}

test('the Live board and its map', async ({ openPhone }) => {
  const demo = await seedDemoCopy();
  await addLatestPosition(demo, {
    staffId: demo.staff.amy.id,
    ...offsetCoordinates(demo.clients.rita, 500),
  });
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn(demo.staff.priya.email);

  await captureWhenVisible(phone, /Peter Nowak/, 'board');

  await page.getByRole('button', { name: /^Tom Reid/ }).click();
  await expect(page.getByRole('button', { name: 'Call Tom' })).toBeEnabled();
  await phone.capture('carer-sheet');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('tab', { name: /^Late/ }).click();
  await captureWhenVisible(phone, /Farida Begum/, 'board-late');

  await page.getByRole('tab', { name: /^Completed/ }).click();
  await captureWhenVisible(phone, /Dennis Clarke/, 'board-completed');

  await page.getByRole('button', { name: 'Map pin: 2 carers' }).click();
  await phone.capture('cluster-sheet');
  await page.getByRole('radio', { name: /Amy Khan/ }).click();
  await expect(page.getByRole('button', { name: 'Call Amy' })).toBeEnabled();
  await phone.capture('carer-between-visits');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Full-screen map' }).click();
  await captureWhenVisible(phone, '6 carers on shift', 'map');
});

test('alerts from the banner to their resolution', async ({ openPhone }) => {
  const demo = await seedDemoCopy();
  await addSos(demo);
  const phone = await openPhone();
  const { page } = phone;
  await phone.setControls({ notificationPermission: 'denied' });
  await phone.signIn(demo.staff.priya.email);

  await captureWhenVisible(phone, /Rita Costa/, 'board-sos');

  await phone.goToRoute('/alerts');
  await expect(page.getByRole('button', { name: 'Call Liam' })).toBeEnabled();
  await phone.capture('inbox');

  await page.getByText('Lone-worker SOS').click();
  await captureWhenVisible(phone, 'Sent from', 'alert-sos');

  await page.getByRole('button', { name: 'Acknowledge' }).click();
  await page.getByRole('button', { name: 'Resolve' }).click();
  await page.getByRole('button', { name: 'Resolve alert' }).click();
  await expect(page.getByText('Say what was done')).toBeVisible();
  await expect(page.getByText('Alert acknowledged')).toBeHidden();
  await phone.capture('resolve-sheet');

  await page
    .getByLabel('What was done?')
    .fill('Rang Liam. A dog was loose in the garden. He is safe.');
  await page.getByRole('button', { name: 'Resolve alert' }).click();
  await page.getByText('Resolved by Priya Shah').scrollIntoViewIfNeeded();
  await phone.capture('alert-history');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByText('Can’t start visit').click();
  await captureWhenVisible(phone, 'Move the pin to the carer', 'alert-remedies');

  await page.getByText('Move the pin to the carer').click();
  await phone.capture('move-pin');
  await page.getByRole('button', { name: 'Move pin' }).click();
  await expect(page.getByText('Pin moved')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('radio', { name: 'Resolved' }).click();
  await captureWhenVisible(phone, /A dog was loose/, 'inbox-resolved');
});

test('visit records and their remedies', async ({ openPhone }) => {
  const demo = await seedDemoCopy();
  const cancelledVisit = await demo.addVisit({
    carerId: demo.staff.amy.id,
    clientId: (await demo.addClient({ name: LONG_NAME })).id,
    scheduledStart: subHours(demo.now, 4),
    status: 'cancelled',
    cancellationReason: 'Family visiting',
  });
  await addRejectedEnd(demo, cancelledVisit, 'Her daughter was delayed, so I made breakfast.');
  const phone = await openPhone();
  const { page } = phone;
  const goBack = () => page.getByRole('button', { name: 'Back' }).click();
  await phone.signIn(demo.staff.priya.email);

  await phone.goToRoute('/visit-records');
  await expect(page.getByRole('button', { name: /Farida Begum Today · Dan Walsh/ })).toBeVisible();
  await phone.capture('records');

  await page.getByRole('button', { name: /Ivy Lawson Today/ }).click();
  await page.getByRole('button', { name: 'Close a forgotten visit' }).click();
  await phone.capture('close-sheet');
  await pressButton(phone, 'Close');
  await goBack();

  await phone.goToRoute(
    `/visit-records?clientId=${demo.clients.margaret.id}&carerId=${demo.staff.amy.id}`,
  );
  const yesterdayRow = page.getByRole('button', { name: /Margaret Ellis Yesterday · Amy/ });
  await expect(yesterdayRow).toBeVisible();
  await phone.capture('records-filtered');
  await yesterdayRow.click();
  await captureWhenVisible(phone, 'Carer’s note', 'record-completed');
  await scrollToTop(page.getByRole('heading', { name: 'Logs' }));
  await phone.capture('record-logs');

  await phone.goToRoute(`/visit-records/${cancelledVisit.id}`);
  await captureWhenVisible(phone, 'Updates not accepted', 'record-rejected');

  await phone.goToRoute('/live');
  await page.getByRole('tab', { name: /^Missed/ }).click();
  await page.getByRole('button', { name: /^Dan Walsh/ }).click();
  await expect(page.getByRole('button', { name: 'Call Dan' })).toBeEnabled();
  await phone.capture('record-missed');
  await page.getByRole('button', { name: 'Cancel this visit' }).scrollIntoViewIfNeeded();
  await phone.capture('record-alerts');

  await page.getByRole('button', { name: 'Record attendance' }).click();
  await phone.capture('attendance-sheet');
  await pressButton(phone, 'Close');

  await page.getByRole('button', { name: 'Rebook for now' }).click();
  await phone.capture('rebook-sheet');
  await pressButton(phone, 'Carer');
  await page.getByRole('radio', { name: /Amy Khan/ }).click();
  await page.getByRole('button', { name: 'Rebook visit' }).click();
  await page.getByRole('button', { name: 'New visit' }).click();
  await expect(page.getByRole('button', { name: 'Call Amy' })).toBeEnabled();
  await phone.capture('record-rebooked');
});

test('a manager who is in a visit', async ({ openPhone }) => {
  const agency = await createAgency();
  const [carer, client] = await Promise.all([agency.addStaff(), agency.addClient()]);
  const [visit, alert] = await Promise.all([
    agency.addVisit({
      carerId: agency.manager.id,
      clientId: client.id,
      status: 'in_progress',
      scheduledStart: subMinutes(new Date(), 338),
      arrivalReceivedAt: new Date(),
    }),
    addAlert(agency, { raisedBy: carer.id, clientId: client.id, status: 'acknowledged' }),
    agency.addVisit({ carerId: null, clientId: client.id }),
  ]);
  const phone = await openPhone();
  await phone.signIn(agency.manager.email);
  await expect(phone.page.getByRole('button', { name: /SOS/ }).first()).toBeVisible();

  await captureRoutes(phone, [
    [`/visit-records/${visit.id}`, /Alder Grove/, 'in-visit-record'],
    [`/alerts/${alert.id}`, 'History', 'in-visit-alert'],
    ['/planning/cover', 'Best matches', 'in-visit-cover'],
    [`/planning/carers/${agency.manager.id}`, 'Est. travel', 'in-visit-carer-day'],
  ]);
});

test('a new agency', async ({ openPhone }) => {
  const agency = await createAgency();
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn(agency.manager.email);

  await captureWhenVisible(phone, 'No visits planned yet', 'board-empty');

  await captureRoutes(phone, [
    ['/alerts', 'No open alerts', 'inbox-empty'],
    ['/live-map', 'Nobody is on the map', 'map-empty'],
    ['/visit-records', 'No visits yet', 'records-empty'],
    [`/visit-records?carerId=${agency.manager.id}`, 'No visits match', 'records-no-match'],
    ['/alerts/unknown', 'This record no longer exists', 'alert-missing'],
  ]);

  await phone.setControls({ connection: 'offline' });
  await phone.goToRoute('/alerts/uncached');
  await expect(page.getByRole('heading', { name: 'This needs a connection' })).toBeVisible();
  await phone.capture('alert-offline');
});
