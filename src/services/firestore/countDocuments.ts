import { getCountFromServer, type Query } from 'firebase/firestore';

export async function countDocuments<Entity>(source: Query<Entity>): Promise<number> {
  return (await getCountFromServer(source)).data().count;
}
