import { CallStaffButton } from '@/src/components/live/CallStaffButton';
import { Button } from '@/src/components/shared/Button';
import { useSnackbar } from '@/src/components/shared/Snackbar';
import { useSession } from '@/src/context/SessionContext';
import { Row } from '@/src/design-system/layout';
import type { Alert } from '@/src/domain/alerts/alert';
import { ACKNOWLEDGE_ALERT } from '@/src/domain/alerts/alertResponses';
import { useCallable } from '@/src/hooks/useCallable';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';

interface AlertActionsProps {
  /** An open or acknowledged alert. */
  alert: Alert;
  isCompact?: boolean;
  onResolve: () => void;
  onAcknowledged?: () => void;
}

export function AlertActions({ alert, isCompact, onResolve, onAcknowledged }: AlertActionsProps) {
  const { staffId } = useSession();
  const getStaffName = useGetStaffName();
  const showSnackbar = useSnackbar();
  const { sendRequest } = useCallable(ACKNOWLEDGE_ALERT);
  const isOpen = alert.status === 'open';
  const isSos = alert.category === 'sos';

  async function acknowledgeAlert(): Promise<void> {
    const result = await sendRequest({ alertId: alert.id });
    if (!result.isSuccess) {
      showSnackbar({ tone: 'danger', message: result.failure.userMessage });
      return;
    }
    showSnackbar({ message: formatOutcome(result.output.ackBy) });
    onAcknowledged?.();
  }

  function formatOutcome(ackBy: string | null): string {
    if (ackBy === null) return 'This alert had already been resolved';
    return ackBy === staffId
      ? 'Alert acknowledged'
      : `${getStaffName(ackBy)} acknowledged it first`;
  }

  return (
    <Row gap="sm" wrap>
      {isOpen && !isSos ? (
        <Button
          isExpanded
          isCompact={isCompact}
          variant="secondary"
          label="Resolve"
          onPress={onResolve}
        />
      ) : (
        alert.carerId !== null && (
          <CallStaffButton
            isExpanded
            isCompact={isCompact}
            variant="secondary"
            staffId={alert.carerId}
          />
        )
      )}
      {isOpen ? (
        <Button
          isExpanded
          isCompact={isCompact}
          variant={isSos ? 'danger' : 'primary'}
          label="Acknowledge"
          onPress={acknowledgeAlert}
        />
      ) : (
        <Button isExpanded isCompact={isCompact} label="Resolve" onPress={onResolve} />
      )}
    </Row>
  );
}
