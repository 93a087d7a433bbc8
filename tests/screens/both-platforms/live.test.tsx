import { describe, expect, it } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { addMinutes, subHours, subMinutes } from 'date-fns';
import { range } from 'es-toolkit';

import { createAgency, writeEntities } from '@/dev/fixtures/agency';
import { buildAlert } from '@/dev/fixtures/safetyBuilders';
import {
  addAlert,
  addLatestPosition,
  addRejectedEnd,
  readAlert,
} from '@/dev/fixtures/safetyRecords';
import { createVisitScenario } from '@/dev/fixtures/visitScenario';
import { ALERTS } from '@/src/domain/alerts/alert';
import { offsetCoordinates } from '@/src/domain/geo/coordinates';
import { VISITS, type Visit } from '@/src/domain/visits/visit';
import { PAGE_SIZE } from '@/src/hooks/usePagedQuery';

import { launchAppAs } from '../../support/renderApp';
import { enterText, pickValue, pressButton, pressControl } from '../../support/userSteps';

/** Creates a 45-minute visit whose `scheduledStart` was `elapsedMinutes` ago. */
function createDueVisit(elapsedMinutes: number, status: Visit['status'] = 'scheduled') {
  return createVisitScenario({ status, scheduledStart: subMinutes(new Date(), elapsedMinutes) });
}

describe('Live board', () => {
  it('lists an unstarted visit under Late after 16 minutes (acceptance check 5)', async () => {
    const { agency } = await createDueVisit(16);
    await launchAppAs(agency.manager);

    await pressControl('tab', 'Late, 1');

    expect(await screen.findByRole('button', { name: /Margaret Ellis/ })).toHaveTextContent(
      /Amy Khan.*min late/,
    );
  });

  it('leads the manager of a new agency to the set-up checklist', async () => {
    await launchAppAs((await createAgency()).manager);

    await pressButton('Start setting up');

    expect(await screen.findByText('Set up your agency')).toBeOnTheScreen();
  });

  it('counts a visit as late when the clock passes the threshold', async () => {
    const { agency, visit } = await createDueVisit(11);
    const phone = await launchAppAs(agency.manager);
    await screen.findByRole('tab', { name: 'Late, 0' });

    phone.device.clock.setNow(addMinutes(visit.scheduledStart, 15));

    expect(await screen.findByRole('tab', { name: 'Late, 1' })).toBeOnTheScreen();
  });

  it('does not report that nobody is late while offline', async () => {
    const { agency } = await createDueVisit(0);
    const phone = await launchAppAs(agency.manager);
    await pressControl('tab', 'Late, 0');

    phone.setAirplaneMode(true);

    expect(await screen.findByText('The board isn’t updating')).toBeOnTheScreen();
  });

  it('moves a visit to Completed when it ends', async () => {
    const { agency, visit } = await createDueVisit(50, 'in_progress');
    await launchAppAs(agency.manager);
    await screen.findByRole('tab', { name: 'Completed, 0' });

    await agency.database
      .getCollection(VISITS)
      .doc(visit.id)
      .update({ status: 'completed', departedAt: visit.scheduledEnd });
    await pressControl('tab', 'Completed, 1');

    expect(await screen.findByText('45 min')).toBeOnTheScreen();
  });

  it('calls a stale carer from their map pin', async () => {
    const { agency, carer } = await createDueVisit(30, 'in_progress');
    await addLatestPosition(agency, { staffId: carer.id, at: subMinutes(new Date(), 14) });
    const phone = await launchAppAs(agency.manager);

    await pressButton(/^Map pin: Amy Khan, Stale/);
    await pressButton('Call Amy');

    expect(phone.device.externalApps.getRequests()).toEqual([
      { type: 'call', phoneNumber: carer.phone },
    ]);
  });

  it("attributes a stale position to the manager's connection while offline", async () => {
    const { agency } = await createDueVisit(30, 'in_progress');
    const phone = await launchAppAs(agency.manager);
    await pressButton(/Amy Khan.*Stale/);

    phone.setAirplaneMode(true);

    expect(await screen.findByText(/You are offline, so a newer one/)).toBeOnTheScreen();
  });

  it('opens a new SOS from its banner', async () => {
    const { agency, carer } = await createVisitScenario();
    await launchAppAs(agency.manager);
    await screen.findByRole('tab', { name: 'In progress, 0' });

    await addAlert(agency, { category: 'sos', raisedBy: carer.id, batteryPercent: 18 });
    await pressButton(/SOS from Amy Khan/);

    expect(await screen.findByText('No position sent · battery 18%')).toBeOnTheScreen();
  });

  it('keeps the screen awake only while it has focus', async () => {
    const { agency } = await createVisitScenario();
    const { display } = (await launchAppAs(agency.manager)).device;
    await waitFor(() => expect(display.isKeptAwake()).toBe(true));

    await pressButton('My visits');

    await waitFor(() => expect(display.isKeptAwake()).toBe(false));
  });
});

describe('Alerts inbox', () => {
  it('lists an SOS before a full page of newer alerts', async () => {
    const { agency, carer } = await createVisitScenario();
    await writeEntities(agency.database.getCollection(ALERTS), [
      buildAlert({ category: 'sos', raisedBy: carer.id, createdAt: subHours(new Date(), 1) }),
      ...range(PAGE_SIZE).map(() => buildAlert({ category: 'fall', raisedBy: agency.manager.id })),
    ]);

    await launchAppAs(agency.manager, '/alerts');

    const [firstTitle] = await screen.findAllByText(/^(Lone-worker SOS|Fall)$/);
    expect(firstTitle).toHaveTextContent('Lone-worker SOS');
  });

  it('moves an alert to Acknowledged', async () => {
    const { agency, carer } = await createVisitScenario();
    await addAlert(agency, { raisedBy: carer.id });
    await launchAppAs(agency.manager, '/alerts');

    await pressButton('Acknowledge');
    await pressControl('radio', 'Acknowledged');

    expect(await screen.findByText('Acknowledged by Priya Shah')).toBeOnTheScreen();
  });

  it('counts the acknowledged alerts when none is open', async () => {
    const { agency, carer } = await createVisitScenario();
    await addAlert(agency, { raisedBy: carer.id, status: 'acknowledged' });

    await launchAppAs(agency.manager, '/alerts');

    expect(await screen.findByText('1 acknowledged, still to resolve')).toBeOnTheScreen();
  });

  it('does not report an empty inbox while offline', async () => {
    const phone = await launchAppAs((await createAgency()).manager, '/alerts');
    await screen.findByText('No open alerts');

    phone.setAirplaneMode(true);

    expect(await screen.findByText('There may be new alerts')).toBeOnTheScreen();
  });

  it('resolves an alert with a note', async () => {
    const { agency, carer } = await createVisitScenario();
    const alert = await addAlert(agency, { raisedBy: carer.id });
    await launchAppAs(agency.manager, `/alerts/${alert.id}`);

    await pressButton('Resolve');
    await enterText('What was done?', 'Rang the GP');
    await pressButton('Resolve alert');

    await screen.findByText('Alert resolved');
    expect(await readAlert(agency, alert.id)).toMatchObject({ resolutionNote: 'Rang the GP' });
  });

  it('offers three remedies for a cannot_start alert', async () => {
    const { agency, carer, client, visit } = await createDueVisit(60);
    const alert = await addAlert(agency, {
      category: 'cannot_start',
      raisedBy: carer.id,
      clientId: client.id,
      visitId: visit.id,
      position: { ...offsetCoordinates(client, 260), accuracyM: 9, at: new Date() },
    });

    await launchAppAs(agency.manager, `/alerts/${alert.id}`);

    const name = /Move the pin to the carer|Rebook for now|Record attendance/;
    expect(await screen.findAllByRole('button', { name })).toHaveLength(3);
  });
});

describe('Visit record', () => {
  it('marks recorded attendance as not verified by GPS', async () => {
    const { agency, visit } = await createDueVisit(60);
    await launchAppAs(agency.manager, `/visit-records/${visit.id}`);

    await pressButton('Record attendance');
    await enterText('Reason', 'Flat battery');
    await pressButton('Save attendance');

    expect(
      await screen.findByText('Not verified by GPS Priya Shah: Flat battery'),
    ).toBeOnTheScreen();
  });

  it('keeps the typed reason when the leaving time is refused', async () => {
    const { agency, visit } = await createDueVisit(120, 'in_progress');
    await launchAppAs(agency.manager, `/visit-records/${visit.id}`);

    await pressButton('Close a forgotten visit');
    await enterText('Reason', 'Forgot to end it');
    await pickValue('Left at', '06:00');
    await pressButton('Save and close visit');

    expect(await screen.findByText('The leaving time must be after the arrival')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Forgot to end it');
  });

  it('lists every visit after the filters are cleared', async () => {
    const { agency } = await createDueVisit(60);
    await launchAppAs(agency.manager, `/visit-records?carerId=${agency.manager.id}`);

    await pressButton('Clear filters');

    expect(await screen.findByText('Today · Amy Khan')).toBeOnTheScreen();
  });

  it('shows the note of a rejected end', async () => {
    const { agency, client, visit } = await createDueVisit(60, 'cancelled');
    await addRejectedEnd(agency, visit, 'Hip is sore today');
    await launchAppAs(agency.manager, `/visit-records?clientId=${client.id}`);

    await pressButton(/Today · Amy Khan/);

    expect(await screen.findByText('Hip is sore today')).toBeOnTheScreen();
  });
});
