import { CLIENTS } from '@/src/domain/clients/client';
import type { DataSubject } from '@/src/domain/privacy/dataExport';
import { STAFF, STAFF_DIRECTORY } from '@/src/domain/staff/staff';

import type { ManagerContext } from '../../shared/context';
import { getEntities, requireEntity } from '../../shared/snapshots';

export interface SubjectContext extends ManagerContext {
  /** The id of the client or staff member whose data is exported. */
  subjectId: string;
  getStaffName: (staffId: string | null) => string | null;
}

/** Throws if the subject does not exist. */
export async function loadSubjectContext(
  context: ManagerContext,
  { kind, id: subjectId }: DataSubject,
): Promise<SubjectContext> {
  const { database } = context;
  const subjects =
    kind === 'client' ? database.getCollection(CLIENTS) : database.getCollection(STAFF);
  const [subject, directory] = await Promise.all([
    subjects.doc(subjectId).get(),
    database.getCollection(STAFF_DIRECTORY).get(),
  ]);
  requireEntity<unknown>(subject);

  const namesById = new Map<string | null, string>(
    getEntities(directory).map(({ id, displayName }) => [id, displayName]),
  );
  return { ...context, subjectId, getStaffName: (staffId) => namesById.get(staffId) ?? null };
}
