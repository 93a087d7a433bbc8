import type { ExportKey, ExportKind } from '@/src/domain/pay/payExport';
import type { LocalDate } from '@/src/domain/schema/fields';

const SECTION_ROUTES: Record<ExportKind, string> = {
  payroll: '/timesheets',
  invoice: '/invoicing',
};

export function getRatesRoute(kind: ExportKind): string {
  return `${SECTION_ROUTES[kind]}/rates`;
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
