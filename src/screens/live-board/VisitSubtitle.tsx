import { compact } from 'es-toolkit/array/compact';
import { memo } from 'react';

import { Text } from '@/src/design-system/Text';
import { formatTimeOrDay } from '@/src/domain/time/format';
import type { Visit } from '@/src/domain/visits/visit';
import { useClientById } from '@/src/hooks/useClientsById';
import { useNow } from '@/src/hooks/useNow';
import { useTimeZone } from '@/src/hooks/useProfile';

/** The client and the start time. Memoised, because the board renders every second. */
export const VisitSubtitle = memo(function VisitSubtitle({ visit }: { visit: Visit }) {
  const client = useClientById(visit.clientId);
  const startTime = formatTimeOrDay(
    visit.arrivedAt ?? visit.scheduledStart,
    useNow(60_000),
    useTimeZone(),
  );
  return <Text variant="meta">{compact([client?.name, startTime]).join(' · ')}</Text>;
});
