import { addHours, subHours } from 'date-fns';

import { seedDemoCopy } from '@/dev/demo/seedDemoCopy';
import { createAgency } from '@/dev/fixtures/agency';
import { buildSeriesDetails } from '@/dev/fixtures/rotaBuilders';
import { addVisitSeries } from '@/dev/fixtures/rotaRecords';
import { getSeriesVisitId, VISIT_SERIES } from '@/src/domain/rota/visitSeries';
import { addLocalDays } from '@/src/domain/time/zonedTime';
import { VISITS } from '@/src/domain/visits/visit';

import { expect, test } from '../e2e/support/fixture';
import { createPlanningScenario } from '../support/planningScenario';
import { captureRoutes, captureWhenVisible, LONG_NAME, pressButton } from './support/steps';

test('the rota, an absence and its cover', async ({ openPhone }) => {
  const demo = await seedDemoCopy();
  const phone = await openPhone();
  await phone.signIn(demo.staff.priya.email);

  await phone.goToRoute(`/rota?date=${addLocalDays(demo.today, 1)}`);
  await expect(phone.page.getByText('Tight travel').first()).toBeVisible();
  await captureWhenVisible(phone, /need cover/, 'day');
  await phone.page.getByRole('button', { name: /Tom Reid 3 visits/ }).scrollIntoViewIfNeeded();
  await phone.capture('day-clashes');

  await pressButton(phone, /Sara Noor 4 visits/);
  await captureWhenVisible(phone, /to get to Rita/, 'carer-day');
  await pressButton(phone, 'Back');

  await pressButton(phone, /Amy Khan 4 visits/);
  await pressButton(phone, 'Mark absent');
  await captureWhenVisible(phone, 'Last day off', 'absence-sheet');

  await pressButton(phone, 'Confirm absence');
  await captureWhenVisible(phone, 'Best matches', 'find-cover');
  await phone.page.getByText('Unavailable all day').last().scrollIntoViewIfNeeded();
  await phone.capture('find-cover-not-free');

  await pressButton(phone, 'Cover all');
  await captureWhenVisible(phone, 'Confirm 4 visits', 'cover-all');
  await pressButton(phone, /08:30 · Harold/);
  await captureWhenVisible(phone, 'Leave uncovered', 'cover-all-choice');

  await phone.page.getByRole('dialog').getByRole('radio').nth(1).click();
  await pressButton(phone, 'Confirm 4 visits');
  await captureWhenVisible(phone, 'All covered', 'covered');
  await pressButton(phone, 'Done');
  await captureWhenVisible(phone, 'Marked absent all day', 'carer-absent');
});

test("planning and pausing a client's visits", async ({ openPhone }) => {
  const demo = await seedDemoCopy();
  const phone = await openPhone();
  const { page } = phone;
  await phone.signIn(demo.staff.priya.email);

  await phone.goToRoute(`/clients/${demo.clients.margaret.id}/schedule`);
  await captureWhenVisible(phone, 'Recurring visits', 'client-schedule');

  await phone.goToRoute(`/planning/visits/new?date=${addLocalDays(demo.today, 2)}`);
  await pressButton(phone, 'Save visit');
  await captureWhenVisible(phone, 'Choose a time', 'new-visit-errors');
  await pressButton(phone, /^Client/);
  await captureWhenVisible(phone, 'Alan Firth', 'client-picker');
  await page.getByRole('radio', { name: /Alan Firth/ }).click();
  await pressButton(phone, /^Start/);
  await phone.pickTime('10:30');
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await pressButton(phone, /^Carer/);
  await page.getByRole('radio', { name: /Amy Khan/ }).click();
  await captureWhenVisible(phone, /Amy is with Margaret/, 'new-visit');
  await pressButton(phone, 'Common tasks');
  await page.getByRole('checkbox', { name: 'Prompt medication' }).click();
  await phone.capture('common-tasks');
  await pressButton(phone, 'Done');
  await page.getByRole('button', { name: 'Add a task' }).scrollIntoViewIfNeeded();
  await phone.capture('new-visit-clash');
  await pressButton(phone, 'Save visit');

  await pressButton(phone, /Every day.*Amy Khan/);
  await captureWhenVisible(phone, 'Apply to', 'edit-following');
  await page.getByRole('radio', { name: 'This visit' }).click();
  await phone.capture('edit-visit');
  await pressButton(phone, /Add a second carer/);
  await captureWhenVisible(phone, 'Choose later', 'second-carer');
  await pressButton(phone, 'Add second carer');
  await pressButton(phone, /^Cancel this visit/);
  await captureWhenVisible(phone, /visit stays until/, 'cancel-sheet');
  await pressButton(phone, 'Cancel visit');
  await captureWhenVisible(phone, 'This visit was cancelled', 'cancelled');
  await pressButton(phone, 'Done');

  await pressButton(phone, 'Pause visits');
  await captureWhenVisible(phone, 'First day away', 'pause-sheet');
  await pressButton(phone, 'Confirm pause');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureWhenVisible(phone, 'No visits while paused', 'client-paused');
  await pressButton(phone, 'Change');
  await captureWhenVisible(phone, /only one pause/, 'pause-sheet-change');
});

test('a covered visit of a series, and an overnight visit after midnight', async ({
  openPhone,
}) => {
  const { agency, amy, tom, client, today, addVisit } = await createPlanningScenario();
  const series = buildSeriesDetails({
    carerId: tom.id,
    clientId: client.id,
    startDate: addLocalDays(today, 1),
  });
  await addVisitSeries(agency, [series]);
  const visitId = getSeriesVisitId(series.id, series.startDate);
  await agency.database
    .getCollection(VISITS)
    .doc(visitId)
    .update({ carerId: amy.id, isEditedIndividually: true });
  const overnightVisit = await addVisit({
    scheduledStart: subHours(new Date(), 18),
    scheduledEnd: addHours(new Date(), 1),
  });
  const phone = await openPhone();
  await phone.signIn(agency.manager.email);

  await phone.goToRoute(`/visit-records/${overnightVisit.id}`);
  await captureWhenVisible(phone, 'Rebook for now', 'overnight-record');

  await phone.goToRoute(`/planning/visits/${visitId}`);
  await phone.page.getByRole('radio', { name: 'This and following' }).click();
  await captureWhenVisible(phone, /Saving replaces/, 'edit-following-covered');
  await agency.database
    .getCollection(VISIT_SERIES)
    .doc(series.id)
    .update({ startDate: addLocalDays(today, 7) });
  await captureWhenVisible(phone, /brings them forward/, 'edit-following-later-change');

  await pressButton(phone, /^Cancel this visit/);
  await phone.page.getByRole('dialog').getByRole('radio', { name: 'This and following' }).click();
  await captureWhenVisible(phone, 'Cancel this and following', 'cancel-following');
});

test('a new agency', async ({ openPhone }) => {
  const agency = await createAgency();
  const client = await agency.addClient({ name: LONG_NAME });
  const phone = await openPhone();
  await phone.signIn(agency.manager.email);

  await captureRoutes(phone, [
    ['/rota', 'No carers yet', 'empty'],
    [`/planning/carers/${agency.manager.id}`, /^No visits$/, 'carer-day-empty'],
    ['/planning/cover/all', 'Nothing left to cover', 'cover-all-empty'],
    [`/clients/${client.id}/schedule`, 'No visits planned', 'client-schedule-empty'],
  ]);

  await agency.addVisits(
    [agency.manager.id, null].map((carerId) => ({ carerId, clientId: client.id })),
  );
  await phone.goToRoute('/planning/cover');
  await captureWhenVisible(phone, 'Nobody is free at this time.', 'nobody-free');
});
