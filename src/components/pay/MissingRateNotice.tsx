import { router } from 'expo-router';

import type { ExportKind } from '@/src/domain/pay/payExport';
import { findRate, RATE_COLLECTIONS } from '@/src/domain/pay/rates';
import type { LocalDate } from '@/src/domain/schema/fields';
import { preventLineBreaks } from '@/src/domain/text/format';
import { formatDateWithYear } from '@/src/domain/time/format';

import { InlineMessage } from '../shared/InlineMessage';
import { useRates } from './payQueries';
import { getNewRateRoute } from './payRoutes';

const NOTICE_TEXTS: Record<ExportKind, { noun: string; message: string }> = {
  payroll: {
    noun: 'pay rate',
    message: 'The files will show time and miles but no pay, unless a carer has their own rate.',
  },
  invoice: {
    noun: 'charge',
    message: 'You need one to create invoices, unless every client has their own charge.',
  },
};

/** Warns if no default rate is in effect on `date`. */
export function MissingRateNotice({ kind, date }: { kind: ExportKind; date: LocalDate }) {
  const rates = useRates(RATE_COLLECTIONS[kind]).data;
  if (!rates || findRate(rates, null, date)) return null;

  const { noun, message } = NOTICE_TEXTS[kind];
  return (
    <InlineMessage
      tone="warning"
      icon="sterling-sign"
      title={`No standard ${noun} for ${preventLineBreaks(formatDateWithYear(date))}`}
      message={message}
      action={{ label: 'Set one', onPress: () => router.push(getNewRateRoute(kind, date)) }}
    />
  );
}
