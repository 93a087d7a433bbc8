import { describe, expect, it } from 'vitest';

import { buildAdjustmentInput, buildChargeRate, buildPayRate } from '@/dev/fixtures/payBuilders';
import { anonymiseClientPayData } from '@/functions/src/pay/anonymiseClientPayData';
import { ADD_TIMESHEET_ADJUSTMENT } from '@/src/domain/pay/payCallables';
import { CHARGE_RATES, PAY_RATES } from '@/src/domain/pay/rates';
import { TIMESHEET_LINES } from '@/src/domain/pay/timesheetLine';

import { createPayScenario } from './support/payScenario';

describe('anonymiseClientPayData', () => {
  it('replaces only the name and the reasons in kept exports', async () => {
    const scenario = await createPayScenario();
    const { agency, carer, client, manager, addLine, addEntities, downloadFiles } = scenario;
    const reason = 'Margaret had a fall';
    const [line] = await Promise.all([
      addLine(),
      addEntities(PAY_RATES, [buildPayRate()]),
      addEntities(CHARGE_RATES, [buildChargeRate()]),
    ]);
    await manager.callFunction(
      ADD_TIMESHEET_ADJUSTMENT,
      buildAdjustmentInput({ staffId: carer.id, visitId: line.id, reason }),
    );
    const exportKeys = [await scenario.exportPayroll(), await scenario.exportInvoices()];
    const downloadAllText = async () => (await Promise.all(exportKeys.map(downloadFiles))).join();
    const originalText = await downloadAllText();

    await anonymiseClientPayData(agency.getContext(), client.id);

    expect(originalText).toContain(reason);
    expect(await downloadAllText()).toBe(
      originalText
        .replaceAll(client.name, 'Erased client')
        .replace(reason, 'Reason erased with the client’s records'),
    );
  });

  it('unlinks the client’s lines and no others, however often it runs', async () => {
    const { agency, client, addLine, readEntities } = await createPayScenario();
    const [line, otherLine] = await Promise.all([
      addLine({ id: 'a' }),
      addLine({ id: 'b', clientId: 'other-client' }),
    ]);

    await anonymiseClientPayData(agency.getContext(), client.id);
    await anonymiseClientPayData(agency.getContext(), client.id);

    expect(await readEntities(TIMESHEET_LINES)).toEqual([
      { ...line, clientId: null, isChargeable: false },
      otherLine,
    ]);
  });

  it('deletes the client’s own charge', async () => {
    const { agency, client, addEntities, readEntities } = await createPayScenario();
    await addEntities(CHARGE_RATES, [buildChargeRate(), buildChargeRate({ personId: client.id })]);

    await anonymiseClientPayData(agency.getContext(), client.id);

    expect(await readEntities(CHARGE_RATES)).toEqual([buildChargeRate()]);
  });
});
