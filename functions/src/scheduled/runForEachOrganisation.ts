import type { Firestore } from 'firebase-admin/firestore';

import type { OrgContext } from '../shared/context';
import { createOrgDatabase, getOrganisations } from '../shared/database';
import { runIndependently } from './runIndependently';

/** Runs `job` for every organisation. One organisation's failure does not stop the others. */
export async function runForEachOrganisation(
  firestore: Firestore,
  now: Date,
  job: (context: OrgContext) => Promise<void>,
): Promise<void> {
  const organisations = await getOrganisations(firestore).get();
  await runIndependently(organisations.docs, (document) =>
    job({
      database: createOrgDatabase(firestore, document.id),
      organisation: document.data(),
      now,
    }),
  );
}
