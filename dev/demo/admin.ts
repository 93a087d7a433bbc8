import { subDays } from 'date-fns';

import type { DemoAgency } from './demoAgency';
import { getDemoEmail } from './logins';

/** Adds an open invitation, a client who needs a pin and an archived client. */
export async function seedAdmin(demo: DemoAgency): Promise<void> {
  const [, emailDomain] = demo.manager.email.split('@');
  await Promise.all([
    demo.addStaff({
      displayName: 'Chloe Bennett',
      email: getDemoEmail('Chloe Bennett', emailDomain),
      phone: '07700 900109',
      travelMode: 'walking',
      invitedAt: subDays(demo.now, 2),
    }),
    demo.addClient({
      name: 'Stanley Hirst',
      address: 'Moor Top Farm, Otley',
      lat: 53.9055,
      lng: -1.6938,
      pinPrecision: 'town',
      dateOfBirth: '1940-06-12',
    }),
    demo.addClient({
      name: 'Winifred Shaw',
      address: '2 Chapel Fold, Horsforth, Leeds LS18 4AP',
      lat: 53.8371,
      lng: -1.6389,
      dateOfBirth: '1931-10-03',
      archived: true,
    }),
  ]);
}
