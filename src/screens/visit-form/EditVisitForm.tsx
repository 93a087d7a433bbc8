import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { SubmitButton } from '@/src/components/data/SubmitButton';
import { ControlledDateInput } from '@/src/components/form/ControlledDateInput';
import { EditScopeInput } from '@/src/components/rota/EditScopeInput';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { Screen } from '@/src/components/shared/Screen';
import { formatSeriesEditResult } from '@/src/domain/rota/formatSeries';
import { UPDATE_VISIT, type EditScope, type VisitPlan } from '@/src/domain/rota/rotaCallables';
import {
  applyPlanEdits,
  getFormRevisions,
  toVisitPlan,
  type VisitWithSeries,
} from '@/src/domain/rota/visitPlan';
import { formatShortDay } from '@/src/domain/time/format';
import { useCallable } from '@/src/hooks/useCallable';
import { useClientById } from '@/src/hooks/useClientsById';
import { useToday } from '@/src/hooks/useNow';
import { useTimeZone } from '@/src/hooks/useProfile';

import { CarerField } from './CarerField';
import { ClientPlanningWarnings } from './ClientPlanningWarnings';
import { RecurrenceFields } from './RecurrenceFields';
import { TaskFields } from './TaskFields';
import { TimeFields } from './TimeFields';
import { useVisitForm } from './useVisitForm';
import { VisitActions } from './VisitActions';

export function EditVisitForm({ visit, series }: VisitWithSeries) {
  const timeZone = useTimeZone();
  const today = useToday();
  const client = useClientById(visit.clientId);
  const { sendRequest, failure } = useCallable(UPDATE_VISIT);
  const [initialRecords] = useState({ visit, series });
  const initialScope = useLocalSearchParams().scope === 'following' ? 'following' : 'visit';
  const getInitialPlan = (scope: EditScope) => toVisitPlan(initialRecords, scope, timeZone);

  async function updateVisit(plan: VisitPlan): Promise<string | null> {
    const revisions = getFormRevisions(initialRecords, { visit, series });
    const result = await sendRequest({ ...plan, ...revisions, visitId: visit.id });
    if (!result.isSuccess) return null;
    return formatSeriesEditResult(
      plan.recurrence ? 'Visits updated' : 'Visit updated',
      result.output,
    );
  }

  const { form, submitForm } = useVisitForm(getInitialPlan(initialScope), updateVisit);
  const scope = useWatch({ control: form.control, name: 'recurrence' }) ? 'following' : 'visit';
  const seriesDate = getInitialPlan('following').date;

  function changeScope(nextScope: EditScope): void {
    if (nextScope === scope) return;
    const edits = { plan: form.getValues(), initialPlan: getInitialPlan(scope) };
    const defaultValues = getInitialPlan(nextScope);
    // The first reset replaces the default values, so that only `edits` make the form dirty.
    form.reset(defaultValues);
    form.reset(applyPlanEdits(defaultValues, edits), { keepDefaultValues: true });
  }

  return (
    <Screen
      title="Edit visit"
      subtitle={client?.name}
      footer={<SubmitButton label="Save changes" failure={failure} onPress={submitForm} />}
    >
      <ClientPlanningWarnings clientId={visit.clientId} />
      {series && <EditScopeInput value={scope} onChange={changeScope} seriesDate={seriesDate} />}
      {scope === 'following' && visit.isEditedIndividually && (
        <InlineMessage
          tone="warning"
          message="Saving replaces this visit’s own changes or cover. To keep them, edit from the next visit."
        />
      )}
      {scope === 'following' && series && seriesDate < series.startDate && (
        <InlineMessage
          tone="warning"
          message={`These details were due to start on ${formatShortDay(series.startDate)}. Saving brings them forward.`}
        />
      )}
      {scope === 'visit' && (
        <ControlledDateInput control={form.control} name="date" label="Date" minimumDate={today} />
      )}
      <TimeFields form={form} />
      {scope === 'following' && <RecurrenceFields isRequired form={form} />}
      <CarerField form={form} visit={visit} />
      <VisitActions visit={visit} hasUnsavedChanges={form.formState.isDirty} />
      <TaskFields form={form} />
    </Screen>
  );
}
