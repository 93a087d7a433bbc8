import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { ServicesContext } from '@/src/context/ServicesContext';
import { darkTheme, lightTheme } from '@/src/design-system/themes';
import { ThemeContext } from '@/src/design-system/useTheme';
import type { Services } from '@/src/platform/services';

/** Provides what the shared components need when they render outside `AppRoot`. */
export function SystemUiProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <ServicesContext value={services}>
      <ThemeContext value={theme}>{children}</ThemeContext>
    </ServicesContext>
  );
}
