import { ScreenErrorFallback } from '@/src/screens/crash/ScreenErrorFallback';

export { RootErrorFallback as ErrorBoundary } from '@/src/screens/crash/RootErrorFallback';
export { RootLayout as default } from '@/src/screens/shell/RootLayout';

// Every screen gets its own boundary, so the screens beneath one that fails keep their state.
export const unstable_settings = { screenErrorBoundary: ScreenErrorFallback };
