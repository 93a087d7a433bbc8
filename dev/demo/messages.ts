import type { DemoAgency } from './demoAgency';

export async function seedMessages(_demo: DemoAgency): Promise<void> {}
