import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import { SyncNotice } from '@/src/components/sync/SyncNotice';
import { OverlayProviders } from '@/src/components/UiProviders';
import { IsLockedContext, useAppLock } from '@/src/context/LockContext';
import { ScreenNoticeContext } from '@/src/context/ScreenNoticeContext';
import { SessionContext } from '@/src/context/SessionContext';
import type { Session } from '@/src/services/session/session';

import { LockGate } from '../lock/LockGate';
import { SosProvider } from '../sos/SosProvider';

const SYNC_NOTICE = <SyncNotice />;

/**
 * The providers of the signed-in routes. Their state ends with the session. The nesting is also the
 * stacking order: SOS covers the lock screen, which covers sheets and dialogs.
 */
export function SessionProviders({ session, children }: PropsWithChildren<{ session: Session }>) {
  const isLocked = useStore(useAppLock().store, (state) => state.status !== 'unlocked');
  const [queryClient] = useState(
    // `useFetchedData` pauses while the sync engine is offline, so the library must not also pause.
    () => new QueryClient({ defaultOptions: { queries: { retry: 1, networkMode: 'always' } } }),
  );
  useEffect(
    () => () => {
      queryClient.clear();
    },
    [queryClient],
  );

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>
        <IsLockedContext value={isLocked}>
          <SosProvider isClientDataHidden={isLocked}>
            <LockGate>
              <ScreenNoticeContext value={SYNC_NOTICE}>
                <OverlayProviders>{children}</OverlayProviders>
              </ScreenNoticeContext>
            </LockGate>
          </SosProvider>
        </IsLockedContext>
      </QueryClientProvider>
    </SessionContext>
  );
}
