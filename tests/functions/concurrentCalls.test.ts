import { randomUUID } from 'node:crypto';

import { getUnixTime } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { createAgency } from '@/dev/fixtures/agency';
import { SAMPLE_WEEK } from '@/dev/fixtures/payBuilders';
import { addAlert, readAlert } from '@/dev/fixtures/safetyRecords';
import type { SignedInUser } from '@/dev/fixtures/signedInUser';
import { acknowledgeAlert } from '@/functions/src/alerts/acknowledgeAlert';
import { saveCarePlan } from '@/functions/src/care-documents/saveCarePlan';
import { continuePayExport, startPayrollExport } from '@/functions/src/pay/exportCallables';
import { saveStaff } from '@/functions/src/staff/saveStaff';

import type { InProcessCallable } from './support/inProcessCallable';
import {
  createScenarioWithLines,
  LINE_MINUTES,
  readExportedMinutes,
  startInterruptedExport,
} from './support/payrollExports';
import { readStaff } from './support/readRecords';
import { signInForTest } from './support/signIn';

/** Runs `callable` in this process, because a cold start in the emulator would separate two calls. */
function runCallable(
  callable: InProcessCallable,
  { uid }: SignedInUser,
  data: object,
): Promise<unknown> {
  return callable.run({ data, auth: { uid, token: { auth_time: getUnixTime(new Date()) } } });
}

async function createTwoManagerScenario() {
  const agency = await createAgency();
  const secondManager = await agency.addStaff({ role: 'manager' });
  return {
    agency,
    firstUser: await signInForTest(agency.manager),
    secondUser: await signInForTest(secondManager),
    readManagers: () =>
      Promise.all([readStaff(agency, agency.manager.id), readStaff(agency, secondManager.id)]),
  };
}

describe('two concurrent calls', () => {
  it('of saveStaff leave one manager when each demotes the other', async () => {
    const { firstUser, secondUser, readManagers } = await createTwoManagerScenario();
    const [firstManager, secondManager] = await readManagers();

    await Promise.allSettled([
      runCallable(saveStaff, firstUser, { ...secondManager, role: 'carer' }),
      runCallable(saveStaff, secondUser, { ...firstManager, role: 'carer' }),
    ]);

    expect((await readManagers()).map(({ role }) => role).sort()).toEqual(['carer', 'manager']);
  });

  it('of acknowledgeAlert return the same ackBy', async () => {
    const { agency, firstUser, secondUser } = await createTwoManagerScenario();
    const alert = await addAlert(agency, { raisedBy: (await agency.addStaff()).id });

    const results = await Promise.all([
      runCallable(acknowledgeAlert, firstUser, { alertId: alert.id }),
      runCallable(acknowledgeAlert, secondUser, { alertId: alert.id }),
    ]);

    const { ackBy } = await readAlert(agency, alert.id);
    expect(results).toEqual([{ ackBy }, { ackBy }]);
  });

  it('of saveCarePlan accept only one edit', async () => {
    const { agency, firstUser, secondUser } = await createTwoManagerScenario();
    const edit = { clientId: (await agency.addClient()).id, baseVersion: 0 };

    const results = await Promise.allSettled([
      runCallable(saveCarePlan, firstUser, { ...edit, body: 'One' }),
      runCallable(saveCarePlan, secondUser, { ...edit, body: 'Other' }),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('of startPayrollExport export each line once', async () => {
    const scenario = await createScenarioWithLines();
    const startExport = () =>
      runCallable(startPayrollExport, scenario.manager, { id: randomUUID(), period: SAMPLE_WEEK });

    await Promise.allSettled([startExport(), startExport()]);

    expect(await readExportedMinutes(scenario)).toEqual(LINE_MINUTES);
  });

  it('of continuePayExport export each line once', async () => {
    const scenario = await createScenarioWithLines();
    const { kind, id } = await startInterruptedExport(scenario);
    const continueExport = () => runCallable(continuePayExport, scenario.manager, { kind, id });

    await Promise.all([continueExport(), continueExport()]);

    expect(await readExportedMinutes(scenario)).toEqual(LINE_MINUTES);
  });
});
