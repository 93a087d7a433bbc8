import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { SubmitButton } from '@/src/components/data/SubmitButton';
import { ControlledDateInput } from '@/src/components/form/ControlledDateInput';
import { ControlledTextInput } from '@/src/components/form/ControlledTextInput';
import { createSchemaResolver } from '@/src/components/form/createSchemaResolver';
import { FieldRow } from '@/src/components/form/FieldRow';
import { useDiscardWarning } from '@/src/components/form/useDiscardWarning';
import { MissingRateNotice } from '@/src/components/pay/MissingRateNotice';
import { usePendingSummary } from '@/src/components/pay/payQueries';
import { getExportRoute } from '@/src/components/pay/payRoutes';
import { PendingEntries } from '@/src/components/pay/PendingEntries';
import { useRoutePeriod } from '@/src/components/pay/useRoutePeriod';
import { Screen } from '@/src/components/shared/Screen';
import { useServices } from '@/src/context/ServicesContext';
import {
  DEFAULT_INVOICE_SETTINGS,
  INVOICE_SETTINGS,
  INVOICE_SETTINGS_ID,
  type InvoiceSettings,
} from '@/src/domain/pay/invoiceSettings';
import { START_INVOICE_EXPORT } from '@/src/domain/pay/payCallables';
import { useCallable } from '@/src/hooks/useCallable';
import { useLiveDocument } from '@/src/hooks/useLiveDocument';
import { useToday } from '@/src/hooks/useNow';

const HEADING = { title: 'Export for Xero', subtitle: 'One invoice for each client' };

export function NewInvoiceExportScreen() {
  const settings = useLiveDocument(INVOICE_SETTINGS, INVOICE_SETTINGS_ID);
  if (settings.data === undefined) {
    return (
      <Screen {...HEADING}>
        <QueryPlaceholder queries={[settings]} />
      </Screen>
    );
  }
  return <InvoiceExportForm settings={settings.data ?? DEFAULT_INVOICE_SETTINGS} />;
}

function InvoiceExportForm({ settings }: { settings: InvoiceSettings }) {
  const { crypto } = useServices();
  const today = useToday();
  const period = useRoutePeriod();
  const pending = usePendingSummary('invoice', period.endDate);
  const { sendRequest, failure } = useCallable(START_INVOICE_EXPORT);
  const [id] = useState(() => crypto.generateUuid());
  const { control, handleSubmit, formState } = useForm({
    resolver: createSchemaResolver(START_INVOICE_EXPORT.inputSchema),
    defaultValues: { id, period, invoiceDate: today, settings },
  });
  const allowLeaving = useDiscardWarning(formState.isDirty);
  const earliestDate = pending.data?.earliestDate;

  const createInvoices = handleSubmit(async (request) => {
    if (!(await sendRequest(request)).isSuccess) return;
    allowLeaving();
    router.replace(getExportRoute({ kind: 'invoice', id }));
  });

  return (
    <Screen
      {...HEADING}
      footer={
        earliestDate ? (
          <SubmitButton
            label="Create invoices"
            failure={failure}
            onPress={() => createInvoices()}
          />
        ) : null
      }
    >
      <PendingEntries kind="invoice" pending={pending} period={period} />
      {earliestDate ? (
        <>
          <MissingRateNotice kind="invoice" date={earliestDate} />
          <ControlledDateInput control={control} name="invoiceDate" label="Invoice date" />
          <FieldRow>
            <ControlledTextInput
              control={control}
              name="settings.numberPrefix"
              label="Number prefix"
              autoCapitalize="characters"
              autoCorrect={false}
            />
            <ControlledTextInput
              control={control}
              name="settings.nextNumber"
              label="First number"
              inputMode="numeric"
            />
          </FieldRow>
          <FieldRow>
            <ControlledTextInput
              control={control}
              name="settings.paymentTermDays"
              label="Due after"
              suffix="days"
              inputMode="numeric"
            />
            <ControlledTextInput
              control={control}
              name="settings.accountCode"
              label="Account code"
              autoCapitalize="characters"
              autoCorrect={false}
            />
          </FieldRow>
          <ControlledTextInput
            control={control}
            name="settings.taxType"
            label="Tax rate"
            autoCorrect={false}
            hint="Exactly as Xero names it, such as No VAT or 20% (VAT on Income)."
          />
        </>
      ) : null}
    </Screen>
  );
}
