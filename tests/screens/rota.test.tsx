import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns';
import { range } from 'es-toolkit';

import { createAgency, type Agency } from '@/dev/fixtures/agency';
import { buildSeriesDetails } from '@/dev/fixtures/rotaBuilders';
import { addVisitSeries } from '@/dev/fixtures/rotaRecords';
import { getEntities } from '@/functions/src/shared/snapshots';
import { offsetCoordinates } from '@/src/domain/geo/coordinates';
import { formatShortDay } from '@/src/domain/time/format';
import { addLocalDays, toInstant, toLocalDate } from '@/src/domain/time/zonedTime';
import { VISITS, type Visit } from '@/src/domain/visits/visit';

import { launchAppAs } from '../support/renderApp';
import { enterText, pickValue, pressButton, pressControl } from '../support/userSteps';

/** Creates an agency with two carers and a client, where it is now about midday. */
async function createScenario() {
  const agency = await createAgency();
  const [amy, tom, client] = await Promise.all([
    agency.addStaff({ displayName: 'Amy Khan', joinedAt: new Date() }),
    agency.addStaff({ displayName: 'Tom Reid' }),
    agency.addClient({ name: 'Margaret Ellis' }),
  ]);
  const { timeZone } = agency.organisation;
  const today = toLocalDate(new Date(), timeZone);
  const getInstant = (time: string) => toInstant(today, time, timeZone);

  /** Adds a visit for Tom, by default from 15:00 to 15:45 today. */
  function addVisit(overrides: Partial<Visit> = {}): Promise<Visit> {
    return agency.addVisit({
      carerId: tom.id,
      clientId: client.id,
      scheduledStart: getInstant('15:00'),
      ...overrides,
    });
  }

  return { agency, amy, tom, client, today, getInstant, addVisit };
}

async function readVisits({ database }: Agency): Promise<Visit[]> {
  return getEntities(await database.getCollection(VISITS).orderBy('scheduledStart').get());
}

async function selectOption(label: string, option: string): Promise<void> {
  await pressButton(new RegExp(`^${label}`));
  await pressControl('radio', new RegExp(option));
}

describe('Rota', () => {
  it('warns of too little travel time once the clients have loaded', async () => {
    const { agency, client, getInstant, addVisit } = await createScenario();
    const distantClient = await agency.addClient(offsetCoordinates(client, 5000));
    await addVisit();
    await addVisit({ clientId: distantClient.id, scheduledStart: getInstant('15:45') });

    await launchAppAs(agency.manager, '/rota');

    expect(await screen.findByRole('button', { name: /Tom Reid.*Tight travel/ })).toBeOnTheScreen();
  });

  it("covers an absent carer's 14 visits in five taps", async () => {
    const { agency, amy, tom, client, getInstant } = await createScenario();
    await agency.addVisits(
      range(14).map((index) => ({
        carerId: tom.id,
        clientId: client.id,
        scheduledStart: addMinutes(getInstant('14:00'), index * 30),
        scheduledEnd: addMinutes(getInstant('14:20'), index * 30),
      })),
    );
    await launchAppAs(agency.manager, '/rota');

    const buttonNames = [
      /Tom Reid/,
      'Mark absent',
      'Confirm absence',
      'Cover all',
      'Confirm 14 visits',
    ];
    for (const buttonName of buttonNames) await pressButton(buttonName);

    expect(await screen.findByText('14 visits covered')).toBeOnTheScreen();
    expect((await readVisits(agency)).map((visit) => visit.carerId)).toEqual(
      Array(14).fill(amy.id),
    );
  });

  it('assigns a visit without a carer to the chosen match', async () => {
    const { agency, tom, addVisit } = await createScenario();
    const visit = await addVisit({ carerId: null });
    await launchAppAs(agency.manager, '/rota');

    await pressButton('Find cover');
    await pressControl('radio', /Tom Reid/);
    await pressButton('Assign to Tom');

    expect(await screen.findByText('Assigned to Tom Reid')).toBeOnTheScreen();
    expect((await agency.readVisit(visit.id)).carerId).toBe(tom.id);
  });

  it("shows a carer's travel total only once their clients have loaded", async () => {
    const { agency, tom, addVisit } = await createScenario();
    await addVisit();

    await launchAppAs(agency.manager, `/planning/carers/${tom.id}`);
    await screen.findByText('Est. travel');

    expect(screen.getByText('Margaret Ellis')).toBeOnTheScreen();
  });

  it('undoes an absence', async () => {
    const { agency, tom } = await createScenario();
    await launchAppAs(agency.manager, `/planning/carers/${tom.id}`);
    await pressButton('Mark absent');
    await pressButton('Confirm absence');

    await pressButton('Undo');
    await pressButton('Remove absence');

    expect(await screen.findByText('Absence removed')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Mark absent' })).toBeOnTheScreen();
  });
});

describe('Visit form', () => {
  it('plans a daily visit with a task', async () => {
    const { agency, amy, getInstant } = await createScenario();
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
    const { agency, tom, addVisit } = await createScenario();
    await addVisit();
    await launchAppAs(agency.manager, `/planning/visits/new?carerId=${tom.id}`);

    await pickValue('Start', '15:30');

    expect(await screen.findByText('Tom is with Margaret Ellis 15:00–15:45')).toBeOnTheScreen();
  });

  it('asks for a day when a weekly visit has none', async () => {
    const { agency } = await createScenario();
    await launchAppAs(agency.manager, '/planning/visits/new?date=2099-01-05');
    await pressControl('radio', 'Weekly');

    await pressControl('checkbox', 'Mon');
    await pressButton('Save visit');

    expect(await screen.findByText('Choose at least one day')).toBeOnTheScreen();
  });

  it('reassigns this and the following visits', async () => {
    const { agency, amy, tom, client, today } = await createScenario();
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

  it("does not overwrite another manager's change", async () => {
    const { agency, amy, addVisit } = await createScenario();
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
    const { agency, addVisit } = await createScenario();
    await launchAppAs(agency.manager, `/planning/visits/${(await addVisit()).id}`);

    await pressButton(/Add a second carer/);
    await selectOption('Second carer', 'Amy Khan');
    await pressButton('Add second carer');

    expect(await screen.findByText('Also with Amy Khan')).toBeOnTheScreen();
  });

  it('warns that an unassigned second visit is not cancelled', async () => {
    const { agency, addVisit } = await createScenario();
    const secondVisit = await addVisit({ carerId: null });
    const visit = await addVisit({ pairedVisitId: secondVisit.id });
    await launchAppAs(agency.manager, `/planning/visits/${visit.id}`);

    await pressButton(/Cancel this visit/);

    expect(await screen.findByText(/The second carer’s visit stays/)).toBeOnTheScreen();
  });

  it('cancels a visit with a reason', async () => {
    const { agency, addVisit } = await createScenario();
    const visit = await addVisit();
    await launchAppAs(agency.manager, `/planning/visits/${visit.id}`);

    await pressButton(/Cancel this visit/);
    await pressControl('radio', 'Family visiting');
    await pressButton('Cancel visit');

    expect(await screen.findByText('Visit cancelled')).toBeOnTheScreen();
    expect((await agency.readVisit(visit.id)).cancellationReason).toBe('Family visiting');
  });
});

it('pauses and resumes a client', async () => {
  const { agency, client, addVisit } = await createScenario();
  await addVisit();
  await launchAppAs(agency.manager, `/clients/${client.id}/schedule`);

  await pressButton('Pause visits');
  await pressButton('Confirm pause');
  await pressButton('Resume visits');

  expect(await screen.findByText('Visits resumed')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /Today.*Tom Reid/ })).toBeOnTheScreen();
});
