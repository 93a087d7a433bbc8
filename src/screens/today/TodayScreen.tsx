import { partition } from 'es-toolkit/array/partition';

import { RaiseAlertButton } from '@/src/components/alerts/RaiseAlertButton';
import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { NotificationPermissionBanner } from '@/src/components/notifications/NotificationPermissionBanner';
import { Screen } from '@/src/components/shared/Screen';
import { useSession } from '@/src/context/SessionContext';
import { formatCount } from '@/src/domain/text/format';
import { formatLongDay } from '@/src/domain/time/format';
import { getDayRange, toLocalDate } from '@/src/domain/time/zonedTime';
import { buildTodaySchedule } from '@/src/domain/visits/todaySchedule';
import { useAlertDeliveries } from '@/src/hooks/useAlertDeliveries';
import { useNow } from '@/src/hooks/useNow';
import { useIsManager, useTimeZone } from '@/src/hooks/useProfile';
import { useRecords } from '@/src/hooks/useRecords';
import { useSyncState } from '@/src/hooks/useSyncState';

import { LocationWarningBanner } from '../location/LocationWarningBanner';
import { DaySchedule } from './DaySchedule';
import { OwnAlertList } from './OwnAlertList';

export function TodayScreen() {
  const { sync } = useSession();
  const isManager = useIsManager();
  const timeZone = useTimeZone();
  const now = useNow();
  const visits = useRecords('visits');
  const hasSynced = useSyncState((state) => state.lastSyncedAt !== null);
  const [urgentAlerts, acknowledgedAlerts] = partition(
    useAlertDeliveries().filter(({ status }) => status !== 'resolved'),
    ({ alert, status }) => status !== 'acknowledged' || alert.category === 'sos',
  );

  const today = toLocalDate(now, timeZone);
  const schedule = buildTodaySchedule(visits, getDayRange(today, timeZone), now);
  const { plannedVisits, completedVisits } = schedule;
  const progress = `${completedVisits.length} of ${formatCount(plannedVisits.length, 'visit')} done`;

  return (
    <Screen
      isTabRoot={!isManager}
      title={isManager ? 'My visits' : 'Today'}
      subtitle={
        plannedVisits.length > 0 ? `${formatLongDay(today)} · ${progress}` : formatLongDay(today)
      }
      onRefresh={() => sync.refresh()}
    >
      <OwnAlertList deliveries={urgentAlerts} />
      <LocationWarningBanner />
      <NotificationPermissionBanner />
      {hasSynced ? (
        <DaySchedule schedule={schedule} progressLabel={progress} now={now} />
      ) : (
        <QueryPlaceholder queries={[]} />
      )}
      <OwnAlertList title="Your open alerts" deliveries={acknowledgedAlerts} />
      <RaiseAlertButton />
    </Screen>
  );
}
