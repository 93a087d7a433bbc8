import { addHours, addMinutes } from 'date-fns';

import { seedDemoCopy } from '@/dev/demo/seedDemoCopy';
import { NEXT_VISIT_ID } from '@/dev/demo/todayVisits';
import { writeEntities } from '@/dev/fixtures/agency';
import { buildAvailability } from '@/dev/fixtures/rotaBuilders';
import { writeRotaNotifications } from '@/functions/src/visits/rotaNotifications';
import { AVAILABILITY } from '@/src/domain/availability/availability';
import { addLocalDays, toInstant } from '@/src/domain/time/zonedTime';

import { expect, test } from '../e2e/support/fixture';

test('the diary, the availability form and rota changes', async ({ openPhone }) => {
  const demo = await seedDemoCopy();
  const { amy, priya } = demo.staff;
  const getDate = (daysAhead: number) => addLocalDays(demo.today, daysAhead);
  const nightStart = toInstant(getDate(4), '22:00', demo.organisation.timeZone);
  await demo.addVisit({
    carerId: amy.id,
    clientId: demo.clients.joan.id,
    scheduledStart: nightStart,
    scheduledEnd: addHours(nightStart, 9),
  });
  await writeEntities(demo.database.getCollection(AVAILABILITY), [
    buildAvailability({
      staffId: amy.id,
      date: getDate(5),
      kind: 'unavailable',
      markedBy: priya.id,
    }),
  ]);
  const phone = await openPhone();
  const { page } = phone;
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).first().click();
  await phone.signIn(amy.email);

  await page.getByRole('tab', { name: 'Diary' }).click();
  await expect(page.getByRole('button', { name: /Edith Barnes/ }).first()).toBeVisible();
  await expect(page.getByText('Visit', { exact: true }).filter({ visible: true })).toHaveCount(0);
  await phone.capture('today');

  await phone.goToRoute(`/diary?date=${getDate(5)}`);
  await expect(page.getByText('Absent all day')).toBeVisible();
  await phone.capture('absence');

  await phone.goToRoute(`/diary?date=${getDate(23)}`);
  await expect(page.getByText(/up to 14 days ahead/)).toBeVisible();
  await phone.capture('after-window');

  await phone.goToRoute(`/diary?date=${getDate(-8)}`);
  await expect(page.getByText(/leave your diary/)).toBeVisible();
  await phone.capture('before-window');

  await phone.goToRoute(`/diary?date=${getDate(2)}`);
  await expect(page.getByText('Available 07:00–15:00')).toBeVisible();
  await phone.capture('week');

  await pressButton('Add availability');
  await phone.capture('form');

  await page.getByRole('radio', { name: 'Unavailable' }).click();
  await pressButton('Save availability');
  await expect(page.getByText(/This overlaps/)).toBeVisible();
  await phone.capture('form-overlap');

  await pressButton(/^Date/);
  await phone.pickDate(getDate(6));
  await pressButton('Repeat weekly until');
  await phone.pickDate(getDate(20));
  await phone.setControls({ connection: 'offline' });
  await pressButton('Save availability');
  await expect(page.getByText(/booked then/)).toBeVisible();
  await phone.capture('form-conflict');

  await pressButton('Save and tell managers');
  await expect(page.getByText('Unavailable 09:00–17:00')).toBeVisible();
  await phone.capture('queued');

  await phone.setControls({ connection: 'online' });
  await pressButton('Unavailable 09:00–17:00');
  await expect(page.getByText('Delete this entry')).toBeVisible();
  await phone.capture('form-edit');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: 'Today' }).click();
  const visit = await demo.readVisit(NEXT_VISIT_ID);
  await demo.database.firestore.runTransaction(async (transaction) => {
    writeRotaNotifications(transaction, demo.getContext(), [
      { before: { ...visit, scheduledStart: addMinutes(visit.scheduledStart, -15) }, after: visit },
      {
        before: { ...visit, id: 'deleted', scheduledStart: addHours(visit.scheduledStart, 6) },
        after: null,
      },
    ]);
  });
  await expect(page.getByText('Rota changes')).toBeVisible();
  await phone.capture('rota-changes');

  await pressButton('Start shift');
  await page.getByRole('tab', { name: 'Diary' }).click();
  await expect(page.getByRole('button', { name: /SOS/ }).first()).toBeVisible();
  await expect(page.getByText('Your rota has changed')).toBeHidden();
  await phone.capture('on-shift');
});
