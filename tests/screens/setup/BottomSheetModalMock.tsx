import type { BottomSheetModal, BottomSheetModalProps } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

interface BottomSheetModalMockProps extends Omit<BottomSheetModalProps, 'children'> {
  ref: Ref<Pick<BottomSheetModal, 'present' | 'dismiss' | 'close'>>;
  children: ReactNode;
}

/**
 * Shows its content between `present` and `dismiss`. The real modal needs layout and animations to
 * close, and the library's own mock is always open.
 */
export function BottomSheetModalMock({
  ref,
  children,
  backdropComponent: Backdrop,
  handleComponent: Handle,
  footerComponent: Footer,
  onDismiss,
}: BottomSheetModalMockProps) {
  const [isPresented, setIsPresented] = useState(false);
  const animatedIndex = useSharedValue(0);
  const animatedPosition = useSharedValue(0);

  useImperativeHandle(ref, () => {
    function present(): void {
      setIsPresented(true);
    }

    function dismiss(): void {
      if (!isPresented) return;
      setIsPresented(false);
      onDismiss?.();
    }

    return { present, dismiss, close: dismiss };
  });

  if (!isPresented) return null;
  return (
    <Portal>
      {Backdrop && <Backdrop animatedIndex={animatedIndex} animatedPosition={animatedPosition} />}
      <View>
        {Handle && <Handle animatedIndex={animatedIndex} animatedPosition={animatedPosition} />}
        <View>{children}</View>
        {Footer && <Footer animatedFooterPosition={animatedPosition} />}
      </View>
    </Portal>
  );
}
