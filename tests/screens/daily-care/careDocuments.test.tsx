import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { subHours } from 'date-fns';

import { addClientRecords, buildAssessment, buildCarePlan } from '@/dev/fixtures/careRecords';
import { createVisitScenario, type VisitScenario } from '@/dev/fixtures/visitScenario';
import { ASSESSMENTS, type Assessment } from '@/src/domain/clients/assessment';
import { CARE_PLANS, type CarePlan } from '@/src/domain/clients/carePlan';

import { openAsCarer, openAsManager } from '../../support/openClientRecords';
import { restartApp } from '../../support/renderApp';
import { enterText, expectText, pressButton } from '../../support/userSteps';

function addCarePlan({ agency, client }: VisitScenario, plan: Partial<CarePlan> = {}) {
  return addClientRecords(agency, CARE_PLANS, [buildCarePlan({ clientId: client.id, ...plan })]);
}

async function createScenarioWithAssessments(...assessments: Partial<Assessment>[]) {
  const scenario = await createVisitScenario();
  const records = assessments.map((fields) =>
    buildAssessment({ clientId: scenario.client.id, ...fields }),
  );
  await addClientRecords(scenario.agency, ASSESSMENTS, records);
  return scenario;
}

describe('Care plan', () => {
  it('is readable after an offline restart', async () => {
    const scenario = await createVisitScenario();
    await addCarePlan(scenario);
    const { phone, route } = await openAsCarer('/care-plan', scenario);
    await expectText('Saved on this phone');
    phone.setAirplaneMode(true);

    await restartApp(phone, route);

    expect(await screen.findByRole('heading', { name: 'Mornings' })).toBeOnTheScreen();
  });

  it('tells the carer of an edit since their last visit', async () => {
    const scenario = await createVisitScenario();
    const { agency, carer, client } = scenario;
    await agency.addVisit({
      carerId: carer.id,
      clientId: client.id,
      status: 'completed',
      scheduledStart: subHours(new Date(), 24),
    });
    await addCarePlan(scenario);

    await openAsCarer('', scenario);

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
    const scenario = await createVisitScenario();
    await addCarePlan(scenario, { body: 'Uses a stick.' });
    await addCarePlan(scenario, { version: 2, body: 'Uses a frame.' });
    await openAsManager('/care-plan', scenario);

    await pressButton('Version history');
    await pressButton(/Version 1/);

    await expectText('Uses a stick.');
  });
});

describe('Assessments', () => {
  it('hides an archived assessment from the carer', async () => {
    const scenario = await createScenarioWithAssessments(
      { title: 'Nutrition', archived: true },
      { title: 'Falls risk' },
    );

    await openAsCarer('/assessments', scenario);

    await expectText('Falls risk');
    expect(screen.queryByText('Nutrition')).toBeNull();
  });

  it('opens an assessment with no signal', async () => {
    const scenario = await createScenarioWithAssessments({
      title: 'Falls risk',
      body: 'Keep the hall clear.',
    });
    const { phone } = await openAsCarer('/assessments', scenario);
    await expectText('Saved on this phone');
    phone.setAirplaneMode(true);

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
    await openAsManager('/assessments/falls', await createScenarioWithAssessments({ id: 'falls' }));
    await pressButton('Edit assessment');

    await enterText('Findings and actions', 'Low risk.');
    await pressButton('Save assessment');

    await expectText('Low risk.');
  });

  it('lets a manager restore an assessment that they archived', async () => {
    await openAsManager('/assessments/falls', await createScenarioWithAssessments({ id: 'falls' }));
    await pressButton('Archive assessment');
    await pressButton('Archive');

    await pressButton('Restore assessment');

    expect(await screen.findByRole('button', { name: 'Edit assessment' })).toBeOnTheScreen();
  });
});
