import { useShallow } from 'zustand/react/shallow';

import type { Alert } from '@/src/domain/alerts/alert';
import { getAlertDeliveries, type AlertDelivery } from '@/src/domain/alerts/alertDelivery';

import { useSyncState } from './useSyncState';

/** Returns the alerts that the signed-in user raised, newest first. */
export function useAlertDeliveries(): AlertDelivery[] {
  const sources = useSyncState(
    useShallow(({ records, pendingActions, rejectedActions, isOnline }) => ({
      alerts: records.alerts,
      staffDirectory: records.staffDirectory,
      pendingActions,
      rejectedActions,
      isOnline,
    })),
  );
  return getAlertDeliveries(sources);
}

export function useAlertDelivery(alertId: string): AlertDelivery | undefined {
  return useAlertDeliveries().find(({ alert }) => alert.id === alertId);
}

/** Returns the most urgent alert that is waiting for a connection: an SOS, or else the newest. */
export function useQueuedAlert(): Alert | undefined {
  const alerts = useAlertDeliveries()
    .filter(({ status }) => status === 'queued')
    .map(({ alert }) => alert);
  return alerts.find(({ category }) => category === 'sos') ?? alerts[0];
}
