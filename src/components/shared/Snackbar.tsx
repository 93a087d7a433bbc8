import { noop } from 'es-toolkit/function/noop';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { useIsLocked } from '@/src/context/LockContext';
import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { playErrorHaptic, playSuccessHaptic, playWarningHaptic } from '@/src/design-system/haptics';
import { Icon } from '@/src/design-system/Icon';
import { Text } from '@/src/design-system/Text';
import { darkTheme, type Tone } from '@/src/design-system/themes';
import { radius, spacing } from '@/src/design-system/tokens';
import { ThemeContext } from '@/src/design-system/useTheme';

import { getToneIcon } from './getToneIcon';
import { useIsRouteFocused } from './useIsRouteFocused';

const SUCCESS_DURATION_MS = 3500;
const DEFAULT_DURATION_MS = 7000;
const ENTER_DURATION_MS = 180;

const HAPTICS: Partial<Record<Tone, () => void>> = {
  success: playSuccessHaptic,
  warning: playWarningHaptic,
  danger: playErrorHaptic,
};

interface SnackbarOptions {
  message: string;
  /** Defaults to `success`. */
  tone?: Tone;
}

type ShowSnackbar = (options: SnackbarOptions) => void;

const ShowSnackbarContext = createContext<ShowSnackbar | null>(null);
const HideSnackbarContext = createContext<() => void>(noop);
const SetBottomOffsetContext = createContext<(bottomOffset: number) => void>(noop);

/** Returns `showSnackbar`. A new message replaces the current one. */
export function useSnackbar(): ShowSnackbar {
  const showSnackbar = use(ShowSnackbarContext);
  if (!showSnackbar) throw new Error('useSnackbar requires UiProviders');
  return showSnackbar;
}

/** Hides the current message when the caller mounts, so that it covers none of the caller's buttons. */
export function useHideSnackbarOnMount(): void {
  const hideSnackbar = use(HideSnackbarContext);
  useEffect(() => hideSnackbar(), [hideSnackbar]);
}

/** Keeps the snackbar `bottomOffset` above the window's bottom while the caller's route has focus. */
export function useSnackbarOffset(bottomOffset: number): void {
  const setBottomOffset = use(SetBottomOffsetContext);
  const isFocused = useIsRouteFocused();
  useEffect(() => {
    if (isFocused) setBottomOffset(bottomOffset);
  }, [bottomOffset, isFocused, setBottomOffset]);
}

export function SnackbarProvider({ children }: PropsWithChildren) {
  const styles = useStyles();
  const isLocked = useIsLocked();
  const [snackbar, setSnackbar] = useState<Required<SnackbarOptions> | null>(null);
  const [bottomOffset, setBottomOffset] = useState(0);

  const showSnackbar = useCallback<ShowSnackbar>(({ message, tone = 'success' }) => {
    HAPTICS[tone]?.();
    setSnackbar({ message, tone });
  }, []);

  const hideSnackbar = useCallback(() => setSnackbar(null), []);

  const announceMessage = useEffectEvent((message: string) => {
    // A message can name a client, so a locked app must not read it aloud.
    if (!isLocked) AccessibilityInfo.announceForAccessibility(message);
  });

  useEffect(() => {
    if (!snackbar) return;
    announceMessage(snackbar.message);
    const durationMs = snackbar.tone === 'success' ? SUCCESS_DURATION_MS : DEFAULT_DURATION_MS;
    const timeout = setTimeout(() => setSnackbar(null), durationMs);
    return () => clearTimeout(timeout);
  }, [snackbar]);

  return (
    <ShowSnackbarContext value={showSnackbar}>
      <HideSnackbarContext value={hideSnackbar}>
        <SetBottomOffsetContext value={setBottomOffset}>{children}</SetBottomOffsetContext>
      </HideSnackbarContext>
      {snackbar && (
        <KeyboardStickyView style={[styles.container, { bottom: bottomOffset + spacing.md }]}>
          <Snackbar key={snackbar.message} {...snackbar} />
        </KeyboardStickyView>
      )}
    </ShowSnackbarContext>
  );
}

function Snackbar({ message, tone }: Required<SnackbarOptions>) {
  const styles = useStyles();
  return (
    <ThemeContext value={darkTheme}>
      <Animated.View
        accessible
        role="status"
        entering={FadeInDown.duration(ENTER_DURATION_MS)}
        style={styles.snackbar}
      >
        <Icon name={getToneIcon(tone)} tone={tone} />
        <Text variant="message">{message}</Text>
      </Animated.View>
    </ThemeContext>
  );
}

const useStyles = createThemedStyles(({ isDark, colors, shadows }) => ({
  container: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: 'none',
  },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.input,
    backgroundColor: isDark ? colors.surfaceRaised : darkTheme.colors.surface,
    boxShadow: shadows.floating,
  },
}));
