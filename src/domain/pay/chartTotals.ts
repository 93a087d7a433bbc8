import { isInPeriod, splitPeriodForChart, type Period } from './period';
import { sumAdjustments } from './timesheetAdjustment';
import { sumTotals, type TimesheetEntry, type Totals } from './timesheetEntry';

export interface PeriodTotals {
  period: Period;
  totals: Totals;
}

/** Returns the totals of each bar of the chart, from every line and adjustment in `period`. */
export function sumChartTotals(
  period: Period,
  lines: readonly TimesheetEntry[],
  adjustments: readonly TimesheetEntry[],
): PeriodTotals[] {
  return splitPeriodForChart(period).map((barPeriod) => {
    const isInBar = ({ date }: TimesheetEntry) => isInPeriod(date, barPeriod);
    const lineTotals = lines.filter(isInBar).map((line) => ({ ...line, visitCount: 1 }));
    const adjustmentTotals = sumAdjustments(adjustments.filter(isInBar));
    return { period: barPeriod, totals: sumTotals([...lineTotals, adjustmentTotals]) };
  });
}
