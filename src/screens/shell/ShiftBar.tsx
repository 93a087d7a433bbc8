import { router } from 'expo-router';

import { useConfirm } from '@/src/components/shared/ConfirmDialog';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { useSnackbar } from '@/src/components/shared/Snackbar';
import { useServices } from '@/src/context/ServicesContext';
import { useSession } from '@/src/context/SessionContext';
import { playSuccessHaptic } from '@/src/design-system/haptics';
import { isUnacknowledgedSos } from '@/src/domain/tracking/duty';
import { isOnVisitDay } from '@/src/domain/visits/visit';
import { useIsOnDuty } from '@/src/hooks/useDuty';
import { useNow } from '@/src/hooks/useNow';
import { useRecords } from '@/src/hooks/useRecords';

import { SharingStatusBar } from './SharingStatusBar';

export function ShiftBar() {
  return useIsOnDuty() ? <OnShiftBar /> : <OffShiftBar />;
}

function OffShiftBar() {
  const { location } = useServices();
  const { shift } = useSession();
  const now = useNow(60_000);
  const todayVisits = useRecords(
    'visits',
    (visit) => visit.status !== 'cancelled' && isOnVisitDay(visit, now),
  );
  if (todayVisits.length === 0) return null;

  // The shift starts with or without permission, because it also makes SOS available.
  async function startShift(): Promise<void> {
    shift.startShift();
    playSuccessHaptic();
    if ((await location.getPermission()) !== 'granted') router.push('/location');
  }

  return (
    <InlineMessage
      tone="info"
      icon="moon"
      message="Off shift · location not shared"
      action={{ label: 'Start shift', onPress: startShift }}
    />
  );
}

function OnShiftBar() {
  const { shift } = useSession();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const hasUnacknowledgedSos = useRecords('alerts', isUnacknowledgedSos).length > 0;

  async function endShift(): Promise<void> {
    if (hasUnacknowledgedSos) {
      showSnackbar({
        tone: 'neutral',
        message: 'Your shift can’t end until a manager has seen your SOS.',
      });
      return;
    }
    const isConfirmed = await confirm({
      title: 'End your shift?',
      message: 'Your location stops being shared, and the SOS button goes until your next visit.',
      confirmLabel: 'End shift',
    });
    if (isConfirmed) shift.endShift();
  }

  return (
    <SharingStatusBar dutyLabel="On shift" action={{ label: 'End shift', onPress: endShift }} />
  );
}
