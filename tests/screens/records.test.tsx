import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { addHours, subHours, subMinutes } from 'date-fns';

import {
  addClientRecords,
  buildAssessment,
  buildCarePlan,
  buildLog,
  readClientRecords,
} from '@/dev/fixtures/careRecords';
import type { Phone } from '@/dev/fixtures/phone';
import { createVisitScenario, type VisitScenario } from '@/dev/fixtures/visitScenario';
import { ASSESSMENTS, type Assessment } from '@/src/domain/clients/assessment';
import { CARE_PLANS, type CarePlan } from '@/src/domain/clients/carePlan';
import { offsetCoordinates } from '@/src/domain/geo/coordinates';
import { OBSERVATION_LOGS, type ObservationLog } from '@/src/domain/logs/observationLog';
import type { Visit } from '@/src/domain/visits/visit';

import { launchAppAs, renderApp } from '../support/renderApp';
import { enterText, pressButton, pressControl } from '../support/userSteps';

/** Opens `path` under the carer's visit, 700 m south-west of the client. */
async function openAsCarer(path: string, visitOverrides: Partial<Visit> = {}) {
  const scenario = await createVisitScenario(visitOverrides);
  const route = `/visits/${scenario.visit.id}${path}`;
  const phone = await launchAppAs(scenario.carer, route);
  phone.device.location.setPosition(offsetCoordinates(scenario.client, -495, -495));
  await screen.findAllByText(scenario.client.name);
  return { ...scenario, phone, route };
}

async function openAsManager(path: string) {
  const scenario = await createVisitScenario();
  const route = `/clients/${scenario.client.id}${path}`;
  return { ...scenario, route, phone: await launchAppAs(scenario.agency.manager, route) };
}

async function restartApp(phone: Phone, route: string): Promise<void> {
  await screen.unmount();
  await phone.restart();
  await renderApp(phone, route);
}

function addLogs({ agency, client, carer }: VisitScenario, ...logs: Partial<ObservationLog>[]) {
  const records = logs.map((log) => buildLog({ clientId: client.id, authorId: carer.id, ...log }));
  return addClientRecords(agency, OBSERVATION_LOGS, records);
}

function addCarePlan({ agency, client }: VisitScenario, plan: Partial<CarePlan> = {}) {
  return addClientRecords(agency, CARE_PLANS, [buildCarePlan({ clientId: client.id, ...plan })]);
}

function addAssessments({ agency, client }: VisitScenario, ...assessments: Partial<Assessment>[]) {
  const records = assessments.map((fields) => buildAssessment({ clientId: client.id, ...fields }));
  return addClientRecords(agency, ASSESSMENTS, records);
}

async function expectText(text: string | RegExp): Promise<void> {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

describe('Logs', () => {
  it('sends an offline log and end with their original times (acceptance check 6)', async () => {
    const { agency, client, visit, phone } = await openAsCarer('', {
      status: 'in_progress',
      scheduledStart: subMinutes(new Date(), 30),
    });
    phone.setAirplaneMode(true);
    const disconnectedAt = Date.now();

    await pressButton('Logs');
    await pressControl('radio', '6');
    await pressButton('Save log');
    await expectText('Queued – will send when online');
    await pressButton('Back');
    await pressButton('End visit');
    await expectText('End this visit?');
    await pressButton('End visit');
    await expectText('Visit completed');
    const reconnectedAt = Date.now();
    phone.setAirplaneMode(false);

    await waitFor(() => expect(phone.getSyncState().pendingActions).toEqual([]));
    const logs = await readClientRecords(agency, OBSERVATION_LOGS, client.id);
    const { status, departedAt } = await agency.readVisit(visit.id);
    expect(logs).toMatchObject([{ type: 'pain', value: 6, visitId: visit.id }]);
    expect(status).toBe('completed');
    for (const time of [logs[0]?.recordedAt, departedAt]) {
      expect(time?.getTime()).toBeGreaterThanOrEqual(disconnectedAt);
      expect(time?.getTime()).toBeLessThan(reconnectedAt);
    }
  });

  it('blocks Save for pain 12 with a range error (acceptance check 7)', async () => {
    await openAsCarer('/logs');

    await enterText('Pain score', '12');

    await expectText('Pain must be a whole number from 0 to 10');
    expect(screen.getByRole('button', { name: 'Save log' })).toBeDisabled();
  });

  it('refuses a value below the range when Save is pressed', async () => {
    const { phone } = await openAsCarer('/logs');
    await pressControl('radio', 'Temp');
    await enterText('Temperature in °C', '3');

    await pressButton('Save log');

    await expectText('Temperature must be from 30 to 45 °C');
    expect(phone.getSyncState().records.observationLogs).toEqual({});
  });

  it("adds a drink to the day's total", async () => {
    await addLogs(await openAsCarer('/logs'), { type: 'fluid', value: 250 });
    await pressControl('radio', 'Fluids');

    await enterText('Fluids in ml', '1,000 ml');
    await pressButton('Save log');

    await expectText('1,250 ml today');
  });

  it('leaves a drink that was entered in error out of the total', async () => {
    await addLogs(
      await openAsCarer('/logs'),
      { type: 'fluid', value: 250 },
      { type: 'fluid', value: 900 },
    );
    await pressControl('radio', 'Fluids');

    await pressButton(/^Options for Fluids 900 ml/);
    await pressButton('Mark as entered in error');

    await expectText('Entered in error');
    await expectText('250 ml today');
  });

  it("offers no correction of a colleague's log", async () => {
    const scenario = await openAsCarer('/logs');

    await addLogs(scenario, { authorId: scenario.agency.manager.id });

    await expectText(/· Priya Shah$/);
    expect(screen.queryByRole('button', { name: /^Options for/ })).toBeNull();
  });

  it('offers a prefilled alert after a high pain score', async () => {
    await openAsCarer('/logs');
    await pressControl('radio', '8');
    await enterText('Comment', 'Left hip');

    await pressButton('Save log');
    await pressButton('Raise an alert');

    expect(await screen.findByLabelText('What happened?')).toHaveDisplayValue(
      'Pain is high at 8 / 10. Left hip',
    );
    expect(screen.getByRole('radio', { name: /Health concern/ })).toBeChecked();
  });

  it('keeps the entry when storage is full', async () => {
    const { phone } = await openAsCarer('/logs');
    await enterText('Pain score', '4');
    phone.device.keyValueStore.setCapacityBytes(0);

    await pressButton('Save log');

    await expectText(/^Not saved/);
    expect(screen.getByLabelText('Pain score')).toHaveDisplayValue('4');
  });

  it('restores a half-typed note after a restart', async () => {
    const { phone, route } = await openAsCarer('/logs');
    await pressControl('radio', 'Note');
    await enterText('Your note', 'Ate half of');

    await restartApp(phone, route);

    expect(await screen.findByLabelText('Your note')).toHaveDisplayValue('Ate half of');
  });

  it('does not show a half-typed note on another visit to the same client', async () => {
    const { agency, carer, client, phone } = await openAsCarer('/logs');
    const otherVisit = await agency.addVisit({ carerId: carer.id, clientId: client.id });
    await pressControl('radio', 'Note');
    await enterText('Your note', 'Ate half of');

    await restartApp(phone, `/visits/${otherVisit.id}/logs`);
    await pressControl('radio', 'Note');

    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('');
  });

  it("is read-only for tomorrow's visit", async () => {
    await openAsCarer('/logs', { scheduledStart: addHours(new Date(), 24) });

    await expectText('Logs can be added only on the day of the visit');
    expect(screen.queryByRole('button', { name: 'Save log' })).toBeNull();
  });

  it("charts a manager's fluid total beyond the first page of logs", async () => {
    const drinks = Array.from({ length: 35 }, () => ({ type: 'fluid', value: 50 }) as const);
    await addLogs(await openAsManager('/logs'), ...drinks);

    await pressControl('radio', 'Fluids');

    const chart = await screen.findByRole('img', { name: /^Fluids chart: .* 1,750 ml$/ });
    await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
    expect(within(chart).getByText('2,000')).toBeOnTheScreen();
  });
});

describe('Map', () => {
  it('shows the pin, the address and the offline note with no signal (acceptance check 11)', async () => {
    const { phone, route, client } = await openAsCarer('');
    phone.setAirplaneMode(true);

    await restartApp(phone, `${route}/map`);

    await expectText('Offline – estimates unavailable');
    await expectText(client.address);
    expect(screen.getByRole('img', { name: 'Home of Margaret Ellis' })).toBeOnTheScreen();
  });

  it('shows the last known route after an offline restart with no fix', async () => {
    const { phone, route } = await openAsCarer('/map');
    await expectText('0.6 mi');
    phone.setAirplaneMode(true);
    phone.device.location.setPosition(null);

    await restartApp(phone, route);

    await expectText(/^Last known route.*700 m to the north-east, in a straight line$/);
  });

  it('estimates the journey', async () => {
    await openAsCarer('/map');

    for (const text of ['0.6 mi', '4 min', 'Now']) await expectText(text);
  });

  it('opens directions even when location is denied', async () => {
    const { phone, client } = await openAsCarer('');
    phone.device.location.setPermission('denied');
    await pressButton('Map');
    await expectText('Your location is off');

    await pressButton('Open in Maps');

    expect(phone.device.externalApps.getRequests()).toEqual([
      { type: 'directions', destination: { lat: client.lat, lng: client.lng } },
    ]);
  });

  it('offers SOS during a visit', async () => {
    await openAsCarer('/map', { status: 'in_progress' });

    expect(await screen.findByRole('button', { name: 'SOS' })).toBeOnTheScreen();
  });
});

describe('Care plan', () => {
  it('is readable after an offline restart', async () => {
    const scenario = await openAsCarer('/care-plan');
    await addCarePlan(scenario);
    await expectText('Saved on this phone');
    scenario.phone.setAirplaneMode(true);

    await restartApp(scenario.phone, scenario.route);

    expect(await screen.findByRole('heading', { name: 'Mornings' })).toBeOnTheScreen();
  });

  it('tells the carer of an edit since their last visit', async () => {
    const scenario = await openAsCarer('');
    const { agency, carer, client } = scenario;
    await agency.addVisit({
      carerId: carer.id,
      clientId: client.id,
      status: 'completed',
      scheduledStart: subHours(new Date(), 24),
    });

    await addCarePlan(scenario);

    await expectText('Care plan updated since your last visit');
    await pressButton('Read');
    await expectText('Updated since your last visit');
  });

  it("restores a manager's draft after a restart", async () => {
    const { phone, route } = await openAsManager('/care-plan');
    await pressButton('Write care plan');
    await enterText('Care plan text', 'Likes strong');

    await restartApp(phone, route);
    await pressButton('Continue your draft');

    expect(await screen.findByLabelText('Care plan text')).toHaveDisplayValue('Likes strong');
  });

  it("saves a draft only after the manager has reviewed a colleague's newer version", async () => {
    const scenario = await openAsManager('/care-plan');
    await pressButton('Write care plan');
    await enterText('Care plan text', 'Likes strong tea.');
    await addCarePlan(scenario, { body: 'No hot drinks.' });
    await expectText(/saved version 1 while you were writing/);
    expect(screen.getByRole('button', { name: 'Save new version' })).toBeDisabled();

    await pressButton('Review');
    await expectText('No hot drinks.');
    await pressButton('Continue with my draft');
    await pressButton('Save new version');

    await expectText('Version 2 saved');
  });

  it('opens an earlier version from the history', async () => {
    const scenario = await openAsManager('/care-plan');
    await addCarePlan(scenario, { body: 'Uses a stick.' });
    await addCarePlan(scenario, { version: 2, body: 'Uses a frame.' });

    await pressButton('Version history');
    await pressButton(/Version 1/);

    await expectText('Uses a stick.');
  });
});

describe('Assessments', () => {
  it('hides an archived assessment from the carer', async () => {
    await addAssessments(
      await openAsCarer('/assessments'),
      { title: 'Nutrition', archived: true },
      { title: 'Falls risk' },
    );

    await expectText('Falls risk');
    expect(screen.queryByText('Nutrition')).toBeNull();
  });

  it('opens an assessment with no signal', async () => {
    const scenario = await openAsCarer('/assessments');
    await addAssessments(scenario, { title: 'Falls risk', body: 'Keep the hall clear.' });
    await expectText('Saved on this phone');
    scenario.phone.setAirplaneMode(true);

    await pressButton(/Falls risk/);

    await expectText('Keep the hall clear.');
  });

  it('lets a manager add an assessment', async () => {
    await openAsManager('/assessments');
    await pressButton('Add assessment');

    await enterText('Title', 'Nutrition');
    await enterText('Findings and actions', 'Weigh weekly.');
    await pressButton('Save assessment');

    expect(await screen.findByRole('button', { name: /Nutrition/ })).toBeOnTheScreen();
  });

  it('lets a manager edit an assessment', async () => {
    await addAssessments(await openAsManager('/assessments/falls'), { id: 'falls' });
    await pressButton('Edit assessment');

    await enterText('Findings and actions', 'Low risk.');
    await pressButton('Save assessment');

    await expectText('Low risk.');
  });

  it('lets a manager restore an assessment that they archived', async () => {
    await addAssessments(await openAsManager('/assessments/falls'), { id: 'falls' });
    await pressButton('Archive assessment');
    await pressButton('Archive');

    await pressButton('Restore assessment');

    expect(await screen.findByRole('button', { name: 'Edit assessment' })).toBeOnTheScreen();
  });
});
