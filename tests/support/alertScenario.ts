import { screen, waitFor } from '@testing-library/react-native';

import type { Agency } from '@/dev/fixtures/agency';
import { createVisitScenario } from '@/dev/fixtures/visitScenario';
import { getEntities } from '@/functions/src/shared/snapshots';
import { ALERTS, type Alert } from '@/src/domain/alerts/alert';
import type { VisitStatus } from '@/src/domain/visits/visit';

import { launchAppAs } from './renderApp';

export const ALERT_DESCRIPTION = 'Slipped getting out of her chair';
const NEXT_OF_KIN = { kind: 'next_of_kin', name: 'Susan Ellis', phone: '07700 900214' } as const;

export async function openVisit(status: VisitStatus) {
  const scenario = await createVisitScenario({ status }, { contacts: [NEXT_OF_KIN] });
  const phone = await launchAppAs(scenario.carer, `/visits/${scenario.visit.id}`);
  await screen.findByText('Tasks');
  return { ...scenario, phone };
}

export async function waitForServerAlert({ database }: Agency): Promise<Alert> {
  return waitFor(async () => {
    const [alert] = getEntities(await database.getCollection(ALERTS).get());
    if (!alert) throw new Error('No alert has reached the server');
    return alert;
  });
}
