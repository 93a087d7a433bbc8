import type { DemoAgency } from './demoAgency';

export async function seedAvailability(_demo: DemoAgency): Promise<void> {}
