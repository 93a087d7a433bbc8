import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { OverlayLayer, useOverlay } from '@/src/components/shared/OverlayStack';
import { useSession } from '@/src/context/SessionContext';
import { useTheme } from '@/src/design-system/useTheme';

import { AlertDeliveryView } from '../alert-delivery/AlertDeliveryView';
import { SosCountdown } from './SosCountdown';

export function SosOverlay({ isClientDataHidden }: { isClientDataHidden: boolean }) {
  const { sos } = useSession();
  const { isDark } = useTheme();
  const state = useStore(sos.store);
  // Android's Back closes the delivery view, but only the Cancel button stops a countdown.
  const overlayId = useOverlay(sos.dismissDelivery);

  return (
    <OverlayLayer
      overlayId={overlayId}
      onAccessibilityEscape={sos.dismissDelivery}
      style={StyleSheet.absoluteFill}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {state.status === 'countdown' && (
        <SosCountdown remainingSeconds={state.remainingSeconds} onCancel={sos.cancelCountdown} />
      )}
      {state.status === 'raised' && (
        <AlertDeliveryView
          alertId={state.alertId}
          isClientDataHidden={isClientDataHidden}
          onClose={sos.dismissDelivery}
        />
      )}
    </OverlayLayer>
  );
}
