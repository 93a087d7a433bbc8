import { describe, expect, it } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import { createVisitScenario } from '@/dev/fixtures/visitScenario';

import { launchAppAs, openPhone, renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userSteps';

/** Returns the carer's phone before the app renders, so that a test can set its permissions. */
async function openCarerPhone() {
  return openPhone((await createVisitScenario()).carer);
}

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
