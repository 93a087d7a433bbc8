import { BottomSheetTextInput } from '@gorhom/bottom-sheet';

import type { AppConfig } from '@/src/config/environment';
import { createFirestorePushGateway } from '@/src/services/notifications/firestorePushGateway';

import type { Services } from '../services';
import { createNativeAppLifecycle } from './appLifecycle';
import { createNativeBackgroundLocation } from './backgroundLocation';
import { createNativeBattery } from './battery';
import { createNativeClock } from './clock';
import { createNativeConnectivity } from './connectivity';
import { createNativeCrypto } from './crypto';
import { createNativeDeviceLock } from './deviceLock';
import { createNativeDisplay } from './display';
import { createNativeExternalApps } from './externalApps';
import { createNativeFiles } from './files';
import { createNativeFirebase } from './firebase';
import { createNativeIdentityProvider } from './identityProvider';
import { createNativeKeyValueStore } from './keyValueStore';
import { createNativeLocalNotifications } from './localNotifications';
import { createNativeLocation } from './location';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeMapView } from './NativeMapView';
import { createNativeSecureStore } from './secureStore';

/** Call once per process: it initialises Firebase and configures native modules. */
export function createNativeServices(config: AppConfig): Services {
  const secureStore = createNativeSecureStore();
  const firebase = createNativeFirebase(
    {
      apiKey: config.FIREBASE_API_KEY,
      projectId: config.FIREBASE_PROJECT_ID,
      appId: config.FIREBASE_APP_ID,
    },
    secureStore,
  );

  return {
    ...firebase,
    appLifecycle: createNativeAppLifecycle(),
    backgroundLocation: createNativeBackgroundLocation(),
    battery: createNativeBattery(),
    clock: createNativeClock(),
    connectivity: createNativeConnectivity(),
    crypto: createNativeCrypto(),
    deviceLock: createNativeDeviceLock(),
    display: createNativeDisplay(),
    externalApps: createNativeExternalApps(),
    files: createNativeFiles(),
    identityProvider: createNativeIdentityProvider({
      webClientId: config.GOOGLE_WEB_CLIENT_ID,
      iosClientId: config.GOOGLE_IOS_CLIENT_ID,
    }),
    keyValueStore: createNativeKeyValueStore(),
    localNotifications: createNativeLocalNotifications(),
    location: createNativeLocation(),
    pushGateway: createFirestorePushGateway(firebase.firestore),
    secureStore,
    components: {
      DateTimePicker: NativeDateTimePicker,
      MapView: NativeMapView,
      SheetTextInput: BottomSheetTextInput,
    },
  };
}
