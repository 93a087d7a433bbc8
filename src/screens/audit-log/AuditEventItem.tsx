import { compact } from 'es-toolkit/array/compact';
import { router } from 'expo-router';

import { IconCircle } from '@/src/components/shared/IconCircle';
import { ListItem } from '@/src/components/shared/ListItem';
import { useIsNarrowLayout } from '@/src/components/shared/useIsNarrowLayout';
import { FittedText } from '@/src/design-system/FittedText';
import type { AuditEvent } from '@/src/domain/audit/auditEvent';
import { CLIENTS } from '@/src/domain/clients/client';
import { ERASED_CLIENT_NAME } from '@/src/domain/pay/payExport';
import { formatInTimeZone } from '@/src/domain/time/zonedTime';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import { useLiveDocument } from '@/src/hooks/useLiveDocument';
import { useTimeZone } from '@/src/hooks/useProfile';

import { AUDIT_APPEARANCES } from './auditAppearance';

export function AuditEventItem({ event }: { event: AuditEvent }) {
  const isNarrowLayout = useIsNarrowLayout();
  const getStaffName = useGetStaffName();
  const client = useLiveDocument(CLIENTS, event.clientId).data;
  const actorName = getStaffName(event.actorId);
  const time = formatInTimeZone(event.createdAt, useTimeZone(), 'd MMM yyyy, HH:mm');

  const { icon, tone } = AUDIT_APPEARANCES[event.category];
  const isClientErased = client === null;
  const subjectNames = compact([
    isClientErased ? ERASED_CLIENT_NAME : client?.name,
    event.staffId && getStaffName(event.staffId),
  ]);
  const route = isClientErased ? null : getSubjectRoute(event);

  return (
    <ListItem
      leading={<IconCircle icon={icon} tone={tone} />}
      title={event.summary}
      subtitle={
        <>
          {subjectNames.length > 0 && (
            <FittedText variant="meta" color="text">
              {subjectNames.join(' · ')}
            </FittedText>
          )}
          <FittedText variant="meta">
            {isNarrowLayout ? `By ${actorName}\n${time}` : `${actorName} · ${time}`}
          </FittedText>
        </>
      }
      onPress={route ? () => router.push(route) : undefined}
    />
  );
}

function getSubjectRoute({ visitId, clientId, staffId }: AuditEvent): string | null {
  if (visitId) return `/visit-records/${visitId}`;
  if (clientId) return `/clients/${clientId}`;
  return staffId ? `/staff/${staffId}` : null;
}
