import { randomUUID } from 'node:crypto';

import { addMinutes, min } from 'date-fns';
import { keyBy } from 'es-toolkit';

import { startExport } from '@/functions/src/pay/writeExport';
import { getEntities } from '@/functions/src/shared/snapshots';
import { estimateTravel, NO_TRAVEL } from '@/src/domain/geo/travel';
import { DEFAULT_INVOICE_SETTINGS } from '@/src/domain/pay/invoiceSettings';
import { getWeekPeriod } from '@/src/domain/pay/period';
import { CHARGE_RATES, PAY_RATES } from '@/src/domain/pay/rates';
import {
  createTimesheetLine,
  TIMESHEET_LINES,
  type TimesheetLine,
} from '@/src/domain/pay/timesheetLine';
import {
  createReview,
  getLineFlags,
  TIMESHEET_REVIEWS,
  type TimesheetReview,
} from '@/src/domain/pay/timesheetReview';
import {
  TIMESHEET_ADJUSTMENTS,
  timesheetAdjustmentSchema,
} from '@/src/domain/pay/timesheetAdjustment';
import { getTravelSettings } from '@/src/domain/staff/profile';
import { addLocalDays, toInstant } from '@/src/domain/time/zonedTime';
import { VISITS, type Visit } from '@/src/domain/visits/visit';

import { writeEntities } from '../fixtures/agency';
import { buildVisit } from '../fixtures/builders';
import { buildChargeRate, buildPayRate } from '../fixtures/payBuilders';
import { buildArrival } from './attendance';
import type { DemoAgency } from './demoAgency';

/** Seeds rates, a line for each completed visit, three reviews, an adjustment and two exports. */
export async function seedPay(demo: DemoAgency): Promise<void> {
  await Promise.all([seedUnusualVisits(demo), seedRates(demo), seedAdjustment(demo)]);
  await seedLines(demo);
  await seedExports(demo);
}

async function seedRates({ database, staff, clients, today }: DemoAgency): Promise<void> {
  const effectiveFrom = addLocalDays(today, -90);
  const travelPencePerHour = 1275;
  await writeEntities(database.getCollection(PAY_RATES), [
    buildPayRate({
      effectiveFrom: addLocalDays(today, -400),
      carePencePerHour: 1290,
      travelPencePerHour: 1225,
    }),
    buildPayRate({ effectiveFrom, carePencePerHour: 1350, travelPencePerHour }),
    buildPayRate({
      effectiveFrom,
      carePencePerHour: 1475,
      travelPencePerHour,
      personId: staff.grace.id,
    }),
  ]);
  await writeEntities(database.getCollection(CHARGE_RATES), [
    buildChargeRate({ effectiveFrom, pencePerHour: 3200 }),
    buildChargeRate({
      effectiveFrom,
      pencePerHour: 2850,
      basis: 'actual',
      personId: clients.edith.id,
    }),
  ]);
}

function seedAdjustment({ database, staff, today, now }: DemoAgency): Promise<void> {
  const adjustment = timesheetAdjustmentSchema.parse({
    id: randomUUID(),
    staffId: staff.amy.id,
    visitId: null,
    clientId: null,
    isChargeable: false,
    date: getWeekPeriod(today).startDate,
    plannedMinutes: 0,
    workedMinutes: 60,
    travelMinutes: 0,
    travelMeters: 0,
    travelMode: staff.amy.travelMode,
    reason: 'Moving and handling training',
    authorId: staff.helen.id,
    createdAt: now,
  });
  return writeEntities(database.getCollection(TIMESHEET_ADJUSTMENTS), [adjustment]);
}

/** Seeds a short visit, one that GPS did not verify, and care given on a cancelled one. */
async function seedUnusualVisits({
  database,
  organisation: { timeZone },
  staff,
  clients,
  today,
}: DemoAgency): Promise<void> {
  const date = addLocalDays(today, -2);
  const scheduledStart = toInstant(date, '20:00', timeZone);
  const plan = { scheduledStart, scheduledEnd: addMinutes(scheduledStart, 45), tasks: [] };
  const buildEveningVisit = (overrides: Partial<Visit>) =>
    buildVisit({ ...plan, ...overrides }, timeZone);

  const shortVisit = buildEveningVisit({
    ...buildArrival(plan, clients.peter, 3),
    carerId: staff.tom.id,
    clientId: clients.peter.id,
    status: 'completed',
    departedAt: addMinutes(scheduledStart, 14),
  });
  const unverifiedVisit = buildEveningVisit({
    carerId: staff.grace.id,
    clientId: clients.edith.id,
    status: 'completed',
    arriveLat: null,
    arriveLng: null,
    managerEntry: {
      kind: 'attendance_recorded',
      managerId: staff.helen.id,
      reason: 'Phone battery was flat',
    },
  });
  const cancelledVisit = buildEveningVisit({
    carerId: staff.sara.id,
    clientId: clients.ivy.id,
    status: 'cancelled',
    cancellationReason: 'Family visiting',
  });
  const rejectionReview = createReview({
    kind: 'rejection',
    rejectionReason: 'visit_cancelled',
    visitId: cancelledVisit.id,
    staffId: staff.sara.id,
    clientId: clients.ivy.id,
    date,
    plannedMinutes: 45,
    arrivedAt: addMinutes(scheduledStart, 3),
    departedAt: addMinutes(scheduledStart, 44),
  });
  await Promise.all([
    writeEntities(database.getCollection(VISITS), [shortVisit, unverifiedVisit, cancelledVisit]),
    writeEntities(database.getCollection(TIMESHEET_REVIEWS), [rejectionReview]),
  ]);
}

/** Writes in batches what `writeTimesheetLine` would write in one transaction per visit. */
async function seedLines({ database, organisation, staff, clients }: DemoAgency): Promise<void> {
  const visits = getEntities(
    await database.getCollection(VISITS).where('status', '==', 'completed').get(),
  );
  const staffById = keyBy(Object.values(staff), (member) => member.id);
  const clientsById = keyBy(Object.values(clients), (client) => client.id);
  const homesByVisitId = new Map(visits.map((visit) => [visit.id, clientsById[visit.clientId]]));
  const lines: TimesheetLine[] = [];
  const reviews: TimesheetReview[] = [];

  for (const visit of visits) {
    const carer = staffById[visit.carerId ?? ''];
    const origin = homesByVisitId.get(visit.previousVisitId ?? '');
    const destination = homesByVisitId.get(visit.id);
    if (!carer || !destination) continue;

    const settings = getTravelSettings({ staff: carer, organisation });
    const travel = origin ? estimateTravel(origin, destination, settings) : NO_TRAVEL;
    const line = createTimesheetLine(visit, { ...travel, ...settings }, organisation.timeZone);
    const flags = getLineFlags(visit, line);
    lines.push({ ...line, isUnderReview: flags.length > 0 });
    if (flags.length > 0) reviews.push(createReview({ ...line, kind: 'line', flags }));
  }
  await Promise.all([
    writeEntities(database.getCollection(TIMESHEET_LINES), lines),
    writeEntities(database.getCollection(TIMESHEET_REVIEWS), reviews),
  ]);
}

/** Exports everything up to last week, on Monday morning. */
async function seedExports(demo: DemoAgency): Promise<void> {
  const period = getWeekPeriod(addLocalDays(demo.today, -7));
  const invoiceDate = addLocalDays(period.endDate, 1);
  const mondayMorning = toInstant(invoiceDate, '09:30', demo.organisation.timeZone);
  const context = demo.getContext(min([mondayMorning, demo.now]));
  await startExport(context, { kind: 'payroll', id: randomUUID(), period });
  await startExport(context, {
    kind: 'invoice',
    id: randomUUID(),
    period,
    invoiceDate,
    settings: DEFAULT_INVOICE_SETTINGS,
  });
}
