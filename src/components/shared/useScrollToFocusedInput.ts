import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type ComponentRef } from 'react';
import { Keyboard, TextInput, type View } from 'react-native';

/** The space above the input that shows its label. */
const LABEL_CLEARANCE = 28;

/** A tall sheet shrinks above the keyboard but does not scroll, so its footer can cover the input. */
export function useScrollToFocusedInput() {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);

  function scrollToFocusedInput() {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - LABEL_CLEARANCE), animated: false });
    });
  }

  return { scrollViewRef, contentRef, scrollToFocusedInput };
}
