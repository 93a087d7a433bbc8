import { without } from 'es-toolkit/array/without';
import { noop } from 'es-toolkit/function/noop';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, View, type ViewProps } from 'react-native';

import { useIsLocked } from '@/src/context/LockContext';
import { Column } from '@/src/design-system/layout';

/** The ids of the open sheets and dialogs, topmost last. */
const OverlayIdsContext = createContext<string[]>([]);
const SetOverlayIdsContext = createContext<Dispatch<SetStateAction<string[]>>>(noop);

/** Tracks open overlays so that screen readers reach only the topmost. `aria-modal` is iOS-only. */
export function OverlayStackProvider({ children }: PropsWithChildren) {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  return (
    <SetOverlayIdsContext value={setOverlayIds}>
      <OverlayIdsContext value={overlayIds}>
        <Column flex={1}>{children}</Column>
      </OverlayIdsContext>
    </SetOverlayIdsContext>
  );
}

/**
 * Registers an overlay while the caller is mounted, and returns its id for `OverlayLayer`.
 * Screen readers announce `title`, and Android's Back button calls `onRequestClose`.
 */
export function useOverlay(onRequestClose: () => void, title?: string): string {
  const overlayId = useId();
  const setOverlayIds = use(SetOverlayIdsContext);
  const isLocked = useIsLocked();
  const requestClose = useEffectEvent(onRequestClose);
  const announceTitle = useEffectEvent(() => {
    // `title` can name a client, so a locked app must not announce it.
    if (title && !isLocked) AccessibilityInfo.announceForAccessibility(title);
  });

  useEffect(() => {
    Keyboard.dismiss();
    announceTitle();
    setOverlayIds((ids) => [...ids, overlayId]);
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => {
      subscription.remove();
      setOverlayIds((ids) => without(ids, overlayId));
    };
  }, [overlayId, setOverlayIds]);

  return overlayId;
}

/** Hides the screens from screen readers while any overlay is open. */
export function BaseLayer({ children }: PropsWithChildren) {
  const overlayIds = use(OverlayIdsContext);
  return (
    <Column flex={1} collapsable={false} aria-hidden={overlayIds.length > 0}>
      {children}
    </Column>
  );
}

/** Hides an overlay's content from screen readers unless `overlayId` is the topmost. */
export function OverlayLayer({ overlayId, ...viewProps }: ViewProps & { overlayId: string }) {
  const overlayIds = use(OverlayIdsContext);
  return <View collapsable={false} aria-hidden={overlayIds.at(-1) !== overlayId} {...viewProps} />;
}
