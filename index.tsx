// Imported first: other modules use the polyfills as they load.
import './src/config/polyfills';

import { registerRootComponent } from 'expo';

import { AppRoot } from './src/AppRoot';
import { readAppConfig } from './src/config/appConfig';
import { defineBackgroundTasks } from './src/platform/native/defineBackgroundTasks';
import { createNativeServices } from './src/platform/native/services';
import { createSessionManager } from './src/services/session/sessionManager';

// Created outside React, because the system can start the app for a task without rendering it.
const services = createNativeServices(readAppConfig());
const sessionManager = createSessionManager(services);
defineBackgroundTasks(services, sessionManager);

function App() {
  return <AppRoot services={services} sessionManager={sessionManager} />;
}

registerRootComponent(App);
