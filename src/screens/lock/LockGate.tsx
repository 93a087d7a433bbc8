import type { PropsWithChildren } from 'react';
import { BackHandler, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { BrandMark } from '@/src/components/shared/BrandMark';
import { HeroBackground } from '@/src/components/shared/HeroBackground';
import {
  BaseLayer,
  OverlayLayer,
  OverlayStackProvider,
  useOverlay,
} from '@/src/components/shared/OverlayStack';
import { SnackbarProvider } from '@/src/components/shared/Snackbar';
import { OverlayProviders } from '@/src/components/UiProviders';
import { useAppLock } from '@/src/context/LockContext';
import { useSession } from '@/src/context/SessionContext';
import { SosContext } from '@/src/context/SosContext';

import { LockScreen } from './LockScreen';

/** Covers `children` while the app is locked. They stay mounted, so nothing that was typed is lost. */
export function LockGate({ children }: PropsWithChildren) {
  const status = useStore(useAppLock().store, (state) => state.status);

  return (
    <OverlayStackProvider>
      <BaseLayer>
        {/* The root provider draws above the lock screen, and a message can name a client. */}
        <SnackbarProvider>{children}</SnackbarProvider>
      </BaseLayer>
      {status === 'background' && <BackgroundCover />}
      {(status === 'locked' || status === 'prompting') && <LockOverlay />}
    </OverlayStackProvider>
  );
}

function BackgroundCover() {
  return (
    <HeroBackground style={[StyleSheet.absoluteFill, styles.cover]}>
      <BrandMark />
    </HeroBackground>
  );
}

function LockOverlay() {
  const { sos } = useSession();
  const overlayId = useOverlay(() => BackHandler.exitApp());

  return (
    <OverlayLayer overlayId={overlayId} style={StyleSheet.absoluteFill}>
      {/* Offered off shift too, because the alert form is behind the lock. */}
      <SosContext value={sos}>
        <OverlayProviders>
          <LockScreen />
        </OverlayProviders>
      </SosContext>
    </OverlayLayer>
  );
}

const styles = StyleSheet.create({ cover: { alignItems: 'center', justifyContent: 'center' } });
