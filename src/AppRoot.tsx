import { ExpoRoot } from 'expo-router';

import { AppProviders, type AppDependencies } from './AppProviders';

const routeContext = require.context('../app', true, /\.tsx$/);

export function AppRoot(dependencies: AppDependencies) {
  return (
    <AppProviders {...dependencies}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
