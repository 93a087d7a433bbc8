import { describe, expect, it } from '@jest/globals';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Agency } from '@/dev/fixtures/agency';
import { addAlert } from '@/dev/fixtures/safetyRecords';
import { createVisitScenario } from '@/dev/fixtures/visitScenario';
import { getEntities } from '@/functions/src/shared/snapshots';
import { SosButton } from '@/src/components/shared/SosButton';
import { UiProviders } from '@/src/components/UiProviders';
import { ServicesContext } from '@/src/context/ServicesContext';
import { SessionContext } from '@/src/context/SessionContext';
import { ALERTS, type Alert } from '@/src/domain/alerts/alert';
import type { VisitStatus } from '@/src/domain/visits/visit';
import { SosProvider } from '@/src/screens/sos/SosProvider';

import { COMPONENTS, launchAppAs, openPhone, renderApp, restartApp } from '../support/renderApp';
import { fillRoutePattern, listRoutePatterns } from '../support/routes';
import { enterText, pressButton, pressControl } from '../support/userSteps';

const DESCRIPTION = 'Slipped getting out of her chair';
const NEXT_OF_KIN = { kind: 'next_of_kin', name: 'Susan Ellis', phone: '07700 900214' } as const;

async function openVisit(status: VisitStatus) {
  const scenario = await createVisitScenario({ status }, { contacts: [NEXT_OF_KIN] });
  const phone = await launchAppAs(scenario.carer, `/visits/${scenario.visit.id}`);
  await screen.findByText('Tasks');
  return { ...scenario, phone };
}

/** Returns the carer's phone before the app renders, so that a test can set its permissions. */
async function openCarerPhone() {
  return openPhone((await createVisitScenario()).carer);
}

async function sendFallAlert(): Promise<void> {
  await pressButton('Raise alert');
  await pressControl('radio', 'Fall');
  await enterText('What happened?', DESCRIPTION);
  await pressButton('Send alert');
}

async function waitForServerAlert({ database }: Agency): Promise<Alert> {
  return waitFor(async () => {
    const [alert] = getEntities(await database.getCollection(ALERTS).get());
    if (!alert) throw new Error('No alert has reached the server');
    return alert;
  });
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
    expect(await screen.findByText(DESCRIPTION)).toBeOnTheScreen();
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
    await enterText('What happened?', DESCRIPTION);

    await restartApp(phone, `/visits/${visit.id}`);
    await pressButton('Raise alert');

    expect(await screen.findByDisplayValue(DESCRIPTION)).toBeOnTheScreen();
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

    await pressButton("I can't start this visit");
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

    await pressButton('No answer at the door');
    await pressButton('Send alert');

    await screen.findByText('Sent to your managers');
    expect(screen.getByRole('button', { name: 'Call Susan Ellis, Next of kin' })).toBeOnTheScreen();
  });
});

describe('SOS', () => {
  it('has exactly one button on every carer screen during a visit', async () => {
    const { agency, carer, visit } = await openVisit('in_progress');
    const alert = await addAlert(agency, { raisedBy: carer.id });
    const parameters = {
      alertId: alert.id,
      conversationId: `management_${carer.id}`,
      visitId: visit.id,
    };
    const paths = [...listRoutePatterns().carer, '/your-data'].map((pattern) =>
      fillRoutePattern(pattern, parameters),
    );
    const buttonCounts: Record<string, number> = {};

    for (const path of paths) {
      await act(() => router.navigate(path));
      buttonCounts[path] = screen.queryAllByRole('button', { name: 'SOS' }).length;
    }

    expect(paths).toContain(`/visits/${visit.id}/map`);
    expect(buttonCounts).toEqual(Object.fromEntries(paths.map((path) => [path, 1])));
  });

  it('reaches the server with storage full', async () => {
    const { agency, phone } = await openVisit('in_progress');
    phone.device.keyValueStore.setCapacityBytes(0);

    await pressButton('SOS');

    expect(await waitForServerAlert(agency)).toMatchObject({ category: 'sos' });
    expect(await screen.findByText('Sent to your managers')).toBeOnTheScreen();
  });

  it('returns to an open sheet with its text after Cancel', async () => {
    await openVisit('in_progress');
    await pressButton('Raise alert');
    await enterText('What happened?', DESCRIPTION);

    await pressButton('SOS');
    await pressButton('Cancel');

    expect(screen.getByDisplayValue(DESCRIPTION)).toBeOnTheScreen();
  });

  it('hides the address with isClientDataHidden, and needs no navigator', async () => {
    const { phone } = await openVisit('in_progress');
    await screen.unmount();
    await render(
      <ServicesContext value={{ ...phone.getProcess().services, components: COMPONENTS }}>
        <SessionContext value={phone.getSession()}>
          <UiProviders>
            <SosProvider isClientDataHidden>
              <SosButton />
            </SosProvider>
          </UiProviders>
        </SessionContext>
      </ServicesContext>,
    );

    await pressButton('SOS');

    expect(await screen.findByText(/^Raised \d\d:\d\d$/)).toBeOnTheScreen();
    expect(screen.queryByText(/Alder Grove|Margaret/)).not.toBeOnTheScreen();
  });

  it('is offered off shift by the alert sheet', async () => {
    const { phone } = await openVisit('scheduled');

    await pressButton('Raise alert');
    await pressButton('Send SOS');
    await screen.findByText('Waiting for a manager');
    await pressButton('Call 999');

    expect(phone.device.externalApps.getRequests()).toEqual([{ type: 'call', phoneNumber: '999' }]);
  });
});

describe('Today', () => {
  it('explains location before the prompt when a shift starts', async () => {
    const phone = await openCarerPhone();
    phone.device.location.setPermission('undetermined');
    await renderApp(phone);

    await pressButton('Start shift');
    await screen.findByText('Homeround uses your location');
    await pressButton('Continue');

    expect(await screen.findByText('On shift · sharing your location')).toBeOnTheScreen();
  });

  it('does not claim to share the location while offline', async () => {
    const phone = await openCarerPhone();
    await renderApp(phone);
    await pressButton('Start shift');

    await act(() => phone.setAirplaneMode(true));

    expect(await screen.findByText('On shift · can’t send your location')).toBeOnTheScreen();
  });

  it('says how to share the location for a visit that another phone started', async () => {
    const { carer } = await createVisitScenario({ status: 'in_progress' });

    await launchAppAs(carer);

    expect(await screen.findByText(/^To share your location from this phone/)).toBeOnTheScreen();
  });

  it('does not end a shift while its SOS is unacknowledged', async () => {
    await renderApp(await openCarerPhone());
    await pressButton('Start shift');
    await pressButton('SOS');
    await pressButton('Back');

    await pressButton('End shift');

    expect(await screen.findByText(/^Your shift can’t end until/)).toBeOnTheScreen();
  });

  it('shows a banner after notifications are refused', async () => {
    const phone = await openCarerPhone();
    phone.device.localNotifications.setPermission('undetermined');
    phone.device.localNotifications.setPromptResult('denied');
    await renderApp(phone);

    await pressButton('Allow');

    expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen();
  });
});
