import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { addHours, subDays } from 'date-fns';
import { range } from 'es-toolkit';

import { addClientRecords, buildLog, readClientRecords } from '@/dev/fixtures/careRecords';
import { createVisitScenario, type VisitScenario } from '@/dev/fixtures/visitScenario';
import { OBSERVATION_LOGS, type ObservationLog } from '@/src/domain/logs/observationLog';

import { openAsCarer, openAsManager, openVisitInProgress } from '../../support/openClientRecords';
import { enterText, expectText, pressButton, pressControl } from '../../support/userSteps';

function addLogs({ agency, client, carer }: VisitScenario, ...logs: Partial<ObservationLog>[]) {
  const records = logs.map((log) => buildLog({ clientId: client.id, authorId: carer.id, ...log }));
  return addClientRecords(agency, OBSERVATION_LOGS, records);
}

async function createScenarioWithDrinks(volumesMl: number[]): Promise<VisitScenario> {
  const scenario = await createVisitScenario();
  await addLogs(scenario, ...volumesMl.map((value) => ({ type: 'fluid', value }) as const));
  return scenario;
}

describe('Logs', () => {
  it('sends an offline log and end with their original times (acceptance check 6)', async () => {
    const { agency, client, visit, phone } = await openVisitInProgress();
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
    await openAsCarer('/logs', await createScenarioWithDrinks([250]));
    await pressControl('radio', 'Fluids');

    await enterText('Fluids in ml', '1,000 ml');
    await pressButton('Save log');

    await expectText('1,250 ml today');
  });

  it('leaves a drink that was entered in error out of the total', async () => {
    await openAsCarer('/logs', await createScenarioWithDrinks([250, 900]));
    await pressControl('radio', 'Fluids');

    await pressButton(/^Options for Fluids 900 ml/);
    await pressButton('Mark as entered in error');

    await expectText('Entered in error');
    await expectText('250 ml today');
  });

  it("offers no correction of a colleague's log", async () => {
    const scenario = await createVisitScenario();
    await addLogs(scenario, { authorId: scenario.agency.manager.id });

    await openAsCarer('/logs', scenario);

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

  it('compares a weight with one that is older than the cached weights', async () => {
    const scenario = await createVisitScenario();
    const dailyWeights = range(1, 41).map((ageDays) => {
      const time = subDays(new Date(), ageDays);
      const value = ageDays === 40 ? 70 : 66;
      return { type: 'weight', value, recordedAt: time, receivedAt: time } as const;
    });
    await addLogs(scenario, ...dailyWeights);
    const { phone } = await openAsCarer('/logs', scenario);
    await pressControl('radio', 'Weight');
    await phone.waitForListeners();

    await enterText('Weight in kg', '65');
    await pressButton('Save log');

    await expectText(/7% below the highest of the last six months \(70/);
  });

  it('keeps the entry when storage is full', async () => {
    const { phone } = await openAsCarer('/logs');
    await enterText('Pain score', '4');
    phone.device.keyValueStore.setCapacityBytes(0);

    await pressButton('Save log');

    await expectText(/^Not saved/);
    expect(screen.getByLabelText('Pain score')).toHaveDisplayValue('4');
  });

  it("is read-only for tomorrow's visit", async () => {
    await openAsCarer(
      '/logs',
      await createVisitScenario({ scheduledStart: addHours(new Date(), 24) }),
    );

    await expectText('Logs can be added only on the day of the visit');
    expect(screen.queryByRole('button', { name: 'Save log' })).toBeNull();
  });

  it("charts a manager's fluid total beyond the first page of logs", async () => {
    await openAsManager(
      '/logs',
      await createScenarioWithDrinks(Array.from({ length: 35 }, () => 50)),
    );

    await pressControl('radio', 'Fluids');

    const chart = await screen.findByRole('img', { name: /^Fluids chart: .* 1,750 ml$/ });
    await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
    expect(within(chart).getByText('2,000')).toBeOnTheScreen();
  });
});
