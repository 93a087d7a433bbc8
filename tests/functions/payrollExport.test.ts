import { describe, expect, it } from 'vitest';

import { buildAdjustmentInput, buildPayRate } from '@/dev/fixtures/payBuilders';
import {
  ADD_TIMESHEET_ADJUSTMENT,
  SAVE_PAY_RATE,
  START_PAYROLL_EXPORT,
} from '@/src/domain/pay/payCallables';
import { EXPORT_COLLECTIONS } from '@/src/domain/pay/payExport';
import { PAY_RATES } from '@/src/domain/pay/rates';
import { TIMESHEET_LINES } from '@/src/domain/pay/timesheetLine';
import { STAFF } from '@/src/domain/staff/staff';
import { finishExport } from '@/src/services/pay/finishExport';

import {
  createScenarioWithLines,
  LINE_MINUTES,
  readExportedMinutes,
  startInterruptedExport,
} from './support/payrollExports';
import { createPayScenario, readColumns } from './support/payScenario';
import { NOT_FOUND } from './support/refusals';

const NEXT_WEEK = { startDate: '2024-10-28', endDate: '2024-11-03' };
const PAYROLL_EXPORTS = EXPORT_COLLECTIONS.payroll.records;

describe('a payroll export', () => {
  it('marks a line as exported but not as invoiced', async () => {
    const { addLine, exportPayroll, readEntities } = await createPayScenario();
    await addLine();

    await exportPayroll();

    const [payExport] = await readEntities(PAYROLL_EXPORTS);
    expect(await readEntities(TIMESHEET_LINES)).toMatchObject([
      { exportedAt: payExport?.createdAt, invoicedAt: null },
    ]);
  });

  it('includes each line once when it is interrupted and retried', async () => {
    const scenario = await createScenarioWithLines();
    const { id, kind, period } = await startInterruptedExport(scenario);

    await scenario.manager.callFunction(START_PAYROLL_EXPORT, { id, period });
    await finishExport(scenario.manager.functions, { id, kind });

    expect(await readExportedMinutes(scenario)).toEqual(LINE_MINUTES);
  });

  it('is refused while another is unfinished', async () => {
    const scenario = await createScenarioWithLines();
    await startInterruptedExport(scenario);

    await expect(scenario.exportPayroll()).rejects.toThrow('is not complete');
  });

  it('cannot be started again by another organisation', async () => {
    const [scenario, otherScenario] = await Promise.all([
      createScenarioWithLines(),
      createPayScenario(),
    ]);
    const payExport = await startInterruptedExport(scenario);
    const { id, period } = payExport;

    const attempt = otherScenario.manager.callFunction(START_PAYROLL_EXPORT, { id, period });

    await expect(attempt).rejects.toThrow('No entry is pending');
    expect(await scenario.readEntities(PAYROLL_EXPORTS)).toEqual([payExport]);
    expect(await otherScenario.readEntities(PAYROLL_EXPORTS)).toEqual([]);
  });

  it('cannot be continued by another organisation', async () => {
    const [scenario, otherScenario] = await Promise.all([
      createScenarioWithLines(),
      createPayScenario(),
    ]);
    const payExport = await startInterruptedExport(scenario);

    const attempt = finishExport(otherScenario.manager.functions, payExport);

    await expect(attempt).rejects.toMatchObject(NOT_FOUND);
    expect(await scenario.readEntities(PAYROLL_EXPORTS)).toEqual([payExport]);
  });

  it.each([
    ['is under review', { isUnderReview: true }],
    ['is after the period', { date: NEXT_WEEK.startDate }],
  ])('is not created if the only line %s', async (_, overrides) => {
    const { addLine, exportPayroll, readEntities } = await createPayScenario();
    await addLine(overrides);

    await expect(exportPayroll()).rejects.toThrow('No entry is pending');
    expect(await readEntities(PAYROLL_EXPORTS)).toEqual([]);
  });

  it('includes the late visit and adjustment of an exported week', async () => {
    const { carer, manager, addLine, exportPayroll, downloadFiles } =
      await createScenarioWithLines();
    await exportPayroll();
    await addLine({ workedMinutes: 30 });
    await manager.callFunction(
      ADD_TIMESHEET_ADJUSTMENT,
      buildAdjustmentInput({ staffId: carer.id, workedMinutes: 10 }),
    );

    const [, visitFile] = await downloadFiles(await exportPayroll(NEXT_WEEK));

    expect(readColumns(visitFile, 'Type', 'Care minutes')).toEqual([
      ['Visit', '30'],
      ['Adjustment', '10'],
    ]);
  });

  it('extends its period back to a late visit', async () => {
    const { addLine, exportPayroll, readEntities } = await createPayScenario();
    const line = await addLine();

    await exportPayroll(NEXT_WEEK);

    expect(await readEntities(PAYROLL_EXPORTS)).toMatchObject([
      { period: { ...NEXT_WEEK, startDate: line.date } },
    ]);
  });

  it('pays a visit before a rate change at the earlier rate', async () => {
    const { manager, addLine, addEntities, exportPayroll, downloadFiles } =
      await createPayScenario();
    await addEntities(PAY_RATES, [buildPayRate({ carePencePerHour: 1200 })]);
    await Promise.all([addLine({ date: '2024-10-22' }), addLine({ date: '2024-10-23' })]);
    await manager.callFunction(
      SAVE_PAY_RATE,
      buildPayRate({ carePencePerHour: 1600, effectiveFrom: '2024-10-23' }),
    );

    const [, visitFile] = await downloadFiles(await exportPayroll());

    expect(readColumns(visitFile, 'Total pay')).toEqual([['9.00'], ['12.00']]);
  });

  it('gives the same files after its rate and its carer are changed', async () => {
    const { agency, carer, manager, addEntities, exportPayroll, downloadFiles } =
      await createScenarioWithLines();
    await addEntities(PAY_RATES, [buildPayRate()]);
    const exportKey = await exportPayroll();
    const originalFiles = await downloadFiles(exportKey);

    await manager.callFunction(SAVE_PAY_RATE, buildPayRate({ carePencePerHour: 9900 }));
    await agency.database.getCollection(STAFF).doc(carer.id).update({ displayName: 'Amy Reid' });

    expect(await downloadFiles(exportKey)).toEqual(originalFiles);
  });
});
