import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { addMinutes, subHours } from 'date-fns';
import { range } from 'es-toolkit';

import { createAgency, writeEntities, type Agency } from '@/dev/fixtures/agency';
import { buildChargeRate, buildLine, buildPayRate } from '@/dev/fixtures/payBuilders';
import type { Phone } from '@/dev/fixtures/phone';
import { startExport } from '@/functions/src/pay/writeExport';
import { writeTimesheetLine } from '@/functions/src/timesheets/writeTimesheetLine';
import type { Client } from '@/src/domain/clients/client';
import { getWeekPeriod } from '@/src/domain/pay/period';
import { CHARGE_RATES, PAY_RATES } from '@/src/domain/pay/rates';
import { TIMESHEET_LINES } from '@/src/domain/pay/timesheetLine';
import type { Staff } from '@/src/domain/staff/staff';
import { toLocalDate } from '@/src/domain/time/zonedTime';
import { CARER_LINES_PAGE_SIZE } from '@/src/services/firestore/queries/pay';

import { launchAppAs } from '../../support/renderApp';
import { enterText, pressButton, pressControl } from '../../support/userSteps';

let agency: Agency;
let carer: Staff;
let client: Client;

beforeEach(async () => {
  agency = await createAgency();
  [carer, client] = await Promise.all([agency.addStaff(), agency.addClient()]);
});

/** Completes a visit that was planned for 45 minutes this morning. */
async function completeVisit(workedMinutes: number): Promise<void> {
  const scheduledStart = subHours(new Date(), 3);
  const departedAt = addMinutes(scheduledStart, workedMinutes);
  const visit = await agency.addVisit({
    carerId: carer.id,
    clientId: client.id,
    status: 'completed',
    scheduledStart,
    departedAt,
  });
  await writeTimesheetLine(agency.getContext(), visit);
}

async function shareFile(phone: Phone, title: string): Promise<string | undefined> {
  await pressButton(`Share ${title}`);
  await waitFor(() => expect(phone.device.files.getSharedFiles()).toHaveLength(1));
  return phone.device.files.getSharedFiles()[0]?.text;
}

describe('My hours', () => {
  it('shows a visit in its own week only', async () => {
    await completeVisit(45);
    await launchAppAs(carer, '/my-hours');
    await screen.findByText('Margaret Ellis');

    await pressButton('Previous week');

    expect(await screen.findByText('No hours on these dates')).toBeOnTheScreen();
  });

  it('totals the visits beyond the first page', async () => {
    const date = toLocalDate(new Date(), agency.organisation.timeZone);
    const lines = range(CARER_LINES_PAGE_SIZE + 1).map(() =>
      buildLine({ staffId: carer.id, date, workedMinutes: 1 }),
    );
    await writeEntities(agency.database.getCollection(TIMESHEET_LINES), lines);

    await launchAppAs(carer, '/my-hours');

    expect(await screen.findByText('2 h 31')).toBeOnTheScreen();
  });
});

describe('Timesheets', () => {
  it('changes the period', async () => {
    await completeVisit(45);
    await launchAppAs(agency.manager, '/timesheets');
    await screen.findByText('1 visit · 0 min travel');

    await pressButton(/^Change dates/);
    await pressControl('radio', /Last week/);

    expect(await screen.findByText('No hours on these dates')).toBeOnTheScreen();
  });

  it('adds an adjustment to the carer’s total', async () => {
    await completeVisit(45);
    await launchAppAs(agency.manager, '/timesheets');
    await pressButton(/Amy Khan/);
    await pressButton(/Margaret Ellis/);

    await pressButton('Adjust this visit');
    await enterText('Care time', '20');
    await enterText('Reason', 'Waited for the nurse');
    await pressButton('Save adjustment');

    expect(await screen.findByText('Waited for the nurse · Priya Shah')).toBeOnTheScreen();
    expect(await screen.findByText('1 h 05')).toBeOnTheScreen();
  });

  it('exports payroll and shares the file', async () => {
    await Promise.all([
      completeVisit(45),
      writeEntities(agency.database.getCollection(PAY_RATES), [buildPayRate()]),
    ]);
    const phone = await launchAppAs(agency.manager, '/timesheets');

    await pressButton('Export for payroll');
    await pressButton('Create export');

    expect(await shareFile(phone, 'Totals by carer')).toContain('Amy Khan,1,45,0,0.00,9.38');
  });

  it('disables the export while offline', async () => {
    await completeVisit(45);
    const phone = await launchAppAs(agency.manager, '/timesheets');
    await pressButton('Export for payroll');
    await screen.findByText('1 line ready');

    await act(() => phone.setAirplaneMode(true));

    expect(
      await screen.findByRole('button', { name: 'Create export', disabled: true }),
    ).toBeOnTheScreen();
  });

  it('does not offer to start an export while offline', async () => {
    const phone = await launchAppAs(agency.manager, '/timesheets');
    await screen.findByText('No hours on these dates');

    await act(() => phone.setAirplaneMode(true));

    expect(
      await screen.findByRole('button', { name: 'Export for payroll', disabled: true }),
    ).toBeOnTheScreen();
  });

  it('sets a missing rate from the earliest visit and returns to the export', async () => {
    const laterRate = buildPayRate({ effectiveFrom: '2099-01-01' });
    await Promise.all([
      writeEntities(agency.database.getCollection(PAY_RATES), [laterRate]),
      writeEntities(agency.database.getCollection(TIMESHEET_LINES), [
        buildLine({ staffId: carer.id, clientId: client.id, date: '2025-01-06' }),
      ]),
    ]);
    await launchAppAs(agency.manager, '/timesheets');
    await pressButton('Export for payroll');

    await pressButton('Set one');
    await enterText('Care per hour', '12');
    await enterText('Travel per hour', '12');
    await pressButton('Save rate');
    await pressButton('Create export');

    expect(await screen.findByText('£9.00')).toBeOnTheScreen();
  });

  it('finishes an interrupted export', async () => {
    await completeVisit(45);
    await completeVisit(40);
    const period = getWeekPeriod(toLocalDate(new Date(), agency.organisation.timeZone));
    await startExport(agency.getContext(), { kind: 'payroll', id: randomUUID(), period }, 1);
    const phone = await launchAppAs(agency.manager, '/timesheets');

    await pressButton('Finish');

    expect(await shareFile(phone, 'Totals by carer')).toContain('Amy Khan,2,85');
  });
});

describe('Visits to check', () => {
  it('suggests the planned time for a short visit, and clears it once adjusted', async () => {
    await completeVisit(10);
    await launchAppAs(agency.manager, '/timesheets');
    await pressButton('Review');

    await pressButton('Adjust');
    await screen.findByDisplayValue('35');
    await enterText('Reason', 'Ended by mistake');
    await pressButton('Save adjustment');

    expect(await screen.findByText('Nothing left to check')).toBeOnTheScreen();
  });

  it('leaves an overrunning visit for a later export', async () => {
    await agency.addVisit({
      carerId: carer.id,
      clientId: client.id,
      status: 'in_progress',
      scheduledStart: subHours(new Date(), 1),
    });
    await launchAppAs(agency.manager, '/timesheets/review');

    await pressButton('Pay later');

    expect(await screen.findByText('Nothing left to check')).toBeOnTheScreen();
  });
});

describe('Rates', () => {
  it('saves amounts as people type them', async () => {
    await launchAppAs(agency.manager, '/timesheets/rates');

    await pressButton('Add a rate');
    await enterText('Care per hour', '£12.5');
    await enterText('Travel per hour', '11,50');
    await enterText('Car per mile', '45p');
    await pressButton('Save rate');

    expect(await screen.findByText('£12.50')).toBeOnTheScreen();
    expect(screen.getByText(/Travel £11.50 an hour\sCar £0.45 a mile/)).toBeOnTheScreen();
  });

  it('explains an ambiguous amount', async () => {
    await launchAppAs(agency.manager, '/invoicing/rates');

    await pressButton('Add a charge');
    await enterText(/^Hourly charge/, '1,250');
    await pressButton('Save charge');

    expect(await screen.findByText('Enter an amount such as 12.50')).toBeOnTheScreen();
  });
});

describe('Invoicing', () => {
  it('exports the amount that the summary shows, from the chosen number', async () => {
    await Promise.all([
      completeVisit(45),
      writeEntities(agency.database.getCollection(CHARGE_RATES), [buildChargeRate()]),
    ]);
    const phone = await launchAppAs(agency.manager, '/invoicing');
    await screen.findAllByText('£21.00');

    await pressButton('Export for Xero');
    await enterText('First number', '120');
    await pressButton('Create invoices');

    expect(await shareFile(phone, 'Xero import')).toMatch(/Margaret Ellis,+HR-0120,.*,1,21\.00,/);
  });
});
