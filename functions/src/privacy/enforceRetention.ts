import { getFirestore } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { runForEachOrganisation } from '../scheduled/runForEachOrganisation';
import { runIndependently } from '../scheduled/runIndependently';
import { deleteExpiredRecords } from './deleteExpiredRecords';
import { finishInterruptedErasures } from './erasure/continueErasure';

const JOBS = [
  { id: 'deleteExpiredRecords', runJob: deleteExpiredRecords },
  { id: 'finishInterruptedErasures', runJob: finishInterruptedErasures },
];

/** Runs hourly, apart from `runScheduledChecks`, so that a backlog cannot delay an SOS reminder. */
export const enforceRetention = onSchedule({ schedule: '30 * * * *', timeoutSeconds: 540 }, () =>
  runForEachOrganisation(getFirestore(), new Date(), (context) =>
    runIndependently(JOBS, ({ runJob }) => runJob(context)),
  ),
);
