import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import { browserSessionPersistence } from 'firebase/auth';
import { AppRegistry, type RootTag, TextInput } from 'react-native';

import { AppRoot } from '@/src/AppRoot';
import { DrawnMap } from '@/src/components/map/DrawnMap';
import { toLocalTime } from '@/src/domain/time/zonedTime';
import type { UnlockResult } from '@/src/platform/deviceLock';
import type { Services } from '@/src/platform/services';
import { createSessionManager } from '@/src/services/session/sessionManager';
import type { SyncState } from '@/src/services/sync/syncStore';

import { connectToEmulators } from '../connectToEmulators';
import { createFakeDevice } from '../fakes/fakeDevice';
import { AccountChooser } from '../systemUi/AccountChooser';
import { FakeDateTimePicker } from '../systemUi/FakeDateTimePicker';
import { createPrompt } from '../systemUi/prompt';
import { SystemBanner } from '../systemUi/SystemBanner';
import { SystemUiProviders } from '../systemUi/SystemUiProviders';
import { UnlockDialog } from '../systemUi/UnlockDialog';
import { createBrowserFiles } from './browserFiles';
import { ControlPanel } from './ControlPanel';
import {
  bindControls,
  createControlsStore,
  simulateBackground,
  trackDoorPosition,
} from './controls';
import { getDoorPosition } from './doorPosition';
import { installNetworkSwitch } from './networkSwitch';
import { preventClippedScrolling } from './preventClippedScrolling';
import { installScreenMetrics } from './screenMetrics';
import { createSessionBackingStore } from './sessionBackingStore';
import { SystemBars } from './SystemBars';

const NOTIFICATION_POLL_INTERVAL_MS = 1000;

const screenMetrics = installScreenMetrics();
const networkSwitch = installNetworkSwitch();
const controlsStore = createControlsStore();
const accountPrompt = createPrompt<string | null>();
const unlockPrompt = createPrompt<UnlockResult>();

const device = createFakeDevice({
  chooseEmail: accountPrompt.requestAnswer,
  keyValueBackingStore: createSessionBackingStore('keyValue:'),
  secureBackingStore: createSessionBackingStore('secure:'),
});
const firebase = connectToEmulators({ appName: 'preview', persistence: browserSessionPersistence });
device.pushGateway.connectToFirestore(firebase.firestore);
const services: Services = {
  ...device,
  ...firebase,
  deviceLock: { ...device.deviceLock, requestUnlock: unlockPrompt.requestAnswer },
  files: createBrowserFiles(),
  components: { DateTimePicker: FakeDateTimePicker, MapView: DrawnMap, SheetTextInput: TextInput },
};
const sessionManager = createSessionManager(services);

function getSyncState(): SyncState | null {
  const state = sessionManager.store.getState();
  return state.status === 'signedIn' ? state.session.sync.store.getState() : null;
}

function getTimeText(): string {
  const timeZone = getSyncState()?.profile.organisation.timeZone ?? 'Europe/London';
  return toLocalTime(device.clock.getNow(), timeZone);
}

preventClippedScrolling();
bindControls(controlsStore, device, networkSwitch);
trackDoorPosition(controlsStore, device, () =>
  getDoorPosition(getSyncState(), location.href, device.clock.getNow()),
);
setInterval(() => device.localNotifications.showDueNotifications(), NOTIFICATION_POLL_INTERVAL_MS);

window.preview = {
  device,
  sessionManager,
  navigate: (route) => router.navigate(route),
  setControls: (controls) => controlsStore.setState(controls),
  setFontScale: screenMetrics.setFontScale,
  simulateBackground: (durationMinutes) => simulateBackground(device, durationMinutes),
};

function PhoneRoot() {
  return (
    <>
      <AppRoot services={services} sessionManager={sessionManager} />
      <SystemUiProviders services={services}>
        <AccountChooser prompt={accountPrompt} />
        <UnlockDialog prompt={unlockPrompt} />
        <SystemBanner
          localNotifications={device.localNotifications}
          externalApps={device.externalApps}
        />
        <SystemBars controlsStore={controlsStore} getTimeText={getTimeText} />
      </SystemUiProviders>
    </>
  );
}

function ControlPanelRoot() {
  return (
    <SystemUiProviders services={services}>
      <ControlPanel
        store={controlsStore}
        onSimulateBackground={(durationMinutes) => simulateBackground(device, durationMinutes)}
      />
    </SystemUiProviders>
  );
}

registerRootComponent(PhoneRoot);

// The body is the phone's screen, so the panel needs a second root beside it.
const panelElement = document.documentElement.appendChild(document.createElement('aside'));
panelElement.id = 'control-panel';
AppRegistry.registerComponent('controlPanel', () => ControlPanelRoot);
// react-native-web takes an element where React Native's types require a tag.
AppRegistry.runApplication('controlPanel', {
  rootTag: panelElement as unknown as RootTag,
  initialProps: {},
});
