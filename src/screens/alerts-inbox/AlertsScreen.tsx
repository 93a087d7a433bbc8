import { partition } from 'es-toolkit/array/partition';
import { unionBy } from 'es-toolkit/array/unionBy';
import { useState, type ComponentProps } from 'react';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { SosBanner } from '@/src/components/live/SosBanner';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { Screen } from '@/src/components/shared/Screen';
import { SegmentedControl } from '@/src/components/shared/SegmentedControl';
import { useSession } from '@/src/context/SessionContext';
import { ALERT_STATUS_LABELS, alertSchema, type Alert } from '@/src/domain/alerts/alert';
import { MAX_ALERT_COUNT, useAlertCount } from '@/src/hooks/useAlertCount';
import { useNow } from '@/src/hooks/useNow';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useIsOnline } from '@/src/hooks/useSyncState';
import { useUnresolvedSosAlerts } from '@/src/hooks/useUnresolvedSosAlerts';
import { buildAlertsQuery } from '@/src/services/firestore/queries/alerts';

import { AlertList } from './AlertList';
import { ResolveAlertSheet } from './ResolveAlertSheet';

const EMPTY_STATES: Record<Alert['status'], ComponentProps<typeof EmptyState>> = {
  open: {
    icon: 'check',
    tone: 'success',
    title: 'No open alerts',
    message: 'A carer’s alert, a missed visit or an overdue carer appears here straight away.',
  },
  acknowledged: {
    icon: 'eye',
    title: 'Nothing to follow up',
    message: 'An acknowledged alert waits here until a manager resolves it.',
  },
  resolved: {
    icon: 'clock-rotate-left',
    title: 'No resolved alerts yet',
    message: 'Each one is kept here with a note of what was done.',
  },
};

const OFFLINE_STATE: ComponentProps<typeof EmptyState> = {
  icon: 'cloud',
  tone: 'warning',
  title: 'There may be new alerts',
  message: 'Any that are raised now will appear when you are back online.',
};

export function AlertsScreen() {
  const { database } = useSession();
  const now = useNow();
  const [status, setStatus] = useState<Alert['status']>('open');
  const [alertToResolve, setAlertToResolve] = useState<Alert | null>(null);
  const isOnline = useIsOnline();
  const openCount = useAlertCount('open');
  const acknowledgedCount = useAlertCount('acknowledged');
  const sosQuery = useUnresolvedSosAlerts();
  const alertsQuery = usePagedQuery(buildAlertsQuery(database, status));

  const [listedSosAlerts, otherSosAlerts] = partition(
    sosQuery.data ?? [],
    (alert) => alert.status === status,
  );
  const alerts =
    sosQuery.data &&
    alertsQuery.data &&
    unionBy(listedSosAlerts, alertsQuery.data, (alert) => alert.id);
  const options = alertSchema.shape.status.options.map((value) => ({
    value,
    label:
      value === 'open' && openCount > 0
        ? `Open (${formatAlertCount(openCount)})`
        : ALERT_STATUS_LABELS[value],
  }));

  return (
    <Screen
      isTabRoot
      isScrollable={false}
      title="Alerts"
      subtitle={
        isOnline && sosQuery.data ? formatSubtitle(openCount, acknowledgedCount) : undefined
      }
    >
      <SegmentedControl aria-label="Status" options={options} value={status} onChange={setStatus} />
      <SosBanner sosAlerts={otherSosAlerts} now={now} />
      {alerts ? (
        <AlertList
          // A new key returns the list to its top, where a new SOS is.
          key={listedSosAlerts[0]?.id}
          alerts={alerts}
          now={now}
          emptyState={<EmptyState {...(isOnline ? EMPTY_STATES[status] : OFFLINE_STATE)} />}
          isLoadingMore={alertsQuery.isLoadingMore}
          onEndReached={alertsQuery.loadMore}
          onResolve={setAlertToResolve}
        />
      ) : (
        <QueryPlaceholder queries={[sosQuery, alertsQuery]} />
      )}
      {alertToResolve && (
        <ResolveAlertSheet alert={alertToResolve} onClose={() => setAlertToResolve(null)} />
      )}
    </Screen>
  );
}

function formatAlertCount(count: number): string {
  return count < MAX_ALERT_COUNT ? String(count) : `${count - 1}+`;
}

function formatSubtitle(openCount: number, acknowledgedCount: number): string {
  if (openCount > 0) {
    return `${formatAlertCount(openCount)} ${openCount === 1 ? 'needs' : 'need'} a response`;
  }
  if (acknowledgedCount > 0)
    return `${formatAlertCount(acknowledgedCount)} acknowledged, still to resolve`;
  return 'Nothing needs a response';
}
