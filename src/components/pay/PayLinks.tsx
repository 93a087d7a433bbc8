import { router } from 'expo-router';

import type { ExportKind } from '@/src/domain/pay/payExport';

import { FieldRow } from '../form/FieldRow';
import { Button } from '../shared/Button';
import { getExportListRoute, getRatesRoute } from './payRoutes';

export function PayLinks({ kind }: { kind: ExportKind }) {
  return (
    <FieldRow>
      <Button
        isCompact
        variant="secondary"
        icon="sterling-sign"
        label={kind === 'payroll' ? 'Pay rates' : 'Charges'}
        onPress={() => router.push(getRatesRoute(kind))}
      />
      <Button
        isCompact
        variant="secondary"
        icon="clock-rotate-left"
        label="Exports"
        onPress={() => router.push(getExportListRoute(kind))}
      />
    </FieldRow>
  );
}
