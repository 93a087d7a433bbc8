import { useState, type ReactNode } from 'react';
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { Column } from '@/src/design-system/layout';
import { radius, sizes, spacing } from '@/src/design-system/tokens';

import { ActionFooter } from './ActionFooter';
import { SheetContext } from './SheetContext';
import { TitleBar } from './TitleBar';
import { Touchable } from './Touchable';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

/** The height of a footer with one button, which is assumed until the first layout event. */
const INITIAL_FOOTER_HEIGHT = sizes.button + 2 * spacing.md;

export interface SheetContentProps {
  title: string;
  subtitle?: string;
  /** Pinned under the title, such as a search input. */
  header?: ReactNode;
  /** Pinned to the bottom, above the keyboard. More than two buttons can cover the focused input. */
  footer?: ReactNode;
  /** Called when the user closes the sheet. It must unmount the sheet. */
  onClose: () => void;
  children?: ReactNode;
}

/**
 * The layout inside a `ModalSheet`. The library sizes a sheet from its scroll content alone, so the
 * header is a sticky child of the scroll view, and the footer overlays its bottom padding.
 */
export function SheetContent({
  title,
  subtitle,
  header,
  footer,
  onClose,
  children,
}: SheetContentProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { scrollViewRef, contentRef, scrollToFocusedInput } = useScrollToFocusedInput();
  const [footerHeight, setFooterHeight] = useState(INITIAL_FOOTER_HEIGHT + insets.bottom);
  const paddingBottom = spacing.lg + (footer ? footerHeight : insets.bottom);

  return (
    <SheetContext value={{ scrollToFocusedInput }}>
      <Column flex={1} onLayout={scrollToFocusedInput}>
        <BottomSheetScrollView
          ref={scrollViewRef}
          stickyHeaderIndices={[0]}
          keyboardShouldPersistTaps="handled"
        >
          <View style={styles.header}>
            <Touchable
              aria-label="Close"
              hitSlop={spacing.lg}
              onPress={onClose}
              style={styles.handle}
            />
            <TitleBar title={title} subtitle={subtitle} />
            {header}
          </View>
          <View ref={contentRef} style={[styles.content, { paddingBottom }]}>
            {children}
          </View>
        </BottomSheetScrollView>
        {footer ? (
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <ActionFooter>{footer}</ActionFooter>
          </View>
        ) : null}
      </Column>
    </SheetContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  footer: { position: 'absolute', left: 0, right: 0, bottom: 0 },
}));
