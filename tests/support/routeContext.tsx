import { screen } from '@testing-library/react-native';
import { usePathname } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { View } from 'react-native';

import * as rootLayout from '@/app/_layout';

const PATHNAME_TEST_ID = 'pathname';

/** Returns the routes of `app/`, with a root layout that also exposes the pathname. */
export function createRouteContext() {
  return getMockContext({
    appDir: './app',
    overrides: { _layout: { ...rootLayout, default: RootLayoutWithPathname } },
  });
}

/** Replaces `toHavePathname`, which needs `renderRouter` and therefore fake timers. */
export function getPathname(): string {
  return screen.getByTestId(PATHNAME_TEST_ID).props.nativeID as string;
}

function RootLayoutWithPathname() {
  return (
    <>
      <rootLayout.default />
      <Pathname />
    </>
  );
}

function Pathname() {
  return <View testID={PATHNAME_TEST_ID} nativeID={usePathname()} />;
}
