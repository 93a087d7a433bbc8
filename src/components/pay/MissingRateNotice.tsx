import { router } from 'expo-router';

import type { ExportKind } from '@/src/domain/pay/payExport';
import { findRate, RATE_COLLECTIONS } from '@/src/domain/pay/rates';
import type { LocalDate } from '@/src/domain/schema/fields';
import { formatDateWithYear } from '@/src/domain/time/format';

import { InlineMessage } from '../shared/InlineMessage';
import { useRates } from './payQueries';
import { getRatesRoute } from './payRoutes';

/** Warns if no default rate is in effect on `date`. */
export function MissingRateNotice({ kind, date }: { kind: ExportKind; date: LocalDate }) {
  const rates = useRates(RATE_COLLECTIONS[kind]).data;
  if (!rates || findRate(rates, null, date)) return null;

  const day = formatDateWithYear(date);
  return (
    <InlineMessage
      tone="info"
      icon="sterling-sign"
      message={
        kind === 'payroll'
          ? `There is no rate for all carers on ${day}. Lines without a rate show time and miles only.`
          : `There is no charge for all clients on ${day}. Every visit needs one.`
      }
      action={{ label: 'Set one', onPress: () => router.push(getRatesRoute(kind)) }}
    />
  );
}
