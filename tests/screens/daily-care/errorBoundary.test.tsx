import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { createVisitScenario } from '@/dev/fixtures/visitScenario';
import { waitUntil } from '@/dev/fixtures/waitUntil';
import { AppProviders } from '@/src/AppProviders';
import type { PlatformComponents } from '@/src/platform/services';
import { RootErrorFallback } from '@/src/screens/crash/RootErrorFallback';

import { COMPONENTS, openPhone } from '../../support/renderApp';
import { pressButton } from '../../support/userSteps';

const ERROR_HEADING = 'This screen stopped working';

describe('a rendering error', () => {
  const BrokenComponent = jest.fn<() => null>();

  beforeEach(() => {
    // React reports each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(noop);
    BrokenComponent.mockImplementation(() => {
      throw new Error('Render failed');
    });
  });

  afterEach(() => {
    jest.mocked(console.error).mockRestore();
  });

  async function renderBrokenApp(componentName: keyof PlatformComponents, visitSubpath: string) {
    const { carer, client, visit } = await createVisitScenario();
    const phone = await openPhone(carer);
    await waitUntil(() => client.id in phone.getSyncState().records.clients);
    const { services, sessionManager } = phone.getProcess();
    const components = { ...COMPONENTS, [componentName]: BrokenComponent };
    await render(
      <AppProviders services={{ ...services, components }} sessionManager={sessionManager}>
        <ExpoRoot
          context={getMockContext('./app')}
          location={`/visits/${visit.id}${visitSubpath}`}
        />
      </AppProviders>,
    );
  }

  async function openBrokenScreen(): Promise<void> {
    await renderBrokenApp('MapView', '/map');
    await screen.findByText(ERROR_HEADING);
  }

  async function openBrokenSheet(): Promise<void> {
    await renderBrokenApp('SheetTextInput', '');
    await pressButton('Raise alert');
    await screen.findByText(ERROR_HEADING);
  }

  describe.each([
    ['screen', openBrokenScreen],
    ['sheet', openBrokenSheet],
  ])('in a %s', (_, causeError) => {
    it('offers the home screen', async () => {
      await causeError();

      await pressButton('Go to the home screen');

      expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    });

    it('offers SOS', async () => {
      await causeError();

      await pressButton('SOS');

      expect(await screen.findByText(/^Sending in/)).toBeOnTheScreen();
    });
  });

  it('can be retried', async () => {
    await openBrokenScreen();
    BrokenComponent.mockReturnValue(null);

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Open in Maps' })).toBeOnTheScreen();
  });

  it('in the root layout can still raise an SOS', async () => {
    const phone = await openPhone((await createVisitScenario()).carer);
    const { services, sessionManager } = phone.getProcess();
    await render(
      <AppProviders
        services={{ ...services, components: COMPONENTS }}
        sessionManager={sessionManager}
      >
        <RootErrorFallback retry={() => Promise.resolve()} />
      </AppProviders>,
    );

    await pressButton('SOS');

    expect(await screen.findByText(/^SOS raised/)).toBeOnTheScreen();
  });
});
