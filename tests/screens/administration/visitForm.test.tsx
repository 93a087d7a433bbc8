import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { buildSeriesDetails } from '@/dev/fixtures/rotaBuilders';
import { addVisitSeries } from '@/dev/fixtures/rotaRecords';
import { getPlannedSchedule } from '@/src/domain/rota/visitDetails';
import { getSeriesVisitId } from '@/src/domain/rota/visitSeries';
import { formatShortDay } from '@/src/domain/time/format';
import { addLocalDays } from '@/src/domain/time/zonedTime';
import { VISITS } from '@/src/domain/visits/visit';

import { createPlanningScenario, readVisits } from '../../support/planningScenario';
import { launchAppAs } from '../../support/renderApp';
import { enterText, pickValue, pressButton, pressControl } from '../../support/userSteps';

async function selectOption(label: string, option: string): Promise<void> {
  await pressButton(new RegExp(`^${label}`));
  await pressControl('radio', new RegExp(option));
}

/** Opens the first visit of Tom's series, which was moved three days later and given to Amy. */
async function openEditedSeriesVisit() {
  const { agency, amy, tom, client, today } = await createPlanningScenario();
  const dates = { startDate: addLocalDays(today, 1), endDate: addLocalDays(today, 2) };
  const series = buildSeriesDetails({ carerId: tom.id, clientId: client.id, ...dates });
  await addVisitSeries(agency, [series]);
  const visitId = getSeriesVisitId(series.id, series.startDate);
  await agency.database
    .getCollection(VISITS)
    .doc(visitId)
    .update({
      ...getPlannedSchedule(addLocalDays(today, 4), series, agency.organisation.timeZone),
      carerId: amy.id,
      isEditedIndividually: true,
    });
  await launchAppAs(agency.manager, `/planning/visits/${visitId}`);
  return { agency, amy, series };
}

describe('Visit form', () => {
  it('plans a daily visit with a task', async () => {
    const { agency, amy, getInstant } = await createPlanningScenario();
    await launchAppAs(agency.manager, '/planning/visits/new');

    await selectOption('Client', 'Margaret Ellis');
    await pickValue('Start', '16:00');
    await pressControl('radio', 'Weekly');
    await pressControl('checkbox', 'Every day');
    await selectOption('Carer', 'Amy Khan');
    await pressButton('Add a task');
    await enterText('Task 1', 'Prepare tea');
    await pressButton('Save visit');

    expect(await screen.findByText('Recurring visit planned')).toBeOnTheScreen();
    const visits = await readVisits(agency);
    expect(visits).toHaveLength(29);
    expect(visits[0]).toMatchObject({
      carerId: amy.id,
      scheduledEnd: getInstant('16:30'),
      tasks: [{ title: 'Prepare tea' }],
    });
  });

  it('warns of a clash before saving', async () => {
    const { agency, tom, addVisit } = await createPlanningScenario();
    await addVisit();
    await launchAppAs(agency.manager, `/planning/visits/new?carerId=${tom.id}`);

    await pickValue('Start', '15:30');

    expect(await screen.findByText('Tom is with Margaret Ellis 15:00–15:45')).toBeOnTheScreen();
  });

  it('asks for a day when a weekly visit has none', async () => {
    const { agency } = await createPlanningScenario();
    await launchAppAs(agency.manager, '/planning/visits/new?date=2099-01-05');
    await pressControl('radio', 'Weekly');

    await pressControl('checkbox', 'Mon');
    await pressButton('Save visit');

    expect(await screen.findByText('Choose at least one day')).toBeOnTheScreen();
  });

  it('reassigns this and the following visits', async () => {
    const { agency, amy, tom, client, today } = await createPlanningScenario();
    const dates = { startDate: addLocalDays(today, 1), endDate: addLocalDays(today, 3) };
    const series = buildSeriesDetails({ carerId: tom.id, clientId: client.id, ...dates });
    await addVisitSeries(agency, [series]);
    await launchAppAs(agency.manager, `/clients/${client.id}/schedule`);

    await pressButton(new RegExp(formatShortDay(addLocalDays(today, 2))));
    await pressControl('radio', 'This and following');
    await selectOption('Carer', 'Amy Khan');
    await pressButton('Save changes');

    expect(await screen.findByText('Visits updated')).toBeOnTheScreen();
    expect((await readVisits(agency)).map((visit) => visit.carerId)).toEqual([
      tom.id,
      amy.id,
      amy.id,
    ]);
  });

  it('keeps the regular carer when a task is changed from a covered visit onwards', async () => {
    const { agency, series } = await openEditedSeriesVisit();

    await enterText('Task 1', 'Prepare tea');
    await pressControl('radio', 'This and following');
    await pressButton('Save changes');

    expect(await screen.findByText('Visits updated')).toBeOnTheScreen();
    expect((await readVisits(agency)).at(-1)).toMatchObject({
      carerId: series.carerId,
      tasks: [{ title: 'Prepare tea' }],
    });
  });

  it("restores a covered visit's carer when the scope returns to that visit", async () => {
    const { agency, amy } = await openEditedSeriesVisit();

    await pressControl('radio', 'This and following');
    await pressControl('radio', 'This visit');
    await pressButton('Save changes');

    expect(await screen.findByText('Visit updated')).toBeOnTheScreen();
    expect((await readVisits(agency)).at(-1)?.carerId).toBe(amy.id);
  });

  it("shows a moved visit's seriesDate before cancelling the following visits", async () => {
    const { series } = await openEditedSeriesVisit();
    await pressButton(/Cancel this visit/);

    await pressControl('radio', 'This and following');

    const hint = new RegExp(`^From ${formatShortDay(series.startDate)}\\.`);
    expect(await screen.findByText(hint)).toBeOnTheScreen();
  });

  it("does not overwrite another manager's change", async () => {
    const { agency, amy, addVisit } = await createPlanningScenario();
    const visit = await addVisit();
    await launchAppAs(agency.manager, `/planning/visits/${visit.id}`);
    await pickValue('Start', '16:00');

    await agency.database
      .getCollection(VISITS)
      .doc(visit.id)
      .update({ carerId: amy.id, revision: 2, updatedBy: 'other-manager' });
    await pressButton('Save changes');

    expect(await screen.findByText(/Someone else changed this/)).toBeOnTheScreen();
  });

  it('adds a second carer', async () => {
    const { agency, addVisit } = await createPlanningScenario();
    await launchAppAs(agency.manager, `/planning/visits/${(await addVisit()).id}`);

    await pressButton(/Add a second carer/);
    await selectOption('Second carer', 'Amy Khan');
    await pressButton('Add second carer');

    expect(await screen.findByText('Also with Amy Khan')).toBeOnTheScreen();
  });

  it('warns that an unassigned second visit is not cancelled', async () => {
    const { agency, addVisit } = await createPlanningScenario();
    const secondVisit = await addVisit({ carerId: null });
    const visit = await addVisit({ pairedVisitId: secondVisit.id });
    await launchAppAs(agency.manager, `/planning/visits/${visit.id}`);

    await pressButton(/Cancel this visit/);

    expect(await screen.findByText(/The second carer’s visit stays/)).toBeOnTheScreen();
  });

  it('cancels a visit with a reason', async () => {
    const { agency, addVisit } = await createPlanningScenario();
    const visit = await addVisit();
    await launchAppAs(agency.manager, `/planning/visits/${visit.id}`);

    await pressButton(/Cancel this visit/);
    await pressControl('radio', 'Family visiting');
    await pressButton('Cancel visit');

    expect(await screen.findByText('Visit cancelled')).toBeOnTheScreen();
    expect((await agency.readVisit(visit.id)).cancellationReason).toBe('Family visiting');
  });
});
