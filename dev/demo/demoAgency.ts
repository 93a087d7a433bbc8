import type { Client } from '@/src/domain/clients/client';
import type { LocalDate } from '@/src/domain/schema/fields';
import type { Staff } from '@/src/domain/staff/staff';

import type { Agency } from '../fixtures/agency';
import type { DemoClientKey } from './clients';
import type { DemoStaffKey } from './staff';

/** The demo's organisation and people, to which each seed function adds its records. */
export interface DemoAgency extends Agency {
  staff: Record<DemoStaffKey, Staff>;
  clients: Record<DemoClientKey, Client>;
  now: Date;
  today: LocalDate;
}
