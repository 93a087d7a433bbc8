export { StaffErrorFallback as ErrorBoundary } from '@/src/screens/crash/StaffErrorFallback';
export { StaffLayout as default } from '@/src/screens/shell/StaffLayout';

// A screen opened from a link or a notification has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
