import '@/src/config/polyfills';

import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { isRunningInExpoGo, registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';

import { AppRoot } from '@/src/AppRoot';
import { DrawnMap } from '@/src/components/map/DrawnMap';
import { createNativeBackgroundLocation } from '@/src/platform/native/backgroundLocation';
import { createNativeBaseAdapters } from '@/src/platform/native/baseAdapters';
import { defineBackgroundTasks } from '@/src/platform/native/defineBackgroundTasks';
import { NativeDateTimePicker } from '@/src/platform/native/NativeDateTimePicker';
import type { Services } from '@/src/platform/services';
import { createFirestorePushGateway } from '@/src/services/notifications/firestorePushGateway';
import { createSessionManager } from '@/src/services/session/sessionManager';

import { connectToEmulators } from '../connectToEmulators';
import { createFakeBackgroundLocation } from '../fakes/fakeBackgroundLocation';
import { createFakeIdentityProvider } from '../fakes/fakeIdentityProvider';
import { AccountChooser } from '../systemUi/AccountChooser';
import { createPrompt } from '../systemUi/prompt';
import { SystemUiProviders } from '../systemUi/SystemUiProviders';

/** The emulators run on the computer that serves the bundle. */
function getEmulatorHost(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('expoConfig.hostUri is not set. Run `npm run dev -- --lan`.');
  return new URL(`http://${hostUri}`).hostname;
}

const accountPrompt = createPrompt<string | null>();
const adapters = createNativeBaseAdapters();
const firebase = connectToEmulators({
  appName: 'phone',
  host: getEmulatorHost(),
  persistence: getReactNativePersistence(adapters.secureStore),
});

// Google sign-in and the map need keys, and Expo Go has no background location.
const services: Services = {
  ...firebase,
  ...adapters,
  backgroundLocation: isRunningInExpoGo()
    ? createFakeBackgroundLocation(adapters.appLifecycle)
    : createNativeBackgroundLocation(),
  identityProvider: createFakeIdentityProvider(accountPrompt.requestAnswer),
  pushGateway: createFirestorePushGateway(firebase.firestore),
  components: {
    DateTimePicker: NativeDateTimePicker,
    MapView: DrawnMap,
    SheetTextInput: BottomSheetTextInput,
  },
};
const sessionManager = createSessionManager(services);
defineBackgroundTasks(services, sessionManager);

function PhoneRoot() {
  return (
    <>
      <AppRoot services={services} sessionManager={sessionManager} />
      <SystemUiProviders services={services}>
        <AccountChooser prompt={accountPrompt} />
      </SystemUiProviders>
    </>
  );
}

registerRootComponent(PhoneRoot);
