import { useConfirm } from '@/src/components/shared/ConfirmDialog';
import { useSnackbar } from '@/src/components/shared/Snackbar';
import { useServices } from '@/src/context/ServicesContext';
import { playSuccessHaptic } from '@/src/design-system/haptics';
import { createStartRequest } from '@/src/domain/sync/visitRequests';
import { toLocalTime } from '@/src/domain/time/zonedTime';
import {
  getStartRestriction,
  isEarlyStart,
  type StartRestriction,
} from '@/src/domain/visits/startRestriction';
import { findVisitInProgress } from '@/src/domain/visits/visitStatus';
import { useDispatchAction } from '@/src/hooks/useDispatchAction';
import { useNow } from '@/src/hooks/useNow';
import { usePosition } from '@/src/hooks/usePosition';
import { useTimeZone } from '@/src/hooks/useProfile';
import { useRecords } from '@/src/hooks/useRecords';
import type { VisitWithClient } from '@/src/hooks/useVisitWithClient';

interface VisitStart {
  restriction: StartRestriction | null;
  startVisit: () => Promise<void>;
}

export function useVisitStart({ visit, client }: VisitWithClient): VisitStart {
  const { clock } = useServices();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const dispatchAction = useDispatchAction();
  const timeZone = useTimeZone();
  const carerVisits = useRecords('visits');
  const { permission, fix } = usePosition();

  function getRestrictionAt(now: Date): StartRestriction | null {
    return getStartRestriction({
      visit,
      client,
      hasOtherVisitInProgress: findVisitInProgress(carerVisits) !== undefined,
      // While the permission is being read there is no fix, so this shows "Finding your location…".
      permission: permission ?? 'granted',
      fix,
      now,
    });
  }

  function confirmEarlyStart(): Promise<boolean> {
    return confirm({
      title: 'Start this visit early?',
      message: `It is planned for ${toLocalTime(visit.scheduledStart, timeZone)}. Check that this is the right visit for ${client.name}.`,
      confirmLabel: 'Start now',
    });
  }

  async function startVisit(): Promise<void> {
    if (isEarlyStart(visit, clock.getNow()) && !(await confirmEarlyStart())) return;

    // The fix may have aged while the confirmation was open.
    const now = clock.getNow();
    const restriction = getRestrictionAt(now);
    if (restriction) showSnackbar({ tone: 'warning', message: restriction.message });
    if (restriction || !fix) return;

    const action = await dispatchAction(
      createStartRequest(visit, { position: fix, carerVisits, now }),
    );
    if (action) playSuccessHaptic();
  }

  return { restriction: getRestrictionAt(useNow(1000)), startVisit };
}
