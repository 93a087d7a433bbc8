import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { SubmitButton } from '@/src/components/data/SubmitButton';
import { useSaveRecord } from '@/src/components/data/useSaveRecord';
import { FORMATTING_HINT } from '@/src/components/documents/DocumentCard';
import { ControlledDateInput } from '@/src/components/form/ControlledDateInput';
import { ControlledTextInput } from '@/src/components/form/ControlledTextInput';
import { createSchemaResolver } from '@/src/components/form/createSchemaResolver';
import { navigateBack } from '@/src/components/shared/BackButton';
import { Screen } from '@/src/components/shared/Screen';
import { useServices } from '@/src/context/ServicesContext';
import { playErrorHaptic } from '@/src/design-system/haptics';
import {
  assessmentDetailsSchema,
  SAVE_ASSESSMENT,
  type Assessment,
  type AssessmentDetails,
} from '@/src/domain/clients/assessment';
import type { FieldGroup } from '@/src/domain/schema/mergeEdits';
import { formatDateWithYear } from '@/src/domain/time/format';
import { useToday } from '@/src/hooks/useNow';
import { useRouteClientName } from '@/src/hooks/useRouteClientName';

const FIELD_GROUPS: FieldGroup<AssessmentDetails>[] = [
  { label: 'Title', keys: ['title'], formatValue: ({ title }) => title },
  {
    label: 'Date completed',
    keys: ['completedAt'],
    formatValue: ({ completedAt }) => formatDateWithYear(completedAt),
  },
  { label: 'Findings and actions', keys: ['body'], formatValue: ({ body }) => body },
  {
    label: 'Archived',
    keys: ['archived'],
    formatValue: ({ archived }) => (archived ? 'Yes' : 'No'),
  },
];

/** Edits `assessment`, or adds one if it is null. */
export function AssessmentForm({ assessment }: { assessment: Assessment | null }) {
  const { crypto } = useServices();
  const { clientId, clientName } = useRouteClientName();
  const today = useToday();
  const [defaultValues] = useState<AssessmentDetails>(
    () =>
      assessment ?? {
        id: crypto.generateUuid(),
        clientId,
        title: '',
        completedAt: today,
        body: '',
        archived: false,
      },
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: createSchemaResolver(assessmentDetailsSchema),
    defaultValues,
  });
  const { saveRecord, failure } = useSaveRecord({
    callable: SAVE_ASSESSMENT,
    fieldGroups: FIELD_GROUPS,
    stored: assessment,
    isDirty: formState.isDirty,
    successMessage: 'Assessment saved',
    onSaved: navigateBack,
  });

  return (
    <Screen
      title={assessment ? 'Edit assessment' : 'New assessment'}
      subtitle={clientName}
      footer={
        <SubmitButton
          label="Save assessment"
          failure={failure}
          onPress={handleSubmit(saveRecord, playErrorHaptic)}
        />
      }
    >
      <ControlledTextInput
        control={control}
        name="title"
        label="Title"
        placeholder="For example, Falls risk"
      />
      <ControlledDateInput
        control={control}
        name="completedAt"
        label="Date completed"
        maximumDate={today}
      />
      <ControlledTextInput
        multiline
        control={control}
        name="body"
        label="Findings and actions"
        hint={FORMATTING_HINT}
      />
    </Screen>
  );
}
