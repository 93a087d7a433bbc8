import { useController, useForm } from 'react-hook-form';

import { ControlledDateInput } from '@/src/components/form/ControlledDateInput';
import { createSchemaResolver } from '@/src/components/form/createSchemaResolver';
import { FieldRow } from '@/src/components/form/FieldRow';
import { CarerSelectInput } from '@/src/components/rota/CarerSelectInput';
import { useSnackbar } from '@/src/components/shared/Snackbar';
import { formatTravelRates } from '@/src/domain/pay/formatPay';
import { toMoneyInputText } from '@/src/domain/pay/money';
import { SAVE_PAY_RATE } from '@/src/domain/pay/payCallables';
import { PAY_RATES, type PayRate } from '@/src/domain/pay/rates';
import { useCallable } from '@/src/hooks/useCallable';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';

import { MoneyInput } from './MoneyInput';
import { RateListItem } from './RateListItem';
import { RateListScreen, type RateFormProps, type RateItemProps } from './RateListScreen';
import { RateSheet } from './RateSheet';

export function PayRatesScreen() {
  return (
    <RateListScreen kind="payroll" collection={PAY_RATES} Item={PayRateItem} Form={PayRateForm} />
  );
}

function PayRateItem(props: RateItemProps<PayRate>) {
  const getStaffName = useGetStaffName();
  const { personId, carePencePerHour } = props.rate;
  return (
    <RateListItem
      {...props}
      name={personId ? getStaffName(personId) : 'All carers'}
      pencePerHour={carePencePerHour}
      details={formatTravelRates(props.rate)}
    />
  );
}

function PayRateForm({ rate, initialDate, onClose }: RateFormProps<PayRate>) {
  const showSnackbar = useSnackbar();
  const { sendRequest, failure } = useCallable(SAVE_PAY_RATE);
  const { control, handleSubmit, formState } = useForm({
    resolver: createSchemaResolver(SAVE_PAY_RATE.inputSchema),
    defaultValues: {
      personId: rate?.personId ?? null,
      effectiveFrom: initialDate,
      carePencePerHour: toMoneyInputText(rate?.carePencePerHour),
      travelPencePerHour: toMoneyInputText(rate?.travelPencePerHour),
      carPencePerMile: toMoneyInputText(rate?.carPencePerMile),
      bicyclePencePerMile: toMoneyInputText(rate?.bicyclePencePerMile),
    },
  });
  const { field: carerField } = useController({ control, name: 'personId' });

  const saveRate = handleSubmit(async (input) => {
    if (!(await sendRequest(input)).isSuccess) return;
    showSnackbar({ message: 'Rate saved' });
    onClose();
  });

  return (
    <RateSheet
      kind="payroll"
      rate={rate}
      isDirty={formState.isDirty}
      saveFailure={failure}
      onSave={() => saveRate()}
      onClose={onClose}
    >
      <CarerSelectInput
        label="For"
        placeholder="All carers"
        value={carerField.value}
        onChange={carerField.onChange}
        onClear={() => carerField.onChange(null)}
      />
      <FieldRow>
        <MoneyInput control={control} name="carePencePerHour" label="Care per hour" />
        <MoneyInput control={control} name="travelPencePerHour" label="Travel per hour" />
      </FieldRow>
      <FieldRow>
        <MoneyInput control={control} name="carPencePerMile" label="Car per mile" />
        <MoneyInput control={control} name="bicyclePencePerMile" label="Bicycle per mile" />
      </FieldRow>
      <ControlledDateInput
        control={control}
        name="effectiveFrom"
        label="From"
        hint="Visits before this day keep their rate."
      />
    </RateSheet>
  );
}
