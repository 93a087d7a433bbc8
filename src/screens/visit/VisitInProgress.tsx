import { useState } from 'react';

import { RaiseAlertButton } from '@/src/components/alerts/RaiseAlertButton';
import { WarningChips } from '@/src/components/clients/WarningChips';
import { ClientContacts } from '@/src/components/clients/ClientContacts';
import { Button } from '@/src/components/shared/Button';
import { Screen } from '@/src/components/shared/Screen';
import { SectionHeader } from '@/src/components/shared/SectionHeader';
import { Row } from '@/src/design-system/layout';
import { formatTimeRange } from '@/src/domain/time/format';
import { useTimeZone } from '@/src/hooks/useProfile';
import type { VisitWithClient } from '@/src/hooks/useVisitWithClient';

import { LocationWarningBanner } from '../location/LocationWarningBanner';
import { ClientSummaryCard } from './ClientSummaryCard';
import { ElapsedTimeCard } from './ElapsedTimeCard';
import { EndVisitSheet } from './EndVisitSheet';
import { HandoverNotes } from './HandoverNotes';
import { TaskList } from './TaskList';
import { VisitLinks } from './VisitLinks';

export function VisitInProgress({ visit, client }: VisitWithClient) {
  const timeZone = useTimeZone();
  const [isEndSheetOpen, setIsEndSheetOpen] = useState(false);

  return (
    <Screen
      title={client.name}
      subtitle={formatTimeRange(visit.scheduledStart, visit.scheduledEnd, timeZone)}
      footer={
        <Row gap="sm" wrap>
          <RaiseAlertButton visit={visit} />
          <Button isExpanded label="End visit" onPress={() => setIsEndSheetOpen(true)} />
        </Row>
      }
    >
      <LocationWarningBanner />
      <ElapsedTimeCard visit={visit} />
      <WarningChips warnings={client.warnings} />
      <VisitLinks visit={visit} />
      <TaskList visit={visit} />
      <HandoverNotes clientId={client.id} />
      <SectionHeader title="Client" />
      <ClientSummaryCard visit={visit} client={client} />
      <ClientContacts client={client} />
      {isEndSheetOpen && <EndVisitSheet visit={visit} onClose={() => setIsEndSheetOpen(false)} />}
    </Screen>
  );
}
