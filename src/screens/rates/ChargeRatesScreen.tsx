import { useController, useForm } from 'react-hook-form';

import { ControlledDateInput } from '@/src/components/form/ControlledDateInput';
import { ControlledSegmentedControl } from '@/src/components/form/ControlledSegmentedControl';
import { createSchemaResolver } from '@/src/components/form/createSchemaResolver';
import { ClientSelectInput } from '@/src/components/rota/ClientSelectInput';
import { useSnackbar } from '@/src/components/shared/Snackbar';
import { toMoneyInputText } from '@/src/domain/pay/money';
import { SAVE_CHARGE_RATE } from '@/src/domain/pay/payCallables';
import {
  CHARGE_BASIS_LABELS,
  CHARGE_RATES,
  chargeBasisSchema,
  type ChargeRate,
} from '@/src/domain/pay/rates';
import { useCallable } from '@/src/hooks/useCallable';
import { useClientById } from '@/src/hooks/useClientsById';

import { MoneyInput } from './MoneyInput';
import { RateListItem } from './RateListItem';
import { RateListScreen, type RateFormProps, type RateItemProps } from './RateListScreen';
import { RateSheet } from './RateSheet';

const BASIS_OPTIONS = chargeBasisSchema.options.map((value) => ({
  value,
  label: CHARGE_BASIS_LABELS[value],
}));

export function ChargeRatesScreen() {
  return (
    <RateListScreen
      kind="invoice"
      collection={CHARGE_RATES}
      Item={ChargeRateItem}
      Form={ChargeRateForm}
    />
  );
}

function ChargeRateItem(props: RateItemProps<ChargeRate>) {
  const { personId, pencePerHour, basis } = props.rate;
  const client = useClientById(personId);
  return (
    <RateListItem
      {...props}
      name={personId ? (client?.name ?? 'Client') : 'All clients'}
      pencePerHour={pencePerHour}
      details={CHARGE_BASIS_LABELS[basis]}
    />
  );
}

function ChargeRateForm({ rate, initialDate, onClose }: RateFormProps<ChargeRate>) {
  const showSnackbar = useSnackbar();
  const { sendRequest, failure } = useCallable(SAVE_CHARGE_RATE);
  const { control, handleSubmit, formState } = useForm({
    resolver: createSchemaResolver(SAVE_CHARGE_RATE.inputSchema),
    defaultValues: {
      personId: rate?.personId ?? null,
      effectiveFrom: initialDate,
      pencePerHour: toMoneyInputText(rate?.pencePerHour),
      basis: rate?.basis ?? 'planned',
    },
  });
  const { field: clientField } = useController({ control, name: 'personId' });

  const saveCharge = handleSubmit(async (input) => {
    if (!(await sendRequest(input)).isSuccess) return;
    showSnackbar({ message: 'Charge saved' });
    onClose();
  });

  return (
    <RateSheet
      kind="invoice"
      rate={rate}
      isDirty={formState.isDirty}
      saveFailure={failure}
      onSave={() => saveCharge()}
      onClose={onClose}
    >
      <ClientSelectInput
        label="For"
        placeholder="All clients"
        value={clientField.value}
        onChange={clientField.onChange}
        onClear={() => clientField.onChange(null)}
      />
      <MoneyInput control={control} name="pencePerHour" label="Hourly charge, for each carer" />
      <ControlledSegmentedControl
        control={control}
        name="basis"
        label="Charge on"
        options={BASIS_OPTIONS}
      />
      <ControlledDateInput
        control={control}
        name="effectiveFrom"
        label="From"
        hint="Visits before this day keep their charge."
      />
    </RateSheet>
  );
}
