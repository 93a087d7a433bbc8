import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns';
import { range } from 'es-toolkit';

import { offsetCoordinates } from '@/src/domain/geo/coordinates';

import { createPlanningScenario, readVisits } from '../../support/planningScenario';
import { launchAppAs, openPhone, renderApp } from '../../support/renderApp';
import { pressButton, pressControl } from '../../support/userSteps';

describe('Rota', () => {
  it('warns of too little travel time once the clients have loaded', async () => {
    const { agency, client, getInstant, addVisit } = await createPlanningScenario();
    const distantClient = await agency.addClient(offsetCoordinates(client, 5000));
    await addVisit();
    await addVisit({ clientId: distantClient.id, scheduledStart: getInstant('15:45') });

    await launchAppAs(agency.manager, '/rota');

    expect(await screen.findByRole('button', { name: /Tom Reid.*Tight travel/ })).toBeOnTheScreen();
  });

  it("covers an absent carer's 14 visits in five taps", async () => {
    const { agency, amy, tom, client, getInstant } = await createPlanningScenario();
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
    const { agency, tom, addVisit } = await createPlanningScenario();
    const visit = await addVisit({ carerId: null });
    await launchAppAs(agency.manager, '/rota');

    await pressButton('Find cover');
    await pressControl('radio', /Tom Reid/);
    await pressButton('Assign to Tom');

    expect(await screen.findByText('Assigned to Tom Reid')).toBeOnTheScreen();
    expect((await agency.readVisit(visit.id)).carerId).toBe(tom.id);
  });

  it("shows a carer's travel total only once their clients have loaded", async () => {
    const { agency, tom, addVisit } = await createPlanningScenario();
    await addVisit();

    await renderApp(await openPhone(agency.manager), `/planning/carers/${tom.id}`);
    await screen.findByText('Est. travel');

    expect(screen.getByText('Margaret Ellis')).toBeOnTheScreen();
  });

  it('undoes an absence', async () => {
    const { agency, tom } = await createPlanningScenario();
    await launchAppAs(agency.manager, `/planning/carers/${tom.id}`);
    await pressButton('Mark absent');
    await pressButton('Confirm absence');

    await pressButton('Undo');
    await pressButton('Remove absence');

    expect(await screen.findByText('Absence removed')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Mark absent' })).toBeOnTheScreen();
  });
});

it('pauses and resumes a client', async () => {
  const { agency, client, addVisit } = await createPlanningScenario();
  await addVisit();
  await launchAppAs(agency.manager, `/clients/${client.id}/schedule`);

  await pressButton('Pause visits');
  await pressButton('Confirm pause');
  await pressButton('Resume visits');

  expect(await screen.findByText('Visits resumed')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /Today.*Tom Reid/ })).toBeOnTheScreen();
});
