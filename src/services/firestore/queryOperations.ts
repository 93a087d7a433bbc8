import { limit, query, queryEqual, type Query } from 'firebase/firestore';

export type { Query };

/** Ignores the converters, which `queryEqual` compares by identity. */
export function areQueriesEqual<Entity>(left: Query<Entity>, right: Query<Entity>): boolean {
  return queryEqual(left.withConverter(null), right.withConverter(null));
}

export function limitQuery<Entity>(source: Query<Entity>, maxCount: number): Query<Entity> {
  return query(source, limit(maxCount));
}
