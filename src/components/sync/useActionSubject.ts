import { compact } from 'es-toolkit/array/compact';

import { getActionVisitId, type PendingAction } from '@/src/domain/sync/pendingAction';
import { formatRelativeDateTime } from '@/src/domain/time/format';
import { useNow } from '@/src/hooks/useNow';
import { useTimeZone } from '@/src/hooks/useProfile';
import { useRecord } from '@/src/hooks/useRecords';

/** Returns the client of `action`, if it has a cached one, and its time: "Ivy Marsh · Today 14:14". */
export function useActionSubject(action: PendingAction): string {
  const visit = useRecord('visits', getActionVisitId(action));
  const client = useRecord('clients', visit?.clientId);
  const time = formatRelativeDateTime(action.createdAt, useNow(60_000), useTimeZone());
  return compact([client?.name, time]).join(' · ');
}
