import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { SubmitButton } from '@/src/components/data/SubmitButton';
import { ControlledDateInput } from '@/src/components/form/ControlledDateInput';
import { ClientSelectInput } from '@/src/components/rota/ClientSelectInput';
import { Screen } from '@/src/components/shared/Screen';
import { useServices } from '@/src/context/ServicesContext';
import { CREATE_VISIT, type VisitPlan } from '@/src/domain/rota/rotaCallables';
import { useCallable } from '@/src/hooks/useCallable';
import { useToday } from '@/src/hooks/useNow';
import { useRouteDate } from '@/src/hooks/useRouteDate';

import { CarerField } from './CarerField';
import { ClientPlanningWarnings } from './ClientPlanningWarnings';
import { RecurrenceFields } from './RecurrenceFields';
import { TaskFields } from './TaskFields';
import { TimeFields } from './TimeFields';
import { useVisitForm } from './useVisitForm';

export function NewVisitScreen() {
  const { clientId = '', carerId = null } = useLocalSearchParams<{
    clientId?: string;
    carerId?: string;
  }>();
  const routeDate = useRouteDate();
  const today = useToday();
  const { crypto } = useServices();
  const [id] = useState(() => crypto.generateUuid());
  const { sendRequest, failure } = useCallable(CREATE_VISIT);

  async function createVisit(plan: VisitPlan): Promise<string | null> {
    const result = await sendRequest({ ...plan, id });
    if (!result.isSuccess) return null;
    return plan.recurrence ? 'Recurring visit planned' : 'Visit planned';
  }

  const date = routeDate < today ? today : routeDate;
  const { form, submitForm } = useVisitForm(
    { clientId, carerId, date, startTime: '', endTime: '', tasks: [], recurrence: null },
    createVisit,
  );
  const client = useController({ control: form.control, name: 'clientId' });
  const isRecurring = useWatch({ control: form.control, name: 'recurrence' }) !== null;

  return (
    <Screen
      title="New visit"
      footer={<SubmitButton label="Save visit" failure={failure} onPress={submitForm} />}
    >
      <ClientSelectInput
        value={client.field.value}
        onChange={client.field.onChange}
        error={client.fieldState.error?.message}
      />
      <ClientPlanningWarnings clientId={client.field.value} />
      <ControlledDateInput
        control={form.control}
        name="date"
        label={isRecurring ? 'First day' : 'Date'}
        minimumDate={today}
      />
      <TimeFields form={form} />
      <RecurrenceFields form={form} />
      <CarerField form={form} />
      <TaskFields form={form} />
    </Screen>
  );
}
