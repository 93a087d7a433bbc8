import { router } from 'expo-router';

import type { LabeledAction } from '@/src/components/shared/Button';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { MANAGER_ENTRY_LABELS, type Visit } from '@/src/domain/visits/visit';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';

/** What managers did to `visit`, and links to the visits that belong with it. */
export function RecordNotices({ visit }: { visit: Visit }) {
  const getStaffName = useGetStaffName();
  const {
    carerId,
    managerEntry,
    cancellationReason,
    rebookedAsVisitId,
    rebookedFromVisitId,
    pairedVisitId,
    pairedCarerId,
  } = visit;

  return (
    <>
      {carerId === null && (
        <InlineMessage tone="warning" icon="user-slash" message="No carer is assigned." />
      )}
      {cancellationReason !== null && (
        <InlineMessage icon="ban" message={`Cancelled: ${cancellationReason}`} />
      )}
      {managerEntry && (
        <InlineMessage
          tone="warning"
          icon="pen-to-square"
          message={`${MANAGER_ENTRY_LABELS[managerEntry.kind]}\n${getStaffName(managerEntry.managerId)}: ${managerEntry.reason}`}
        />
      )}
      {rebookedAsVisitId !== null && (
        <InlineMessage
          tone="info"
          icon="rotate-right"
          message="This visit was rebooked."
          action={createRecordLink('New visit', rebookedAsVisitId)}
        />
      )}
      {rebookedFromVisitId !== null && (
        <InlineMessage
          tone="info"
          icon="rotate-right"
          message="This replaces a missed visit."
          action={createRecordLink('Original', rebookedFromVisitId)}
        />
      )}
      {pairedVisitId !== null && pairedCarerId !== null && (
        <InlineMessage
          icon="user-group"
          message={`Two-carer visit with ${getStaffName(pairedCarerId)}.`}
          action={createRecordLink('Their record', pairedVisitId)}
        />
      )}
    </>
  );
}

function createRecordLink(label: string, visitId: string): LabeledAction {
  return { label, onPress: () => router.push(`/visit-records/${visitId}`) };
}
