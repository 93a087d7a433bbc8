import { Fragment, useState } from 'react';
import { Keyboard } from 'react-native';

import { AlertSheet } from '@/src/components/alerts/AlertSheet';
import { Button } from '@/src/components/shared/Button';
import { useConfirm } from '@/src/components/shared/ConfirmDialog';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { Screen } from '@/src/components/shared/Screen';
import { useSnackbar } from '@/src/components/shared/Snackbar';
import { VisitUnavailableScreen } from '@/src/components/visits/VisitUnavailableScreen';
import { describeHealthConcern } from '@/src/domain/logs/healthConcern';
import { getReadings, toLogEntries } from '@/src/domain/logs/logEntries';
import { canRecordLogs } from '@/src/domain/logs/logInput';
import { describeUnsavedLogs, LOG_TYPE_LABELS } from '@/src/domain/logs/observationLog';
import { useDispatchAction } from '@/src/hooks/useDispatchAction';
import { useNow } from '@/src/hooks/useNow';
import { useVisitWithClient, type VisitWithClient } from '@/src/hooks/useVisitWithClient';

import { LogFormCard } from './LogFormCard';
import { LogHistory } from './LogHistory';
import { LogTypeControl } from './LogTypeControl';
import { useEarlierLogs } from './useEarlierLogs';
import { useLogForm } from './useLogForm';

export function VisitLogsScreen() {
  const visitWithClient = useVisitWithClient();
  if (!visitWithClient) return <VisitUnavailableScreen title="Logs" />;

  return <VisitLogs key={visitWithClient.visit.id} {...visitWithClient} />;
}

function VisitLogs({ visit, client }: VisitWithClient) {
  const dispatchAction = useDispatchAction();
  const showSnackbar = useSnackbar();
  const confirm = useConfirm();
  const canRecord = canRecordLogs(visit, useNow(60_000));
  const form = useLogForm(visit.id);
  const { type } = form;
  const earlierLogs = useEarlierLogs(client.id, type);
  const [alertDescription, setAlertDescription] = useState<string | null>(null);

  async function offerAlert(concern: string, comment: string | null): Promise<void> {
    const isAccepted = await confirm({
      title: 'Tell a manager?',
      message: `${concern} Your log is saved. This is a prompt, not a diagnosis.`,
      confirmLabel: 'Raise an alert',
      cancelLabel: 'Not now',
    });
    if (isAccepted) setAlertDescription(comment ? `${concern} ${comment}` : concern);
  }

  async function saveLog(): Promise<void> {
    const input = form.validateFields();
    if (!input) return;
    const action = await dispatchAction({
      kind: 'recordLog',
      payload: { ...input, type, clientId: client.id, visitId: visit.id, correctsLogId: null },
    });
    if (!action) return;

    form.clearFields();
    Keyboard.dismiss();
    const unsavedTypes = form.getUnsavedTypes();
    const [nextType] = unsavedTypes;
    if (nextType) form.selectType(nextType);

    const readings = getReadings(toLogEntries(earlierLogs));
    const concern =
      input.value !== null &&
      describeHealthConcern(type, { value: input.value, recordedAt: action.createdAt }, readings);
    if (concern) {
      void offerAlert(concern, input.text);
    } else if (nextType) {
      const message = `${LOG_TYPE_LABELS[type]} saved. ${describeUnsavedLogs(unsavedTypes)}`;
      showSnackbar({ tone: 'warning', message });
    } else {
      showSnackbar({ message: 'Log saved' });
    }
  }

  return (
    <Screen
      title="Logs"
      subtitle={client.name}
      footer={canRecord && <Button label="Save log" isDisabled={form.hasError} onPress={saveLog} />}
    >
      <LogTypeControl value={type} onChange={form.selectType} />
      <Fragment key={type}>
        {canRecord ? (
          <LogFormCard form={form} />
        ) : (
          <InlineMessage
            icon="calendar-day"
            message="Logs can be added only on the day of the visit"
          />
        )}
        <LogHistory clientId={client.id} type={type} isReadOnly={!canRecord} />
      </Fragment>
      {alertDescription !== null && (
        <AlertSheet
          visit={visit}
          initialCategory="health_concern"
          initialDescription={alertDescription}
          onClose={() => setAlertDescription(null)}
        />
      )}
    </Screen>
  );
}
