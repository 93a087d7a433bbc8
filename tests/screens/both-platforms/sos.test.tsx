import { describe, expect, it } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { signOut } from 'firebase/auth';

import { addAlert } from '@/dev/fixtures/safetyRecords';
import { SosButton } from '@/src/components/shared/SosButton';
import { UiProviders } from '@/src/components/UiProviders';
import { ServicesContext } from '@/src/context/ServicesContext';
import { SessionContext } from '@/src/context/SessionContext';
import { SosProvider } from '@/src/screens/sos/SosProvider';

import { ALERT_DESCRIPTION, openVisit, waitForServerAlert } from '../../support/alertScenario';
import { COMPONENTS } from '../../support/renderApp';
import { fillRoutePattern, listRoutePatterns } from '../../support/routes';
import { enterText, pressButton } from '../../support/userSteps';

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
    await enterText('What happened?', ALERT_DESCRIPTION);

    await pressButton('SOS');
    await pressButton('Cancel');

    expect(screen.getByDisplayValue(ALERT_DESCRIPTION)).toBeOnTheScreen();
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

  it('offers the on-call number on Sign-in if the session ends before it is sent', async () => {
    const { agency, phone } = await openVisit('in_progress');
    await act(() => phone.setAirplaneMode(true));
    await pressButton('SOS');

    await act(() => signOut(phone.getProcess().services.auth));
    await screen.findByRole('heading', { name: 'Your SOS was not sent' });
    await pressButton('Call manager');

    expect(phone.device.externalApps.getRequests()).toEqual([
      { type: 'call', phoneNumber: agency.organisation.onCallPhone },
    ]);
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
