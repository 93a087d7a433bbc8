import type { DemoAgency } from './demoAgency';

export async function seedCareRecords(_demo: DemoAgency): Promise<void> {}
