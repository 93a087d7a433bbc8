import { router } from 'expo-router';

import { LabeledTextInput } from '@/src/components/form/LabeledTextInput';
import { navigateBack } from '@/src/components/shared/BackButton';
import { Button } from '@/src/components/shared/Button';
import { Card } from '@/src/components/shared/Card';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { ModalSheet } from '@/src/components/shared/ModalSheet';
import { useSnackbar } from '@/src/components/shared/Snackbar';
import { Statistic, StatisticRow } from '@/src/components/shared/Statistic';
import { useSession } from '@/src/context/SessionContext';
import { Row } from '@/src/design-system/layout';
import { describeUnsavedLogs } from '@/src/domain/logs/observationLog';
import { createEndRequest } from '@/src/domain/sync/visitRequests';
import { formatCount } from '@/src/domain/text/format';
import { formatDuration } from '@/src/domain/time/format';
import { toLocalTime } from '@/src/domain/time/zonedTime';
import {
  getRoundedMinutes,
  getUnmarkedTasks,
  visitNoteSchema,
  type Visit,
} from '@/src/domain/visits/visit';
import { useDispatchAction } from '@/src/hooks/useDispatchAction';
import { useDraft } from '@/src/hooks/useDraft';
import { useNow } from '@/src/hooks/useNow';
import { useTimeZone } from '@/src/hooks/useProfile';
import { getEndNoteDraftName, getUnsavedLogTypes } from '@/src/services/storage/visitDrafts';

export function EndVisitSheet({ visit, onClose }: { visit: Visit; onClose: () => void }) {
  const { drafts } = useSession();
  const dispatchAction = useDispatchAction();
  const showSnackbar = useSnackbar();
  const timeZone = useTimeZone();
  const now = useNow(1000);
  const [note, setNote] = useDraft(getEndNoteDraftName(visit.id));

  const parsedNote = visitNoteSchema.safeParse(note);
  const arrivedAt = visit.arrivedAt ?? now;
  const workedMinutes = Math.max(0, getRoundedMinutes(arrivedAt, now));
  const unmarkedCount = getUnmarkedTasks(visit).length;
  const unsavedLogTypes = getUnsavedLogTypes(drafts, visit.id);

  function openLogs(): void {
    onClose();
    router.push(`/visits/${visit.id}/logs`);
  }

  async function endVisit(): Promise<void> {
    const action = await dispatchAction(createEndRequest(visit, visitNoteSchema.parse(note), now));
    if (!action) return;
    setNote('');
    showSnackbar({ message: 'Visit completed' });
    navigateBack();
  }

  return (
    <ModalSheet
      title="End this visit?"
      onClose={onClose}
      footer={
        <Row gap="sm" wrap>
          <Button variant="secondary" label="Go back" onPress={onClose} />
          <Button
            isExpanded
            label="End visit"
            isDisabled={!parsedNote.success}
            onPress={endVisit}
          />
        </Row>
      }
    >
      <Card variant="inset">
        <StatisticRow>
          <Statistic label="Arrived" value={toLocalTime(arrivedAt, timeZone)} />
          <Statistic label="Leaving" value={toLocalTime(now, timeZone)} />
          <Statistic label="Time" value={formatDuration(workedMinutes)} />
        </StatisticRow>
      </Card>
      {unsavedLogTypes.length > 0 && (
        <InlineMessage
          tone="warning"
          icon="heart-pulse"
          message={describeUnsavedLogs(unsavedLogTypes)}
          action={{ label: 'Open logs', onPress: openLogs }}
        />
      )}
      {unmarkedCount > 0 && (
        <InlineMessage
          tone="warning"
          icon="list-check"
          message={`${formatCount(unmarkedCount, 'task is', 'tasks are')} not marked. You can still end the visit.`}
        />
      )}
      <LabeledTextInput
        multiline
        label="Note for the next carer (optional)"
        value={note}
        onChangeText={setNote}
        error={parsedNote.error?.issues[0]?.message}
      />
    </ModalSheet>
  );
}
