import { addHours } from 'date-fns';

import { MARGARET_CARE_PLANS } from '@/dev/demo/careDocumentTexts';
import type { DemoAgency } from '@/dev/demo/demoAgency';
import { seedDemoCopy } from '@/dev/demo/seedDemoCopy';
import { NEXT_VISIT_ID } from '@/dev/demo/todayVisits';
import { addClientRecords, buildCarePlan } from '@/dev/fixtures/careRecords';
import { createVisitScenario } from '@/dev/fixtures/visitScenario';
import { CARE_PLANS } from '@/src/domain/clients/carePlan';

import { test } from '../e2e/support/fixture';
import type { Phone } from '../e2e/support/phone';
import { captureRoutes, captureWhenVisible, LONG_NAME, pressButton } from './support/steps';

let demo: DemoAgency;

test.beforeAll(async () => {
  demo = await seedDemoCopy();
});

function chooseOption({ page }: Phone, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

test('a carer reads the documents and the map', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.signIn(demo.staff.amy.email);
  await pressButton(phone, 'Open visit');
  await captureWhenVisible(phone, 'Care plan updated', 'visit-notice');
  await pressButton(phone, 'Read');
  await captureWhenVisible(phone, 'About Peggy', 'care-plan');

  await phone.goToRoute(`/visits/${NEXT_VISIT_ID}/assessments`);
  await captureWhenVisible(phone, 'Home safety', 'assessments');
  await pressButton(phone, /Falls risk/);
  await captureWhenVisible(phone, 'What to do', 'assessment');

  await phone.setControls({ position: 'away' });
  await phone.goToRoute(`/visits/${NEXT_VISIT_ID}/map`);
  await captureWhenVisible(phone, 'Leave by', 'map');
  await phone.setControls({ position: 'denied' });
  await captureWhenVisible(phone, 'Your location is off', 'map-denied');
  await phone.setControls({ position: 'atDoor' });
  await captureWhenVisible(phone, 'You’ve arrived', 'map-arrived');
  await phone.setControls({ position: 'away', connection: 'offline' });
  await pressButton(phone, 'Recentre map');
  await captureWhenVisible(phone, 'in a straight line', 'map-offline');
  await pressButton(phone, 'Back');
  await phone.setControls({ position: 'noFix' });
  await phone.goToRoute(`/visits/${NEXT_VISIT_ID}/map`);
  await captureWhenVisible(phone, 'Last known route', 'map-last-route');
});

test('a carer records logs', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.signIn(demo.staff.amy.email);
  await pressButton(phone, 'Open visit');
  await pressButton(phone, 'Start visit');
  await pressButton(phone, 'Logs');

  await chooseOption(phone, '6');
  await captureWhenVisible(phone, 'Left hip', 'log-pain');
  await phone.page.getByLabel('Pain score').fill('12');
  await captureWhenVisible(phone, 'Pain must be', 'log-range-error');
  await phone.page.getByLabel('Pain score').clear();
  await chooseOption(phone, 'Weight');
  await captureWhenVisible(phone, 'Entered in error', 'log-weight');
  await chooseOption(phone, 'Fluids');
  await captureWhenVisible(phone, 'ml today', 'log-fluids');
  await chooseOption(phone, 'Note');
  await captureWhenVisible(phone, 'What should others know?', 'log-note');

  await phone.setControls({ connection: 'offline' });
  await chooseOption(phone, 'Temp');
  await phone.page.getByLabel('Temperature in °C').fill('38,4');
  await pressButton(phone, 'Save log');
  await captureWhenVisible(phone, 'Tell a manager?', 'log-concern');
  await pressButton(phone, 'Not now');
  await captureWhenVisible(phone, 'Queued', 'log-queued');
  await pressButton(phone, /^Options for Temperature 38.4/);
  await captureWhenVisible(phone, 'Was this a mistake?', 'log-correction');
});

test('a manager edits the documents and reads the logs', async ({ openPhone }) => {
  const clientId = demo.clients.margaret.id;
  const body = MARGARET_CARE_PLANS.at(-1) ?? '';
  const phone = await openPhone();
  await phone.signIn(demo.staff.priya.email);

  await phone.goToRoute(`/clients/${clientId}/care-plan`);
  await captureWhenVisible(phone, 'About Peggy', 'manager-care-plan');
  await pressButton(phone, 'Edit care plan');
  await captureWhenVisible(phone, 'Give headings', 'editor');
  await phone.page.getByLabel('Care plan text').fill(`${body}\n\nEvenings\nClose the curtains.`);
  await addClientRecords(demo, CARE_PLANS, [
    buildCarePlan({
      clientId,
      version: 5,
      body: body.replace('Soft foods, cut small', 'Puréed food only'),
      updatedBy: demo.staff.helen.id,
    }),
  ]);
  await captureWhenVisible(phone, 'while you were writing', 'editor-conflict');
  await pressButton(phone, 'Review');
  await captureWhenVisible(phone, 'Removed', 'editor-newer-version');
  await pressButton(phone, 'Continue with my draft');
  await pressButton(phone, 'Preview');
  await captureWhenVisible(phone, 'As carers will see it', 'editor-preview');

  await phone.goToRoute(`/clients/${clientId}/care-plan/versions`);
  await captureWhenVisible(phone, 'Version 1', 'versions');
  await pressButton(phone, /Version 4/);
  await captureWhenVisible(phone, 'Removed', 'version');

  await phone.goToRoute(`/clients/${clientId}/logs`);
  await captureWhenVisible(phone, 'Last 7 days', 'manager-logs');

  await phone.goToRoute(`/clients/${clientId}/assessments`);
  await captureWhenVisible(phone, 'Home safety', 'manager-assessments');
  await pressButton(phone, /Home safety/);
  await captureWhenVisible(phone, 'Stopcock', 'manager-assessment');
  await pressButton(phone, 'Edit assessment');
  await phone.page.getByLabel('Title').clear();
  await pressButton(phone, 'Save assessment');
  await captureWhenVisible(phone, 'Enter a title', 'assessment-form');
});

test('a client without records', async ({ openPhone }) => {
  const { agency, client } = await createVisitScenario(
    {},
    { name: LONG_NAME, pinPrecision: 'town' },
  );
  const visit = await agency.addVisit({
    carerId: agency.manager.id,
    clientId: client.id,
    scheduledStart: addHours(new Date(), 24),
  });
  const phone = await openPhone();
  await phone.signIn(agency.manager.email);
  await phone.setControls({ position: 'away' });

  await captureRoutes(phone, [
    [`/visits/${visit.id}/care-plan`, 'No care plan yet', 'care-plan-empty'],
    [`/visits/${visit.id}/assessments`, 'No assessments yet', 'assessments-empty'],
    [`/visits/${visit.id}/logs`, 'No pain scores yet', 'log-read-only'],
    [`/visits/${visit.id}/map`, 'Leave by', 'map-town-pin'],
    [`/clients/${client.id}/care-plan`, 'Write care plan', 'manager-care-plan-empty'],
    [`/clients/${client.id}/care-plan/edit`, 'Give headings', 'editor-empty'],
    [`/clients/${client.id}/assessments`, 'No assessments yet', 'manager-assessments-empty'],
    [`/clients/${client.id}/assessments/new`, 'Findings and actions', 'assessment-form-empty'],
    [`/clients/${client.id}/care-plan/versions`, 'No versions yet', 'versions-empty'],
    [`/clients/${client.id}/logs`, /^No .* yet/, 'manager-logs-empty'],
    [`/visits/${visit.id}/assessments/unknown`, 'no longer available', 'assessment-missing'],
  ]);
});
