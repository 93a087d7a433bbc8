import type { PropsWithChildren } from 'react';

import { useSessionState } from '@/src/context/SessionContext';

import { SessionProviders } from './SessionProviders';

/** Adds the lock and SOS to a screen outside `StaffLayout`, if someone is signed in. */
export function OptionalSessionProviders({ children }: PropsWithChildren) {
  const state = useSessionState();
  if (state.status !== 'signedIn') return children;

  return <SessionProviders session={state.session}>{children}</SessionProviders>;
}
