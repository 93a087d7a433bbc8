import { sumBy } from 'es-toolkit/math/sumBy';

import { getUnreadCount } from '@/src/domain/messages/conversation';

import { useSyncState } from './useSyncState';

export function useUnreadMessageCount(): number {
  return useSyncState(({ records, profile }) =>
    sumBy(Object.values(records.conversations), (conversation) =>
      getUnreadCount(conversation, profile.staff.id),
    ),
  );
}
