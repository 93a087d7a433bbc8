import { STAFF_DIRECTORY } from '@/src/domain/staff/staff';

import type { ManagerContext } from '../../shared/context';
import { getEntities } from '../../shared/snapshots';

export interface SubjectContext extends ManagerContext {
  /** The id of the client or staff member whose data is exported. */
  subjectId: string;
  getStaffName: (staffId: string | null) => string | null;
}

export async function loadSubjectContext(
  context: ManagerContext,
  subjectId: string,
): Promise<SubjectContext> {
  const directory = getEntities(await context.database.getCollection(STAFF_DIRECTORY).get());
  const namesById = new Map<string | null, string>(
    directory.map(({ id, displayName }) => [id, displayName]),
  );
  return { ...context, subjectId, getStaffName: (staffId) => namesById.get(staffId) ?? null };
}
