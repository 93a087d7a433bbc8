import { Redirect } from 'expo-router';

import { useSessionState } from '@/src/context/SessionContext';

/** Sends the user to the first screen of their role. */
export function HomeRedirect() {
  const state = useSessionState();
  if (state.status !== 'signedIn') return <Redirect href="/sign-in" />;

  const { role } = state.session.sync.store.getState().profile.staff;
  return <Redirect href={role === 'manager' ? '/live' : '/today'} />;
}
