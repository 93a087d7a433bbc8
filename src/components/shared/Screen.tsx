import { use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenNoticeContext } from '@/src/context/ScreenNoticeContext';
import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { sizes, spacing } from '@/src/design-system/tokens';

import { ActionFooter } from './ActionFooter';
import { BackButton } from './BackButton';
import { IsPinnedContext } from '@/src/design-system/IsPinnedContext';
import { ScrollPaddingContext } from './ScrollPaddingContext';
import { useSnackbarOffset } from './Snackbar';
import { TitleBar } from './TitleBar';
import { useBottomInsets } from './useBottomInsets';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

const FLOATING_BUTTON_CLEARANCE = sizes.button + spacing.lg;
/** The space below the caret that shows the rest of the input and its error. */
const CARET_CLEARANCE = 56;

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Shows the display title and no back button. */
  isTabRoot?: boolean;
  /** Replaces the back button's navigation. */
  onBack?: () => void;
  headerActions?: ReactNode;
  /** Pinned to the bottom in an `ActionFooter`, above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /** Set to false when `children` contains a list that scrolls itself. */
  isScrollable?: boolean;
  /** Requires `isScrollable`. A `CardList` has its own `onRefresh`. */
  onRefresh?: RefreshHandler;
  children?: ReactNode;
}

export function Screen({
  title,
  subtitle,
  isTabRoot = false,
  onBack,
  headerActions,
  footer,
  floatingButton,
  isScrollable = true,
  onRefresh,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const { tabBarHeight, safeAreaInset } = useBottomInsets();
  const notice = use(ScreenNoticeContext);
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  const bottomBarHeight = footer ? footerHeight : safeAreaInset;
  const floatingButtonClearance = floatingButton ? FLOATING_BUTTON_CLEARANCE : 0;
  const paddingBottom = spacing.lg + floatingButtonClearance + (footer ? 0 : safeAreaInset);
  // The keyboard covers the tab bar and the safe area, so the footer moves by that much less.
  const keyboardOverlap = tabBarHeight + safeAreaInset;
  useSnackbarOffset(tabBarHeight + bottomBarHeight + floatingButtonClearance);

  return (
    <KeyboardAvoidingView
      enabled={!isScrollable}
      behavior="padding"
      // The view measures its own frame, which already ends above the tab bar.
      keyboardVerticalOffset={-safeAreaInset}
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={styles.header}>
        <TitleBar
          title={title}
          subtitle={subtitle}
          titleVariant={isTabRoot ? 'display' : 'title'}
          maxTitleLineCount={isTabRoot ? 1 : 2}
          leading={!isTabRoot && <BackButton onPress={onBack} />}
          actions={headerActions}
        />
        <IsPinnedContext value>{notice}</IsPinnedContext>
      </View>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={bottomBarHeight - safeAreaInset + CARET_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.scrollContent, { paddingBottom }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <ScrollPaddingContext value={paddingBottom}>
          <View style={styles.fixedContent}>{children}</View>
        </ScrollPaddingContext>
      )}
      {floatingButton ? (
        <View style={[styles.floatingButton, { bottom: bottomBarHeight + spacing.lg }]}>
          {floatingButton}
        </View>
      ) : null}
      {footer ? (
        <KeyboardStickyView
          enabled={isScrollable}
          offset={{ opened: keyboardOverlap }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <ActionFooter>{footer}</ActionFooter>
        </KeyboardStickyView>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  scrollContent: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter },
  fixedContent: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.gutter },
  floatingButton: { position: 'absolute', right: spacing.gutter, maxWidth: '90%' },
}));
