import { getFirestore } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { runForEachOrganisation } from '../scheduled/runForEachOrganisation';
import { extendSeries } from './extendSeries';

export const generateRecurringVisits = onSchedule(
  { schedule: 'every day 03:00', timeZone: 'Europe/London', timeoutSeconds: 540, retryCount: 3 },
  () => runForEachOrganisation(getFirestore(), new Date(), extendSeries),
);
