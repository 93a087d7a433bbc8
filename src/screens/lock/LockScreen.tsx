import { useEffect } from 'react';
import { useStore } from 'zustand';

import { BrandScreen } from '@/src/components/shared/BrandScreen';
import { Button } from '@/src/components/shared/Button';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { useAppLock } from '@/src/context/LockContext';
import { useServices } from '@/src/context/ServicesContext';
import { useSession } from '@/src/context/SessionContext';
import { Column } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { getFirstName } from '@/src/domain/text/format';
import { useProfile } from '@/src/hooks/useProfile';

import { LockedSignOutButton } from './LockedSignOutButton';
import { PasscodeSteps } from './PasscodeSteps';

export function LockScreen() {
  const appLock = useAppLock();
  const state = useStore(appLock.store);
  const { staff } = useProfile();
  const lastAttempt = state.status === 'locked' ? state.lastAttempt : undefined;
  const needsPasscode = lastAttempt === 'noPasscode';
  useAutomaticPrompt(lastAttempt === null);

  return (
    <BrandScreen>
      <Column gap="xs">
        <Text role="heading" variant="title">
          {needsPasscode
            ? 'This phone needs a passcode'
            : `Welcome back, ${getFirstName(staff.displayName)}`}
        </Text>
        <Text variant="meta">
          {needsPasscode
            ? 'It keeps your clients’ records safe if the phone is lost.'
            : 'Unlock with your face, fingerprint or phone passcode.'}
        </Text>
      </Column>
      {needsPasscode && <PasscodeSteps />}
      {lastAttempt === 'failed' && (
        <InlineMessage
          tone="danger"
          message="Your phone couldn’t confirm it’s you. Wait a moment and try again."
        />
      )}
      <Button
        icon={needsPasscode ? 'arrows-rotate' : 'lock-open'}
        label={needsPasscode ? 'Check again' : 'Unlock'}
        isLoading={state.status === 'prompting'}
        onPress={() => appLock.requestUnlock()}
      />
      <LockedSignOutButton />
    </BrandScreen>
  );
}

/** Shows the prompt as soon as the app is in the foreground, unless it would cover a running SOS. */
function useAutomaticPrompt(isEnabled: boolean): void {
  const appLock = useAppLock();
  const { appLifecycle } = useServices();
  const { sos } = useSession();

  useEffect(() => {
    if (!isEnabled) return;
    const promptIfActive = () => {
      if (appLifecycle.getState() === 'active' && sos.store.getState().status === 'idle') {
        void appLock.requestUnlock();
      }
    };
    promptIfActive();
    return appLifecycle.subscribe(promptIfActive);
  }, [appLifecycle, appLock, isEnabled, sos]);
}
