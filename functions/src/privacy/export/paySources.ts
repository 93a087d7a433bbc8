import { formatMiles } from '@/src/domain/geo/formatDistance';
import {
  invoiceRowSchema,
  parseRows,
  payrollRowSchema,
  ROW_KIND_LABELS,
} from '@/src/domain/pay/exportRows';
import { formatQuantityChanges, getReviewLabels } from '@/src/domain/pay/formatPay';
import { formatMoney } from '@/src/domain/pay/money';
import { EXPORT_COLLECTIONS } from '@/src/domain/pay/payExport';
import { CHARGE_BASIS_LABELS, CHARGE_RATES, PAY_RATES } from '@/src/domain/pay/rates';
import { TIMESHEET_ADJUSTMENTS } from '@/src/domain/pay/timesheetAdjustment';
import { TIMESHEET_LINES } from '@/src/domain/pay/timesheetLine';
import { TIMESHEET_REVIEWS } from '@/src/domain/pay/timesheetReview';

import { buildGroupQuery, defineSource, PAGE_SIZES, type DataSource } from './dataSource';
import type { SubjectContext } from './subjectContext';

/** What the client was charged. The carers' travel and pay are omitted. */
export function listClientPaySources({ database, subjectId }: SubjectContext): DataSource[] {
  return [
    defineSource({
      id: 'chargeRates',
      title: 'Their own hourly charges',
      query: database.getCollection(CHARGE_RATES).where('personId', '==', subjectId),
      toRecords: (rate) => [
        {
          From: rate.effectiveFrom,
          'Hourly charge': formatMoney(rate.pencePerHour),
          'Charged on': CHARGE_BASIS_LABELS[rate.basis],
        },
      ],
    }),
    defineSource({
      id: 'timesheetAdjustments',
      title: 'Adjustments to visit times',
      query: database.getCollection(TIMESHEET_ADJUSTMENTS).where('clientId', '==', subjectId),
      toRecords: ({ date, workedMinutes, isChargeable, reason }) => [
        { Date: date, 'Care (min)': workedMinutes, Charged: isChargeable, Reason: reason },
      ],
    }),
    defineSource({
      id: 'invoiceRows',
      title: 'Invoiced time',
      query: buildGroupQuery(database, EXPORT_COLLECTIONS.invoice.chunks),
      pageSize: PAGE_SIZES.payExportChunk,
      toRecords({ rowsJson }) {
        return parseRows(rowsJson, invoiceRowSchema)
          .filter((row) => row.clientId === subjectId)
          .map((row) => ({
            Date: `${row.date} ${row.arrivalTime}`.trim(),
            For: ROW_KIND_LABELS[row.kind],
            'Charged (min)': row.chargedMinutes,
            'Hourly charge': formatMoney(row.pencePerHour),
          }));
      },
    }),
  ];
}

export function listStaffPaySources({
  database,
  subjectId,
  getStaffName,
}: SubjectContext): DataSource[] {
  return [
    defineSource({
      id: 'payRates',
      title: 'Their own pay rates',
      query: database.getCollection(PAY_RATES).where('personId', '==', subjectId),
      toRecords: (rate) => [
        {
          From: rate.effectiveFrom,
          'Care, an hour': formatMoney(rate.carePencePerHour),
          'Travel, an hour': formatMoney(rate.travelPencePerHour),
          'Car, a mile': formatMoney(rate.carPencePerMile),
          'Bicycle, a mile': formatMoney(rate.bicyclePencePerMile),
        },
      ],
    }),
    defineSource({
      id: 'timesheetLines',
      title: 'Timesheet',
      query: database.getCollection(TIMESHEET_LINES).where('staffId', '==', subjectId),
      toRecords: (line) => [
        {
          Arrived: line.arrivedAt,
          Left: line.departedAt,
          'Care (min)': line.workedMinutes,
          'Travel (min)': line.travelMinutes,
          Distance: formatMiles(line.travelMeters),
          'Sent to payroll': line.exportedAt,
        },
      ],
    }),
    defineSource({
      id: 'timesheetAdjustments',
      title: 'Timesheet adjustments',
      query: database.getCollection(TIMESHEET_ADJUSTMENTS).where('staffId', '==', subjectId),
      toRecords: (adjustment) => [
        {
          Date: adjustment.date,
          Change: formatQuantityChanges(adjustment),
          Reason: adjustment.reason,
          'Made by': getStaffName(adjustment.authorId),
          'Sent to payroll': adjustment.exportedAt,
        },
      ],
    }),
    defineSource({
      id: 'timesheetReviews',
      title: 'Visits flagged for checking',
      query: database.getCollection(TIMESHEET_REVIEWS).where('staffId', '==', subjectId),
      toRecords: (review) => [
        {
          Date: review.date,
          Reason: getReviewLabels(review).join('\n'),
          Checked: review.status !== 'open',
        },
      ],
    }),
    defineSource({
      id: 'payrollRows',
      title: 'Pay sent to payroll',
      query: buildGroupQuery(database, EXPORT_COLLECTIONS.payroll.chunks),
      pageSize: PAGE_SIZES.payExportChunk,
      toRecords({ rowsJson }) {
        return parseRows(rowsJson, payrollRowSchema)
          .filter((row) => row.staffId === subjectId)
          .map(({ date, arrivalTime, kind, pay }) => ({
            Date: `${date} ${arrivalTime}`.trim(),
            For: ROW_KIND_LABELS[kind],
            Wages: pay && formatMoney(pay.wagesPence),
            'With mileage': pay && formatMoney(pay.totalPence),
          }));
      },
    }),
  ];
}
