import { createAgency, type Agency } from '@/dev/fixtures/agency';
import { getEntities } from '@/functions/src/shared/snapshots';
import { toInstant, toLocalDate } from '@/src/domain/time/zonedTime';
import { VISITS, type Visit } from '@/src/domain/visits/visit';

/** Creates an agency with two carers and a client, where it is now about midday. */
export async function createPlanningScenario() {
  const agency = await createAgency();
  const [amy, tom, client] = await Promise.all([
    agency.addStaff({ displayName: 'Amy Khan', joinedAt: new Date() }),
    agency.addStaff({ displayName: 'Tom Reid' }),
    agency.addClient({ name: 'Margaret Ellis' }),
  ]);
  const { timeZone } = agency.organisation;
  const today = toLocalDate(new Date(), timeZone);
  const getInstant = (time: string) => toInstant(today, time, timeZone);

  /** Adds a visit for Tom, by default from 15:00 to 15:45 today. */
  function addVisit(overrides: Partial<Visit> = {}): Promise<Visit> {
    return agency.addVisit({
      carerId: tom.id,
      clientId: client.id,
      scheduledStart: getInstant('15:00'),
      ...overrides,
    });
  }

  return { agency, amy, tom, client, today, getInstant, addVisit };
}

export async function readVisits({ database }: Agency): Promise<Visit[]> {
  return getEntities(await database.getCollection(VISITS).orderBy('scheduledStart').get());
}
