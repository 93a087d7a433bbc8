import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { Profile } from '@/src/domain/staff/profile';
import { STAFF, STAFF_DIRECTORY } from '@/src/domain/staff/staff';
import type { Unsubscribe } from '@/src/platform/unsubscribe';

import { combineSubscriptions } from '../../combineSubscriptions';
import { listenToServerDocument } from '../../firestore/listenToServerDocument';
import { listenWithRetry } from '../../firestore/listenWithRetry';
import type { SubscriptionContext } from './context';
import { followFeed } from './followFeed';

const MAX_DIRECTORY_ENTRIES = 1000;

export function subscribeToProfile({ database, store, staffId }: SubscriptionContext): Unsubscribe {
  function updateProfile(changes: Partial<Profile>): void {
    const profile = { ...store.getState().profile, ...changes };
    if (!isEqual(profile, store.getState().profile)) store.setState({ profile });
  }

  return combineSubscriptions(
    listenWithRetry((onError) =>
      listenToServerDocument(
        database.organisationRef,
        (organisation) => {
          if (organisation) updateProfile({ organisation });
        },
        onError,
      ),
    ),
    listenWithRetry((onError) =>
      listenToServerDocument(
        database.getDocument(STAFF, staffId),
        (staff) => {
          if (staff) updateProfile({ staff });
        },
        onError,
      ),
    ),
  );
}

export function subscribeToStaffDirectory(context: SubscriptionContext): Unsubscribe {
  return followFeed(context, {
    tableName: 'staffDirectory',
    source: context.database.getCollection(STAFF_DIRECTORY),
    timeField: 'updatedAt',
    maxCount: MAX_DIRECTORY_ENTRIES,
  });
}
