import { describe, expect, it } from 'vitest';

import { buildChargeRate, SAMPLE_WEEK } from '@/dev/fixtures/payBuilders';
import { DEFAULT_INVOICE_SETTINGS, INVOICE_SETTINGS } from '@/src/domain/pay/invoiceSettings';
import { START_INVOICE_EXPORT } from '@/src/domain/pay/payCallables';
import { EXPORT_COLLECTIONS } from '@/src/domain/pay/payExport';
import { CHARGE_RATES } from '@/src/domain/pay/rates';
import { TIMESHEET_LINES } from '@/src/domain/pay/timesheetLine';

import { createPayScenario, readColumns, type PayScenario } from './support/payScenario';

const INVOICE_EXPORTS = EXPORT_COLLECTIONS.invoice.records;

describe('an invoice export', () => {
  async function createChargedScenario(): Promise<PayScenario> {
    const scenario = await createPayScenario();
    await Promise.all([
      scenario.addLine(),
      scenario.addEntities(CHARGE_RATES, [buildChargeRate()]),
    ]);
    return scenario;
  }

  it('includes a line that payroll has exported', async () => {
    const { exportPayroll, exportInvoices, downloadFiles } = await createChargedScenario();
    await exportPayroll();

    const [xeroFile] = await downloadFiles(await exportInvoices());

    expect(readColumns(xeroFile, '*UnitAmount')).toEqual([['21.00']]);
  });

  it('marks nothing if a visit has no charge', async () => {
    const { addLine, exportInvoices, readEntities } = await createPayScenario();
    const line = await addLine();

    await expect(exportInvoices()).rejects.toThrow('No charge rate applies');
    expect(await readEntities(TIMESHEET_LINES)).toEqual([line]);
  });

  it('stores the next invoice number', async () => {
    const { exportInvoices, readEntities } = await createChargedScenario();

    await exportInvoices();

    expect(await readEntities(INVOICE_SETTINGS)).toMatchObject([{ nextNumber: 2 }]);
  });

  it('refuses an invoice number that has been used', async () => {
    const { addLine, exportInvoices } = await createChargedScenario();
    await exportInvoices();
    await addLine();

    await expect(exportInvoices()).rejects.toThrow('nextNumber must be at least 2');
  });

  it('cannot be started again by another organisation', async () => {
    const [scenario, otherScenario] = await Promise.all([
      createChargedScenario(),
      createPayScenario(),
    ]);
    const { id } = await scenario.exportInvoices();
    const originalExports = await scenario.readEntities(INVOICE_EXPORTS);

    const attempt = otherScenario.manager.callFunction(START_INVOICE_EXPORT, {
      id,
      period: SAMPLE_WEEK,
      invoiceDate: SAMPLE_WEEK.endDate,
      settings: DEFAULT_INVOICE_SETTINGS,
    });

    await expect(attempt).rejects.toThrow('No entry is pending');
    expect(await scenario.readEntities(INVOICE_EXPORTS)).toEqual(originalExports);
    expect(await otherScenario.readEntities(INVOICE_EXPORTS)).toEqual([]);
  });

  it('adds the street to a name that two clients share', async () => {
    const { agency, client, exportInvoices, downloadFiles } = await createChargedScenario();
    await agency.addClient({ name: client.name, address: '2 Mill Lane, Leeds LS1 4AP' });

    const [xeroFile] = await downloadFiles(await exportInvoices());

    expect(readColumns(xeroFile, '*ContactName')).toEqual([['Margaret Ellis (14 Alder Grove)']]);
  });
});
