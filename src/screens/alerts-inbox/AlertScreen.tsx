import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ClientContacts } from '@/src/components/clients/ClientContacts';
import { RecordLoader } from '@/src/components/data/RecordLoader';
import { AlertStatusChip } from '@/src/components/live/AlertStatusChip';
import { CarerContactCard } from '@/src/components/live/CarerContactCard';
import { ClientLinkItem } from '@/src/components/live/ClientLinkItem';
import { Card } from '@/src/components/shared/Card';
import { ListCard } from '@/src/components/shared/ListCard';
import { Screen } from '@/src/components/shared/Screen';
import { VisitLinkItem } from '@/src/components/visit-records/VisitLinkItem';
import { useHasSosButton } from '@/src/context/SosContext';
import {
  ALERT_STATUS_LABELS,
  ALERTS,
  isUnresolvedSos,
  type Alert,
} from '@/src/domain/alerts/alert';
import { formatRelativeDateTime } from '@/src/domain/time/format';
import { VISITS } from '@/src/domain/visits/visit';
import { useClientById } from '@/src/hooks/useClientsById';
import { useLiveDocument } from '@/src/hooks/useLiveDocument';
import { useNow } from '@/src/hooks/useNow';
import { useTimeZone } from '@/src/hooks/useProfile';

import { AlertActions } from './AlertActions';
import { AlertHistory } from './AlertHistory';
import { AlertPosition } from './AlertPosition';
import { AlertRemedies } from './AlertRemedies';
import { AlertSummary } from './AlertSummary';
import { ResolveAlertSheet } from './ResolveAlertSheet';

export function AlertScreen() {
  const { alertId } = useLocalSearchParams<{ alertId: string }>();
  return (
    <RecordLoader collection={ALERTS} id={alertId} title="Alert">
      {(alert) => <AlertDetails alert={alert} />}
    </RecordLoader>
  );
}

function AlertDetails({ alert }: { alert: Alert }) {
  const now = useNow();
  const timeZone = useTimeZone();
  const client = useClientById(alert.clientId);
  const visit = useLiveDocument(VISITS, alert.visitId).data;
  const [isResolving, setIsResolving] = useState(false);
  const isUnresolved = alert.status !== 'resolved';
  const time = formatRelativeDateTime(alert.createdAt, now, timeZone);
  // The title bar has no width for both the status chip and the SOS button.
  const hasSosButton = useHasSosButton();

  return (
    <Screen
      title="Alert"
      subtitle={hasSosButton ? `${time} · ${ALERT_STATUS_LABELS[alert.status]}` : time}
      headerActions={!hasSosButton && <AlertStatusChip status={alert.status} />}
      footer={isUnresolved && <AlertActions alert={alert} onResolve={() => setIsResolving(true)} />}
    >
      <Card variant={isUnresolvedSos(alert) ? 'danger' : 'plain'}>
        <AlertSummary alert={alert} client={client} now={now} />
      </Card>
      {visit && client && <AlertRemedies alert={alert} visit={visit} client={client} now={now} />}
      <AlertPosition alert={alert} client={client} now={now} />
      <CarerContactCard staffId={alert.carerId} />
      <ListCard>
        {client && <ClientLinkItem client={client} />}
        {visit && <VisitLinkItem title="Visit record" visit={visit} now={now} />}
      </ListCard>
      {client && <ClientContacts client={client} />}
      <AlertHistory alert={alert} now={now} />
      {isResolving && <ResolveAlertSheet alert={alert} onClose={() => setIsResolving(false)} />}
    </Screen>
  );
}
