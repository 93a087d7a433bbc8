import { isEqual } from 'es-toolkit';
import * as z from 'zod';

const fieldSchema = z.union([
  z.object({ fieldPath: z.string(), order: z.string() }),
  z.object({ fieldPath: z.string(), arrayConfig: z.string() }),
]);

const indexSchema = z.object({
  collectionGroup: z.string(),
  queryScope: z.string(),
  fields: z.array(fieldSchema),
});
type Index = z.infer<typeof indexSchema>;

export const indexFileSchema = z.object({ indexes: z.array(indexSchema) });

/** Converts the emulator's report of the indexes that queries needed to the format of the index file. */
export const indexUsageSchema = z
  .object({
    reports: z
      .array(
        z.object({
          index: indexSchema.omit({ collectionGroup: true }).extend({ name: z.string() }),
        }),
      )
      .default([]),
  })
  .transform(({ reports }) =>
    reports.map(({ index }): Index => ({
      // The name ends with `/collectionGroups/<name>/indexes/_`.
      collectionGroup: index.name.split('/').at(-3) ?? '',
      queryScope: index.queryScope,
      fields: index.fields.filter((field) => field.fieldPath !== '__name__'),
    })),
  );

export function findMissingIndexes(needed: readonly Index[], declared: readonly Index[]): Index[] {
  return needed.filter((index) => !declared.some((candidate) => isEqual(candidate, index)));
}
