import { describe, expect, it } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

import { readClientRecords } from '@/dev/fixtures/careRecords';
import { OBSERVATION_LOGS } from '@/src/domain/logs/observationLog';
import { VISITS } from '@/src/domain/visits/visit';

import { openAsCarer, openVisitInProgress } from '../../support/openClientRecords';
import { restartApp } from '../../support/renderApp';
import { enterText, expectText, pressButton, pressControl } from '../../support/userSteps';

describe('a drafted log', () => {
  it('selects the next unsaved type after a save', async () => {
    await openAsCarer('/logs');
    await pressControl('radio', '8');
    await pressControl('radio', 'Temp');
    await enterText('Temperature in °C', '37.2');

    await pressButton('Save log');

    await expectText('Temperature saved. Not saved yet: pain.');
    expect(screen.getByLabelText('Pain score')).toHaveDisplayValue('8');
  });

  it('opens an unsaved log from the End visit sheet', async () => {
    await openVisitInProgress();
    await pressButton('Logs');
    await pressControl('radio', '8');
    await pressButton('Back');
    await pressButton('End visit');
    await expectText('Not saved yet: pain.');

    await pressButton('Open logs');

    expect(await screen.findByLabelText('Pain score')).toHaveDisplayValue('8');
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
});

describe('a drafted end note', () => {
  const text = 'The milk is running low';

  async function draftEndNote() {
    const scenario = await openVisitInProgress();
    await pressButton('End visit');
    await enterText('Note for the next carer (optional)', text);
    const visitRef = scenario.agency.database.getCollection(VISITS).doc(scenario.visit.id);
    return { ...scenario, visitRef };
  }

  it('is saved as a note after the visit is completed on the server', async () => {
    const { agency, client, visit, visitRef } = await draftEndNote();
    await visitRef.update({ status: 'completed', departedAt: new Date() });

    await pressButton('Save as a note');

    await waitFor(async () => {
      const logs = await readClientRecords(agency, OBSERVATION_LOGS, client.id);
      expect(logs).toMatchObject([{ type: 'note', text, visitId: visit.id }]);
    });
  });

  it('is not offered if the completed visit has that note', async () => {
    const { visitRef } = await draftEndNote();

    await visitRef.update({ status: 'completed', departedAt: new Date(), note: text });

    await expectText('Completed');
    expect(screen.queryByText('Save as a note')).toBeNull();
  });

  it('can be copied after the visit is reassigned', async () => {
    const { agency, visitRef } = await draftEndNote();

    await visitRef.update({ carerId: agency.manager.id });

    await expectText('This visit is not on your rota');
    expect(await screen.findByLabelText('Note for the next carer')).toHaveDisplayValue(text);
  });
});
