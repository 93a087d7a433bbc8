import { router } from 'expo-router';

import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { useSession } from '@/src/context/SessionContext';
import { formatCount } from '@/src/domain/text/format';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { buildClientListQuery } from '@/src/services/firestore/queries/admin';

export function MissingPinCountNotice() {
  const { database } = useSession();
  const { data: clients, hasMore } = usePagedQuery(buildClientListQuery(database, 'needs_pin'));
  if (!clients?.length) return null;

  const subject = formatCount(clients.length, 'client needs', 'clients need');
  return (
    <InlineMessage
      tone="warning"
      icon="location-dot"
      message={`${hasMore ? 'At least ' : ''}${subject} a map pin`}
      action={{ label: 'Review', onPress: () => router.push('/clients?filter=needs_pin') }}
    />
  );
}
