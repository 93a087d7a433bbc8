import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Session } from '@/src/services/session/session';
import type { SessionManager, SessionState } from '@/src/services/session/sessionManager';

export const SessionManagerContext = createContext<SessionManager | null>(null);

/** Provided only around the signed-in routes. */
export const SessionContext = createContext<Session | null>(null);

export function useSessionManager(): SessionManager {
  const sessionManager = use(SessionManagerContext);
  if (!sessionManager)
    throw new Error('useSessionManager requires a SessionManagerContext provider');
  return sessionManager;
}

export function useSessionState(): SessionState {
  return useStore(useSessionManager().store);
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext provider');
  return session;
}
