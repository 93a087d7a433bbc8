import { useNavigation } from 'expo-router';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { createSchemaResolver } from '@/src/components/form/createSchemaResolver';
import { useDiscardWarning } from '@/src/components/form/useDiscardWarning';
import { navigateBack } from '@/src/components/shared/BackButton';
import { useSnackbar } from '@/src/components/shared/Snackbar';
import { visitPlanSchema, type VisitPlan } from '@/src/domain/rota/rotaCallables';

export type VisitForm = UseFormReturn<VisitPlan>;

/** `savePlan` returns the message to show on leaving the screen, or null if it failed. */
export function useVisitForm(
  defaultValues: VisitPlan,
  savePlan: (plan: VisitPlan) => Promise<string | null>,
): { form: VisitForm; submitForm: () => Promise<void> } {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const form = useForm<VisitPlan>({
    resolver: createSchemaResolver(visitPlanSchema),
    defaultValues,
  });
  const allowLeaving = useDiscardWarning(form.formState.isDirty);

  async function saveAndLeave(plan: VisitPlan): Promise<void> {
    const message = await savePlan(plan);
    if (message === null) return;
    showSnackbar({ message });
    allowLeaving();
    if (navigation.isFocused()) navigateBack();
  }

  // The field with the error may have scrolled out of view.
  function reportInvalidFields(): void {
    showSnackbar({ tone: 'danger', message: 'Not saved yet. Check the marked fields.' });
  }

  return { form, submitForm: () => form.handleSubmit(saveAndLeave, reportInvalidFields)() };
}
