import { GrpcStatus, type DocumentReference, type WithFieldValue } from 'firebase-admin/firestore';

/** Creates the document unless it exists. With a deterministic id, this makes a trigger idempotent. */
export async function createIfAbsent<Entity>(
  reference: DocumentReference<Entity>,
  entity: WithFieldValue<Entity>,
): Promise<void> {
  try {
    await reference.create(entity);
  } catch (error) {
    const alreadyExists =
      error instanceof Error && 'code' in error && error.code === GrpcStatus.ALREADY_EXISTS;
    if (!alreadyExists) throw error;
  }
}
