import { useConfirm } from '@/src/components/shared/ConfirmDialog';
import { useSnackbar } from '@/src/components/shared/Snackbar';
import type { Alert } from '@/src/domain/alerts/alert';
import { MOVE_CLIENT_PIN } from '@/src/domain/alerts/alertResponses';
import type { Client } from '@/src/domain/clients/client';
import { getDistanceMeters } from '@/src/domain/geo/coordinates';
import { formatMeters } from '@/src/domain/geo/formatDistance';
import { getPinMoveRestriction } from '@/src/domain/visit-records/remedyRestrictions';
import { useCallable } from '@/src/hooks/useCallable';

import { RemedyListItem } from './RemedyListItem';

export function MovePinListItem({ alert, client }: { alert: Alert; client: Client }) {
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const { sendRequest, isPending } = useCallable(MOVE_CLIENT_PIN);
  const distance = formatMeters(getDistanceMeters(client, alert.position ?? client));

  async function movePin(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Move the pin ${distance}?`,
      message: `Every visit to ${client.name} will have to start near the new pin. Check first that the carer is at the right door.`,
      confirmLabel: 'Move pin',
    });
    if (!isConfirmed) return;

    const result = await sendRequest({ alertId: alert.id });
    showSnackbar(
      result.isSuccess
        ? { message: 'Pin moved' }
        : { tone: 'danger', message: result.failure.userMessage },
    );
  }

  return (
    <RemedyListItem
      icon="map-pin"
      title="Move the pin to the carer"
      description={isPending ? 'Moving the pin…' : `They were ${distance} from the current pin`}
      restriction={getPinMoveRestriction(alert)}
      onPress={movePin}
    />
  );
}
