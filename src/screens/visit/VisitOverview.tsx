import { RaiseAlertButton } from '@/src/components/alerts/RaiseAlertButton';
import { ClientContacts } from '@/src/components/clients/ClientContacts';
import { Screen } from '@/src/components/shared/Screen';
import { useIsNarrowLayout } from '@/src/components/shared/useIsNarrowLayout';
import { VisitStatusChip } from '@/src/components/visits/VisitStatusChip';
import { useHasSosButton } from '@/src/context/SosContext';
import { Row } from '@/src/design-system/layout';
import { formatRelativeDay, formatTimeRange } from '@/src/domain/time/format';
import { toLocalDate } from '@/src/domain/time/zonedTime';
import { getVisitStatus } from '@/src/domain/visits/visitStatus';
import { useNow } from '@/src/hooks/useNow';
import { useTimeZone } from '@/src/hooks/useProfile';
import type { VisitWithClient } from '@/src/hooks/useVisitWithClient';

import { AttendanceCard } from './AttendanceCard';
import { ClientSummaryCard } from './ClientSummaryCard';
import { HandoverNotes } from './HandoverNotes';
import { StartVisitFooter } from './StartVisitFooter';
import { TaskList } from './TaskList';
import { UnsavedEndNote } from './UnsavedEndNote';
import { VisitLinks } from './VisitLinks';

/** A visit before it starts or after it ends. */
export function VisitOverview({ visit, client }: VisitWithClient) {
  const timeZone = useTimeZone();
  const now = useNow();
  const hasSosButton = useHasSosButton();
  const isStatusInHeader = !useIsNarrowLayout() && !hasSosButton;
  const status = getVisitStatus(visit, now);
  const statusChip = <VisitStatusChip status={status} />;
  const day = formatRelativeDay(
    toLocalDate(visit.scheduledStart, timeZone),
    toLocalDate(now, timeZone),
  );

  return (
    <Screen
      title="Visit"
      subtitle={`${day}, ${formatTimeRange(visit.scheduledStart, visit.scheduledEnd, timeZone)}`}
      headerActions={isStatusInHeader && statusChip}
      footer={visit.status !== 'completed' && <StartVisitFooter visit={visit} client={client} />}
    >
      {!isStatusInHeader && status !== 'scheduled' && <Row>{statusChip}</Row>}
      <AttendanceCard visit={visit} />
      <UnsavedEndNote key={visit.id} visitId={visit.id} />
      <ClientSummaryCard visit={visit} client={client} />
      <VisitLinks visit={visit} />
      <HandoverNotes clientId={client.id} />
      <TaskList visit={visit} />
      <RaiseAlertButton visit={visit} />
      <ClientContacts client={client} />
    </Screen>
  );
}
