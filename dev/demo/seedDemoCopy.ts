import { randomUUID } from 'node:crypto';

import { getMiddayTimeZone } from '../fixtures/agency';
import type { DemoAgency } from './demoAgency';
import { seedDemoAgency } from './seedDemoAgency';

/** Seeds a private copy of the demo for one test, in a time zone where it is about midday. */
export function seedDemoCopy(): Promise<DemoAgency> {
  return seedDemoAgency({
    emailDomain: `${randomUUID().slice(0, 6)}.example`,
    timeZone: getMiddayTimeZone(),
  });
}
