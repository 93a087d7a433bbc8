import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { isClockWrong } from '@/src/domain/sync/clockOffset';
import { formatCount } from '@/src/domain/text/format';
import { formatDuration } from '@/src/domain/time/format';
import { useSyncState } from '@/src/hooks/useSyncState';

export function SyncWarnings() {
  const clockOffsetMs = useSyncState((state) => state.clockOffsetMs);
  const unreadableCount = useSyncState((state) => state.unreadableActionCount);
  const clockError = formatDuration(Math.round(Math.abs(clockOffsetMs) / 60_000));

  return (
    <>
      {isClockWrong(clockOffsetMs) && (
        <InlineMessage
          tone="warning"
          icon="clock"
          message={`This phone’s clock is ${clockError} ${clockOffsetMs > 0 ? 'slow' : 'fast'}, so your visit times will be wrong. Set the date and time to automatic in your phone’s settings.`}
        />
      )}
      {unreadableCount > 0 && (
        <InlineMessage
          tone="danger"
          message={`${formatCount(unreadableCount, 'saved update was', 'saved updates were')} damaged on this phone and can’t be sent. Check your recent visits with your manager, then sign out and in again to clear this.`}
        />
      )}
    </>
  );
}
