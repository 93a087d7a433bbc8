import { describe, expect, it } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';

import { addAlert } from '@/dev/fixtures/safetyRecords';
import { createVisitScenario } from '@/dev/fixtures/visitScenario';

import { ALERT_DESCRIPTION, openVisit, waitForServerAlert } from '../../support/alertScenario';
import { launchAppAs, openPhone, renderApp, restartApp } from '../../support/renderApp';
import { enterText, pressButton, pressControl } from '../../support/userSteps';

async function sendFallAlert(): Promise<void> {
  await pressButton('Raise alert');
  await pressControl('radio', 'Fall');
  await enterText('What happened?', ALERT_DESCRIPTION);
  await pressButton('Send alert');
}

describe('Alerts', () => {
  it('pushes a fall to the manager and lists it as open (acceptance check 4)', async () => {
    const { agency } = await openVisit('in_progress');
    const managerPhone = await openPhone(agency.manager);
    const { pushGateway } = managerPhone.device;
    await pushGateway.pollNotifications();

    await sendFallAlert();

    const alert = await waitForServerAlert(agency);
    await screen.unmount();
    await waitFor(() => {
      expect(pushGateway.getSentNotifications()).toMatchObject([{ route: `/alerts/${alert.id}` }]);
    });
    await renderApp(managerPhone, '/alerts');
    expect(await screen.findByText(ALERT_DESCRIPTION)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Acknowledge' })).toBeOnTheScreen();
  });

  it('opens the alert of a tapped notification', async () => {
    const { agency, carer } = await createVisitScenario();
    const { pushGateway, localNotifications } = (await launchAppAs(agency.manager)).device;
    await pushGateway.pollNotifications();
    const alert = await addAlert(agency, { raisedBy: carer.id });
    await waitFor(() => expect(localNotifications.getShownNotifications()).toHaveLength(1));

    await act(() => localNotifications.openNotification(`alert-${alert.id}`));

    expect(await screen.findByRole('heading', { name: 'Alert' })).toBeOnTheScreen();
  });

  it('keeps a typed description after the app is killed', async () => {
    const { phone, visit } = await openVisit('scheduled');
    await pressButton('Raise alert');
    await enterText('What happened?', ALERT_DESCRIPTION);

    await restartApp(phone, `/visits/${visit.id}`);
    await pressButton('Raise alert');

    expect(await screen.findByDisplayValue(ALERT_DESCRIPTION)).toBeOnTheScreen();
  });

  it('shows an offline alert as queued, with the text fallback', async () => {
    const { phone } = await openVisit('in_progress');
    await act(() => phone.setAirplaneMode(true));

    await sendFallAlert();

    expect(await screen.findByText('Queued – will send when online')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Text manager' })).toBeOnTheScreen();
  });

  it('keeps a warning about an unsent alert on the visit', async () => {
    const { phone } = await openVisit('in_progress');
    await act(() => phone.setAirplaneMode(true));
    await sendFallAlert();
    await screen.findByText('Queued – will send when online');

    await pressButton('Back');

    expect(await screen.findByText('Offline · your alert hasn’t arrived yet')).toBeOnTheScreen();
  });

  it('sends the reason and the position of a visit that cannot be started', async () => {
    const { agency, visit } = await openVisit('scheduled');

    await pressButton(/^I can't start/);
    await pressControl('radio', 'The map pin is wrong');
    await screen.findByText(/^Includes your location/);
    await pressButton('Send alert');

    expect(await waitForServerAlert(agency)).toMatchObject({
      category: 'cannot_start',
      cannotStartReason: 'pin_wrong',
      visitId: visit.id,
      position: { accuracyM: 8 },
    });
  });

  it("shows the client's contacts after no answer at the door", async () => {
    await openVisit('scheduled');

    await pressButton(/^No answer/);
    await pressButton('Send alert');

    await screen.findByText('Sent to your managers');
    expect(screen.getByRole('button', { name: 'Call Susan Ellis, Next of kin' })).toBeOnTheScreen();
  });
});
