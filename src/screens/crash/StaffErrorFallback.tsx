import type { ErrorBoundaryProps } from 'expo-router';

import { OptionalSessionProviders } from '../shell/OptionalSessionProviders';
import { ScreenErrorFallback } from './ScreenErrorFallback';

/** Handles an error outside any screen, as in a sheet or the tab bar. It restores the lock and SOS. */
export function StaffErrorFallback({ retry }: ErrorBoundaryProps) {
  return (
    <OptionalSessionProviders>
      <ScreenErrorFallback retry={retry} />
    </OptionalSessionProviders>
  );
}
