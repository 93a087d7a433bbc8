import { afterEach } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { TextInput } from 'react-native';

import { createPhone, type Phone } from '@/dev/fixtures/phone';
import { AppProviders } from '@/src/AppProviders';
import { DrawnMap } from '@/src/components/map/DrawnMap';
import type { Staff } from '@/src/domain/staff/staff';

import { createRouteContext } from './routeContext';
import { TestDateTimePicker } from './TestDateTimePicker';

export const COMPONENTS = {
  DateTimePicker: TestDateTimePicker,
  MapView: DrawnMap,
  SheetTextInput: TextInput,
};

const openPhones: Phone[] = [];

afterEach(async () => {
  await Promise.all(openPhones.splice(0).map((phone) => phone.close()));
});

/** Returns a phone that is closed after the test. If `staff` is given, they are signed in. */
export async function openPhone(staff?: Staff): Promise<Phone> {
  const phone = await createPhone();
  openPhones.push(phone);
  if (staff) {
    await phone.signIn(staff);
    await phone.waitForListeners();
  }
  return phone;
}

/** Renders the whole app on the current process of `phone`, starting at `route`. */
export async function renderApp(phone: Phone, route = '/'): Promise<void> {
  const { services, sessionManager } = phone.getProcess();
  await render(
    <AppProviders
      services={{ ...services, components: COMPONENTS }}
      sessionManager={sessionManager}
    >
      <ExpoRoot context={createRouteContext()} location={route} />
    </AppProviders>,
  );
}

/** Signs `staff` in on a new phone and renders the app at `route`. */
export async function launchAppAs(staff: Staff, route = '/'): Promise<Phone> {
  const phone = await openPhone(staff);
  await renderApp(phone, route);
  await phone.waitForListeners();
  return phone;
}

/** Kills the app's process and launches it again at `route`. */
export async function restartApp(phone: Phone, route: string): Promise<void> {
  await screen.unmount();
  await phone.restart();
  await renderApp(phone, route);
}
