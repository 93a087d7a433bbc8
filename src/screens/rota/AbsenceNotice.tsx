import { useConfirm } from '@/src/components/shared/ConfirmDialog';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { useSnackbar } from '@/src/components/shared/Snackbar';
import { getAvailabilityRange, type Availability } from '@/src/domain/availability/availability';
import { REMOVE_ABSENCE } from '@/src/domain/rota/absence';
import { formatAvailabilityRange } from '@/src/domain/rota/formatRota';
import { useCallable } from '@/src/hooks/useCallable';
import { useTimeZone } from '@/src/hooks/useProfile';

export function AbsenceNotice({ absence }: { absence: Availability }) {
  const timeZone = useTimeZone();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const { sendRequest } = useCallable(REMOVE_ABSENCE);

  async function removeAbsence(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Remove this absence?',
      message:
        'It is removed from this day onwards. Visits you have covered stay with their new carers.',
      confirmLabel: 'Remove absence',
    });
    if (!isConfirmed) return;

    const result = await sendRequest({ staffId: absence.staffId, date: absence.date });
    showSnackbar(
      result.isSuccess
        ? { message: 'Absence removed' }
        : { tone: 'danger', message: result.failure.userMessage },
    );
  }

  return (
    <InlineMessage
      tone="warning"
      icon="user-clock"
      message={`Marked absent ${formatAvailabilityRange(getAvailabilityRange(absence, timeZone), timeZone)}`}
      action={{ label: 'Undo', onPress: removeAbsence }}
    />
  );
}
