import { addDays, addMinutes } from 'date-fns';
import { noop } from 'es-toolkit';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createAgency } from '@/dev/fixtures/agency';
import { readNotificationsForRoute, readVisitAlerts } from '@/dev/fixtures/safetyRecords';
import { createVisitScenario, type VisitScenario } from '@/dev/fixtures/visitScenario';
import { runForEachOrganisation } from '@/functions/src/scheduled/runForEachOrganisation';
import { runOrganisationChecks } from '@/functions/src/scheduled/runOrganisationChecks';
import { updateVisitStatus } from '@/functions/src/scheduled/updateVisitStatus';
import { CLIENT_ACCESS } from '@/src/domain/clients/clientAccess';
import { VISITS, type Visit } from '@/src/domain/visits/visit';

import { createOfflineScenario, reconnectAndDrain, startVisit } from '../sync/support/syncScenario';

/** Runs the checks `elapsedMinutes` after the `scheduledStart` of the scenario's 45-minute visit. */
function runChecks({ agency, visit }: VisitScenario, elapsedMinutes: number): Promise<void> {
  return runOrganisationChecks(agency.getContext(addMinutes(visit.scheduledStart, elapsedMinutes)));
}

function updateVisit({ agency, visit }: VisitScenario, fields: Partial<Visit>) {
  return agency.database.getCollection(VISITS).doc(visit.id).update(fields);
}

describe('late and missed visits', () => {
  it.each([
    [14, 'scheduled'],
    [15, 'late'],
    [46, 'missed'],
  ])('stores the status of an unstarted visit after %i minutes as %s', async (minutes, status) => {
    const scenario = await createVisitScenario();

    await runChecks(scenario, minutes);

    expect(await scenario.agency.readVisit(scenario.visit.id)).toEqual({
      ...scenario.visit,
      status,
    });
  });

  it('raises visit_missed once', async () => {
    const scenario = await createVisitScenario();

    await runChecks(scenario, 46);
    await runChecks(scenario, 47);

    expect(await readVisitAlerts(scenario.agency, scenario.visit.id)).toMatchObject([
      { category: 'visit_missed', status: 'open', carerId: scenario.carer.id },
    ]);
  });

  it('does not overwrite a visit that started after the query found it', async () => {
    const { agency, visit } = await createVisitScenario({ status: 'in_progress' });

    await updateVisitStatus(agency.getContext(addMinutes(visit.scheduledEnd, 1)), visit.id);

    expect(await agency.readVisit(visit.id)).toEqual(visit);
    expect(await readVisitAlerts(agency, visit.id)).toEqual([]);
  });

  it('resolves visit_missed when a start that was made offline syncs', async () => {
    const scenario = await createOfflineScenario();
    await startVisit(scenario);
    await runChecks(scenario, 46);

    await reconnectAndDrain(scenario.phone);

    await expect
      .poll(() => readVisitAlerts(scenario.agency, scenario.visit.id))
      .toMatchObject([{ category: 'visit_missed', status: 'resolved', resolvedBy: null }]);
  });

  it.each(['completed', 'cancelled'] as const)(
    'resolves visit_missed if the first event is the change to %s',
    async (status) => {
      const scenario = await createVisitScenario();
      const { agency, visit } = scenario;
      await runChecks(scenario, 46);

      await updateVisit(scenario, {
        status,
        arrivedAt: visit.scheduledStart,
        departedAt: visit.scheduledEnd,
      });

      await expect
        .poll(() => readVisitAlerts(agency, visit.id))
        .toMatchObject([{ status: 'resolved' }]);
    },
  );

  it('notifies the managers when the start of a rebooked visit syncs', async () => {
    const scenario = await createVisitScenario({
      status: 'missed',
      rebookedAsVisitId: 'new-visit',
    });
    const { agency, visit } = scenario;

    await updateVisit(scenario, { status: 'in_progress', arrivedAt: visit.scheduledStart });

    await expect
      .poll(() => readNotificationsForRoute(agency, agency.manager.id, '/visit-records/new-visit'))
      .toHaveLength(1);
  });
});

describe('overdue carers', () => {
  it('raises no alert 29 minutes beyond the planned length', async () => {
    const scenario = await createVisitScenario({ status: 'in_progress' });

    await runChecks(scenario, 74);

    expect(await readVisitAlerts(scenario.agency, scenario.visit.id)).toEqual([]);
  });

  it('raises carer_overdue once', async () => {
    const scenario = await createVisitScenario({ status: 'in_progress' });

    await runChecks(scenario, 75);
    await runChecks(scenario, 76);

    expect(await readVisitAlerts(scenario.agency, scenario.visit.id)).toMatchObject([
      { category: 'carer_overdue', createdAt: addMinutes(scenario.visit.scheduledStart, 75) },
    ]);
  });

  it('resolves carer_overdue when the visit ends', async () => {
    const scenario = await createVisitScenario({ status: 'in_progress' });
    await runChecks(scenario, 75);

    await updateVisit(scenario, { status: 'completed', departedAt: scenario.visit.scheduledEnd });

    await expect
      .poll(() => readVisitAlerts(scenario.agency, scenario.visit.id))
      .toMatchObject([{ status: 'resolved' }]);
  });
});

describe('runOrganisationChecks', () => {
  it('deletes expired client access', async () => {
    const { agency, carer, visit } = await createVisitScenario({ status: 'completed' });

    await runOrganisationChecks(agency.getContext(addDays(visit.scheduledStart, 8)));

    const access = await agency.database.getSubcollection(CLIENT_ACCESS, carer.id).get();
    expect(access.size).toBe(0);
  });

  it.each([
    ['the same check', { status: 'scheduled', scheduledStart: new Date(0) }],
    ['another check', { status: 'in_progress', arrivedAt: new Date(0) }],
  ])('marks a visit late although a malformed one fails %s', async (_name, malformedVisit) => {
    const scenario = await createVisitScenario();
    const { agency, visit } = scenario;
    const malformedRef = agency.database.getCollection(VISITS).doc('malformed').withConverter(null);
    await malformedRef.set(malformedVisit);
    onTestFinished(() => malformedRef.delete().then(noop));

    await expect(runChecks(scenario, 15)).rejects.toThrow(AggregateError);

    expect(await agency.readVisit(visit.id)).toMatchObject({ status: 'late' });
  });
});

describe('runForEachOrganisation', () => {
  it('runs the job for an organisation although it fails for every other', async () => {
    const [agency] = await Promise.all([createAgency(), createAgency()]);
    const { firestore, orgId } = agency.database;
    const finishedOrgIds: string[] = [];

    const run = runForEachOrganisation(firestore, new Date(), async ({ database }) => {
      if (database.orgId !== orgId) throw new Error('Unavailable');
      finishedOrgIds.push(database.orgId);
    });

    await expect(run).rejects.toThrow(AggregateError);
    expect(finishedOrgIds).toEqual([orgId]);
  });
});
