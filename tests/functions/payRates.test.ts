import { getDocsFromServer } from 'firebase/firestore';
import { describe, expect, it } from 'vitest';

import { createAgency } from '@/dev/fixtures/agency';
import { buildChargeRate, buildPayRate, SAMPLE_WEEK } from '@/dev/fixtures/payBuilders';
import { DELETE_RATE, SAVE_CHARGE_RATE, SAVE_PAY_RATE } from '@/src/domain/pay/payCallables';
import { CHARGE_RATES, PAY_RATES, RATE_COLLECTIONS } from '@/src/domain/pay/rates';
import { createDatabase, type Database } from '@/src/services/firestore/database';
import { buildCarerLinesQuery, buildRatesQuery } from '@/src/services/firestore/queries/pay';
import { fetchChartTotals } from '@/src/services/firestore/queries/payTotals';

import { createPayScenario } from './support/payScenario';
import { readAuditSummaries } from './support/readRecords';
import { NOT_FOUND } from './support/refusals';
import { signInForTest } from './support/signIn';

const PERMISSION_DENIED = { code: 'permission-denied' };

describe('rates', () => {
  it('replaces the rate of the same person and date', async () => {
    const { client, manager, addEntities, readEntities } = await createPayScenario();
    await addEntities(CHARGE_RATES, [buildChargeRate({ personId: client.id })]);
    const correctedRate = buildChargeRate({ personId: client.id, pencePerHour: 3000 });

    await manager.callFunction(SAVE_CHARGE_RATE, correctedRate);

    expect(await readEntities(CHARGE_RATES)).toEqual([correctedRate]);
  });

  it('writes an audit event for a new rate', async () => {
    const { agency, carer, manager } = await createPayScenario();

    await manager.callFunction(SAVE_PAY_RATE, buildPayRate({ personId: carer.id }));

    expect(await readAuditSummaries(agency, 'staffId', carer.id)).toEqual(['Set a pay rate']);
  });

  it('refuses a rate for another organisation’s carer', async () => {
    const { manager, readEntities } = await createPayScenario();
    const otherCarer = await (await createAgency()).addStaff();

    const attempt = manager.callFunction(SAVE_PAY_RATE, buildPayRate({ personId: otherCarer.id }));

    await expect(attempt).rejects.toMatchObject(NOT_FOUND);
    expect(await readEntities(PAY_RATES)).toEqual([]);
  });

  it('refuses a charge for another organisation’s client', async () => {
    const { manager, readEntities } = await createPayScenario();
    const otherClient = await (await createAgency()).addClient();

    const attempt = manager.callFunction(
      SAVE_CHARGE_RATE,
      buildChargeRate({ personId: otherClient.id }),
    );

    await expect(attempt).rejects.toMatchObject(NOT_FOUND);
    expect(await readEntities(CHARGE_RATES)).toEqual([]);
  });

  it('refuses to delete another organisation’s rate', async () => {
    const [scenario, otherScenario] = await Promise.all([createPayScenario(), createPayScenario()]);
    const rate = buildPayRate({ personId: otherScenario.carer.id });
    await otherScenario.addEntities(PAY_RATES, [rate]);

    const attempt = scenario.manager.callFunction(DELETE_RATE, {
      kind: 'payroll',
      rateId: rate.id,
    });

    await expect(attempt).rejects.toMatchObject(NOT_FOUND);
    expect(await otherScenario.readEntities(PAY_RATES)).toEqual([rate]);
  });

  it('deletes a rate only in the caller’s organisation', async () => {
    const rate = buildPayRate();
    const [scenario, otherScenario] = await Promise.all([createPayScenario(), createPayScenario()]);
    await Promise.all([
      scenario.addEntities(PAY_RATES, [rate]),
      otherScenario.addEntities(PAY_RATES, [rate]),
    ]);

    await scenario.manager.callFunction(DELETE_RATE, { kind: 'payroll', rateId: rate.id });

    expect(await scenario.readEntities(PAY_RATES)).toEqual([]);
    expect(await otherScenario.readEntities(PAY_RATES)).toEqual([rate]);
  });
});

describe('a carer', () => {
  async function signInAsCarer(): Promise<Database> {
    const agency = await createAgency();
    const user = await signInForTest(await agency.addStaff());
    return createDatabase(user.firestore, agency.organisation.id);
  }

  it.each(['payroll', 'invoice'] as const)('cannot read %s rates', async (kind) => {
    const query = buildRatesQuery(await signInAsCarer(), RATE_COLLECTIONS[kind]);

    await expect(getDocsFromServer(query)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('cannot read another carer’s lines', async () => {
    const query = buildCarerLinesQuery(await signInAsCarer(), 'other-carer', SAMPLE_WEEK);

    await expect(getDocsFromServer(query)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('cannot read another carer’s totals', async () => {
    const database = await signInAsCarer();

    await expect(fetchChartTotals(database, SAMPLE_WEEK, 'other-carer')).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
  });
});
