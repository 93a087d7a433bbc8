/**
 * Runs `job` for each of `items` concurrently. A failure does not stop the others; once all have
 * finished, an AggregateError reports the failures, so that monitoring sees a failed run.
 */
export async function runIndependently<Item extends { id: string }>(
  items: readonly Item[],
  job: (item: Item) => Promise<void>,
): Promise<void> {
  const errors: Error[] = [];

  await Promise.all(
    items.map(async (item) => {
      try {
        await job(item);
      } catch (cause) {
        errors.push(new Error(`Job failed for ${item.id}`, { cause }));
      }
    }),
  );

  if (errors.length > 0) {
    throw new AggregateError(errors, `Job failed for ${errors.length} of ${items.length} items`);
  }
}
