import { getFirestore } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { refreshExpiredAccess } from '../visits/clientAccess';
import { runForEachOrganisation } from './runForEachOrganisation';

export const runScheduledChecks = onSchedule('every 1 minutes', () =>
  runForEachOrganisation(getFirestore(), new Date(), refreshExpiredAccess),
);
