import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { navigateBack } from '@/src/components/shared/BackButton';
import { Button } from '@/src/components/shared/Button';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { Screen } from '@/src/components/shared/Screen';
import { useSession } from '@/src/context/SessionContext';
import { PERMISSION_MESSAGES } from '@/src/domain/visits/startRestriction';
import { useExternalApps } from '@/src/hooks/useExternalApps';
import { useLocationPermission } from '@/src/hooks/useLocationPermission';

const TITLES = {
  undetermined: 'Homeround uses your location',
  approximate: PERMISSION_MESSAGES.approximate,
  denied: PERMISSION_MESSAGES.denied,
  disabled: 'Location is switched off for this whole phone',
};

// Google Play requires this disclosure before the system prompt.
const DISCLOSURE =
  'Homeround needs it to check that you are at the client’s home, and to find you if you need help. During a visit or a shift your managers can see it, even when the app is closed or not in use. At other times it is shared only if you send an SOS or report that you can’t start a visit.';

/** Explains the use of location, and closes itself once permission is granted. */
export function LocationScreen() {
  const { tracker } = useSession();
  const externalApps = useExternalApps();
  const { permission, requestPermission } = useLocationPermission();

  useFocusEffect(
    useCallback(() => {
      if (permission !== 'granted') return;
      void tracker.refreshUpdates();
      navigateBack();
    }, [permission, tracker]),
  );

  if (permission === null || permission === 'granted') return <Screen title="Location" />;

  const canPrompt = permission === 'undetermined';
  return (
    <Screen
      title="Location"
      footer={
        canPrompt ? (
          <Button label="Continue" onPress={requestPermission} />
        ) : (
          <Button label="Open settings" onPress={() => externalApps.openAppSettings()} />
        )
      }
    >
      <EmptyState
        icon="location-dot"
        tone={canPrompt ? 'info' : 'warning'}
        title={TITLES[permission]}
        message={DISCLOSURE}
      />
    </Screen>
  );
}
