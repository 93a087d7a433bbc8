import { createAgency } from '@/dev/fixtures/agency';
import { toInstant, toLocalDate } from '@/src/domain/time/zonedTime';
import type { Visit } from '@/src/domain/visits/visit';

import { signInForFile } from './signIn';

/** Creates one agency, carer and client for a test file. Each test adds its own visit. */
export async function createRemedyScenario() {
  const agency = await createAgency();
  const [carer, client, manager] = await Promise.all([
    agency.addStaff(),
    agency.addClient(),
    signInForFile(agency.manager),
  ]);

  // It is about midday in the agency's time zone.
  const { timeZone } = agency.organisation;
  const today = toLocalDate(new Date(), timeZone);
  const toTodayInstant = (time: string) => toInstant(today, time, timeZone);

  /** Adds a visit from 10:00 to 10:45 which, unless `overrides` starts it, is missed by now. */
  function addMorningVisit(overrides: Partial<Visit> = {}): Promise<Visit> {
    return agency.addVisit({
      carerId: carer.id,
      clientId: client.id,
      scheduledStart: toTodayInstant('10:00'),
      ...overrides,
    });
  }

  return { agency, carer, client, manager, today, toTodayInstant, addMorningVisit };
}
