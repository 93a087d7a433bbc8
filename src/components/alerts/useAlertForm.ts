import { compact } from 'es-toolkit/array/compact';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { useSession } from '@/src/context/SessionContext';
import { playErrorHaptic, playSuccessHaptic } from '@/src/design-system/haptics';
import {
  alertFormSchema,
  type AlertDetails,
  type AlertFormValues,
} from '@/src/domain/alerts/alertForm';
import { createAlertRequest } from '@/src/domain/alerts/alertRequest';
import type { Visit } from '@/src/domain/visits/visit';
import { useIsOnDuty } from '@/src/hooks/useDuty';

import { createSchemaResolver } from '../form/createSchemaResolver';
import { useDeviceReadings } from './useDeviceReadings';

interface AlertFormOptions {
  /** Separates the drafts of the alert forms of one visit. */
  formName: string;
  visit: Visit | undefined;
  initialValues: Partial<AlertFormValues>;
  onClose: () => void;
}

/** The state of an alert sheet. The description is stored as a draft until the alert is raised. */
export function useAlertForm({ formName, visit, initialValues, onClose }: AlertFormOptions) {
  const { drafts, sync } = useSession();
  const isOnDuty = useIsOnDuty();
  const readings = useDeviceReadings();
  const draftName = compact(['alerts', visit?.id, formName]).join('/');

  const { control, handleSubmit, subscribe } = useForm({
    resolver: createSchemaResolver(alertFormSchema),
    defaultValues: {
      category: initialValues.category ?? null,
      cannotStartReason: initialValues.cannotStartReason ?? null,
      description: mergeDescriptions(initialValues.description ?? '', drafts.getDraft(draftName)),
    },
  });

  useEffect(
    () =>
      subscribe({
        name: 'description',
        formState: { values: true },
        callback: ({ type, values }) => {
          if (type === 'change') void drafts.saveDraft(draftName, values.description ?? '');
        },
      }),
    [draftName, drafts, subscribe],
  );

  async function raiseAlert(details: AlertDetails): Promise<void> {
    const action = await sync.dispatchAction(
      createAlertRequest(details, { ...readings, visit, isOnDuty }),
    );
    void drafts.saveDraft(draftName, '');
    playSuccessHaptic();
    onClose();
    router.push(`/my-alerts/${action.id}`);
  }

  return {
    control,
    position: readings.position,
    submitForm: () => handleSubmit(raiseAlert, playErrorHaptic)(),
  };
}

function mergeDescriptions(prefilledText: string, draft: string): string {
  return draft.includes(prefilledText) ? draft : compact([prefilledText, draft]).join('\n');
}
