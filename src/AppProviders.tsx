import { useEffect, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import { ServicesContext } from './context/ServicesContext';
import { SessionManagerContext } from './context/SessionContext';
import type { Services } from './platform/services';
import type { SessionManager } from './services/session/sessionManager';

export interface AppDependencies {
  services: Services;
  /** Created by the entry point, because background tasks use the same session. */
  sessionManager: SessionManager;
}

/** Restores the stored session, and renders `children` once it is known who is signed in. */
export function AppProviders({
  services,
  sessionManager,
  children,
}: PropsWithChildren<AppDependencies>) {
  const isLoading = useStore(sessionManager.store, (state) => state.status === 'loading');

  useEffect(() => {
    void sessionManager.restoreSession();
  }, [sessionManager]);

  return (
    <ServicesContext value={services}>
      <SessionManagerContext value={sessionManager}>{!isLoading && children}</SessionManagerContext>
    </ServicesContext>
  );
}
