import { screen } from '@testing-library/react-native';
import { subMinutes } from 'date-fns';

import { createVisitScenario, type VisitScenario } from '@/dev/fixtures/visitScenario';
import { offsetCoordinates } from '@/src/domain/geo/coordinates';

import { launchAppAs } from './renderApp';

/** Opens `path` under the visit of `scenario` or of a new one, 700 m south-west of the client. */
export async function openAsCarer(path: string, scenario?: VisitScenario) {
  scenario ??= await createVisitScenario();
  const route = `/visits/${scenario.visit.id}${path}`;
  const phone = await launchAppAs(scenario.carer, route);
  phone.device.location.setPosition(offsetCoordinates(scenario.client, -495, -495));
  await screen.findAllByText(scenario.client.name);
  return { ...scenario, phone, route };
}

export async function openVisitInProgress() {
  const scenario = await createVisitScenario({
    status: 'in_progress',
    scheduledStart: subMinutes(new Date(), 20),
  });
  const phone = await launchAppAs(scenario.carer, `/visits/${scenario.visit.id}`);
  return { ...scenario, phone };
}

/** Opens `path` under the client of `scenario` or of a new one. */
export async function openAsManager(path: string, scenario?: VisitScenario) {
  scenario ??= await createVisitScenario();
  const route = `/clients/${scenario.client.id}${path}`;
  return { ...scenario, route, phone: await launchAppAs(scenario.agency.manager, route) };
}
