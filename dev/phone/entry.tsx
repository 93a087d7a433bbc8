import '@/src/config/polyfills';

import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { isRunningInExpoGo, registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';

import { AppRoot } from '@/src/AppRoot';
import { DrawnMap } from '@/src/components/map/DrawnMap';
import { createNativeAppLifecycle } from '@/src/platform/native/appLifecycle';
import { createNativeBackgroundLocation } from '@/src/platform/native/backgroundLocation';
import { createNativeBattery } from '@/src/platform/native/battery';
import { createNativeClock } from '@/src/platform/native/clock';
import { createNativeConnectivity } from '@/src/platform/native/connectivity';
import { createNativeCrypto } from '@/src/platform/native/crypto';
import { defineBackgroundTasks } from '@/src/platform/native/defineBackgroundTasks';
import { createNativeDeviceLock } from '@/src/platform/native/deviceLock';
import { createNativeDisplay } from '@/src/platform/native/display';
import { createNativeExternalApps } from '@/src/platform/native/externalApps';
import { createNativeFiles } from '@/src/platform/native/files';
import { createNativeKeyValueStore } from '@/src/platform/native/keyValueStore';
import { createNativeLocalNotifications } from '@/src/platform/native/localNotifications';
import { createNativeLocation } from '@/src/platform/native/location';
import { NativeDateTimePicker } from '@/src/platform/native/NativeDateTimePicker';
import { createNativeSecureStore } from '@/src/platform/native/secureStore';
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
const appLifecycle = createNativeAppLifecycle();
const secureStore = createNativeSecureStore();
const firebase = connectToEmulators({
  appName: 'phone',
  host: getEmulatorHost(),
  persistence: getReactNativePersistence(secureStore),
});

// Google sign-in and the map need keys, and Expo Go has no background location.
const services: Services = {
  ...firebase,
  appLifecycle,
  backgroundLocation: isRunningInExpoGo()
    ? createFakeBackgroundLocation(appLifecycle)
    : createNativeBackgroundLocation(),
  battery: createNativeBattery(),
  clock: createNativeClock(),
  connectivity: createNativeConnectivity(),
  crypto: createNativeCrypto(),
  deviceLock: createNativeDeviceLock(),
  display: createNativeDisplay(),
  externalApps: createNativeExternalApps(),
  files: createNativeFiles(),
  identityProvider: createFakeIdentityProvider(accountPrompt.requestAnswer),
  keyValueStore: createNativeKeyValueStore(),
  localNotifications: createNativeLocalNotifications(),
  location: createNativeLocation(),
  pushGateway: createFirestorePushGateway(firebase.firestore),
  secureStore,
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
