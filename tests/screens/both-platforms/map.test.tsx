import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { createVisitScenario } from '@/dev/fixtures/visitScenario';

import { openAsCarer } from '../../support/openClientRecords';
import { launchAppAs, restartApp } from '../../support/renderApp';
import { expectText, pressButton } from '../../support/userSteps';

describe('Map', () => {
  it('shows the pin, the address and the offline note with no signal (acceptance check 11)', async () => {
    const { phone, route, client } = await openAsCarer('');
    phone.setAirplaneMode(true);

    await restartApp(phone, `${route}/map`);

    await expectText('Offline – estimates unavailable');
    await expectText(client.address);
    expect(screen.getByRole('img', { name: 'Home of Margaret Ellis' })).toBeOnTheScreen();
  });

  it('shows the last known route after an offline restart with no fix', async () => {
    const { phone, route } = await openAsCarer('/map');
    await expectText('0.6 mi');
    phone.setAirplaneMode(true);
    phone.device.location.setPosition(null);

    await restartApp(phone, route);

    await expectText(/^Last known route.*700 m to the north-east, in a straight line$/);
  });

  it('estimates the journey', async () => {
    await openAsCarer('/map');

    for (const text of ['0.6 mi', '4 min', 'Now']) await expectText(text);
  });

  it('opens directions even when location is denied', async () => {
    const { phone, client } = await openAsCarer('');
    phone.device.location.setPermission('denied');
    await pressButton('Map');
    await expectText('Your location is off');

    await pressButton('Open in Maps');

    expect(phone.device.externalApps.getRequests()).toEqual([
      { type: 'directions', destination: { lat: client.lat, lng: client.lng } },
    ]);
  });

  it('opens directions to the address when the pin marks only the town', async () => {
    const { carer, client, visit } = await createVisitScenario({}, { pinPrecision: 'town' });
    const phone = await launchAppAs(carer, `/visits/${visit.id}/map`);

    await pressButton('Open in Maps');

    expect(phone.device.externalApps.getRequests()).toEqual([
      { type: 'directions', destination: client.address },
    ]);
  });

  it('offers SOS during a visit', async () => {
    await openAsCarer('/map', await createVisitScenario({ status: 'in_progress' }));

    expect(await screen.findByRole('button', { name: 'SOS' })).toBeOnTheScreen();
  });
});
