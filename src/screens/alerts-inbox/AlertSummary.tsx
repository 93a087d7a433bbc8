import { compact } from 'es-toolkit/array/compact';

import { ALERT_APPEARANCES } from '@/src/components/alerts/alertAppearance';
import { Chip } from '@/src/components/shared/Chip';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { ListItem } from '@/src/components/shared/ListItem';
import { Column } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { ALERT_CATEGORY_LABELS, isUnresolvedSos, type Alert } from '@/src/domain/alerts/alert';
import { describeAlert } from '@/src/domain/alerts/describeAlert';
import { formatAlertAge } from '@/src/domain/alerts/formatAlertAge';
import type { Client } from '@/src/domain/clients/client';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import { useTimeZone } from '@/src/hooks/useProfile';

interface AlertSummaryProps {
  alert: Alert;
  client: Client | undefined;
  now: Date;
  maxDescriptionLines?: number;
}

/** What happened and to whom, with the resolution note once there is one. */
export function AlertSummary({ alert, client, now, maxDescriptionLines }: AlertSummaryProps) {
  const getStaffName = useGetStaffName();
  const age = formatAlertAge(alert.createdAt, now, useTimeZone());
  const description = describeAlert(alert);
  const carerName = alert.carerId ? getStaffName(alert.carerId) : 'Unassigned';

  return (
    <Column gap="md">
      <ListItem
        isCompact
        leading={<IconCircle size="large" {...ALERT_APPEARANCES[alert.category]} />}
        title={ALERT_CATEGORY_LABELS[alert.category]}
        subtitle={compact([carerName, client?.name]).join(' · ')}
        trailing={
          <Chip icon="clock" label={age} tone={isUnresolvedSos(alert) ? 'danger' : 'neutral'} />
        }
      />
      {description !== '' && <Text numberOfLines={maxDescriptionLines}>{description}</Text>}
      {alert.status === 'acknowledged' && alert.ackBy !== null && (
        <InlineMessage
          tone="info"
          icon="eye"
          message={`Acknowledged by ${getStaffName(alert.ackBy)}`}
        />
      )}
      {alert.resolutionNote !== null && (
        <InlineMessage tone="success" message={alert.resolutionNote} />
      )}
    </Column>
  );
}
