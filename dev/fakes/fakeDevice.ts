import type { DeviceServices } from '@/src/platform/services';

import { createFakePush } from '../fakePush';
import type { BackingStore } from './backingStore';
import { createFakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeBackgroundLocation } from './fakeBackgroundLocation';
import { createFakeBattery } from './fakeBattery';
import { createFakeClock } from './fakeClock';
import { createFakeConnectivity } from './fakeConnectivity';
import { createFakeCrypto } from './fakeCrypto';
import { createFakeDeviceLock } from './fakeDeviceLock';
import { createFakeDisplay } from './fakeDisplay';
import { createFakeExternalApps } from './fakeExternalApps';
import { createFakeFiles } from './fakeFiles';
import { type ChooseEmail, createFakeIdentityProvider } from './fakeIdentityProvider';
import { createFakeKeyValueStore } from './fakeKeyValueStore';
import { createFakeLocalNotifications } from './fakeLocalNotifications';
import { createFakeLocation } from './fakeLocation';
import { createFakeSecureStore } from './fakeSecureStore';

interface FakeDeviceOptions {
  chooseEmail?: ChooseEmail;
  keyValueBackingStore?: BackingStore;
  secureBackingStore?: BackingStore;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** Returns an online device in the foreground, with a passcode and every permission granted. */
export function createFakeDevice(options: FakeDeviceOptions = {}) {
  const appLifecycle = createFakeAppLifecycle();
  const clock = createFakeClock();

  return {
    appLifecycle,
    backgroundLocation: createFakeBackgroundLocation(appLifecycle),
    battery: createFakeBattery(),
    clock,
    connectivity: createFakeConnectivity(),
    crypto: createFakeCrypto(),
    deviceLock: createFakeDeviceLock(),
    display: createFakeDisplay(),
    externalApps: createFakeExternalApps(),
    files: createFakeFiles(),
    identityProvider: createFakeIdentityProvider(options.chooseEmail),
    keyValueStore: createFakeKeyValueStore(options.keyValueBackingStore),
    localNotifications: createFakeLocalNotifications(clock),
    location: createFakeLocation(clock),
    pushGateway: createFakePush(),
    secureStore: createFakeSecureStore(options.secureBackingStore),
  } satisfies DeviceServices;
}
