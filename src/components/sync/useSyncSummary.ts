import type { IconName } from '@/src/design-system/Icon';
import type { Tone } from '@/src/design-system/themes';
import { formatCount } from '@/src/domain/text/format';
import { useSyncState, useUnsentUpdates } from '@/src/hooks/useSyncState';

interface SyncSummary {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

const EMPTY_QUEUE_DETAIL = 'Nothing else is waiting to send.';

/** Returns whether the user's updates have reached the server, as Account and Sync word it. */
export function useSyncSummary(): SyncSummary {
  const unsentCount = useUnsentUpdates().length;
  const rejectedCount = useSyncState((state) => state.rejectedActions.length);
  const unreadableCount = useSyncState((state) => state.unreadableActionCount);

  if (unsentCount > 0) {
    return {
      icon: 'cloud-arrow-up',
      tone: 'warning',
      title: `${formatCount(unsentCount, 'update')} waiting to send`,
      detail:
        'Each is saved on this phone, and is sent with its original time when you have a connection.',
    };
  }
  if (rejectedCount > 0) {
    return {
      icon: 'triangle-exclamation',
      tone: 'danger',
      title: `${formatCount(rejectedCount, 'update')} not accepted`,
      detail: EMPTY_QUEUE_DETAIL,
    };
  }
  if (unreadableCount > 0) {
    return {
      icon: 'triangle-exclamation',
      tone: 'danger',
      title: `${formatCount(unreadableCount, 'update')} can’t be sent`,
      detail: EMPTY_QUEUE_DETAIL,
    };
  }
  return {
    icon: 'check',
    tone: 'success',
    title: 'Everything is sent',
    detail: 'The office has all that you recorded.',
  };
}
