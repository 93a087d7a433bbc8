import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { fontSources } from '@/src/design-system/fonts';
import { darkTheme, lightTheme } from '@/src/design-system/themes';
import { ThemeContext } from '@/src/design-system/useTheme';

import { ConfirmProvider } from './shared/ConfirmDialog';
import { BaseLayer, OverlayStackProvider } from './shared/OverlayStack';
import { SnackbarProvider } from './shared/Snackbar';

/** The outermost providers. Renders nothing until the fonts have loaded or failed to load. */
export function UiProviders({ children }: PropsWithChildren) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <ThemeContext value={theme}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style={theme.isDark ? 'light' : 'dark'} />
            <SnackbarProvider>{children}</SnackbarProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </ThemeContext>
    </GestureHandlerRootView>
  );
}

/** Hosts sheets and dialogs. Their content can read only the contexts provided above this. */
export function OverlayProviders({ children }: PropsWithChildren) {
  return (
    <OverlayStackProvider>
      <ConfirmProvider>
        <BottomSheetModalProvider>
          <BaseLayer>{children}</BaseLayer>
        </BottomSheetModalProvider>
      </ConfirmProvider>
    </OverlayStackProvider>
  );
}
