import { BottomSheetTextInput } from '@gorhom/bottom-sheet';

import type { AppConfig } from '@/src/config/environment';
import { createFirestorePushGateway } from '@/src/services/notifications/firestorePushGateway';

import type { Services } from '../services';
import { createNativeBackgroundLocation } from './backgroundLocation';
import { createNativeBaseAdapters } from './baseAdapters';
import { createNativeFirebase } from './firebase';
import { createNativeIdentityProvider } from './identityProvider';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeMapView } from './NativeMapView';

/** Call once per process: it initialises Firebase and configures native modules. */
export function createNativeServices(config: AppConfig): Services {
  const adapters = createNativeBaseAdapters();
  const firebase = createNativeFirebase(
    {
      apiKey: config.FIREBASE_API_KEY,
      projectId: config.FIREBASE_PROJECT_ID,
      appId: config.FIREBASE_APP_ID,
    },
    adapters.secureStore,
  );

  return {
    ...firebase,
    ...adapters,
    backgroundLocation: createNativeBackgroundLocation(),
    identityProvider: createNativeIdentityProvider({
      webClientId: config.GOOGLE_WEB_CLIENT_ID,
      iosClientId: config.GOOGLE_IOS_CLIENT_ID,
    }),
    pushGateway: createFirestorePushGateway(firebase.firestore),
    components: {
      DateTimePicker: NativeDateTimePicker,
      MapView: NativeMapView,
      SheetTextInput: BottomSheetTextInput,
    },
  };
}
