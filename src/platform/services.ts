import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';

import type { AppLifecycle } from './appLifecycle';
import type { Battery } from './battery';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { CryptoProvider } from './crypto';
import type { DateTimePickerProps } from './dateTimePicker';
import type { DeviceLock } from './deviceLock';
import type { Display } from './display';
import type { ExternalApps } from './externalApps';
import type { Files } from './files';
import type { IdentityProvider } from './identityProvider';
import type { KeyValueStore } from './keyValueStore';
import type { LocalNotifications } from './localNotifications';
import type { BackgroundLocation, LocationProvider } from './location';
import type { MapViewProps } from './mapView';
import type { PushGateway } from './pushGateway';
import type { SecureStore } from './secureStore';

export interface FirebaseServices {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface DeviceServices {
  appLifecycle: AppLifecycle;
  backgroundLocation: BackgroundLocation;
  battery: Battery;
  clock: Clock;
  connectivity: Connectivity;
  crypto: CryptoProvider;
  deviceLock: DeviceLock;
  display: Display;
  externalApps: ExternalApps;
  files: Files;
  identityProvider: IdentityProvider;
  keyValueStore: KeyValueStore;
  localNotifications: LocalNotifications;
  location: LocationProvider;
  pushGateway: PushGateway;
  secureStore: SecureStore;
}

/** The dependencies of everything that runs without a user interface. */
export type CoreServices = FirebaseServices & DeviceServices;

export interface PlatformComponents {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: ComponentType<MapViewProps>;
  SheetTextInput: ComponentType<TextInputProps>;
}

/** Every dependency that an entry point passes to `AppRoot`. */
export interface Services extends CoreServices {
  components: PlatformComponents;
}
