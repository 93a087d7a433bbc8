import type { Staff } from '@/src/domain/staff/staff';

// Every person is made up. The phone numbers are in Ofcom's ranges for fiction.
export const DEMO_STAFF = {
  priya: { displayName: 'Priya Shah', phone: '07700 900100', role: 'manager' },
  helen: { displayName: 'Helen Marsh', phone: '07700 900101', role: 'manager' },
  amy: { displayName: 'Amy Khan', phone: '07700 900102' },
  tom: { displayName: 'Tom Reid', phone: '07700 900103' },
  grace: { displayName: 'Grace Moyo', phone: '07700 900104' },
  liam: { displayName: 'Liam Brook', phone: '07700 900105', travelMode: 'bicycle' },
  sara: { displayName: 'Sara Noor', phone: '07700 900106' },
  dan: { displayName: 'Dan Walsh', phone: '07700 900107' },
  nina: { displayName: 'Nina Patel', phone: '07700 900108', active: false },
} satisfies Record<string, Partial<Staff>>;

export type DemoStaffKey = keyof typeof DEMO_STAFF;
