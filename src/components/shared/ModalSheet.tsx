import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { radius, spacing } from '@/src/design-system/tokens';

import { OverlayLayer, useOverlay } from './OverlayStack';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { useHideSnackbarOnMount } from './Snackbar';
import { useConfirmDiscard } from './useConfirmDiscard';
import { useIsRouteFocused } from './useIsRouteFocused';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = { duration: 250 };
const OPEN_INDEX = 0;
const CLOSED_INDEX = -1;

interface ModalSheetProps extends SheetContentProps {
  /** Asks for confirmation before the backdrop or Back closes the sheet, and disables the swipe. */
  hasUnsavedText?: boolean;
  /** Fixes the height, for content that changes length as the user types. */
  isFullHeight?: boolean;
}

/** A bottom sheet that is open while it is mounted and its route has focus. */
export function ModalSheet(props: ModalSheetProps) {
  // Sheets render above the navigator, so one left open would cover a pushed screen such as SOS.
  return useIsRouteFocused() ? <PresentedSheet {...props} /> : null;
}

function PresentedSheet({
  onClose,
  hasUnsavedText = false,
  isFullHeight = false,
  ...contentProps
}: ModalSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Constant, because the library reads a shared value during render when `topInset` changes.
  const [topInset] = useState(insets.top + spacing.sm);
  const confirmDiscard = useConfirmDiscard();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isMounted = useCallback(() => sheetRef.current !== null, []);
  useHideSnackbarOnMount();

  async function confirmAndClose() {
    if (!hasUnsavedText || (await confirmDiscard())) onClose();
  }
  const requestClose = () => void confirmAndClose();
  const overlayId = useOverlay(requestClose, contentProps.title);

  // `renderBackdrop` is used as a component type, so a new identity would remount the backdrop.
  const requestCloseRef = useRef(requestClose);
  useEffect(() => {
    requestCloseRef.current = requestClose;
  });
  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel=""
        appearsOnIndex={OPEN_INDEX}
        disappearsOnIndex={CLOSED_INDEX}
        opacity={1}
        pressBehavior={OPEN_INDEX}
        onPress={() => requestCloseRef.current()}
        style={[backdropProps.style, styles.backdrop]}
      />
    ),
    [styles],
  );

  useEffect(() => {
    const sheet = sheetRef.current;
    sheet?.present();
    return () => {
      // React also reruns effects without unmounting, and `dismiss` would block the next `present`.
      if (isMounted()) return;
      Keyboard.dismiss();
      sheet?.dismiss();
    };
  }, [isMounted]);

  function handleDismiss() {
    // The library also reports the end of the closing animation that follows an unmount.
    if (isMounted()) onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      // The default makes the sheet one accessibility element, which hides its content.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      animationConfigs={ANIMATION_CONFIG}
      topInset={topInset}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enablePanDownToClose={!hasUnsavedText}
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      handleComponent={null}
      backgroundComponent={SheetBackground}
      backdropComponent={renderBackdrop}
      onDismiss={handleDismiss}
    >
      <OverlayLayer
        overlayId={overlayId}
        role="dialog"
        onAccessibilityEscape={requestClose}
        style={styles.layer}
      >
        <SheetContent {...contentProps} onClose={requestClose} />
      </OverlayLayer>
    </BottomSheetModal>
  );
}

/** Replaces the default background, which screen readers announce as an adjustable control. */
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.layer]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.scrim },
  layer: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
