import { addHours } from 'date-fns';

import { MARGARET_CARE_PLANS } from '@/dev/demo/careDocumentTexts';
import type { DemoAgency } from '@/dev/demo/demoAgency';
import { seedDemoCopy } from '@/dev/demo/seedDemoCopy';
import { NEXT_VISIT_ID } from '@/dev/demo/todayVisits';
import { addClientRecords, buildCarePlan } from '@/dev/fixtures/careRecords';
import { createVisitScenario } from '@/dev/fixtures/visitScenario';
import { CARE_PLANS } from '@/src/domain/clients/carePlan';

import { expect, test } from '../e2e/support/fixture';
import type { Phone } from '../e2e/support/phone';

let demo: DemoAgency;

test.beforeAll(async () => {
  demo = await seedDemoCopy();
});

function pressButton({ page }: Phone, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}

function chooseOption({ page }: Phone, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

async function captureWithText(phone: Phone, name: string, text: string | RegExp): Promise<void> {
  await expect(phone.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await phone.capture(name);
}

test('a carer reads the documents and the map', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.signIn(demo.staff.amy.email);
  await pressButton(phone, 'Open visit');
  await captureWithText(phone, 'visit-notice', 'Care plan updated');
  await pressButton(phone, 'Read');
  await captureWithText(phone, 'care-plan', 'About Peggy');

  await phone.goToRoute(`/visits/${NEXT_VISIT_ID}/assessments`);
  await captureWithText(phone, 'assessments', 'Home safety');
  await pressButton(phone, /Falls risk/);
  await captureWithText(phone, 'assessment', 'What to do');

  await phone.setControls({ position: 'away' });
  await phone.goToRoute(`/visits/${NEXT_VISIT_ID}/map`);
  await captureWithText(phone, 'map', 'Leave by');
  await phone.setControls({ position: 'denied' });
  await captureWithText(phone, 'map-denied', 'Your location is off');
  await phone.setControls({ position: 'atDoor' });
  await captureWithText(phone, 'map-arrived', 'You’ve arrived');
  await phone.setControls({ position: 'away', connection: 'offline' });
  await pressButton(phone, 'Recentre map');
  await captureWithText(phone, 'map-offline', 'in a straight line');
  await pressButton(phone, 'Back');
  await phone.setControls({ position: 'noFix' });
  await phone.goToRoute(`/visits/${NEXT_VISIT_ID}/map`);
  await captureWithText(phone, 'map-last-route', 'Last known route');
});

test('a carer records logs', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.signIn(demo.staff.amy.email);
  await pressButton(phone, 'Open visit');
  await pressButton(phone, 'Start visit');
  await pressButton(phone, 'Logs');

  await chooseOption(phone, '6');
  await captureWithText(phone, 'log-pain', 'Left hip');
  await phone.page.getByLabel('Pain score').fill('12');
  await captureWithText(phone, 'log-range-error', 'Pain must be');
  await chooseOption(phone, 'Weight');
  await captureWithText(phone, 'log-weight', 'Entered in error');
  await chooseOption(phone, 'Fluids');
  await captureWithText(phone, 'log-fluids', 'ml today');
  await chooseOption(phone, 'Note');
  await captureWithText(phone, 'log-note', 'What should others know?');

  await phone.setControls({ connection: 'offline' });
  await chooseOption(phone, 'Temp');
  await phone.page.getByLabel('Temperature in °C').fill('38,4');
  await pressButton(phone, 'Save log');
  await captureWithText(phone, 'log-concern', 'Tell a manager?');
  await pressButton(phone, 'Not now');
  await captureWithText(phone, 'log-queued', 'Queued');
  await pressButton(phone, /^Options for Temperature 38.4/);
  await captureWithText(phone, 'log-correction', 'Was this a mistake?');
});

test('a manager edits the documents and reads the logs', async ({ openPhone }) => {
  const clientId = demo.clients.margaret.id;
  const body = MARGARET_CARE_PLANS.at(-1) ?? '';
  const phone = await openPhone();
  await phone.signIn(demo.staff.priya.email);

  await phone.goToRoute(`/clients/${clientId}/care-plan`);
  await captureWithText(phone, 'manager-care-plan', 'About Peggy');
  await pressButton(phone, 'Edit care plan');
  await captureWithText(phone, 'editor', 'Give headings');
  await phone.page.getByLabel('Care plan text').fill(`${body}\n\nEvenings\nClose the curtains.`);
  await addClientRecords(demo, CARE_PLANS, [
    buildCarePlan({
      clientId,
      version: 5,
      body: body.replace('Soft foods, cut small', 'Puréed food only'),
      updatedBy: demo.staff.helen.id,
    }),
  ]);
  await captureWithText(phone, 'editor-conflict', 'while you were writing');
  await pressButton(phone, 'Review');
  await captureWithText(phone, 'editor-newer-version', 'Removed');
  await pressButton(phone, 'Continue with my draft');
  await pressButton(phone, 'Preview');
  await captureWithText(phone, 'editor-preview', 'As carers will see it');

  await phone.goToRoute(`/clients/${clientId}/care-plan/versions`);
  await captureWithText(phone, 'versions', 'Version 1');
  await pressButton(phone, /Version 4/);
  await captureWithText(phone, 'version', 'Removed');

  await phone.goToRoute(`/clients/${clientId}/logs`);
  await captureWithText(phone, 'manager-logs', 'Last 7 days');

  await phone.goToRoute(`/clients/${clientId}/assessments`);
  await captureWithText(phone, 'manager-assessments', 'Home safety');
  await pressButton(phone, /Home safety/);
  await captureWithText(phone, 'manager-assessment', 'Stopcock');
  await pressButton(phone, 'Edit assessment');
  await phone.page.getByLabel('Title').clear();
  await pressButton(phone, 'Save assessment');
  await captureWithText(phone, 'assessment-form', 'Enter a title');
});

test('a client without records', async ({ openPhone }) => {
  const { agency, client } = await createVisitScenario(
    {},
    { name: 'Wilhelmina Featherstonehaugh-Cholmondeley', pinPrecision: 'town' },
  );
  const visit = await agency.addVisit({
    carerId: agency.manager.id,
    clientId: client.id,
    scheduledStart: addHours(new Date(), 24),
  });
  const phone = await openPhone();
  await phone.signIn(agency.manager.email);
  await phone.setControls({ position: 'away' });

  for (const [route, name, text] of [
    [`/visits/${visit.id}/care-plan`, 'care-plan-empty', 'No care plan yet'],
    [`/visits/${visit.id}/assessments`, 'assessments-empty', 'No assessments yet'],
    [`/visits/${visit.id}/logs`, 'log-read-only', 'No pain scores yet'],
    [`/visits/${visit.id}/map`, 'map-town-pin', 'Leave by'],
    [`/clients/${client.id}/care-plan`, 'manager-care-plan-empty', 'Write care plan'],
    [`/clients/${client.id}/care-plan/edit`, 'editor-empty', 'Give headings'],
    [`/clients/${client.id}/assessments`, 'manager-assessments-empty', 'No assessments yet'],
  ] as const) {
    await phone.goToRoute(route);
    await captureWithText(phone, name, text);
  }
});
