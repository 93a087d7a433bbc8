import { addHours, addMinutes } from 'date-fns';

import { seedDemoCopy } from '@/dev/demo/seedDemoCopy';
import { NEXT_VISIT_ID } from '@/dev/demo/todayVisits';
import { writeEntities } from '@/dev/fixtures/agency';
import { buildAvailability } from '@/dev/fixtures/rotaBuilders';
import { writeRotaNotifications } from '@/functions/src/visits/rotaNotifications';
import { AVAILABILITY } from '@/src/domain/availability/availability';
import { addLocalDays, toInstant } from '@/src/domain/time/zonedTime';

import { expect, test } from '../e2e/support/fixture';
import { captureWhenVisible, pressButton } from './support/steps';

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
  await phone.signIn(amy.email);

  await page.getByRole('tab', { name: 'Diary' }).click();
  await expect(page.getByRole('button', { name: /Edith Barnes/ }).first()).toBeVisible();
  await expect(page.getByText('Visit', { exact: true }).filter({ visible: true })).toHaveCount(0);
  await phone.capture('today');

  await phone.goToRoute(`/diary?date=${getDate(5)}`);
  await captureWhenVisible(phone, 'Absent all day', 'absence');

  await phone.goToRoute(`/diary?date=${getDate(23)}`);
  await captureWhenVisible(phone, /up to 14 days ahead/, 'after-window');

  await phone.goToRoute(`/diary?date=${getDate(-8)}`);
  await captureWhenVisible(phone, /leave your diary/, 'before-window');

  await phone.goToRoute(`/diary?date=${getDate(2)}`);
  await captureWhenVisible(phone, /^Available 07:00.*15:00/, 'week');

  await pressButton(phone, 'Add availability');
  await phone.capture('form');

  await page.getByRole('radio', { name: 'Unavailable' }).click();
  await pressButton(phone, 'Save availability');
  await captureWhenVisible(phone, /This overlaps/, 'form-overlap');

  await pressButton(phone, /^Date/);
  await phone.pickDate(getDate(6));
  await pressButton(phone, 'Repeat weekly until');
  await phone.pickDate(getDate(20));
  await phone.setControls({ connection: 'offline' });
  await pressButton(phone, 'Save availability');
  await captureWhenVisible(phone, /booked then/, 'form-conflict');

  await pressButton(phone, 'Save and tell managers');
  await captureWhenVisible(phone, /Unavailable 09:00/, 'queued');

  await phone.setControls({ connection: 'online' });
  await pressButton(phone, /Unavailable 09:00/);
  await captureWhenVisible(phone, 'Delete this entry', 'form-edit');

  await pressButton(phone, 'Back');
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
  await captureWhenVisible(phone, 'Rota changes', 'rota-changes');

  await pressButton(phone, 'Start shift');
  await page.getByRole('tab', { name: 'Diary' }).click();
  await expect(page.getByRole('button', { name: /SOS/ }).first()).toBeVisible();
  await expect(page.getByText('Your rota has changed')).toBeHidden();
  await phone.capture('on-shift');

  await phone.goToRoute('/availability/unknown');
  await captureWhenVisible(phone, 'This entry can’t be changed', 'form-missing');
});
