import { subDays } from 'date-fns';
import { mapValues } from 'es-toolkit';

import { toLocalDate } from '@/src/domain/time/zonedTime';

import { createAgency } from '../fixtures/agency';
import { buildClient, buildOrganisation, buildStaff } from '../fixtures/builders';
import { seedAdmin } from './admin';
import { seedAuditLog } from './auditLog';
import { seedAvailability } from './availability';
import { seedCareRecords } from './careRecords';
import { DEMO_CLIENTS } from './clients';
import type { DemoAgency } from './demoAgency';
import { DEMO_EMAIL_DOMAIN, getDemoEmail } from './logins';
import { seedMessages } from './messages';
import { seedPastVisits } from './pastVisits';
import { seedPay } from './pay';
import { seedRota } from './rota';
import { seedSafety } from './safety';
import { DEMO_STAFF } from './staff';
import { seedTodayVisits } from './todayVisits';

/** Seeds a made-up agency in Leeds. Each copy on one emulator needs its own `emailDomain`. */
export async function seedDemoAgency({
  emailDomain = DEMO_EMAIL_DOMAIN,
  timeZone = 'Europe/London',
} = {}): Promise<DemoAgency> {
  const now = new Date();
  const organisation = buildOrganisation({ timeZone });
  const clients = mapValues(DEMO_CLIENTS, (details) =>
    buildClient({ ...details, orgId: organisation.id }),
  );
  const staff = mapValues(DEMO_STAFF, (details) =>
    buildStaff({
      ...details,
      orgId: organisation.id,
      email: getDemoEmail(details.displayName, emailDomain),
      invitedAt: subDays(now, 200),
      joinedAt: subDays(now, 199),
    }),
  );

  const agency = await createAgency(
    { ...organisation, revision: 2, updatedBy: staff.priya.id },
    staff.priya,
  );
  await Promise.all(Object.values(staff).map((member) => agency.addStaff(member)));
  await Promise.all(Object.values(clients).map((client) => agency.addClient(client)));

  const demo = { ...agency, staff, clients, now, today: toLocalDate(now, timeZone) };
  await seedPastVisits(demo);
  await seedTodayVisits(demo);
  await seedRota(demo);
  await Promise.all(
    [
      seedAdmin,
      seedCareRecords,
      seedSafety,
      seedAvailability,
      seedMessages,
      seedPay,
      seedAuditLog,
    ].map((seed) => seed(demo)),
  );
  return demo;
}
