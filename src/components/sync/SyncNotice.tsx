import { router } from 'expo-router';

import { isClockWrong } from '@/src/domain/sync/clockOffset';
import { REJECTION_MESSAGES } from '@/src/domain/sync/rejection';
import { formatCount } from '@/src/domain/text/format';
import { useIsOnline, useSyncState, useUnsentUpdates } from '@/src/hooks/useSyncState';

import { InlineMessage } from '../shared/InlineMessage';

const VIEW_ACTION = { label: 'View', onPress: () => router.push('/sync') };

/** Tells the user, on every screen, that updates are unsent or rejected, or that the clock is wrong. */
export function SyncNotice() {
  return (
    <>
      <ConnectionNotice />
      <ProblemNotice />
    </>
  );
}

function ConnectionNotice() {
  const isOnline = useIsOnline();
  const unsentCount = useUnsentUpdates().length;
  const isDelayed = useSyncState((state) =>
    state.pendingActions.some(({ attempts }) => attempts > 0),
  );
  if (isOnline && !(isDelayed && unsentCount > 0)) return null;

  const status = isOnline ? 'Sending' : 'Offline';
  return unsentCount === 0 ? (
    <InlineMessage tone="warning" icon="cloud" message="Offline · showing saved information" />
  ) : (
    <InlineMessage
      tone="warning"
      icon="cloud"
      message={`${status} · ${formatCount(unsentCount, 'update')} saved on this phone`}
      action={VIEW_ACTION}
    />
  );
}

function ProblemNotice() {
  const rejection = useSyncState((state) => state.rejectedActions[0]);
  const hasUnreadableAction = useSyncState((state) => state.unreadableActionCount > 0);
  const hasWrongClock = useSyncState((state) => isClockWrong(state.clockOffsetMs));

  if (rejection) {
    return (
      <InlineMessage
        tone="danger"
        message={REJECTION_MESSAGES[rejection.reason]}
        action={VIEW_ACTION}
      />
    );
  }
  if (hasUnreadableAction) {
    return <InlineMessage tone="danger" message="A saved update is damaged" action={VIEW_ACTION} />;
  }
  if (hasWrongClock) {
    return (
      <InlineMessage
        tone="warning"
        icon="clock"
        message="This phone’s clock is wrong"
        action={VIEW_ACTION}
      />
    );
  }
  return null;
}
