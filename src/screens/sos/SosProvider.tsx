import type { PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import { BaseLayer, OverlayStackProvider } from '@/src/components/shared/OverlayStack';
import { useSession } from '@/src/context/SessionContext';
import { SosContext } from '@/src/context/SosContext';
import { useIsOnDuty } from '@/src/hooks/useDuty';

import { SosOverlay } from './SosOverlay';

interface SosProviderProps {
  /** Omits the client's address and the manager's note from the overlay, for a locked app. */
  isClientDataHidden?: boolean;
}

/** Offers SOS to `children` during a shift or a visit, and draws a running SOS over all of them. */
export function SosProvider({
  isClientDataHidden = false,
  children,
}: PropsWithChildren<SosProviderProps>) {
  const { sos } = useSession();
  const isOnDuty = useIsOnDuty();
  const isOverlayOpen = useStore(sos.store, (state) => state.status !== 'idle');

  return (
    <OverlayStackProvider>
      <SosContext value={isOnDuty ? sos : null}>
        <BaseLayer>{children}</BaseLayer>
      </SosContext>
      {isOverlayOpen && <SosOverlay isClientDataHidden={isClientDataHidden} />}
    </OverlayStackProvider>
  );
}
