import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns';

import { createAgency, getMiddayTimeZone } from '@/dev/fixtures/agency';
import { createVisitScenario } from '@/dev/fixtures/visitScenario';
import { offsetCoordinates } from '@/src/domain/geo/coordinates';
import { TIMESHEET_LINES } from '@/src/domain/pay/timesheetLine';
import { toInstant, toLocalDate } from '@/src/domain/time/zonedTime';

import { openVisitInProgress } from '../../support/openClientRecords';
import { launchAppAs, openPhone, renderApp } from '../../support/renderApp';
import { enterText, pressButton, pressControl } from '../../support/userSteps';

const NOTE_LABEL = 'Note for the next carer (optional)';

/** Presses the sheet's button. The footer's has the same name, and is hidden while the sheet is open. */
async function confirmEnd(): Promise<void> {
  await screen.findByText('End this visit?');
  await pressButton('End visit');
}

describe('Today', () => {
  it('says when there are no visits', async () => {
    const agency = await createAgency();

    await launchAppAs(await agency.addStaff());

    expect(await screen.findByText('No visits today')).toBeOnTheScreen();
  });

  it('shows a new visit, with the journey from the previous client, as it is scheduled', async () => {
    const { agency, carer, client } = await createVisitScenario();
    await launchAppAs(carer);
    await screen.findByText(client.name);

    const nextClient = await agency.addClient({
      name: 'Harold Okafor',
      ...offsetCoordinates(client, 2000),
    });
    await agency.addVisit({
      carerId: carer.id,
      clientId: nextClient.id,
      scheduledStart: addHours(new Date(), 2),
    });

    expect(await screen.findByText('6 min · 1.6 mi')).toBeOnTheScreen();
  });
});

describe('the client summary', () => {
  it('hides the key-safe code until it is tapped', async () => {
    const { carer, visit } = await createVisitScenario({}, { keySafeCode: '4821' });
    await launchAppAs(carer, `/visits/${visit.id}`);
    await screen.findByText('Key safe ••••');

    await pressButton('Show key-safe code');

    expect(screen.getByText('Key safe 4821')).toBeOnTheScreen();
  });

  it('calls a contact', async () => {
    const contact = { kind: 'gp', name: 'Park Edge Surgery', phone: '0113 496 0200' } as const;
    const { carer, visit } = await createVisitScenario({}, { contacts: [contact] });
    const phone = await launchAppAs(carer, `/visits/${visit.id}`);

    await pressButton('Call Park Edge Surgery, GP');

    expect(phone.device.externalApps.getRequests()).toEqual([
      { type: 'call', phoneNumber: contact.phone },
    ]);
  });
});

describe('tasks', () => {
  it('cannot be marked before the visit starts', async () => {
    const { carer, visit } = await createVisitScenario();

    await launchAppAs(carer, `/visits/${visit.id}`);

    await screen.findByText('Prepare breakfast');
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('are marked done with one tap', async () => {
    const { agency, visit } = await openVisitInProgress();

    await pressControl('checkbox', 'Prepare breakfast');

    await waitFor(async () => {
      expect((await agency.readVisit(visit.id)).taskResults.breakfast?.done).toBe(true);
    });
  });

  it('need a reason to be marked not done', async () => {
    await openVisitInProgress();
    await pressButton('Options for Prepare breakfast');

    await pressButton('Mark as not done');

    expect(screen.getByText('Choose or type a reason')).toBeOnTheScreen();
  });

  it('show the reason why they were not done', async () => {
    await openVisitInProgress();
    await pressButton('Options for Prepare breakfast');

    await pressControl('radio', 'Client declined');
    await pressButton('Mark as not done');

    expect(await screen.findByText('Not done · Client declined')).toBeOnTheScreen();
  });

  it('are visibly refused when storage is full', async () => {
    const { phone } = await openVisitInProgress();
    const task = await screen.findByRole('checkbox', { name: 'Prepare breakfast' });
    phone.device.keyValueStore.setCapacityBytes(0);

    await fireEvent.press(task);

    expect(await screen.findByText(/Not saved: this phone’s storage is full/)).toBeOnTheScreen();
  });
});

describe('End visit', () => {
  it('warns about unmarked tasks', async () => {
    await openVisitInProgress();

    await pressButton('End visit');

    expect(
      await screen.findByText('2 tasks are not marked. You can still end the visit.'),
    ).toBeOnTheScreen();
  });

  it('shows the note to the next carer', async () => {
    const { agency, client } = await openVisitInProgress();
    await pressButton('End visit');
    await enterText(NOTE_LABEL, 'The milk is running low');
    await confirmEnd();
    await screen.findByText('Visit completed');
    await screen.unmount();
    const nextCarer = await agency.addStaff({ displayName: 'Tom Reid' });
    const nextVisit = await agency.addVisit({ carerId: nextCarer.id, clientId: client.id });

    await launchAppAs(nextCarer, `/visits/${nextVisit.id}`);

    expect(await screen.findByText('The milk is running low')).toBeOnTheScreen();
  });

  it('creates a timesheet line of 45 minutes for 10:00 to 10:45 (acceptance check 10)', async () => {
    const timeZone = getMiddayTimeZone();
    const getTimeToday = (time: string) =>
      toInstant(toLocalDate(new Date(), timeZone), time, timeZone);
    const { agency, carer, client, visit } = await createVisitScenario({
      scheduledStart: getTimeToday('10:00'),
    });
    const phone = await openPhone(carer);
    phone.device.location.setPosition({ lat: client.lat, lng: client.lng });
    phone.device.clock.freezeAt(getTimeToday('10:00'));
    await renderApp(phone, `/visits/${visit.id}`);

    await pressButton('Start visit');
    await screen.findByText('In progress');
    phone.device.clock.freezeAt(getTimeToday('10:45'));
    await pressButton('End visit');
    await confirmEnd();

    await waitFor(async () => {
      const line = await agency.database.getCollection(TIMESHEET_LINES).doc(visit.id).get();
      expect(line.data()?.workedMinutes).toBe(45);
    });
  });
});
