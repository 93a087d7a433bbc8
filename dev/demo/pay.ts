import type { DemoAgency } from './demoAgency';

export async function seedPay(_demo: DemoAgency): Promise<void> {}
