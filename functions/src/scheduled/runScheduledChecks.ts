import { getFirestore } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { runForEachOrganisation } from './runForEachOrganisation';
import { runOrganisationChecks } from './runOrganisationChecks';

/** Runs at the start of every minute. */
export const runScheduledChecks = onSchedule('* * * * *', () =>
  runForEachOrganisation(getFirestore(), new Date(), runOrganisationChecks),
);
