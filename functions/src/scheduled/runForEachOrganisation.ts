import type { Firestore } from 'firebase-admin/firestore';

import type { OrgContext } from '../shared/context';
import { createOrgDatabase, getOrganisations } from '../shared/database';

/**
 * Runs `job` for every organisation. A failure does not stop the others; once all have finished,
 * an AggregateError reports the failures, so that monitoring sees a failed run.
 */
export async function runForEachOrganisation(
  firestore: Firestore,
  now: Date,
  job: (context: OrgContext) => Promise<void>,
): Promise<void> {
  const organisations = await getOrganisations(firestore).get();
  const errors: Error[] = [];

  await Promise.all(
    organisations.docs.map(async (document) => {
      try {
        const database = createOrgDatabase(firestore, document.id);
        await job({ database, organisation: document.data(), now });
      } catch (cause) {
        errors.push(new Error(`Job failed for organisation ${document.id}`, { cause }));
      }
    }),
  );

  if (errors.length > 0) {
    throw new AggregateError(errors, `Job failed for ${errors.length} organisations`);
  }
}
