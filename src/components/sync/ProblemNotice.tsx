import { isClockWrong } from '@/src/domain/sync/clockOffset';
import { describeAction } from '@/src/domain/sync/describeAction';
import { getActionVisitId } from '@/src/domain/sync/pendingAction';
import { REJECTION_MESSAGES, type RejectedAction } from '@/src/domain/sync/rejection';
import { useSyncState } from '@/src/hooks/useSyncState';

import { InlineMessage } from '../shared/InlineMessage';
import { useActionSubject } from './useActionSubject';
import { VIEW_SYNC_ACTION } from './viewSyncAction';

/** Reports the most serious of a rejected update, a damaged update and a wrong clock. */
export function ProblemNotice() {
  const rejection = useSyncState((state) => state.rejectedActions[0]);
  const hasUnreadableAction = useSyncState((state) => state.unreadableActionCount > 0);
  const hasWrongClock = useSyncState((state) => isClockWrong(state.clockOffsetMs));

  if (rejection) return <RejectionNotice {...rejection} />;
  if (hasUnreadableAction) {
    return (
      <InlineMessage tone="danger" message="A saved update is damaged" action={VIEW_SYNC_ACTION} />
    );
  }
  if (hasWrongClock) {
    return (
      <InlineMessage
        tone="warning"
        icon="clock"
        message="This phone’s clock is wrong"
        action={VIEW_SYNC_ACTION}
      />
    );
  }
  return null;
}

/** The title names the visit, or else the kind of `action`, because this notice is on every screen. */
function RejectionNotice({ action, reason }: RejectedAction) {
  const subject = useActionSubject(action);
  return (
    <InlineMessage
      tone="danger"
      title={getActionVisitId(action) ? subject : `${describeAction(action).title} · ${subject}`}
      message={REJECTION_MESSAGES[reason]}
      action={VIEW_SYNC_ACTION}
    />
  );
}
