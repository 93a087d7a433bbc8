import type { DeviceServices } from '../services';
import { createNativeAppLifecycle } from './appLifecycle';
import { createNativeBattery } from './battery';
import { createNativeClock } from './clock';
import { createNativeConnectivity } from './connectivity';
import { createNativeCrypto } from './crypto';
import { createNativeDeviceLock } from './deviceLock';
import { createNativeDisplay } from './display';
import { createNativeExternalApps } from './externalApps';
import { createNativeFiles } from './files';
import { createNativeKeyValueStore } from './keyValueStore';
import { createNativeLocalNotifications } from './localNotifications';
import { createNativeLocation } from './location';
import { createNativeSecureStore } from './secureStore';

type BaseAdapters = Omit<DeviceServices, 'backgroundLocation' | 'identityProvider' | 'pushGateway'>;

/** Creates the adapters that need no configuration and no custom native build. */
export function createNativeBaseAdapters(): BaseAdapters {
  return {
    appLifecycle: createNativeAppLifecycle(),
    battery: createNativeBattery(),
    clock: createNativeClock(),
    connectivity: createNativeConnectivity(),
    crypto: createNativeCrypto(),
    deviceLock: createNativeDeviceLock(),
    display: createNativeDisplay(),
    externalApps: createNativeExternalApps(),
    files: createNativeFiles(),
    keyValueStore: createNativeKeyValueStore(),
    localNotifications: createNativeLocalNotifications(),
    location: createNativeLocation(),
    secureStore: createNativeSecureStore(),
  };
}
