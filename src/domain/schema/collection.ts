import type * as z from 'zod';

/** The collection `orgs/{orgId}/{name}`. */
export interface CollectionDefinition<Entity> {
  name: string;
  schema: z.ZodType<Entity>;
  parentName?: never;
}

/** The collection `orgs/{orgId}/{parentName}/{parentId}/{name}`. */
export interface SubcollectionDefinition<Entity> {
  name: string;
  schema: z.ZodType<Entity>;
  parentName: string;
}

export function defineCollection<Entity>(
  name: string,
  schema: z.ZodType<Entity>,
): CollectionDefinition<Entity> {
  return { name, schema };
}

export function defineSubcollection<Entity>(
  parent: CollectionDefinition<unknown>,
  name: string,
  schema: z.ZodType<Entity>,
): SubcollectionDefinition<Entity> {
  return { parentName: parent.name, name, schema };
}
