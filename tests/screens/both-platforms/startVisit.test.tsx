import { describe, expect, it } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { addHours, addMinutes, subMinutes, subSeconds } from 'date-fns';

import { createVisitScenario } from '@/dev/fixtures/visitScenario';
import { offsetCoordinates } from '@/src/domain/geo/coordinates';
import type { Visit } from '@/src/domain/visits/visit';

import { launchAppAs, openPhone, renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userSteps';

/** Opens Visit detail with the carer `distanceMeters` from the client. */
async function openVisit(visitOverrides: Partial<Visit> = {}, distanceMeters = 0) {
  const scenario = await createVisitScenario(visitOverrides);
  const phone = await openPhone(scenario.carer);
  phone.device.location.setPosition(offsetCoordinates(scenario.client, distanceMeters));
  await renderApp(phone, `/visits/${scenario.visit.id}`);
  return { ...scenario, phone };
}

async function expectStartDisabled(reason: string | RegExp): Promise<void> {
  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start visit' })).toBeDisabled();
}

describe('Start visit', () => {
  it('starts a visit 80 m from the client (acceptance check 1)', async () => {
    const { agency, visit } = await openVisit({}, 80);

    await pressButton('Start visit');

    expect(await screen.findByText('In progress')).toBeOnTheScreen();
    await waitFor(async () => {
      expect(await agency.readVisit(visit.id)).toMatchObject({
        status: 'in_progress',
        arrivedAt: expect.any(Date),
      });
    });
  });

  it('is disabled 420 m from the client (acceptance check 2)', async () => {
    await openVisit({}, 420);

    await expectStartDisabled('You are 420 m away (limit 150 m)');
  });

  it("is disabled for tomorrow's visit (acceptance check 3)", async () => {
    await openVisit({ scheduledStart: addHours(new Date(), 24) });

    await expectStartDisabled("Not today's visit");
  });

  it('is disabled when the only fix is over 60 seconds old', async () => {
    const { phone, client } = await openVisit();

    phone.device.location.setPosition({
      lat: client.lat,
      lng: client.lng,
      at: subSeconds(new Date(), 65),
    });

    await expectStartDisabled(/location is out of date/);
  });

  it('is disabled while another visit is in progress', async () => {
    const { agency, carer, client, visit } = await createVisitScenario();
    await agency.addVisit({
      carerId: carer.id,
      clientId: client.id,
      status: 'in_progress',
      scheduledStart: subMinutes(new Date(), 50),
    });

    await launchAppAs(carer, `/visits/${visit.id}`);

    await expectStartDisabled('End your current visit first');
  });

  it('links to the system settings when location is denied', async () => {
    const { carer, visit } = await createVisitScenario();
    const phone = await openPhone(carer);
    phone.device.location.setPermission('denied');
    await renderApp(phone, `/visits/${visit.id}`);

    await pressButton('Switch on');
    await pressButton('Open settings');

    expect(phone.device.externalApps.getRequests()).toEqual([{ type: 'settings' }]);
  });

  it('detects that location was switched on in the notification shade', async () => {
    const { carer, visit } = await createVisitScenario();
    const phone = await openPhone(carer);
    phone.device.location.setPermission('disabled');
    await renderApp(phone, `/visits/${visit.id}`);
    await screen.findByRole('button', { name: 'Switch on' });

    phone.device.location.setPermission('granted');
    await act(() => phone.device.appLifecycle.emitFocus());

    expect(screen.queryByRole('button', { name: 'Switch on' })).not.toBeOnTheScreen();
  });

  it('asks for confirmation over 30 minutes early', async () => {
    await openVisit({ scheduledStart: addMinutes(new Date(), 40) });

    await pressButton('Start visit');
    await pressButton('Start now');

    expect(await screen.findByText('In progress')).toBeOnTheScreen();
  });
});
