import type { Query } from 'firebase-admin/firestore';

const BATCH_SIZE = 500;

/** Deletes the documents that match `query` in batches, and stops after `maxCount` of them. */
export async function deleteMatching<Entity>(
  query: Query<Entity>,
  maxCount = Infinity,
): Promise<void> {
  for (let deletedCount = 0; deletedCount < maxCount; deletedCount += BATCH_SIZE) {
    const page = await query
      .select()
      .limit(Math.min(BATCH_SIZE, maxCount - deletedCount))
      .get();
    if (page.empty) return;

    const batch = query.firestore.batch();
    for (const document of page.docs) batch.delete(document.ref);
    await batch.commit();
    if (page.size < BATCH_SIZE) return;
  }
}
