import { getDocFromServer, type DocumentReference } from 'firebase/firestore';

/** Reads a document once, over the connection that the listeners share. Null if it does not exist. */
export async function fetchDocument<Entity>(
  reference: DocumentReference<Entity>,
): Promise<Entity | null> {
  return (await getDocFromServer(reference)).data() ?? null;
}
