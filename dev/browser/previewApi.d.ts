import type { SessionManager } from '@/src/services/session/sessionManager';

import type { FakeDevice } from '../fakes/fakeDevice';
import type { Controls } from './controls';

/** What the browser preview exposes to Playwright and the browser's console. */
interface PreviewApi {
  device: FakeDevice;
  sessionManager: SessionManager;
  navigate(route: string): void;
  setControls(controls: Partial<Controls>): void;
  setFontScale(fontScale: number): void;
  simulateBackground(durationMinutes: number): void;
}

declare global {
  interface Window {
    preview: PreviewApi;
  }
}
