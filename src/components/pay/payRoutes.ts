import type { ExportKey, ExportKind } from '@/src/domain/pay/payExport';
import type { LocalDate } from '@/src/domain/schema/fields';

const SECTION_ROUTES: Record<ExportKind, string> = {
  payroll: '/timesheets',
  invoice: '/invoicing',
};

export function getRatesRoute(kind: ExportKind): string {
  return `${SECTION_ROUTES[kind]}/rates`;
}

/** Opens the form for a new rate that starts on `effectiveFrom`. Closing the form navigates back. */
export function getNewRateRoute(kind: ExportKind, effectiveFrom: LocalDate): string {
  return `${getRatesRoute(kind)}?effectiveFrom=${effectiveFrom}`;
}

export function getExportListRoute(kind: ExportKind): string {
  return `${SECTION_ROUTES[kind]}/exports`;
}

export function getExportRoute({ kind, id }: ExportKey): string {
  return `${getExportListRoute(kind)}/${id}`;
}

export function getReviewRoute(endDate: LocalDate): string {
  return `/timesheets/review?date=${endDate}`;
}
