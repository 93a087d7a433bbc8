import { seedDemoCopy } from '@/dev/demo/seedDemoCopy';
import { createAgency, type Agency } from '@/dev/fixtures/agency';
import { setStaffActive } from '@/dev/fixtures/setStaffActive';
import { createVisitScenario } from '@/dev/fixtures/visitScenario';
import { ALERTS, type Alert } from '@/src/domain/alerts/alert';

import { expect, test } from '../e2e/support/fixture';
import type { Phone } from '../e2e/support/phone';
import { captureWhenVisible, pressButton, waitForClients } from './support/steps';

async function updateAlerts({ database }: Agency, changes: Partial<Alert>): Promise<void> {
  const alerts = await database.getCollection(ALERTS).get();
  await Promise.all(alerts.docs.map(({ ref }) => ref.update(changes)));
}

async function startVisit(phone: Phone): Promise<void> {
  await pressButton(phone, 'Open visit');
  await pressButton(phone, 'Start visit');
  await expect(phone.page.getByRole('button', { name: 'End visit' })).toBeVisible();
}

test('the first location prompt, before a late visit', async ({ openPhone }) => {
  const demo = await seedDemoCopy();
  const phone = await openPhone();
  await phone.setControls({ position: 'undetermined' });
  await phone.signIn(demo.staff.dan.email);
  await captureWhenVisible(phone, 'Farida Begum', 'today-late');

  await pressButton(phone, 'Start shift');
  await captureWhenVisible(phone, 'Homeround uses your location', 'location-prompt');
});

test('a visit that another phone started', async ({ openPhone }) => {
  const { carer } = await createVisitScenario({ status: 'in_progress' });
  const phone = await openPhone();
  await phone.signIn(carer.email);

  await pressButton(phone, 'Continue visit');
  await captureWhenVisible(phone, 'Tasks', 'visit-on-other-phone');
});

test('a shift, and trouble at the door', async ({ openPhone }) => {
  const demo = await seedDemoCopy();
  const phone = await openPhone();
  const { page } = phone;
  await phone.setControls({ notificationPermission: 'undetermined', position: 'away' });
  await phone.signIn(demo.staff.amy.email);
  await waitForClients(phone);
  await captureWhenVisible(phone, 'Peter Nowak', 'off-shift');

  await page.getByRole('button', { name: 'Allow' }).click();
  await page.getByRole('button', { name: 'Start shift' }).click();
  await captureWhenVisible(phone, 'On shift · sharing your location', 'on-shift');

  await phone.setControls({ notificationPermission: 'denied', position: 'denied' });
  await captureWhenVisible(phone, 'On shift · location is off', 'permissions-denied');

  await phone.setControls({ notificationPermission: 'granted', position: 'away' });
  await page.getByRole('button', { name: 'Open visit' }).click();
  await captureWhenVisible(phone, /^You are 420 m away/, 'visit');

  await page.getByRole('button', { name: "I can't start this visit" }).click();
  await page.getByRole('radio', { name: 'The map pin is wrong' }).click();
  await phone.capture('cannot-start');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'No answer at the door' }).click();
  // Unlike `fill`, `click` waits until the sheet has stopped moving.
  await page.getByLabel('What have you tried?').click();
  await page.getByLabel('What have you tried?').fill('Knocked three times. Curtains are closed.');
  await phone.capture('no-answer');

  await page.getByRole('button', { name: 'Send alert' }).click();
  await captureWhenVisible(phone, 'Sent to your managers', 'no-answer-sent');
});

test('an alert during a visit', async ({ openPhone }) => {
  const { agency, carer } = await createVisitScenario();
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn(carer.email);
  await startVisit(phone);
  await page.getByRole('button', { name: 'Raise alert' }).click();
  await page.getByRole('button', { name: 'Send alert' }).click();
  await captureWhenVisible(phone, 'Say what happened', 'sheet-errors');

  await page.getByRole('radio', { name: 'Fall' }).click();
  await page
    .getByLabel('What happened?')
    .fill('Slipped getting out of her chair. Awake and talking, sore left wrist.');
  await phone.capture('sheet');

  await page.getByRole('button', { name: 'Send alert' }).click();
  await expect(page.getByText('Sent to your managers')).toBeVisible();
  await page.evaluate(() => window.preview.device.clock.setOffsetMs(61_000));
  await captureWhenVisible(phone, 'No one has seen this yet', 'unanswered');

  const { id: managerId } = agency.manager;
  await updateAlerts(agency, {
    status: 'resolved',
    ackBy: managerId,
    ackAt: new Date(),
    resolvedBy: managerId,
    resolvedAt: new Date(),
    resolutionNote: 'GP is visiting at 14:00. Her daughter has been told.',
  });
  await captureWhenVisible(phone, 'This alert is resolved', 'resolved');

  await phone.goToRoute('/my-alerts/unknown');
  await captureWhenVisible(phone, 'This alert is not on this phone', 'unavailable');
});

test('an SOS with no signal', async ({ openPhone }) => {
  const { agency, carer } = await createVisitScenario();
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn(carer.email);
  await startVisit(phone);

  // A running countdown would end before every variant is captured.
  await page.evaluate(async () => {
    const session = await window.preview.sessionManager.restoreSession();
    session?.sos.store.setState({ status: 'countdown', remainingSeconds: 3 });
  });
  await phone.capture('sos-countdown');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await phone.setControls({ connection: 'offline' });
  await pressButton(phone, 'SOS');
  await captureWhenVisible(phone, /^Trying again in/, 'sos-queued');

  await pressButton(phone, 'Back');
  await captureWhenVisible(phone, 'your SOS hasn’t arrived yet', 'visit-with-sos');

  await pressButton(phone, 'Map');
  await captureWhenVisible(phone, 'Offline – estimates unavailable', 'map-with-sos');
  await pressButton(phone, 'Back');

  await pressButton(phone, 'Back');
  await phone.capture('today-with-sos');

  await page.getByRole('button', { name: /^Lone-worker SOS/ }).click();
  await phone.setControls({ connection: 'online' });
  await expect(page.getByText('Sent to your managers')).toBeVisible();
  await updateAlerts(agency, {
    status: 'acknowledged',
    ackBy: agency.manager.id,
    ackAt: new Date(),
  });
  await captureWhenVisible(phone, 'Priya Shah has seen this', 'sos-acknowledged');
});

test('a queued SOS from a deactivated carer', async ({ openPhone }) => {
  const { agency, carer } = await createVisitScenario();
  const phone = await openPhone();
  await phone.signIn(carer.email);
  await startVisit(phone);
  await phone.setControls({ connection: 'offline' });
  await pressButton(phone, 'SOS');
  await expect(phone.page.getByText(/^Trying again in/)).toBeVisible();

  phone.allowConsoleMessage(/403|permission-denied/);
  await setStaffActive(agency, carer.id, false);
  await phone.setControls({ connection: 'online' });
  await captureWhenVisible(phone, 'Your SOS was not sent', 'sos-signed-out');
});

test('an alert off shift that is neither stored nor accepted', async ({ openPhone }) => {
  const agency = await createAgency();
  const carer = await agency.addStaff();
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn(carer.email);
  await captureWhenVisible(phone, 'No visits today', 'today-empty');

  await phone.setControls({ connection: 'offline' });
  await page.evaluate(() => {
    window.preview.device.keyValueStore.setCapacityBytes(0);
    // The rules deny an alert whose batteryPercent is over 100.
    window.preview.device.battery.setPercent(101);
  });
  await page.getByRole('button', { name: 'Raise alert' }).click();
  await page.getByRole('radio', { name: 'Safeguarding' }).click();
  await page.getByLabel('What happened?').fill('Harold says a neighbour has his bank card.');
  await phone.capture('sheet-off-shift');

  await page.getByRole('button', { name: 'Send alert' }).click();
  await captureWhenVisible(phone, 'Keep Homeround open', 'storage-full');

  phone.allowConsoleMessage(/403|permission-denied/);
  await phone.setControls({ connection: 'online' });
  await captureWhenVisible(phone, 'This alert was not sent', 'failed');
});
