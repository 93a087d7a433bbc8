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

const fieldOverrideSchema = z.object({
  collectionGroup: z.string(),
  fieldPath: z.string(),
  indexes: z.array(z.object({ order: z.string(), queryScope: z.string() })),
});

/** Lists the composite and the single-field indexes that the index file declares. */
export const indexFileSchema = z
  .object({ indexes: z.array(indexSchema), fieldOverrides: z.array(fieldOverrideSchema) })
  .transform((file): Index[] => [
    ...file.indexes,
    ...file.fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes }) =>
      indexes.map(({ order, queryScope }) => ({
        collectionGroup,
        queryScope,
        fields: [{ fieldPath, order }],
      })),
    ),
  ]);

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
