import { useEffect, useState, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import { AppLockContext } from './context/LockContext';
import { ServicesContext } from './context/ServicesContext';
import { SessionManagerContext } from './context/SessionContext';
import type { Services } from './platform/services';
import { createAppLock } from './services/lock/appLock';
import { startDeviceProtection } from './services/lock/deviceProtection';
import type { SessionManager } from './services/session/sessionManager';
import { startTemporaryFileCleanup } from './services/session/temporaryFileCleanup';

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
  const [appLock] = useState(() => createAppLock(services));

  useEffect(
    () => startDeviceProtection(services, sessionManager.store, appLock),
    [appLock, services, sessionManager],
  );

  useEffect(
    () => startTemporaryFileCleanup(services, sessionManager.store),
    [services, sessionManager],
  );

  useEffect(() => {
    void sessionManager.restoreSession();
  }, [sessionManager]);

  return (
    <ServicesContext value={services}>
      <SessionManagerContext value={sessionManager}>
        <AppLockContext value={appLock}>{!isLoading && children}</AppLockContext>
      </SessionManagerContext>
    </ServicesContext>
  );
}
