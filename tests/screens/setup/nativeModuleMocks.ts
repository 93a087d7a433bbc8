import { jest } from '@jest/globals';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual<object>('react-native-reanimated/mock'),
  // The bottom sheet calls `get` and `set` on mutables, which the published mock lacks.
  makeMutable:
    jest.requireActual<typeof import('react-native-reanimated')>('react-native-reanimated')
      .makeMutable,
}));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => {
  const { View } = jest.requireActual<typeof import('react-native')>('react-native');
  const { BottomSheetModalMock } =
    jest.requireActual<typeof import('./BottomSheetModalMock')>('./BottomSheetModalMock');
  return {
    __esModule: true,
    ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
    BottomSheetModal: BottomSheetModalMock,
    BottomSheetModalProvider:
      jest.requireActual<typeof import('@gorhom/portal')>('@gorhom/portal').PortalProvider,
    BottomSheetFooter: View,
    BottomSheetHandle: View,
  };
});
