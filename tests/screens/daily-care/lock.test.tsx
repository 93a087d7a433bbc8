import { describe, expect, it } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { minutesToMilliseconds } from 'date-fns';

import type { Phone } from '@/dev/fixtures/phone';
import { buildNoteRequest } from '@/dev/fixtures/requests';
import { createVisitScenario } from '@/dev/fixtures/visitScenario';
import type { VisitStatus } from '@/src/domain/visits/visit';

import { launchAppAs, openPhone, renderApp } from '../../support/renderApp';
import { confirmSignOut, enterText, pressButton } from '../../support/userSteps';

const LOCK_HEADING = 'Welcome back, Amy';

async function openVisit(status: VisitStatus = 'scheduled') {
  const scenario = await createVisitScenario({ status });
  const phone = await launchAppAs(scenario.carer, `/visits/${scenario.visit.id}`);
  await screen.findByText('Tasks');
  return { ...scenario, phone };
}

/** Returns from six minutes in the background, and cancels the prompt that follows. */
async function lockApp({ device }: Phone): Promise<void> {
  device.deviceLock.setUnlockResult('cancelled');
  await act(() => {
    device.clock.setOffsetMs(-minutesToMilliseconds(6));
    device.appLifecycle.setState('background');
    device.clock.setOffsetMs(0);
    device.appLifecycle.setState('active');
  });
  await screen.findByRole('button', { name: 'Unlock', disabled: false });
}

describe('a launch with a stored session', () => {
  it('stays locked after a failed prompt', async () => {
    const phone = await openPhone((await createVisitScenario()).carer);
    phone.device.deviceLock.setUnlockResult('failed');

    await renderApp(phone);

    expect(await screen.findByText(/couldn’t confirm it’s you/)).toBeOnTheScreen();
  });

  it('opens once a phone without a passcode has been given one', async () => {
    const phone = await openPhone((await createVisitScenario()).carer);
    const { appLifecycle, deviceLock } = phone.device;
    deviceLock.setHasPasscode(false);
    await renderApp(phone);
    await screen.findByText('This phone needs a passcode');

    await act(() => appLifecycle.setState('background'));
    deviceLock.setHasPasscode(true);
    await act(() => appLifecycle.setState('active'));

    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('hides the app in the app switcher', async () => {
    const { phone } = await openVisit();

    expect(phone.device.display.isHiddenInAppSwitcher()).toBe(true);
  });
});

describe('the lock screen', () => {
  it('hides the screen and its sheet from screen readers', async () => {
    const { phone } = await openVisit();
    await pressButton('Raise alert');
    await screen.findByLabelText('What happened?');

    await lockApp(phone);

    expect(screen.queryAllByText(/Margaret|What happened/)).toEqual([]);
  });

  it('keeps an open sheet and its text', async () => {
    const { phone } = await openVisit();
    await pressButton('Raise alert');
    await enterText('What happened?', 'Slipped in the hall');
    await lockApp(phone);

    phone.device.deviceLock.setUnlockResult('unlocked');
    await pressButton('Unlock');

    expect(await screen.findByDisplayValue('Slipped in the hall')).toBeOnTheScreen();
  });

  it('raises an SOS without showing the address', async () => {
    const { phone } = await openVisit('in_progress');
    await lockApp(phone);

    await pressButton('SOS');

    expect(await screen.findByText(/^Raised \d\d:\d\d$/)).toBeOnTheScreen();
    expect(screen.queryAllByText(/Alder Grove/)).toEqual([]);
  });

  it('covers "How we use your data"', async () => {
    const phone = await launchAppAs((await createVisitScenario()).carer, '/your-data');
    await screen.findByText('Your rights');

    await lockApp(phone);

    expect(screen.queryByText('Your rights')).toBeNull();
  });
});

describe('signing out of a locked app', () => {
  it('does not bypass the lock', async () => {
    const { phone } = await openVisit();
    await lockApp(phone);
    await confirmSignOut();

    await pressButton('Sign in');

    expect(await screen.findByText(LOCK_HEADING)).toBeOnTheScreen();
  });

  it('is refused while an update is unsent', async () => {
    const { phone, visit } = await openVisit();
    phone.setAirplaneMode(true);
    await phone.getSession().sync.dispatchAction(buildNoteRequest(visit, 'Hip is sore today'));
    await lockApp(phone);

    await confirmSignOut();

    expect(await screen.findByText(/^1 update not sent yet/)).toBeOnTheScreen();
  });

  it('is refused during a visit', async () => {
    const { phone } = await openVisit('in_progress');
    await lockApp(phone);

    await confirmSignOut();

    expect(await screen.findByText(/would stop sharing your location/)).toBeOnTheScreen();
  });
});

describe('an exported file', () => {
  const file = { name: 'export.html', mimeType: 'text/html', text: '' };

  it('is deleted at launch', async () => {
    const phone = await openPhone();
    await phone.device.files.shareFile(file);

    await renderApp(phone);

    expect(phone.device.files.getTemporaryFileCount()).toBe(0);
  });

  it('is deleted at sign-out', async () => {
    const { phone } = await openVisit();
    await phone.device.files.shareFile(file);

    await act(() => phone.getProcess().sessionManager.signOut());

    expect(phone.device.files.getTemporaryFileCount()).toBe(0);
  });
});
