import { FUNCTIONS_REGION } from '@/src/domain/schema/callable';

import { EMULATOR_HOST, EMULATOR_PORTS, EMULATOR_PROJECT_ID } from '../emulators';

const INTERVAL_MS = 60_000;
const SCHEDULED_CHECKS_URL = `http://${EMULATOR_HOST}:${EMULATOR_PORTS.functions}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}/runScheduledChecks-0`;

async function requestScheduledChecks(): Promise<void> {
  try {
    const response = await fetch(SCHEDULED_CHECKS_URL, { method: 'POST' });
    if (!response.ok) console.warn(`runScheduledChecks returned status ${response.status}`);
  } catch (error) {
    console.warn(`runScheduledChecks is unreachable: ${String(error)}`);
  }
}

/** Calls `runScheduledChecks` now and every minute, because the emulator ignores schedules. */
export function startScheduler(): void {
  void requestScheduledChecks();
  setInterval(() => void requestScheduledChecks(), INTERVAL_MS);
}
