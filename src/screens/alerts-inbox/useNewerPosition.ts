import type { Alert } from '@/src/domain/alerts/alert';
import { getVisiblePosition } from '@/src/domain/live-board/activeCarers';
import { LATEST_POSITIONS, type LatestPosition } from '@/src/domain/tracking/locationPing';
import { useLiveDocument } from '@/src/hooks/useLiveDocument';

/** Returns the carer's latest position if `alert` is unresolved and has none as recent. */
export function useNewerPosition(alert: Alert, now: Date): LatestPosition | null {
  const carerId = alert.status === 'resolved' ? null : alert.carerId;
  const position = getVisiblePosition(useLiveDocument(LATEST_POSITIONS, carerId).data, now);
  return position && (!alert.position || position.at > alert.position.at) ? position : null;
}
