import { useConfirm } from '@/src/components/shared/ConfirmDialog';
import { useServices } from '@/src/context/ServicesContext';
import type { Availability } from '@/src/domain/availability/availability';
import { findConflictingVisits } from '@/src/domain/availability/conflicts';
import { formatCount } from '@/src/domain/text/format';
import { useTimeZone } from '@/src/hooks/useProfile';
import { useRecords } from '@/src/hooks/useRecords';
import { useIsOnline } from '@/src/hooks/useSyncState';

/** Returns a function that warns if `entries` cover booked visits. It resolves to whether to save. */
export function useConfirmConflicts(): (entries: readonly Availability[]) => Promise<boolean> {
  const { clock } = useServices();
  const timeZone = useTimeZone();
  const isOnline = useIsOnline();
  const visits = useRecords('visits');
  const confirm = useConfirm();

  return async (entries) => {
    const visitCount = findConflictingVisits(entries, visits, {
      now: clock.getNow(),
      timeZone,
    }).length;
    if (visitCount === 0) return true;

    const delivery = isOnline
      ? 'The managers will be told that you are unavailable.'
      : 'The managers will be told when you are back online. If it is soon, call them.';
    return confirm({
      title: `You have ${formatCount(visitCount, 'visit')} booked then`,
      message: `A booked visit stays yours until a manager moves it. ${delivery}`,
      confirmLabel: 'Save and tell managers',
      cancelLabel: 'Go back',
    });
  };
}
