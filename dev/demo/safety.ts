import type { DemoAgency } from './demoAgency';

export async function seedSafety(_demo: DemoAgency): Promise<void> {}
