import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import {
  buildAdjustmentInput,
  buildChargeRate,
  buildPayRate,
  SAMPLE_WEEK,
} from '@/dev/fixtures/payBuilders';
import { signInAs } from '@/dev/fixtures/signedInUser';
import { writeTimesheetLine } from '@/functions/src/timesheets/writeTimesheetLine';
import { sumChartTotals } from '@/src/domain/pay/chartTotals';
import { ADD_TIMESHEET_ADJUSTMENT } from '@/src/domain/pay/payCallables';
import { CHARGE_RATES, PAY_RATES } from '@/src/domain/pay/rates';
import { TIMESHEET_ADJUSTMENTS } from '@/src/domain/pay/timesheetAdjustment';
import { TIMESHEET_LINES } from '@/src/domain/pay/timesheetLine';
import { toTimeRange } from '@/src/domain/time/zonedTime';
import { fetchChartTotals } from '@/src/services/firestore/queries/payTotals';
import { fetchCarerSummaries, fetchClientSummaries } from '@/src/services/pay/summaryPages';

import { createPayScenario, type PayScenario } from './support/payScenario';

const [MONDAY, WEDNESDAY, FRIDAY, SATURDAY, SUNDAY] = [
  '2024-10-21',
  '2024-10-23',
  '2024-10-25',
  '2024-10-26',
  '2024-10-27',
] as const;

/**
 * Harold and Joan share a home 0.02° north of Margaret's: 2,224 m × 1.3 = 2,891 m = 1.796 miles, which
 * takes 7 minutes in Amy's car and 11 on Tom's bicycle. The clocks go back on Saturday night.
 */
async function createWorkedWeek(): Promise<PayScenario> {
  const scenario = await createPayScenario(signInAs);
  const { agency, carer: amy, client: margaret, manager, addEntities } = scenario;
  const [tom, harold, joan] = await Promise.all([
    agency.addStaff({ displayName: 'Tom Reid', travelMode: 'bicycle' }),
    agency.addClient({ name: 'Harold Firth', lat: margaret.lat + 0.02 }),
    agency.addClient({ name: 'Joan Firth', lat: margaret.lat + 0.02 }),
  ]);
  const travelRates = { travelPencePerHour: 1150, carPencePerMile: 45, bicyclePencePerMile: 20 };
  await addEntities(PAY_RATES, [
    buildPayRate({ ...travelRates, carePencePerHour: 1250 }),
    buildPayRate({ ...travelRates, carePencePerHour: 1301, effectiveFrom: FRIDAY }),
    buildPayRate({
      ...travelRates,
      carePencePerHour: 1400,
      travelPencePerHour: 1200,
      personId: tom.id,
    }),
  ]);
  await addEntities(CHARGE_RATES, [
    buildChargeRate({ pencePerHour: 2800, basis: 'planned' }),
    buildChargeRate({ pencePerHour: 2650, basis: 'actual', personId: joan.id }),
  ]);

  // id, previous visit, carer, client, date, planned start and end, arrival and departure
  const visitRows = [
    ['first', null, amy, margaret, MONDAY, '10:00', '10:45', '10:00', '10:45'],
    ['second', 'first', amy, harold, MONDAY, '11:00', '11:30', '11:02', '11:33'],
    ['same-address', 'second', amy, joan, MONDAY, '11:30', '12:00', '11:34', '12:00'],
    ['early', null, tom, harold, WEDNESDAY, '08:00', '08:30', '08:00', '08:30'],
    ['two-carer-tom', 'early', tom, margaret, WEDNESDAY, '09:00', '10:00', '09:03', '10:00'],
    ['two-carer-amy', null, amy, margaret, WEDNESDAY, '09:00', '10:00', '09:00', '10:00'],
    ['clock-change', null, amy, margaret, SATURDAY, '22:00', '07:00', '22:00', '07:00'],
    ['into-next-week', null, tom, joan, SUNDAY, '23:30', '00:15', '23:30', '00:15'],
  ] as const;
  const visits = await agency.addVisits(
    visitRows.map(([id, previousVisitId, carer, client, date, start, end, arrival, departure]) => {
      const planned = toTimeRange(date, start, end, 'Europe/London');
      const actual = toTimeRange(date, arrival, departure, 'Europe/London');
      return {
        id,
        previousVisitId,
        carerId: carer.id,
        clientId: client.id,
        status: 'completed',
        scheduledStart: planned.start,
        scheduledEnd: planned.end,
        arrivedAt: actual.start,
        departedAt: actual.end,
      };
    }),
  );
  await Promise.all(visits.map((visit) => writeTimesheetLine(agency.getContext(), visit)));
  await manager.callFunction(
    ADD_TIMESHEET_ADJUSTMENT,
    buildAdjustmentInput({
      staffId: amy.id,
      visitId: 'same-address',
      workedMinutes: 10,
      reason: 'Stayed on',
    }),
  );
  return scenario;
}

describe('a worked week', () => {
  // The tests can share it, because neither export affects the other or the summaries.
  let workedWeek: PayScenario;
  beforeAll(async () => {
    workedWeek = await createWorkedWeek();
  });
  afterAll(() => workedWeek.manager.close());

  it('matches the payroll files to the penny', async () => {
    const { exportPayroll, downloadFiles } = workedWeek;

    const [carerFile, visitFile] = await downloadFiles(await exportPayroll());

    expect(visitFile?.split('\r\n')).toEqual([
      '\uFEFFCarer,Date,Type,Client,Arrived,Left,Travel mode,Care minutes,Travel minutes,Miles,Care rate,Travel rate,Mileage rate,Wages,Mileage pay,Total pay,Reason',
      'Amy Khan,2024-10-21,Visit,Margaret Ellis,10:00,10:45,Car,45,0,0.00,12.50,11.50,0.45,9.38,0.00,9.38,',
      'Amy Khan,2024-10-21,Visit,Harold Firth,11:02,11:33,Car,31,7,1.80,12.50,11.50,0.45,7.80,0.81,8.61,',
      'Amy Khan,2024-10-21,Visit,Joan Firth,11:34,12:00,Car,26,0,0.00,12.50,11.50,0.45,5.42,0.00,5.42,',
      'Amy Khan,2024-10-21,Adjustment,Joan Firth,,,Car,10,0,0.00,12.50,11.50,0.45,2.08,0.00,2.08,Stayed on',
      'Amy Khan,2024-10-23,Visit,Margaret Ellis,09:00,10:00,Car,60,0,0.00,12.50,11.50,0.45,12.50,0.00,12.50,',
      'Amy Khan,2024-10-26,Visit,Margaret Ellis,22:00,07:00,Car,600,0,0.00,13.01,11.50,0.45,130.10,0.00,130.10,',
      'Tom Reid,2024-10-23,Visit,Harold Firth,08:00,08:30,Bicycle,30,0,0.00,14.00,12.00,0.20,7.00,0.00,7.00,',
      'Tom Reid,2024-10-23,Visit,Margaret Ellis,09:03,10:00,Bicycle,57,11,1.80,14.00,12.00,0.20,15.50,0.36,15.86,',
      'Tom Reid,2024-10-27,Visit,Joan Firth,23:30,00:15,Bicycle,45,0,0.00,14.00,12.00,0.20,10.50,0.00,10.50,',
    ]);
    expect(carerFile?.split('\r\n')).toEqual([
      '\uFEFFCarer,Visits,Care minutes,Travel minutes,Miles,Wages,Mileage pay,Total pay,Lines without a rate',
      'Amy Khan,5,772,7,1.80,167.28,0.81,168.09,0',
      'Tom Reid,3,132,11,1.80,33.00,0.36,33.36,0',
    ]);
  });

  it('matches the Xero file to the penny', async () => {
    const { exportInvoices, downloadFiles } = workedWeek;

    const [xeroFile] = await downloadFiles(await exportInvoices());

    expect(xeroFile?.split('\r\n')).toEqual([
      '*ContactName,EmailAddress,POAddressLine1,POAddressLine2,POAddressLine3,POAddressLine4,POCity,PORegion,POPostalCode,POCountry,*InvoiceNumber,Reference,*InvoiceDate,*DueDate,Total,InventoryItemCode,*Description,*Quantity,*UnitAmount,Discount,*AccountCode,*TaxType,TaxAmount,TrackingName1,TrackingOption1,TrackingName2,TrackingOption2,Currency,BrandingTheme',
      'Harold Firth,,,,,,,,,,HR-0001,,28/10/2024,11/11/2024,,,"Home care 21 to 23 Oct 2024: 2 visits, 1 h planned time at 28.00 an hour",1,28.00,,200,Exempt Income,,,,,,,',
      'Joan Firth,,,,,,,,,,HR-0002,,28/10/2024,11/11/2024,,,"Home care 21 to 27 Oct 2024: 2 visits, 1 h 11 min actual time at 26.50 an hour",1,31.36,,200,Exempt Income,,,,,,,',
      'Joan Firth,,,,,,,,,,HR-0002,,28/10/2024,11/11/2024,,,"Home care 21 Oct 2024: 1 adjustment, 10 min actual time at 26.50 an hour",1,4.42,,200,Exempt Income,,,,,,,',
      'Margaret Ellis,,,,,,,,,,HR-0003,,28/10/2024,11/11/2024,,,"Home care 21 to 26 Oct 2024: 4 visits, 12 h 45 min planned time at 28.00 an hour",1,357.00,,200,Exempt Income,,,,,,,',
    ]);
  });

  it('has the invoice totals in the summary by client', async () => {
    const { managerDatabase, readEntities } = workedWeek;

    const { items } = await fetchClientSummaries(
      managerDatabase,
      SAMPLE_WEEK,
      await readEntities(CHARGE_RATES),
      null,
    );

    expect(items.map((summary) => summary.amountPence)).toEqual([2800, 3136 + 442, 35_700]);
  });

  it('has the payroll quantities in the summary by carer', async () => {
    const { agency, carer, managerDatabase } = workedWeek;

    const { items } = await fetchCarerSummaries(
      managerDatabase,
      SAMPLE_WEEK,
      [carer.id, agency.manager.id],
      0,
    );

    expect(items).toMatchObject([
      {
        staffId: carer.id,
        totals: { visitCount: 5, workedMinutes: 772, travelMinutes: 7, travelMeters: 2891 },
      },
    ]);
  });

  it('charts each visit on the day it began', async () => {
    const { managerDatabase } = workedWeek;

    const bars = await fetchChartTotals(managerDatabase, SAMPLE_WEEK);

    expect(bars.map((bar) => bar.totals.workedMinutes)).toEqual([112, 0, 147, 0, 0, 600, 45]);
  });

  it('has the same chart totals on the phone as on the server', async () => {
    const { managerDatabase, readEntities } = workedWeek;
    const lines = await readEntities(TIMESHEET_LINES);
    const adjustments = await readEntities(TIMESHEET_ADJUSTMENTS);

    const bars = sumChartTotals(SAMPLE_WEEK, lines, adjustments);

    expect(bars).toEqual(await fetchChartTotals(managerDatabase, SAMPLE_WEEK));
  });
});
