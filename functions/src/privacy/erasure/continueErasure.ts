import { ALERTS } from '@/src/domain/alerts/alert';
import { CLIENTS } from '@/src/domain/clients/client';
import type { ErasureProgress } from '@/src/domain/privacy/erasure';
import { VISIT_SERIES } from '@/src/domain/rota/visitSeries';
import { VISITS } from '@/src/domain/visits/visit';

import { anonymiseClientPayData } from '../../pay/anonymiseClientPayData';
import { runIndependently } from '../../scheduled/runIndependently';
import type { OrgContext } from '../../shared/context';
import type { OrgDatabase } from '../../shared/database';
import { getEntities } from '../../shared/snapshots';
import { deleteMatching } from '../deleteMatching';
import { buildRejectedReceiptsQuery, getPayloadClientId } from '../rejectedReceipts';
import { CLIENT_ERASURES, type ClientErasure } from './clientErasure';
import { clearReceiptPayloads, eraseAlerts, eraseVisits } from './eraseRecords';

const VISITS_PER_STEP = 240;

/** Runs the next step of `erasure`. Any step can be interrupted and repeated. */
export async function continueErasure(
  context: OrgContext,
  { id: clientId, visitCount }: ClientErasure,
): Promise<ErasureProgress> {
  const { database } = context;
  const visits = await buildVisitsQuery(database, clientId).limit(VISITS_PER_STEP).get();
  await eraseVisits(context, getEntities(visits));

  const remainingCount = await countClientVisits(database, clientId);
  const isComplete = remainingCount === 0;
  if (isComplete) {
    await eraseRemainingRecords(context, clientId);
    await database.getCollection(CLIENT_ERASURES).doc(clientId).update({ isComplete });
  }
  return { isComplete, visitCount, erasedVisitCount: visitCount - remainingCount };
}

/** Completes the erasures that a manager's phone started and did not finish. */
export async function finishInterruptedErasures(context: OrgContext): Promise<void> {
  const erasures = await context.database
    .getCollection(CLIENT_ERASURES)
    .where('isComplete', '==', false)
    .get();

  await runIndependently(getEntities(erasures), async (erasure) => {
    let progress: ErasureProgress;
    do {
      progress = await continueErasure(context, erasure);
    } while (!progress.isComplete);
  });
}

export async function countClientVisits(database: OrgDatabase, clientId: string): Promise<number> {
  return (await buildVisitsQuery(database, clientId).count().get()).data().count;
}

function buildVisitsQuery(database: OrgDatabase, clientId: string) {
  return database.getCollection(VISITS).where('clientId', '==', clientId);
}

/** Erases the records that are found by `clientId` rather than through a visit. */
async function eraseRemainingRecords(context: OrgContext, clientId: string): Promise<void> {
  const { database } = context;
  const receipts = await buildRejectedReceiptsQuery(database)
    .where('kind', 'in', ['recordLog', 'raiseAlert'])
    .get();

  await Promise.all([
    clearReceiptPayloads(
      receipts.docs.filter((receipt) => getPayloadClientId(receipt.data()) === clientId),
    ),
    eraseAlerts(database.getCollection(ALERTS).where('clientId', '==', clientId)),
    deleteMatching(database.getCollection(VISIT_SERIES).where('clientId', '==', clientId)),
    // Care plans, assessments, logs and handover notes.
    database.firestore.recursiveDelete(database.getCollection(CLIENTS).doc(clientId)),
    anonymiseClientPayData(context, clientId),
  ]);
}
