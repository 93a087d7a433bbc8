import { addHours, subMinutes } from 'date-fns';

import { seedDemoCopy } from '@/dev/demo/seedDemoCopy';
import { createVisitScenario } from '@/dev/fixtures/visitScenario';
import { VISITS } from '@/src/domain/visits/visit';

import { expect, test } from '../e2e/support/fixture';
import { captureWhenVisible, LONG_NAME, pressButton } from './support/steps';

test('a visit from Today to its end', async ({ openPhone }) => {
  const demo = await seedDemoCopy();
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn(demo.staff.amy.email);

  await phone.setControls({ position: 'away' });
  await expect(page.getByText('Peter Nowak')).toBeVisible();
  await expect(page.getByText('Visit', { exact: true })).toHaveCount(0);
  await phone.capture('today');

  await page.getByRole('button', { name: 'Open visit' }).click();
  await captureWhenVisible(phone, 'You are 420 m away (limit 150 m)', 'outside-geofence');

  await phone.setControls({ position: 'denied' });
  await page.getByRole('button', { name: 'Switch on' }).click();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await phone.capture('location-denied');

  await phone.setControls({ position: 'atDoor' });
  await captureWhenVisible(phone, 'You are at the address', 'at-door');

  await page.getByRole('button', { name: 'Start visit' }).click();
  await page.getByRole('checkbox', { name: 'Help with wash and dressing' }).click();
  await page.getByRole('checkbox', { name: 'Prepare breakfast' }).click();
  await page.getByRole('button', { name: 'Options for Short walk in the garden' }).click();
  await page.getByRole('button', { name: 'Mark as not done' }).click();
  await captureWhenVisible(phone, 'Choose or type a reason', 'task-sheet');

  await page.getByRole('radio', { name: 'Client declined' }).click();
  await page.getByRole('button', { name: 'Mark as not done' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await phone.capture('in-progress');

  await page.getByRole('button', { name: 'End visit' }).click();
  await page
    .getByLabel('Note for the next carer')
    .fill('Ate all her porridge. Hip is sore today, so we stayed indoors.');
  await phone.capture('end-sheet');

  await page.getByRole('dialog').getByRole('button', { name: 'End visit' }).click();
  await page.getByText('3 visits completed').click();
  await page.getByText('Margaret Ellis').click();
  await expect(page.getByText('Left', { exact: true })).toBeVisible();
  await phone.capture('completed');
});

test('unsaved drafts', async ({ openPhone }) => {
  const { agency, carer, visit } = await createVisitScenario({
    status: 'in_progress',
    scheduledStart: subMinutes(new Date(), 30),
  });
  const visitRef = agency.database.getCollection(VISITS).doc(visit.id);
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn(carer.email);
  await phone.goToRoute(`/visits/${visit.id}`);

  await pressButton(phone, 'Logs');
  await page.getByLabel('Pain score').fill('8');
  await page.getByRole('radio', { name: 'Temp' }).click();
  await page.getByLabel('Temperature in °C').fill('37.2');
  await pressButton(phone, 'Save log');
  await captureWhenVisible(phone, 'Temperature saved. Not saved yet: pain.', 'next-unsaved-log');

  await pressButton(phone, 'Back');
  await pressButton(phone, 'End visit');
  await page.getByLabel('Note for the next carer').fill('Hip is sore today, so we stayed indoors.');
  await captureWhenVisible(phone, 'Open logs', 'end-sheet-unsaved-log');

  await visitRef.update({ status: 'completed', departedAt: new Date() });
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureWhenVisible(phone, 'Save as a note', 'unsaved-end-note');

  await visitRef.update({ carerId: agency.manager.id });
  await captureWhenVisible(phone, 'This visit is not on your rota', 'unavailable-end-note');
});

test('a day without visits', async ({ openPhone }) => {
  const { carer, visit } = await createVisitScenario(
    { scheduledStart: addHours(new Date(), 20) },
    { name: LONG_NAME },
  );
  const phone = await openPhone();
  await phone.signIn(carer.email);

  await captureWhenVisible(phone, /with Wilhelmina/, 'today-empty');

  await phone.goToRoute(`/visits/${visit.id}`);
  await captureWhenVisible(phone, "Not today's visit", 'tomorrow');

  await phone.goToRoute('/visits/unknown');
  await captureWhenVisible(phone, 'This visit is not on your rota', 'unavailable');
});
